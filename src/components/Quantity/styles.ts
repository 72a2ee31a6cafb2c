import {StyleSheet} from 'react-native';
import {colors, typography} from '@/theme';

export const styles = StyleSheet.create({
  // No lineHeight: on Android, a nested one would override that of the whole line.
  suffix: {
    color: colors.textMuted,
    fontFamily: typography.caption.fontFamily,
    fontSize: typography.caption.fontSize,
  },
});

import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing} from '@/theme';

export const styles = StyleSheet.create({
  group: {flexDirection: 'row'},
  segment: {
    flexGrow: 1,
    height: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    paddingVertical: 5,
  },
  pill: {
    alignItems: 'center',
    backgroundColor: colors.transparent,
    borderRadius: radii.pill,
    flex: 1,
    justifyContent: 'center',
    overflow: 'hidden',
    paddingHorizontal: spacing.sm,
  },
  selectedPill: {backgroundColor: colors.primary},
});

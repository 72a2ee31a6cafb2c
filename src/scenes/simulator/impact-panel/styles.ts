import {StyleSheet} from 'react-native';
import {spacing} from '@/theme';

export const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  controls: {flex: 1, marginBottom: -spacing.xs, paddingTop: spacing.sm},
  stackedPanel: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
  },
  stackedControls: {alignSelf: 'stretch'},
});

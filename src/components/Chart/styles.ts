import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, typography} from '@/theme';

const BOTTOM_LABEL_WIDTH = 40;

export const chipFrame = {
  backgroundColor: colors.chrome,
  borderColor: colors.borderStrong,
  borderRadius: radii.control,
  borderWidth: sizes.border,
  overflow: 'hidden',
  paddingHorizontal: spacing.sm,
  paddingVertical:
    (sizes.chartChip - typography.caption.lineHeight) / 2 - sizes.border,
} as const;

export const styles = StyleSheet.create({
  frame: {overflow: 'hidden'},
  leftAxisLabel: {
    left: 10,
    marginTop: -typography.caption.lineHeight / 2,
    position: 'absolute',
  },
  bottomAxisLabel: {
    bottom: 2,
    marginLeft: -BOTTOM_LABEL_WIDTH / 2,
    position: 'absolute',
    textAlign: 'center',
    width: BOTTOM_LABEL_WIDTH,
  },
  chip: chipFrame,
});

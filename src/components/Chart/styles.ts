import {StyleSheet} from 'react-native';
import {colors, radii, sizes, spacing, typography} from '@/theme';

export const AXIS_LABEL_SIZE = {
  width: 40,
  height: typography.caption.lineHeight,
};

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
  leftAxis: {
    justifyContent: 'space-between',
    left: 10,
    marginTop: -AXIS_LABEL_SIZE.height / 2,
    position: 'absolute',
  },
  bottomAxis: {
    bottom: 2,
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginLeft: -AXIS_LABEL_SIZE.width / 2,
    position: 'absolute',
  },
  bottomAxisLabel: {textAlign: 'center', width: AXIS_LABEL_SIZE.width},
  chip: chipFrame,
});

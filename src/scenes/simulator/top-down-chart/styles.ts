import {StyleSheet} from 'react-native';
import {TOP_DOWN_MARGIN} from '@/components/TopDownPlot';
import {colors, spacing} from '@/theme';

const CHIP_BOTTOM = TOP_DOWN_MARGIN.bottom + spacing.xs;

export const styles = StyleSheet.create({
  chips: {
    alignItems: 'flex-end',
    bottom: CHIP_BOTTOM,
    gap: spacing.xs,
    position: 'absolute',
    right: spacing.sm,
  },
  dispersionCaption: {
    backgroundColor: colors.scrim,
    borderRadius: spacing.sm,
    bottom: CHIP_BOTTOM,
    left: TOP_DOWN_MARGIN.side,
    paddingHorizontal: 6,
    paddingVertical: 2,
    position: 'absolute',
  },
  dispersionTitle: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
  },
});

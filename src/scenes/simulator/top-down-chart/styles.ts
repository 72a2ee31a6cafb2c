import {StyleSheet} from 'react-native';
import {chipFrame} from '@/components/Chart';
import {TOP_DOWN_MARGIN} from '@/components/TopDownPlot';
import {spacing} from '@/theme';

export const styles = StyleSheet.create({
  column: {
    bottom: TOP_DOWN_MARGIN.bottom + spacing.xs,
    gap: spacing.xs,
    position: 'absolute',
    top: spacing.sm,
  },
  leftColumn: {alignItems: 'flex-start', left: TOP_DOWN_MARGIN.side},
  rightColumn: {alignItems: 'flex-end', right: spacing.sm},
  bottomUp: {flexDirection: 'column-reverse'},
  dispersionCaption: chipFrame,
  dispersionTitle: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.xs,
  },
});

import {StyleSheet} from 'react-native';
import {sizes, spacing} from '@/theme';
import {LEGEND_HEIGHT} from '../layout';

export const styles = StyleSheet.create({
  legend: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: spacing.sm,
    height: LEGEND_HEIGHT,
    paddingLeft: spacing.lg,
    paddingRight: sizes.touchTarget - spacing.sm,
  },
  texts: {
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  difference: {flexDirection: 'row', gap: spacing.xs},
});

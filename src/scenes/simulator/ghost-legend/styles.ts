import {StyleSheet} from 'react-native';
import {spacing} from '@/theme';
import {LEGEND_HEIGHT} from '../layout';

export const styles = StyleSheet.create({
  legend: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 6,
    height: LEGEND_HEIGHT,
    paddingLeft: 14,
    paddingRight: spacing.xs,
  },
  // Two lines must fit in LEGEND_HEIGHT.
  text: {lineHeight: 13},
  texts: {
    columnGap: spacing.sm,
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
  },
  stackedTexts: {flex: 1},
  difference: {flexDirection: 'row', gap: spacing.xs},
});

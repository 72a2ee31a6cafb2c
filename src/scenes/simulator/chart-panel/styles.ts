import {StyleSheet} from 'react-native';
import {sizes, spacing} from '@/theme';
import {LEGEND_HEIGHT} from '../layout';

export const styles = StyleSheet.create({
  legend: {marginRight: sizes.touchTarget - spacing.md},
  // The touch target extends above the legend, over the chart.
  pinButton: {
    bottom: 0,
    paddingTop: sizes.touchTarget - LEGEND_HEIGHT,
    position: 'absolute',
    right: 0,
  },
});

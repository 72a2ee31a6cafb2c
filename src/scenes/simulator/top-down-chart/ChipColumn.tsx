import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import {memoWithChildren} from '@/utils/memoWithChildren';
import {styles} from './styles';

interface ChipColumnProps extends PropsWithChildren {
  side: 'left' | 'right';
  isBottomUp: boolean;
}

/** Stacks chips from one corner of the chart. */
export const ChipColumn = memoWithChildren(function ChipColumnView({
  side,
  isBottomUp,
  children,
}: ChipColumnProps) {
  return (
    <View
      style={[
        styles.column,
        styles[`${side}Column`],
        isBottomUp && styles.bottomUp,
      ]}>
      {children}
    </View>
  );
});

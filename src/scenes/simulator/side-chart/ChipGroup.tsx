import type {PropsWithChildren} from 'react';
import {View} from 'react-native';
import type {Box} from '@/types/geometry';
import {memoWithChildren} from '@/utils/memoWithChildren';
import {styles} from './styles';

/** Centers chips in a box: side by side where they fit, otherwise stacked. */
export const ChipGroup = memoWithChildren(function ChipGroupView({
  children,
  ...box
}: PropsWithChildren<Box>) {
  return <View style={[styles.chipGroup, box]}>{children}</View>;
});

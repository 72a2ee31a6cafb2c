import {type PropsWithChildren, useState} from 'react';
import {View} from 'react-native';
import {shallowEqual} from 'react-redux';
import {ChartChips} from '@/components/Chart';
import type {Box} from '@/types/geometry';
import {memoWithChildren} from '@/utils/memoWithChildren';
import {
  type ChipTexts,
  computeChipLayout,
  INITIAL_CANDIDATE_INDICES,
} from './chipLayout';
import type {SideDrawing} from './placement';
import {styles} from './styles';

/** Centers chips in a box: side by side where they fit, otherwise stacked. */
const ChipBox = memoWithChildren(function ChipBoxView({
  children,
  ...box
}: PropsWithChildren<Box>) {
  return <View style={[styles.chipBox, box]}>{children}</View>;
});

interface SideChipsProps extends ChipTexts {
  drawing: SideDrawing;
}

export function SideChips({drawing, ...chipTexts}: SideChipsProps) {
  const [currentIndices, setCurrentIndices] = useState(
    INITIAL_CANDIDATE_INDICES,
  );
  const {groups, candidateIndices} = computeChipLayout(
    drawing,
    chipTexts,
    currentIndices,
  );
  if (!shallowEqual(candidateIndices, currentIndices)) {
    setCurrentIndices(candidateIndices);
  }

  return groups.map(({box, texts}, index) => (
    <ChipBox key={index} {...box}>
      <ChartChips texts={texts} />
    </ChipBox>
  ));
}

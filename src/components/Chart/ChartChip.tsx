import {memo} from 'react';
import {CAPTION_CHARACTER_WIDTH} from '@/theme';
import {Text} from '../Text';
import {chipFrame, styles} from './styles';

/** For positioning a chip of arbitrary text before layout. */
export function estimateChipWidth(text: string): number {
  return (
    text.length * CAPTION_CHARACTER_WIDTH +
    2 * (chipFrame.paddingHorizontal + chipFrame.borderWidth)
  );
}

interface ChartChipProps {
  text: string;
}

export const ChartChip = memo(function ChartChipView({text}: ChartChipProps) {
  return (
    <Text variant="caption" numberOfLines={1} style={styles.chip}>
      {text}
    </Text>
  );
});

interface ChartChipsProps {
  texts: string[];
}

export function ChartChips({texts}: ChartChipsProps) {
  return texts.map(text => <ChartChip key={text} text={text} />);
}

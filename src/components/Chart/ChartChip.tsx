import {memo} from 'react';
import {Text} from '../Text';
import {styles} from './styles';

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

interface NoteChipsProps {
  notes: string[];
}

export function NoteChips({notes}: NoteChipsProps) {
  return notes.map(note => <ChartChip key={note} text={note} />);
}

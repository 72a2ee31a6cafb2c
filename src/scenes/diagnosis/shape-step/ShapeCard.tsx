import {Panel} from '@/components/Panel';
import {ShotThumbnail} from '@/components/ShotThumbnail';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import type {ShotShape} from '@/features/diagnosis';
import {styles} from './styles';

interface ShapeCardProps {
  shape: ShotShape;
  thumbnailSize: number;
  isSelected: boolean;
  onPress: () => void;
}

export function ShapeCard({
  shape,
  thumbnailSize,
  isSelected,
  onPress,
}: ShapeCardProps) {
  return (
    <Touchable aria-selected={isSelected} onPress={onPress} style={styles.cell}>
      <Panel isOnSheet isSelected={isSelected} style={styles.card}>
        <ShotThumbnail inputs={shape.inputs} size={thumbnailSize} />
        <Text variant="control" style={styles.label}>
          {shape.label}
        </Text>
        <Text variant="caption" color="textMuted" style={styles.description}>
          {shape.description}
        </Text>
      </Panel>
    </Touchable>
  );
}

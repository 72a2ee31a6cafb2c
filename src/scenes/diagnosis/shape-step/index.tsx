import {ScrollView, View} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';
import {ClubPicker} from '@/components/ClubPicker';
import type {ShotShape} from '@/features/diagnosis';
import {translate} from '@/i18n';
import type {Units} from '@/types/settings';
import type {ClubId, Shot} from '@/types/shot';
import {StepHeading} from '../StepHeading';
import {ShapeCard} from './ShapeCard';
import {SimulatorMissButton} from './SimulatorMissButton';
import {styles} from './styles';

const THUMBNAIL_TO_SCREEN_WIDTH_RATIO = 0.24;
const MAX_THUMBNAIL_SIZE = 96;

interface ShapeStepProps {
  clubId: ClubId;
  shapes: ShotShape[];
  selectedShape: ShotShape | null;
  /** The Simulator's shot, if it needs a correction. */
  simulatorMiss: Shot | null;
  units: Units;
  onChangeClub: (clubId: ClubId) => void;
  onSelectShape: (shape: ShotShape) => void;
  onSelectSimulatorMiss: () => void;
}

export function ShapeStep({
  clubId,
  shapes,
  selectedShape,
  simulatorMiss,
  units,
  onChangeClub,
  onSelectShape,
  onSelectSimulatorMiss,
}: ShapeStepProps) {
  const thumbnailSize = Math.min(
    MAX_THUMBNAIL_SIZE,
    Math.round(useSafeAreaFrame().width * THUMBNAIL_TO_SCREEN_WIDTH_RATIO),
  );

  return (
    <ScrollView indicatorStyle="white">
      {simulatorMiss && (
        <SimulatorMissButton
          miss={simulatorMiss}
          units={units}
          onPress={onSelectSimulatorMiss}
        />
      )}
      <StepHeading title={translate('diagnosis.shape.title')} stepNumber={1} />
      <ClubPicker clubId={clubId} onChange={onChangeClub} />
      <View style={styles.grid}>
        {shapes.map(shape => (
          <ShapeCard
            key={shape.label}
            shape={shape}
            thumbnailSize={thumbnailSize}
            isSelected={shape === selectedShape}
            onPress={() => onSelectShape(shape)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

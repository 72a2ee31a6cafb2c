import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useAppSelector} from '@/data/redux/hooks';
import {selectCurrentShot} from '@/data/redux/session';
import {selectSettings} from '@/data/redux/settings';
import {
  createShotShapes,
  diagnoseObservedShot,
  diagnoseSimulatedShot,
  needsCorrection,
  type ObservedShot,
  type ShotShape,
  snapObservedShot,
} from '@/features/diagnosis';
import {createClubInputs, getShot} from '@/features/shot';

/** Returns the props of each step that has been reached; the scene shows the last of them. */
export function useDiagnosisViewModel() {
  const navigation = useNavigation();
  const {units, driverClubSpeedMph} = useAppSelector(selectSettings);
  // Fixed at mount, so that the sheet does not change while it closes over a loaded correction.
  const [simulatorShot] = useState(useAppSelector(selectCurrentShot));
  const {handedness} = simulatorShot.inputs;

  const [clubId, setClubId] = useState(simulatorShot.inputs.clubId);
  const [selectedLabel, setSelectedLabel] = useState<string | null>(null);
  const [observedShot, setObservedShot] = useState<ObservedShot | null>(null);
  const [isCauseShown, setIsCauseShown] = useState(false);

  const baseInputs = useMemo(
    () => createClubInputs(clubId, handedness, driverClubSpeedMph),
    [clubId, handedness, driverClubSpeedMph],
  );
  const shapes = useMemo(() => createShotShapes(baseInputs), [baseInputs]);
  const diagnosis = useMemo(() => {
    if (!isCauseShown) {
      return null;
    }
    return observedShot
      ? diagnoseObservedShot(observedShot, baseInputs)
      : diagnoseSimulatedShot(simulatorShot);
  }, [isCauseShown, observedShot, baseInputs, simulatorShot]);

  const changeObservedShot = (changes: Partial<ObservedShot>) =>
    setObservedShot(
      current => current && snapObservedShot({...current, ...changes}, units),
    );
  const showCause = () => setIsCauseShown(true);
  const closeSheet = () => navigation.goBack();

  return {
    shapeStep: {
      clubId,
      shapes,
      selectedLabel,
      simulatorMiss: needsCorrection(simulatorShot) ? simulatorShot : null,
      units,
      onChangeClub: setClubId,
      onSelectShape: (shape: ShotShape) => {
        setSelectedLabel(shape.label);
        setObservedShot(getShot(shape.inputs).result);
      },
      onSelectSimulatorMiss: showCause,
    },
    matchStep: observedShot && {
      observedShot,
      units,
      onChange: changeObservedShot,
      onBack: () => setObservedShot(null),
      onNext: showCause,
    },
    causeStep: diagnosis && {
      diagnosis,
      units,
      onBack: () => setIsCauseShown(false),
      onDone: closeSheet,
    },
    onClose: closeSheet,
  };
}

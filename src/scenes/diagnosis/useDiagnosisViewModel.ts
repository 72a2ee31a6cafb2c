import {useNavigation} from '@react-navigation/native';
import {useMemo, useState} from 'react';
import {useAppSelector} from '@/data/redux/hooks';
import {selectCurrentShot} from '@/data/redux/session';
import {selectSettings} from '@/data/redux/settings';
import {
  clampFinish,
  createShotShapes,
  diagnoseObservedShot,
  diagnoseSimulatedShot,
  needsCorrection,
  type ObservedShot,
  type ShotShape,
} from '@/features/diagnosis';
import {createClubInputs, getShot} from '@/features/shot';

type Step = 'shape' | 'match' | 'describedCause' | 'simulatorCause';

/** Returns the props of each step; matchStep and causeStep are null unless that step is the current one. */
export function useDiagnosisViewModel() {
  const navigation = useNavigation();
  const {units, driverClubSpeedMph} = useAppSelector(selectSettings);
  // Fixed at mount, so that the sheet does not change while it closes over a loaded correction.
  const [simulatorShot] = useState(useAppSelector(selectCurrentShot));
  const {handedness} = simulatorShot.inputs;

  const [step, setStep] = useState<Step>('shape');
  const [clubId, setClubId] = useState(simulatorShot.inputs.clubId);
  const [selectedShape, setSelectedShape] = useState<ShotShape | null>(null);
  const [edits, setEdits] = useState<Partial<ObservedShot>>({});

  const shapes = useMemo(
    () =>
      createShotShapes(
        createClubInputs(clubId, handedness, driverClubSpeedMph),
      ),
    [clubId, handedness, driverClubSpeedMph],
  );
  const observedShot = useMemo(
    () =>
      selectedShape &&
      clampFinish({...getShot(selectedShape.inputs).result, ...edits}),
    [selectedShape, edits],
  );
  const diagnosis = useMemo(() => {
    if (step === 'describedCause' && observedShot && selectedShape) {
      return diagnoseObservedShot(observedShot, selectedShape.inputs);
    }
    return step === 'simulatorCause'
      ? diagnoseSimulatedShot(simulatorShot)
      : null;
  }, [step, observedShot, selectedShape, simulatorShot]);

  const closeSheet = () => navigation.goBack();

  return {
    step,
    shapeStep: {
      clubId,
      shapes,
      selectedShape,
      simulatorMiss: needsCorrection(simulatorShot) ? simulatorShot : null,
      units,
      onChangeClub: setClubId,
      onSelectShape: (shape: ShotShape) => {
        if (shape !== selectedShape) {
          setSelectedShape(shape);
          setEdits({});
        }
        setStep('match');
      },
      onSelectSimulatorMiss: () => setStep('simulatorCause'),
    },
    matchStep:
      step === 'match' && observedShot
        ? {
            observedShot,
            units,
            onChange: (changes: Partial<ObservedShot>) =>
              setEdits(current => ({...current, ...changes})),
            onBack: () => setStep('shape'),
            onNext: () => setStep('describedCause'),
          }
        : null,
    causeStep: diagnosis && {
      diagnosis,
      units,
      onBack: () => setStep(step === 'describedCause' ? 'match' : 'shape'),
      onDone: closeSheet,
    },
    onClose: closeSheet,
  };
}

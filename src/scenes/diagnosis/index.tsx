import {DoubleTapGuard} from '@/components/DoubleTapGuard';
import {Sheet} from '@/components/Sheet';
import {translate} from '@/i18n';
import {CauseStep} from './cause-step';
import {MatchStep} from './match-step';
import {ShapeStep} from './shape-step';
import {useDiagnosisViewModel} from './useDiagnosisViewModel';

export function DiagnosisScene() {
  const {step, shapeStep, matchStep, causeStep, onClose} =
    useDiagnosisViewModel();

  function renderStep() {
    if (causeStep) {
      return <CauseStep {...causeStep} />;
    }
    return matchStep ? (
      <MatchStep {...matchStep} />
    ) : (
      <ShapeStep {...shapeStep} />
    );
  }

  return (
    <Sheet
      title={translate('diagnosis.title')}
      closeLabel={translate('diagnosis.close')}
      onClose={onClose}>
      {renderStep()}
      <DoubleTapGuard contentKey={step} />
    </Sheet>
  );
}

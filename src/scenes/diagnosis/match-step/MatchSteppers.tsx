import {LabeledRow} from '@/components/LabeledRow';
import {Stepper, type StepperProps} from '@/components/Stepper';
import {DISTANCE_UNITS} from '@/constants/units';
import {getObservedRanges} from '@/features/diagnosis';
import {translate} from '@/i18n';
import {
  formatDirection,
  formatDistance,
  formatOffset,
  roundDistance,
} from '@/utils/format';
import {parseLateralNumber, parseNumber} from '@/utils/parseNumber';
import type {ObservedShotEditorProps} from './types';

function StepperRow(props: StepperProps) {
  return (
    <LabeledRow label={props.label}>
      <Stepper {...props} />
    </LabeledRow>
  );
}

export function MatchSteppers({
  observedShot: {startDirDeg, lateralM, carryM},
  units,
  onChange,
}: ObservedShotEditorProps) {
  const ranges = getObservedRanges(carryM, units);
  const unit = DISTANCE_UNITS[units];

  return (
    <>
      <StepperRow
        label={translate('diagnosis.match.start')}
        value={startDirDeg}
        range={ranges.start}
        formatValue={formatDirection}
        parseText={text => parseLateralNumber(text, 'degrees', startDirDeg)}
        onChange={value => onChange({startDirDeg: value})}
      />
      <StepperRow
        label={translate('diagnosis.match.finish')}
        value={roundDistance(lateralM, units)}
        range={ranges.finish}
        formatValue={value => formatOffset(value * unit.sizeM, units)}
        parseText={text => parseLateralNumber(text, unit.name, lateralM)}
        onChange={value => onChange({lateralM: value * unit.sizeM})}
      />
      <StepperRow
        label={translate('diagnosis.match.carry')}
        value={roundDistance(carryM, units)}
        range={ranges.carry}
        formatValue={value => formatDistance(value * unit.sizeM, units)}
        parseText={text => parseNumber(text, unit.name)}
        onChange={value => onChange({carryM: value * unit.sizeM})}
      />
    </>
  );
}

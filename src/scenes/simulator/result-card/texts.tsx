import {Quantity} from '@/components/Quantity';
import {RichText} from '@/components/RichText';
import {Text, type TextProps} from '@/components/Text';
import type {TextVariant} from '@/theme';
import type {Units} from '@/types/settings';
import type {ShotResult} from '@/types/shot';
import {
  formatDirection,
  formatDistance,
  formatHeight,
  formatOffset,
  formatSideSpin,
  formatWholeAngle,
} from '@/utils/format';
import type {StatName} from './layout';
import {useDisplayedResult} from './ResultContext';

const STAT_FORMATTERS: Record<
  StatName,
  (result: ShotResult, units: Units) => string
> = {
  carry: (result, units) => formatDistance(result.carryM, units),
  offline: (result, units) => formatOffset(result.lateralM, units),
  apex: (result, units) => formatHeight(result.apexM, units),
  descent: result => formatWholeAngle(result.descentDeg),
  start: result => formatDirection(result.startDirDeg),
  spinAxis: result => formatDirection(result.spinAxisDeg),
  sideSpin: result => formatSideSpin(result.sideSpinRpm),
};

export function LabelText(props: TextProps) {
  const {shot} = useDisplayedResult();
  return (
    <Text testID="shot-label" role="heading" numberOfLines={1} {...props}>
      {shot.result.label}
    </Text>
  );
}

export function FaceToPathText(props: TextProps) {
  const {shot} = useDisplayedResult();
  return <Text {...props}>{shot.result.faceToPathText}</Text>;
}

export function ToTargetText(props: TextProps) {
  const {shot} = useDisplayedResult();
  return (
    <RichText color="textMuted" parts={shot.result.toTargetParts} {...props} />
  );
}

interface StatTextProps {
  name: StatName;
  variant: TextVariant;
}

export function StatText({name, variant}: StatTextProps) {
  const {shot, units} = useDisplayedResult();
  return (
    <Quantity
      value={STAT_FORMATTERS[name](shot.result, units)}
      variant={variant}
    />
  );
}

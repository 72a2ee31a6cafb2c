import {View} from 'react-native';
import {ChartFrame} from '@/components/Chart';
import {DragSurface} from '@/components/DragSurface';
import {TopDownPlot} from '@/components/TopDownPlot';
import {describeFinish} from '@/features/shot';
import {translate} from '@/i18n';
import type {Size} from '@/types/geometry';
import {formatDirection, formatDistance} from '@/utils/format';
import {formatFinish} from '../formatFinish';
import {HandleMarker} from './HandleMarker';
import type {ObservedShotEditorProps} from './types';
import {useMatchChartViewModel} from './useMatchChartViewModel';

interface MatchChartProps extends ObservedShotEditorProps {
  size: Size;
}

export function MatchChart({size, ...editorProps}: MatchChartProps) {
  const {
    track,
    extents,
    startHandle,
    landingHandle,
    activeHandleName,
    ...dragProps
  } = useMatchChartViewModel(editorProps, size);
  const {observedShot, units} = editorProps;
  const direction = formatDirection(observedShot.startDirDeg);
  const carry = formatDistance(observedShot.carryM, units);

  return (
    <View>
      <ChartFrame
        size={size}
        description={translate('diagnosis.match.description', {
          direction,
          carry,
          finish: describeFinish(observedShot.lateralM, units),
        })}>
        <TopDownPlot
          track={track}
          extents={extents}
          size={size}
          units={units}
        />
        <HandleMarker
          handle={startHandle}
          color="text"
          isActive={activeHandleName === 'start'}
          text={translate('diagnosis.match.startChip', {direction})}
          chipSide={landingHandle.x >= startHandle.x ? 'left' : 'right'}
          chartWidth={size.width}
        />
        <HandleMarker
          handle={landingHandle}
          color="tracer"
          isActive={activeHandleName === 'landing'}
          text={translate('diagnosis.match.landingChip', {
            carry,
            finish: formatFinish(observedShot.lateralM, units),
          })}
          chipSide="top"
          chartWidth={size.width}
        />
      </ChartFrame>
      <DragSurface
        testID="match-chart"
        handles={[startHandle, landingHandle]}
        {...dragProps}
      />
    </View>
  );
}

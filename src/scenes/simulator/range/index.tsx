import {lazy, Suspense} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import {View} from 'react-native';
import type {ShotChartProps} from '@/components/Chart';
import {loadRange} from './loadRange';
import {DuskBackdrop, RangeLoading, RangeUnavailable} from './RangeStatus';

const LiveRange = lazy(async () => ({default: (await loadRange()).LiveRange}));

export const RangePicture = lazy(async () => ({
  default: (await loadRange()).RangePicture,
}));

export function RangeView(props: ShotChartProps) {
  return (
    <View collapsable={false} style={props.size}>
      <DuskBackdrop />
      <ErrorBoundary FallbackComponent={RangeUnavailable}>
        <Suspense fallback={<RangeLoading />}>
          <LiveRange {...props} />
        </Suspense>
      </ErrorBoundary>
    </View>
  );
}

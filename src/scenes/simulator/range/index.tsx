import {lazy, Suspense} from 'react';
import {ErrorBoundary} from 'react-error-boundary';
import type {ShotChartProps} from '@/components/Chart';
import {DuskBackdrop, RangeLoading, RangeUnavailable} from './RangeStatus';

/** Evaluates three on first use instead of at launch. */
function loadRange(): typeof import('./rangeModule') {
  return require('./rangeModule');
}

const LiveRange = lazy(async () => {
  // Lets the loading state paint before the evaluation blocks the thread.
  await new Promise<void>(resolve => setTimeout(resolve, 0));
  return {default: loadRange().LiveRange};
});

export function StaticRangeView(props: ShotChartProps) {
  const {RangePicture} = loadRange();
  return <RangePicture {...props} />;
}

/** Fills its parent, which must have props.size and must not be collapsable. */
export function RangeView(props: ShotChartProps) {
  return (
    <>
      <DuskBackdrop />
      <ErrorBoundary FallbackComponent={RangeUnavailable}>
        <Suspense fallback={<RangeLoading />}>
          <LiveRange {...props} />
        </Suspense>
      </ErrorBoundary>
    </>
  );
}

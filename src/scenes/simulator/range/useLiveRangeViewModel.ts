import {useIsFocused} from '@react-navigation/native';
import type {Frameloop} from '@react-three/fiber/native';
import type {ShotChartProps} from '@/components/Chart';
import {useIsSceneActive} from '@/context/useIsSceneActive';
import {usePlayback} from './usePlayback';
import {useRangeFraming} from './useRangeFraming';

export function useLiveRangeViewModel(props: ShotChartProps) {
  const isSceneActive = useIsSceneActive();
  // On iOS, a GL call in the background blocks the JS thread.
  const frameloop: Frameloop = isSceneActive ? 'demand' : 'never';

  return {
    framing: useRangeFraming(props),
    // A covered screen can be detached, which destroys its GL context without an error.
    isCanvasMounted: useIsFocused(),
    frameloop,
    playback: usePlayback(props.shot, isSceneActive),
  };
}

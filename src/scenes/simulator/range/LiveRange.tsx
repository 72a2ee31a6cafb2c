import {Canvas} from '@react-three/fiber/native';
import {View} from 'react-native';
import type {ShotChartProps} from '@/components/Chart';
import {CameraControls} from './CameraControls';
import {RangeScene} from './objects';
import {PlayButton} from './PlayButton';
import {RangeFrame} from './RangeFrame';
import {useLiveRangeViewModel} from './useLiveRangeViewModel';

export function LiveRange(props: ShotChartProps) {
  const {framing, isCanvasMounted, frameloop, playback} =
    useLiveRangeViewModel(props);

  return (
    <View collapsable={false}>
      <RangeFrame {...props} framing={framing}>
        {isCanvasMounted && (
          <Canvas
            flat
            frameloop={frameloop}
            collapsable={false}
            pointerEvents="none">
            <RangeScene
              {...framing}
              shot={props.shot}
              ghost={props.ghost}
              flightProgress={playback.flightProgress}
            />
          </Canvas>
        )}
      </RangeFrame>
      <CameraControls />
      <PlayButton isPlaying={playback.isPlaying} onPress={playback.onToggle} />
    </View>
  );
}

import type {ShotChartProps} from '@/components/Chart';
import {CameraControls} from './CameraControls';
import {PlayButton} from './PlayButton';
import {RangeCanvas} from './RangeCanvas';
import {RangeFrame} from './RangeFrame';
import {useLiveRangeViewModel} from './useLiveRangeViewModel';

export function LiveRange(props: ShotChartProps) {
  const {framing, isCanvasMounted, frameloop, playback} =
    useLiveRangeViewModel(props);

  return (
    <>
      <RangeFrame {...props} framing={framing}>
        {isCanvasMounted && (
          <RangeCanvas
            // The GL view clears its buffer at an unspecified time after a resize, so a new size gets a new canvas.
            key={`${props.size.width}x${props.size.height}`}
            frameloop={frameloop}
            {...framing}
            shot={props.shot}
            ghost={props.ghost}
            flightProgress={playback.flightProgress}
          />
        )}
      </RangeFrame>
      <CameraControls />
      <PlayButton isPlaying={playback.isPlaying} onPress={playback.onToggle} />
    </>
  );
}

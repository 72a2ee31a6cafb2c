import {useId} from 'react';
import {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {toRadians} from '@/utils/math';
import {getMetersPerPoint, type RangeCamera} from '../camera';
import type {GradientStop} from '../scenery';

const MAX_ELEVATION_DEG = 90;

interface HorizonGradientProps {
  /** offset is the elevation in degrees, ascending. */
  gradient: GradientStop[];
  camera: RangeCamera;
}

/** Fills the picture with a vertical gradient that is aligned to the horizon. */
export function HorizonGradient({gradient, camera}: HorizonGradientProps) {
  const gradientId = useId();
  const {width, height} = camera.size;
  const focalLength = 1 / getMetersPerPoint(camera);
  const horizonY =
    height / 2 + Math.tan(camera.perspectiveCamera.rotation.x) * focalLength;
  const halfLength = toRadians(MAX_ELEVATION_DEG) * focalLength;

  return (
    <>
      <Defs>
        <LinearGradient
          id={gradientId}
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={horizonY + halfLength}
          y2={horizonY - halfLength}>
          {gradient.map(({offset, color, opacity}) => (
            <Stop
              key={offset}
              offset={(1 + offset / MAX_ELEVATION_DEG) / 2}
              stopColor={color}
              stopOpacity={opacity}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill={`url(#${gradientId})`} />
    </>
  );
}

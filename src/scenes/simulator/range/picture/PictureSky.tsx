import {Defs, LinearGradient, Rect, Stop} from 'react-native-svg';
import {toRadians} from '@/utils/math';
import {getMetersPerPoint, type RangeCamera} from '../camera';
import {SKY_GRADIENT} from '../scenery';

const MAX_ELEVATION_DEG = 25;
const VISIBLE_STOPS = SKY_GRADIENT.filter(
  ({offset}) => offset >= 0 && offset <= MAX_ELEVATION_DEG,
);

interface PictureSkyProps {
  camera: RangeCamera;
}

export function PictureSky({camera}: PictureSkyProps) {
  const {width, height} = camera.size;
  const focalLength = 1 / getMetersPerPoint(camera);
  const horizonY =
    height / 2 + Math.tan(camera.perspectiveCamera.rotation.x) * focalLength;

  return (
    <>
      <Defs>
        <LinearGradient
          id="rangeSky"
          gradientUnits="userSpaceOnUse"
          x1={0}
          x2={0}
          y1={horizonY}
          y2={horizonY - toRadians(MAX_ELEVATION_DEG) * focalLength}>
          {VISIBLE_STOPS.map(({offset, color}) => (
            <Stop
              key={offset}
              offset={offset / MAX_ELEVATION_DEG}
              stopColor={color}
            />
          ))}
        </LinearGradient>
      </Defs>
      <Rect width={width} height={height} fill="url(#rangeSky)" />
    </>
  );
}

import {Defs, Ellipse, G, RadialGradient, Stop} from 'react-native-svg';
import {toRadians} from '@/utils/math';
import {
  getDepthM,
  getMetersPerPoint,
  NEAR_M,
  projectPoint,
  type RangeCamera,
} from '../camera';
import {CLOUDS, getCloudGradient, getSkyPoint} from '../scenery';

interface PictureCloudsProps {
  camera: RangeCamera;
}

export function PictureClouds({camera}: PictureCloudsProps) {
  const pointsPerDeg = toRadians(1) / getMetersPerPoint(camera);

  return CLOUDS.map((cloud, index) => {
    const worldCenter = getSkyPoint(cloud.bearingDeg, cloud.elevationDeg);
    if (getDepthM(camera, worldCenter) <= NEAR_M) {
      return null;
    }
    const center = projectPoint(camera, worldCenter);
    const gradientId = `cloud${index}`;
    return (
      <G key={gradientId}>
        <Defs>
          <RadialGradient id={gradientId}>
            {getCloudGradient(cloud).map(({offset, color, opacity}) => (
              <Stop
                key={offset}
                offset={offset}
                stopColor={color}
                stopOpacity={opacity}
              />
            ))}
          </RadialGradient>
        </Defs>
        <Ellipse
          cx={center.x}
          cy={center.y}
          rx={cloud.halfWidthDeg * pointsPerDeg}
          ry={cloud.halfHeightDeg * pointsPerDeg}
          fill={`url(#${gradientId})`}
        />
      </G>
    );
  });
}

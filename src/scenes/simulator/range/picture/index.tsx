import {Path} from 'react-native-svg';
import {
  ChartLayer,
  createLinePath,
  createTrace,
  GhostTrace,
  type ShotChartProps,
  ShotTrace,
} from '@/components/Chart';
import {colors, rangeColors} from '@/theme';
import type {FlightPoint} from '@/types/shot';
import {projectFlightPoint} from '../camera';
import {getArcPoints} from '../markers/distances';
import {RangeFrame} from '../RangeFrame';
import {
  FLAG_POLYGONS,
  GROUND_POLYGONS,
  HILL_POLYGONS,
  SKY_GRADIENT,
  TREES,
} from '../scenery';
import {useRangeFraming} from '../useRangeFraming';
import {HorizonGradient} from './HorizonGradient';
import {PictureClouds} from './PictureClouds';
import {type FilledPath, projectPolygons, projectTrees} from './projection';

/** Approximates the GL fog on the ground, by elevation instead of depth. */
const GROUND_FOG_GRADIENT = [
  {offset: -5, color: rangeColors.fog, opacity: 0},
  {offset: -0.5, color: rangeColors.fog, opacity: 1},
  {offset: 0, color: rangeColors.fog, opacity: 0},
];

function renderPath(path: FilledPath, index: number) {
  return <Path key={index} {...path} />;
}

/** The range as SVG from the current camera, for the share card: phones cannot capture a GL view reliably. */
export function RangePicture(props: ShotChartProps) {
  const {shot, ghost, size} = props;
  const framing = useRangeFraming(props);
  const {camera, markers} = framing;

  const projectLine = (points: FlightPoint[]) =>
    points.map(point => projectFlightPoint(camera, point));
  const tracerPoints = projectLine(shot.result.points);
  const shadowPoints = projectLine(
    shot.result.points.map(point => ({...point, z: 0})),
  );

  return (
    <RangeFrame {...props} framing={framing}>
      <ChartLayer size={size}>
        <HorizonGradient gradient={SKY_GRADIENT} camera={camera} />
        <PictureClouds camera={camera} />
        {projectPolygons([...HILL_POLYGONS, ...GROUND_POLYGONS], camera).map(
          renderPath,
        )}
        <HorizonGradient gradient={GROUND_FOG_GRADIENT} camera={camera} />
        {projectTrees(TREES, camera).map(renderPath)}
        {projectPolygons(FLAG_POLYGONS, camera).map(renderPath)}
        <Path
          d={markers
            .map(marker =>
              createLinePath(projectLine(getArcPoints(marker.distanceM))),
            )
            .join('')}
          fill="none"
          stroke={colors.text}
          strokeOpacity={0.3}
        />
        <Path
          d={createLinePath(shadowPoints)}
          fill="none"
          stroke={rangeColors.shadow}
          strokeOpacity={0.45}
          strokeWidth={2}
        />
        <Path
          d={createLinePath([...tracerPoints, ...[...shadowPoints].reverse()])}
          fill={rangeColors.tracerGlow}
          fillOpacity={0.1}
        />
        {ghost && (
          <GhostTrace {...createTrace(projectLine(ghost.result.points))} />
        )}
        <ShotTrace {...createTrace(tracerPoints)} />
      </ChartLayer>
    </RangeFrame>
  );
}

import {View} from 'react-native';
import Svg, {Circle, G} from 'react-native-svg';
import {describeAngle, getLateralSign} from '@/features/shot';
import {translate} from '@/i18n';
import {colors} from '@/theme';
import type {AngleName} from '@/types/shot';
import {memoWithChildren} from '@/utils/memoWithChildren';
import {
  ANGLE_MAGNIFICATION,
  type ImpactAngles,
  VIEW_BOX_SIZE,
} from './geometry';
import {Club, Dial, PathArrow} from './shapes';

export {getHandleAngle, getHandlePosition, type ImpactAngles} from './geometry';

const VIEW_BOX = [
  -VIEW_BOX_SIZE / 2,
  -VIEW_BOX_SIZE / 2,
  VIEW_BOX_SIZE,
  VIEW_BOX_SIZE,
].join(' ');

const MemoSvg = memoWithChildren(Svg);
const MemoGroup = memoWithChildren(G);
const BALL = <Circle r={7} fill={colors.text} />;

interface ImpactDiagramProps {
  angles: ImpactAngles;
  size: number;
  activeHandle?: AngleName | null;
}

/** The club and the ball from above, with the target at the top. */
export function ImpactDiagram({
  angles: {faceDeg, pathDeg, handedness},
  size,
  activeHandle,
}: ImpactDiagramProps) {
  const getTransform = (angleDeg: number) =>
    `scale(${getLateralSign(handedness)} 1) rotate(${angleDeg * ANGLE_MAGNIFICATION})`;
  const description = translate('charts.description.impact', {
    handedness: translate(`common.handedness.${handedness}`),
    face: describeAngle('faceDeg', faceDeg),
    path: describeAngle('pathDeg', pathDeg),
  });

  return (
    <View accessible role="img" aria-label={description}>
      <MemoSvg width={size} height={size} viewBox={VIEW_BOX}>
        <Dial />
        <MemoGroup testID="club" transform={getTransform(faceDeg)}>
          <Club isActive={activeHandle === 'faceDeg'} />
        </MemoGroup>
        <MemoGroup transform={getTransform(pathDeg)}>
          <PathArrow isActive={activeHandle === 'pathDeg'} />
        </MemoGroup>
        {BALL}
      </MemoSvg>
    </View>
  );
}

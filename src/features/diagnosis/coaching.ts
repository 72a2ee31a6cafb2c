import {translate} from '@/i18n';
import type {ShotInputs} from '@/types/shot';
import {describeSide, getLateralSign} from '../shot';

interface Coaching {
  check: string;
  drill: string;
}

/** One set-up check and one drill for the direction of the change. When both angles change, the check is for the face and the drill for the path. */
export function getCoaching(
  missInputs: ShotInputs,
  correctedInputs: ShotInputs,
): Coaching {
  const faceChangeDeg = correctedInputs.faceDeg - missInputs.faceDeg;
  const pathChangeDeg = correctedInputs.pathDeg - missInputs.pathDeg;
  // The grip sets the face relative to the path: squaring a Pull-Slice opens the face to the target but needs a stronger grip.
  const gripChangeDeg = faceChangeDeg === 0 ? 0 : faceChangeDeg - pathChangeDeg;
  const faceTopic = gripChangeDeg > 0 ? 'openFace' : 'closeFace';
  const pathTopic = pathChangeDeg > 0 ? 'swingInToOut' : 'swingOutToIn';

  const lateralSign = getLateralSign(missInputs.handedness);
  const sides = {
    leadSide: describeSide(-lateralSign),
    trailSide: describeSide(lateralSign),
  };

  return {
    check: translate(
      `coaching.${gripChangeDeg === 0 ? pathTopic : faceTopic}.check`,
      sides,
    ),
    drill: translate(
      `coaching.${pathChangeDeg === 0 ? faceTopic : pathTopic}.drill`,
      sides,
    ),
  };
}

import {translate} from '@/i18n';
import type {AngleName} from '@/types/shot';
import type {TextPart} from '@/types/text';
import {parseTextParts} from '@/utils/textParts';
import {describeDirection} from '../shot';
import {type Diagnosis, MAX_RESOLVABLE_FACE_TO_PATH_DEG} from './diagnosis';

/** "You swing about 8° out-to-in with the face 7° open to that path." */
export function explainCause({miss, precision}: Diagnosis): TextPart[] {
  const {faceDeg, pathDeg} = miss.inputs;
  const describeClause = (name: AngleName, angleDeg: number) =>
    translate(
      `diagnosis.cause.${name}.${angleDeg === 0 ? 'square' : precision}`,
      {
        angle: Math.abs(angleDeg),
        limit: MAX_RESOLVABLE_FACE_TO_PATH_DEG,
        direction: describeDirection(name, angleDeg),
      },
    );

  return parseTextParts(
    translate('diagnosis.cause.sentence', {
      path: describeClause('pathDeg', pathDeg),
      face: describeClause('faceDeg', faceDeg - pathDeg),
    }),
  );
}

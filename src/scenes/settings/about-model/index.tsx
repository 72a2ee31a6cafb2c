import {CaptionedDiagram} from '@/components/CaptionedDiagram';
import type {ImpactAngles} from '@/components/ImpactDiagram';
import {Panel} from '@/components/Panel';
import {RichText} from '@/components/RichText';
import {Text} from '@/components/Text';
import {FACE_ERROR_DEG, SPEED_ERROR_PERCENT} from '@/features/shot';
import {translate} from '@/i18n';
import {parseTextParts} from '@/utils/textParts';
import {styles} from './styles';

const EXAMPLE_ANGLES = {faceDeg: 3, pathDeg: -8};

const EXPLANATIONS = [
  translate('settings.about.dPlane'),
  translate('settings.about.labels'),
  translate('settings.about.charts', {
    face: FACE_ERROR_DEG,
    speed: SPEED_ERROR_PERCENT,
  }),
];
const LIMITS = [
  translate('settings.about.strike'),
  translate('settings.about.conditions'),
  translate('settings.about.loft'),
];

function renderParagraph(text: string) {
  return (
    <Text key={text} variant="body" color="textSecondary">
      {text}
    </Text>
  );
}

export function AboutModel({handedness}: Pick<ImpactAngles, 'handedness'>) {
  return (
    <Panel isOnSheet style={styles.panel}>
      <Text role="heading" variant="heading">
        {translate('settings.about.title')}
      </Text>
      <CaptionedDiagram angles={{...EXAMPLE_ANGLES, handedness}}>
        <RichText
          variant="body"
          parts={parseTextParts(translate('settings.about.summary'))}
        />
      </CaptionedDiagram>
      {EXPLANATIONS.map(renderParagraph)}
      <Text role="heading" variant="subheading" style={styles.limitsTitle}>
        {translate('settings.about.limitsTitle')}
      </Text>
      {LIMITS.map(renderParagraph)}
    </Panel>
  );
}

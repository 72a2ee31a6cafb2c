import {View} from 'react-native';
import {type ImpactAngles, ImpactDiagram} from '@/components/ImpactDiagram';
import {Panel} from '@/components/Panel';
import {RichText} from '@/components/RichText';
import {Text} from '@/components/Text';
import {FACE_ERROR_DEG, SPEED_ERROR_PERCENT} from '@/features/shot';
import {translate} from '@/i18n';
import {useFontScale} from '@/theme/useFontScale';
import {parseTextParts} from '@/utils/textParts';
import {styles} from './styles';

const EXAMPLE_ANGLES = {faceDeg: 3, pathDeg: -8};
const MIN_SUMMARY_WIDTH = 110;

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
  const fontScale = useFontScale();

  return (
    <Panel isOnSheet style={styles.panel}>
      <Text role="heading" variant="heading">
        {translate('settings.about.title')}
      </Text>
      <View style={styles.figure}>
        <ImpactDiagram angles={{...EXAMPLE_ANGLES, handedness}} size={150} />
        <RichText
          variant="body"
          parts={parseTextParts(translate('settings.about.summary'))}
          style={[styles.summary, {flexBasis: MIN_SUMMARY_WIDTH * fontScale}]}
        />
      </View>
      {EXPLANATIONS.map(renderParagraph)}
      <Text role="heading" variant="subheading" style={styles.limitsTitle}>
        {translate('settings.about.limitsTitle')}
      </Text>
      {LIMITS.map(renderParagraph)}
    </Panel>
  );
}

import {CaptionedDiagram} from '@/components/CaptionedDiagram';
import {Panel} from '@/components/Panel';
import {RichText} from '@/components/RichText';
import {Text} from '@/components/Text';
import {type Diagnosis, explainCause} from '@/features/diagnosis';
import {translate} from '@/i18n';
import {joinTextParts} from '@/utils/textParts';
import {useAnnouncement} from '../useAnnouncement';
import {styles} from './styles';

interface CauseCardProps {
  diagnosis: Diagnosis;
}

function getHeading({corrections, precision}: Diagnosis): string {
  if (corrections.length === 0) {
    return translate('diagnosis.cause.noFixHeading');
  }
  return translate(
    precision === 'exact'
      ? 'diagnosis.cause.exactHeading'
      : 'diagnosis.cause.estimateHeading',
  );
}

export function CauseCard({diagnosis}: CauseCardProps) {
  const explanation = explainCause(diagnosis);
  useAnnouncement(joinTextParts(explanation));

  return (
    <Panel isOnSheet style={styles.card}>
      <CaptionedDiagram angles={diagnosis.miss.inputs}>
        <Text variant="caption" color="textMuted">
          {getHeading(diagnosis)}
        </Text>
        <Text role="heading" variant="title">
          {diagnosis.miss.result.label}
        </Text>
        <RichText variant="body" parts={explanation} />
      </CaptionedDiagram>
    </Panel>
  );
}

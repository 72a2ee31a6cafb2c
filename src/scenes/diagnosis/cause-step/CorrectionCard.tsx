import {View} from 'react-native';
import {Icon} from '@/components/Icon';
import {Panel} from '@/components/Panel';
import {RichText} from '@/components/RichText';
import {ShotThumbnail} from '@/components/ShotThumbnail';
import {Text} from '@/components/Text';
import {Touchable} from '@/components/Touchable';
import {
  type Correction,
  type Diagnosis,
  getCoaching,
} from '@/features/diagnosis';
import {describeAngles, describeCarryChange} from '@/features/shot';
import {translate} from '@/i18n';
import {sizes} from '@/theme';
import type {Units} from '@/types/settings';
import type {TextPart} from '@/types/text';
import {formatSignedAngle} from '@/utils/format';
import {parseTextParts, separateTextParts} from '@/utils/textParts';
import {formatFinish} from '../formatFinish';
import {styles} from './styles';

const COACHING_FIELDS = ['check', 'drill'] as const;

/** "Path −8.0° → −2.0°" */
function describeChange(
  {kind, inputs}: Correction,
  {miss, precision}: Diagnosis,
): TextPart[] {
  if (kind === 'both' || precision === 'lowerBound') {
    return describeAngles(inputs);
  }
  const name = kind === 'face' ? 'faceDeg' : 'pathDeg';
  return parseTextParts(
    translate(`diagnosis.corrections.change.${kind}`, {
      from: formatSignedAngle(miss.inputs[name]),
      to: formatSignedAngle(inputs[name]),
    }),
  );
}

/** "Straight · 2 yd R · +13 yd carry" */
function describeOutcome(
  {result}: Correction,
  {miss, precision}: Diagnosis,
  units: Units,
): TextPart[] {
  const carryChange =
    precision === 'lowerBound'
      ? null
      : describeCarryChange(result, miss.result, units);
  const parts = [
    {text: result.label},
    {text: formatFinish(result.lateralM, units)},
    carryChange,
  ];
  // No-break spaces make each phrase wrap as a whole.
  return separateTextParts(
    parts.map(
      part => part && {...part, text: part.text.replaceAll(' ', '\u00A0')},
    ),
  );
}

interface CorrectionCardProps {
  correction: Correction;
  diagnosis: Diagnosis;
  units: Units;
  isSelected: boolean;
  onPress: () => void;
}

export function CorrectionCard({
  correction,
  diagnosis,
  units,
  isSelected,
  onPress,
}: CorrectionCardProps) {
  const coaching = getCoaching(diagnosis.miss.inputs, correction.inputs);

  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      <Panel isOnSheet isSelected={isSelected} style={styles.card}>
        <View style={styles.summary}>
          <ShotThumbnail inputs={correction.inputs} size={sizes.thumbnail} />
          <View style={styles.summaryLines}>
            <Text variant="subheading">
              {translate(`diagnosis.corrections.name.${correction.kind}`)}
            </Text>
            <RichText
              variant="label"
              parts={describeChange(correction, diagnosis)}
            />
            <RichText
              variant="label"
              color="textMuted"
              parts={describeOutcome(correction, diagnosis, units)}
            />
          </View>
          {isSelected ? (
            <Icon name="check-circle" color="tracer" />
          ) : (
            <Icon name="circle-outline" color="textMuted" />
          )}
        </View>
        {isSelected && (
          <View style={styles.coaching}>
            {COACHING_FIELDS.map(field => (
              <Text key={field} variant="footnote">
                <Text variant="control">
                  {translate(`diagnosis.corrections.${field}`)}
                </Text>{' '}
                {coaching[field]}
              </Text>
            ))}
          </View>
        )}
      </Panel>
    </Touchable>
  );
}

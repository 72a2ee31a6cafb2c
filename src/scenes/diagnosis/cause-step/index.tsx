import {ScrollView, View} from 'react-native';
import {Notice} from '@/components/Notice';
import {Text} from '@/components/Text';
import type {Diagnosis} from '@/features/diagnosis';
import {describeFinish} from '@/features/shot';
import {translate} from '@/i18n';
import type {Units} from '@/types/settings';
import {formatDistance} from '@/utils/format';
import {StepFooter} from '../StepFooter';
import {CauseCard} from './CauseCard';
import {CorrectionCard} from './CorrectionCard';
import {NoFixCard} from './NoFixCard';
import {styles} from './styles';
import {useCauseStepViewModel} from './useCauseStepViewModel';

const COUNT_KEYS = ['one', 'two', 'three'] as const;

interface CauseStepProps {
  diagnosis: Diagnosis;
  units: Units;
  onBack: () => void;
  onDone: () => void;
}

export function CauseStep({diagnosis, units, onBack, onDone}: CauseStepProps) {
  const {selectedCorrection, onSelectCorrection, onApply} =
    useCauseStepViewModel(diagnosis, onDone);
  const {miss, corrections, precision, matchesDescription} = diagnosis;
  const countKey = COUNT_KEYS[corrections.length - 1];

  return (
    <>
      <ScrollView indicatorStyle="white" contentContainerStyle={styles.content}>
        {!matchesDescription && (
          <Notice
            message={translate('diagnosis.cause.closestMatch', {
              carry: formatDistance(miss.result.carryM, units),
              finish: describeFinish(miss.result.lateralM, units),
            })}
          />
        )}
        <CauseCard diagnosis={diagnosis} />
        {countKey ? (
          <View role="radiogroup" style={styles.corrections}>
            <Text role="heading" variant="heading" style={styles.inset}>
              {translate(`diagnosis.corrections.title.${countKey}`)}
            </Text>
            {corrections.map(correction => (
              <CorrectionCard
                key={correction.kind}
                correction={correction}
                diagnosis={diagnosis}
                units={units}
                isSelected={correction === selectedCorrection}
                onPress={() => onSelectCorrection(correction)}
              />
            ))}
          </View>
        ) : (
          <NoFixCard />
        )}
        <Text variant="caption" color="textMuted" style={styles.inset}>
          {translate(
            precision === 'exact'
              ? 'diagnosis.cause.exactAssumption'
              : 'diagnosis.cause.estimateAssumption',
          )}
        </Text>
      </ScrollView>
      <StepFooter
        nextLabel={translate(
          selectedCorrection
            ? 'diagnosis.corrections.apply'
            : 'diagnosis.noFix.apply',
        )}
        onBack={onBack}
        onNext={onApply}
      />
    </>
  );
}

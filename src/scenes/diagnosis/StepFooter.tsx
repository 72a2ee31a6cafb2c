import {View} from 'react-native';
import {Button} from '@/components/Button';
import {translate} from '@/i18n';
import {styles} from './styles';
import {useHardwareBack} from './useHardwareBack';

interface StepFooterProps {
  nextLabel: string;
  onBack: () => void;
  onNext: () => void;
}

export function StepFooter({nextLabel, onBack, onNext}: StepFooterProps) {
  useHardwareBack(onBack);

  return (
    <View style={styles.footer}>
      <Button
        variant="secondary"
        label={translate('diagnosis.back')}
        onPress={onBack}
        style={styles.backButton}
      />
      <Button label={nextLabel} onPress={onNext} style={styles.nextButton} />
    </View>
  );
}

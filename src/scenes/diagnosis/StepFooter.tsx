import {View} from 'react-native';
import {Button} from '@/components/Button';
import {translate} from '@/i18n';
import {styles} from './styles';

interface StepFooterProps {
  nextLabel: string;
  onBack: () => void;
  onNext: () => void;
}

export function StepFooter({nextLabel, onBack, onNext}: StepFooterProps) {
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

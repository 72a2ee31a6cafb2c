import {View} from 'react-native';
import {Text} from '@/components/Text';
import {translate} from '@/i18n';
import {styles} from './styles';
import {useAnnouncement} from './useAnnouncement';

interface StepHeadingProps {
  title: string;
  stepNumber: number;
}

export function StepHeading({title, stepNumber}: StepHeadingProps) {
  useAnnouncement(title);
  return (
    <View style={styles.heading}>
      <Text role="heading" variant="heading">
        {title}
      </Text>
      <Text variant="label" color="textMuted">
        {translate('diagnosis.step', {number: stepNumber})}
      </Text>
    </View>
  );
}

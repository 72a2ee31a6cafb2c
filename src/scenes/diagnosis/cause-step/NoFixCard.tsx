import {Icon} from '@/components/Icon';
import {Panel} from '@/components/Panel';
import {Text} from '@/components/Text';
import {MAX_ON_TARGET_DEG} from '@/features/diagnosis';
import {translate} from '@/i18n';
import {sizes} from '@/theme';
import {styles} from './styles';

export function NoFixCard() {
  return (
    <Panel isOnSheet style={styles.noFixCard}>
      <Icon name="check-circle" color="improvement" size={sizes.largeIcon} />
      <Text role="heading" variant="heading">
        {translate('diagnosis.noFix.title')}
      </Text>
      <Text variant="body" color="textSecondary" style={styles.noFixMessage}>
        {translate('diagnosis.noFix.message', {limit: MAX_ON_TARGET_DEG})}
      </Text>
    </Panel>
  );
}

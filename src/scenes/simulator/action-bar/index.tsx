import {View} from 'react-native';
import {IconButton} from '@/components/IconButton';
import {translate} from '@/i18n';
import {SaveButton} from '../save-button';
import {styles} from './styles';
import {useActionBarViewModel} from './useActionBarViewModel';

export function ActionBar() {
  const {isGhostOn, onToggleGhost, onResetShot} = useActionBarViewModel();

  return (
    <View style={styles.bar}>
      <SaveButton style={styles.action} />
      <IconButton
        role="switch"
        aria-checked={isGhostOn}
        icon={isGhostOn ? 'ghost' : 'ghost-off-outline'}
        iconColor={isGhostOn ? 'tracer' : 'text'}
        label={translate('simulator.action.ghost')}
        labelColor="text"
        onPress={onToggleGhost}
        style={styles.action}
      />
      <IconButton
        icon="restore"
        label={translate('simulator.action.reset')}
        labelColor="text"
        onPress={onResetShot}
        style={styles.action}
      />
    </View>
  );
}

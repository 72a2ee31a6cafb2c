import {View} from 'react-native';
import {IconButton} from '@/components/IconButton';
import {translate} from '@/i18n';
import {SaveButton} from '../save-button';
import {styles} from './styles';
import {useActionBarViewModel} from './useActionBarViewModel';

interface ActionBarProps {
  isSharing: boolean;
  onShare: () => void;
}

export function ActionBar({isSharing, onShare}: ActionBarProps) {
  const {isGhostOn, onToggleGhost, onResetShot} = useActionBarViewModel();

  return (
    <View style={styles.bar}>
      <SaveButton style={styles.action} />
      <IconButton
        icon="export-variant"
        label={translate('share.action')}
        labelColor="text"
        isBusy={isSharing}
        onPress={onShare}
        style={styles.action}
      />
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

import {View} from 'react-native';
import {IconButton} from '@/components/IconButton';
import {MaxFontScaleContext} from '@/components/Text';
import {translate} from '@/i18n';
import {maxFontScales} from '@/theme';
import {styles} from './styles';
import {useActionBarViewModel} from './useActionBarViewModel';

export function ActionBar() {
  const {isGhostOn, onToggleGhost, onResetShot} = useActionBarViewModel();

  return (
    <MaxFontScaleContext value={maxFontScales.pinned}>
      <View style={styles.bar}>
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
    </MaxFontScaleContext>
  );
}

import {View} from 'react-native';
import {Button} from '@/components/Button';
import {IconButton} from '@/components/IconButton';
import {MaxFontScaleContext} from '@/components/Text';
import {translate} from '@/i18n';
import {maxFontScales} from '@/theme';
import {SaveButton} from '../save-button';
import {styles} from './styles';
import {useActionBarViewModel} from './useActionBarViewModel';

interface ActionBarProps {
  isSharing: boolean;
  onShare: () => void;
}

export function ActionBar({isSharing, onShare}: ActionBarProps) {
  const {
    isGhostOn,
    hasDiagnosisIcon,
    onOpenDiagnosis,
    onToggleGhost,
    onResetShot,
  } = useActionBarViewModel();

  return (
    <View role="toolbar" style={styles.bar}>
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
      <MaxFontScaleContext value={maxFontScales.pinned}>
        <Button
          label={translate('diagnosis.title')}
          icon={hasDiagnosisIcon ? 'target' : undefined}
          onPress={onOpenDiagnosis}
          style={styles.diagnosisButton}
        />
      </MaxFontScaleContext>
    </View>
  );
}

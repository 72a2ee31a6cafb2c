import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {DoubleTapGuard} from '@/components/DoubleTapGuard';
import {Header} from '@/components/Header';
import {Text} from '@/components/Text';
import {TextButton} from '@/components/TextButton';
import {ToastHost} from '@/context/ToastContext';
import {translate} from '@/i18n';
import {HistoryDialog} from './dialog';
import {EmptyHistory} from './EmptyHistory';
import {ShotList} from './shot-list';
import {styles} from './styles';
import {useHistoryViewModel} from './useHistoryViewModel';

export function HistoryScene() {
  const insets = useSafeAreaInsets();
  const {
    hasShots,
    hasReadFailed,
    dialogRequest,
    onOpenDialog,
    onCloseDialog,
    onOpenShot,
    onOpenSimulator,
  } = useHistoryViewModel();

  return (
    <View style={[styles.scene, {paddingTop: insets.top}]}>
      <Header>
        <Text role="heading" variant="title" style={styles.title}>
          {translate('history.title')}
        </Text>
        {hasShots && (
          <TextButton
            label={translate('history.clearAll')}
            onPress={() => onOpenDialog({kind: 'clear'})}
          />
        )}
      </Header>
      {hasShots ? (
        <ShotList onOpenShot={onOpenShot} onOpenDialog={onOpenDialog} />
      ) : (
        <EmptyHistory
          hasReadFailed={hasReadFailed}
          onOpenSimulator={onOpenSimulator}
        />
      )}
      <ToastHost />
      <DoubleTapGuard contentKey={dialogRequest === null} />
      <HistoryDialog request={dialogRequest} onClose={onCloseDialog} />
    </View>
  );
}

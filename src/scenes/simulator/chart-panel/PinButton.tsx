import {IconButton} from '@/components/IconButton';
import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {
  selectGhostShot,
  selectIsGhostPinned,
  toggleGhostPin,
} from '@/data/redux/session';
import {translate} from '@/i18n';
import {styles} from './styles';

export function PinButton() {
  const dispatch = useAppDispatch();
  const hasGhost = useAppSelector(state => selectGhostShot(state) !== null);
  const isPinned = useAppSelector(selectIsGhostPinned);

  if (!hasGhost) {
    return null;
  }
  return (
    <IconButton
      icon={isPinned ? 'pin' : 'pin-outline'}
      iconColor={isPinned ? 'tracer' : 'ghost'}
      label={translate(
        isPinned ? 'simulator.legend.unpin' : 'simulator.legend.pin',
      )}
      onPress={() => dispatch(toggleGhostPin())}
      style={styles.pinButton}
    />
  );
}

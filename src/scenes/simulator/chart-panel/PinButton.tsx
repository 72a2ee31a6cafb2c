import {memo} from 'react';
import {IconButton} from '@/components/IconButton';
import {useAppDispatch, useAppSelector} from '@/data/redux/hooks';
import {selectIsGhostPinned, toggleGhostPin} from '@/data/redux/session';
import {translate} from '@/i18n';
import {styles} from './styles';

export const PinButton = memo(function PinButtonView() {
  const dispatch = useAppDispatch();
  const isPinned = useAppSelector(selectIsGhostPinned);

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
});

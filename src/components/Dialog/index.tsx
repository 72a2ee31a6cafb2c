import type {PropsWithChildren} from 'react';
import {Modal, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import {translate} from '@/i18n';
import {Button} from '../Button';
import {Panel} from '../Panel';
import {Text} from '../Text';
import {styles} from './styles';

interface DialogProps extends PropsWithChildren {
  title: string;
  confirmLabel: string;
  /** Positions the dialog above the keyboard. */
  hasTextField?: boolean;
  onConfirm: () => void;
  /** Also called for Android's Back button. */
  onCancel: () => void;
  onShow?: () => void;
}

/** Visible while mounted. A tap outside does not close it, so that typed text is not lost by accident. */
export function Dialog({
  title,
  confirmLabel,
  hasTextField = false,
  onConfirm,
  onCancel,
  onShow,
  children,
}: DialogProps) {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={onCancel}
      onShow={onShow}>
      <View style={styles.scrim}>
        <Panel onAccessibilityEscape={onCancel} style={styles.dialog}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {children}
          <View style={styles.buttons}>
            <Button
              variant="secondary"
              label={translate('common.cancel')}
              onPress={onCancel}
              style={styles.button}
            />
            <Button
              label={confirmLabel}
              onPress={onConfirm}
              style={styles.button}
            />
          </View>
        </Panel>
        {hasTextField && <View style={styles.keyboardSpacer} />}
      </View>
    </Modal>
  );
}

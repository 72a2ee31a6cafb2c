import type {PropsWithChildren} from 'react';
import {Platform, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from '../Text';
import {TextButton} from '../TextButton';
import {styles} from './styles';

interface SheetProps extends PropsWithChildren {
  title: string;
  closeLabel: string;
  onClose: () => void;
}

/** The frame of a modal stack screen. */
export function Sheet({title, closeLabel, onClose, children}: SheetProps) {
  const insets = useSafeAreaInsets();
  // iOS presents a modal below the status bar; elsewhere it covers the screen.
  const paddingTop = Platform.OS === 'ios' ? 0 : insets.top;

  return (
    <View onAccessibilityEscape={onClose} style={[styles.screen, {paddingTop}]}>
      <View style={[styles.sheet, {paddingBottom: insets.bottom}]}>
        <View style={styles.column}>
          <View style={styles.header}>
            <Text role="heading" variant="title">
              {title}
            </Text>
            <TextButton label={closeLabel} onPress={onClose} />
          </View>
          {children}
        </View>
      </View>
    </View>
  );
}

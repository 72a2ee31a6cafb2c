import {View, type ViewProps} from 'react-native';
import {styles} from './styles';

interface PanelProps extends ViewProps {
  /** A sheet has the panel color itself, so a panel on it is darker. */
  isOnSheet?: boolean;
}

export function Panel({isOnSheet = false, style, ...props}: PanelProps) {
  return (
    <View
      style={[styles.panel, isOnSheet && styles.onSheet, style]}
      {...props}
    />
  );
}

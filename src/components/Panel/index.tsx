import {View, type ViewProps} from 'react-native';
import {styles} from './styles';

interface PanelProps extends ViewProps {
  /** A sheet has the panel color itself, so a panel on it is darker. */
  isOnSheet?: boolean;
  isSelected?: boolean;
}

export function Panel({
  isOnSheet = false,
  isSelected = false,
  style,
  ...props
}: PanelProps) {
  return (
    <View
      style={[
        styles.panel,
        isOnSheet && styles.onSheet,
        isSelected && styles.selected,
        style,
      ]}
      {...props}
    />
  );
}

import {View, type ViewProps} from 'react-native';
import {styles} from './styles';

export function Panel({style, ...props}: ViewProps) {
  return <View style={[styles.panel, style]} {...props} />;
}

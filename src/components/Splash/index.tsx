import {View} from 'react-native';
import {translate} from '@/i18n';
import {Logo} from '../Logo';
import {styles} from './styles';

/** Continues the native splash screen while storage is read. */
export function Splash() {
  return (
    <View
      accessible
      aria-busy
      aria-label={translate('common.appName')}
      style={styles.splash}>
      <Logo size={126} />
    </View>
  );
}

import './src/polyfills';
import {registerRootComponent} from 'expo';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {deviceServices} from '@/services/deviceServices';
import App from './App';

function PhoneApp() {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <App services={deviceServices} />
    </SafeAreaProvider>
  );
}

registerRootComponent(PhoneApp);

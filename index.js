import {registerRootComponent} from 'expo';
// Defines crypto.getRandomValues, which uuid needs and Hermes lacks.
import 'react-native-get-random-values';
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

import {useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {PersistGate} from 'redux-persist/integration/react';
import {Splash} from '@/components/Splash';
import {ServicesContext} from '@/context/ServicesContext';
import {ToastProvider} from '@/context/ToastContext';
import {createAppStore} from '@/data/redux/store';
import {AppNavigator} from '@/navigation';
import type {Services} from '@/services/types';
import {colors} from '@/theme';

interface AppProps {
  services: Services;
}

/** Its entry point supplies services and the safe-area contexts. */
export default function App({services}: AppProps) {
  const [{store, persistor}] = useState(() => createAppStore(services));

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <PersistGate persistor={persistor} loading={<Splash />}>
            <ToastProvider>
              <AppNavigator />
            </ToastProvider>
          </PersistGate>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {backgroundColor: colors.background, flex: 1},
});

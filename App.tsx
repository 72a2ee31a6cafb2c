import {useState} from 'react';
import {StatusBar, StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Provider} from 'react-redux';
import {ActiveFieldProvider} from '@/components/ActiveField';
import {ServicesContext} from '@/context/ServicesContext';
import {createAppStore} from '@/data/redux/store';
import {SimulatorScene} from '@/scenes/simulator';
import type {Services} from '@/services/types';
import {colors} from '@/theme';

interface AppProps {
  services: Services;
}

/** Its entry point supplies services and the safe-area contexts. */
export default function App({services}: AppProps) {
  const [store] = useState(createAppStore);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle="light-content" />
      <ServicesContext value={services}>
        <Provider store={store}>
          <ActiveFieldProvider>
            <SimulatorScene />
          </ActiveFieldProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {backgroundColor: colors.background, flex: 1},
});

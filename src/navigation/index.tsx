import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import type {PropsWithChildren} from 'react';
import {ActiveFieldProvider} from '@/components/ActiveField';
import {DiagnosisScene} from '@/scenes/diagnosis';
import {HistoryScene} from '@/scenes/history';
import {SettingsScene} from '@/scenes/settings';
import {SimulatorScene} from '@/scenes/simulator';
import {colors} from '@/theme';
import {CrashBoundary} from './CrashBoundary';
import type {StackParamList} from './routes';
import {Tab} from './tabs';

const Stack = createNativeStackNavigator<StackParamList>();

const THEME: Theme = {
  ...DarkTheme,
  colors: {...DarkTheme.colors, background: colors.background},
};

function Tabs() {
  return (
    <Tab.Navigator>
      <Tab.Screen name="Simulator" component={SimulatorScene} />
      <Tab.Screen name="History" component={HistoryScene} />
    </Tab.Navigator>
  );
}

function renderScreenLayout({children}: PropsWithChildren) {
  return <ActiveFieldProvider>{children}</ActiveFieldProvider>;
}

export function AppNavigator() {
  return (
    <CrashBoundary>
      <NavigationContainer theme={THEME}>
        <Stack.Navigator
          screenLayout={renderScreenLayout}
          screenOptions={{headerShown: false}}>
          <Stack.Screen name="Tabs" component={Tabs} />
          <Stack.Screen
            name="Settings"
            component={SettingsScene}
            options={{presentation: 'modal'}}
          />
          <Stack.Screen
            name="Diagnosis"
            component={DiagnosisScene}
            // On iOS, a downward drag of the landing point would otherwise dismiss the sheet.
            options={{presentation: 'modal', gestureEnabled: false}}
          />
        </Stack.Navigator>
      </NavigationContainer>
    </CrashBoundary>
  );
}

import {act, render, screen, userEvent} from '@testing-library/react-native';
import {Dimensions} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import App from '../../App';
import {createFakeServices} from '../fakes/services';

const PHONE_SIZE = {width: 390, height: 844};
const INSETS = {top: 47, bottom: 34, left: 0, right: 0};

export async function advanceTime(durationMs) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

/** Launches the app on fake services; serviceOverrides replaces some of them. */
export async function renderApp({
  size = PHONE_SIZE,
  fontScale = 1,
  ...serviceOverrides
} = {}) {
  const services = createFakeServices(serviceOverrides);
  Dimensions.set({window: {...size, scale: 3, fontScale}});
  render(
    <SafeAreaProvider
      initialMetrics={{frame: {x: 0, y: 0, ...size}, insets: INSETS}}>
      <App services={services} />
    </SafeAreaProvider>,
  );
  await advanceTime(100);
  return {services, user: userEvent.setup()};
}

export async function relaunchApp(services) {
  await advanceTime(100);
  screen.unmount();
  return renderApp(services);
}

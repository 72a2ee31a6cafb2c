import {fireEvent, screen} from '@testing-library/react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {computeDispersion} from '@/features/shot/dispersion';
import {getRows} from '../support/history';
import {
  getControl,
  installBackButton,
  pressControls,
  saveShot,
} from '../support/navigation';
import {renderApp} from '../support/renderApp';
import {enterValue} from '../support/simulator';

jest.mock('@/features/shot/dispersion', () => ({
  ...jest.requireActual('@/features/shot/dispersion'),
  computeDispersion: jest.fn(),
}));

const restoreDispersion = () =>
  computeDispersion.mockImplementation(
    jest.requireActual('@/features/shot/dispersion').computeDispersion,
  );

beforeEach(restoreDispersion);

it('mounts the gestures under a GestureHandlerRootView', async () => {
  await renderApp();

  expect(
    screen
      .UNSAFE_getByType(GestureHandlerRootView)
      .findAllByProps({testID: 'impact-diagram'}),
  ).not.toEqual([]);
});

it('closes a dialog on Back', async () => {
  await renderApp();
  await pressControls('Save');

  fireEvent(screen.getByText('Save shot'), 'requestClose');

  expect(screen.queryByText('Save shot')).toBeNull();
});

it('closes a sheet on Back', async () => {
  const pressBack = installBackButton();
  await renderApp();
  await pressControls('Settings');

  await pressBack();

  expect(screen.queryByText('About the model')).toBeNull();
});

it('returns from History to the Simulator on Back', async () => {
  const pressBack = installBackButton();
  await renderApp();
  await pressControls('History');

  await pressBack();

  expect(getControl('Simulator')).toBeSelected();
});

it('leaves Back to the system on the Simulator', async () => {
  const pressBack = installBackButton();
  await renderApp();

  expect(await pressBack()).toBe(false);
});

it('recovers from a render error with the history intact', async () => {
  await renderApp();
  await saveShot('Lesson 1');
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  computeDispersion.mockImplementation(() => {
    throw new Error('Injected render error');
  });
  enterValue('Face angle', '3');
  restoreDispersion();
  consoleError.mockRestore();

  await pressControls('Back to the Simulator', 'History');

  expect(getRows()).toHaveLength(1);
});

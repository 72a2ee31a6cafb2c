import {Canvas} from '@react-three/fiber/native';
import {act, screen} from '@testing-library/react-native';
import {FiberProvider, useContextBridge} from 'its-fine';
import {AppState, View} from 'react-native';
import {getControl, pressControls} from '../../../support/navigation';
import {advanceTime, renderApp} from '../../../support/renderApp';
import {enterValue, moveSlider} from '../../../support/simulator';

jest.mock('@react-three/fiber/native', () => ({Canvas: jest.fn()}));

function renderCanvasStub({frameloop, children}) {
  return (
    <View testID="canvas" frameloop={frameloop} store={children.props.store} />
  );
}

function queryCanvas() {
  return screen.queryByTestId('canvas', {includeHiddenElements: true});
}

async function openRange() {
  await renderApp();
  await pressControls('3D');
  await advanceTime(500);
}

async function openRangeWithoutGl() {
  const consoleError = jest
    .spyOn(console, 'error')
    .mockImplementation(() => {});
  Canvas.mockImplementation(() => {
    throw new Error('Injected GL fault');
  });
  await openRange();
  consoleError.mockRestore();
}

function changeAppState(state) {
  AppState.currentState = state;
  act(() =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) =>
      listener(state),
    ),
  );
}

beforeEach(() => {
  AppState.currentState = 'active';
  Canvas.mockImplementation(renderCanvasStub);
});

it.each([
  ['Settings', 'Done'],
  ['History', 'Simulator'],
])(
  'mounts the canvas only while %s does not cover it',
  async (openControl, returnControl) => {
    await openRange();

    await pressControls(openControl);
    expect(queryCanvas()).toBeNull();

    await pressControls(returnControl);
    expect(queryCanvas()).not.toBeNull();
  },
);

it('renders on demand in the foreground and never in the background', async () => {
  await openRange();

  changeAppState('background');
  expect(queryCanvas()).toHaveProp('frameloop', 'never');

  changeAppState('active');
  expect(queryCanvas()).toHaveProp('frameloop', 'demand');
});

it('does not re-render Canvas during a drag', async () => {
  // Subscribes to every ancestor context, as the real Canvas does.
  const ContextBridge = jest.fn(function ContextBridgeStub() {
    useContextBridge();
    return null;
  });
  Canvas.mockImplementation(() => (
    <FiberProvider>
      <ContextBridge />
    </FiberProvider>
  ));
  await openRange();

  await moveSlider('Face angle', [44, 46, 48]);

  expect(ContextBridge).toHaveBeenCalledTimes(1);
});

it('shows the unavailable state when GL fails', async () => {
  await openRangeWithoutGl();

  expect(screen.getByText('3D is unavailable')).toBeOnTheScreen();
});

it('draws the other charts after a GL failure', async () => {
  await openRangeWithoutGl();

  await pressControls('Side');

  expect(screen.getByTestId('shot-trace')).toBeOnTheScreen();
});

it('mounts the canvas again on retry', async () => {
  await openRangeWithoutGl();
  Canvas.mockImplementation(renderCanvasStub);

  await pressControls('Try again');

  expect(queryCanvas()).not.toBeNull();
});

describe('playback', () => {
  beforeEach(async () => {
    await openRange();
    await pressControls('Play shot');
  });

  it('reaches half of a 6.6 s flight after 1.65 s', async () => {
    await advanceTime(1650);

    expect(queryCanvas().props.store.getState().flightProgress).toBeCloseTo(
      0.5,
      1,
    );
  });

  it('ends at the landing', async () => {
    await advanceTime(3400);

    expect(getControl('Play shot')).toBeOnTheScreen();
  });

  it('stops when the shot changes', () => {
    enterValue('Face angle', '3');

    expect(queryCanvas().props.store.getState().flightProgress).toBe(1);
  });
});

import {screen} from '@testing-library/react-native';
import {integrateFlight} from '@/physics';
import {advanceTime, renderApp} from '../../support/renderApp';
import {createShot} from '../../support/shots';
import {
  emitSliderEvent,
  enterValue,
  getShotLabel,
} from '../../support/simulator';

jest.mock('@/physics', () => {
  const physics = jest.requireActual('@/physics');
  return {...physics, integrateFlight: jest.fn(physics.integrateFlight)};
});

function countFullResolutionFlights() {
  return integrateFlight.mock.calls.filter(
    ([, timeStepS]) => timeStepS === undefined,
  ).length;
}

function enterNonFiniteShot() {
  integrateFlight.mockReturnValueOnce({...createShot().result, carryM: NaN});
  enterValue('Face angle', '9');
}

it('integrates one full-resolution flight for a committed change', async () => {
  await renderApp();
  integrateFlight.mockClear();

  enterValue('Face angle', '3');

  expect(countFullResolutionFlights()).toBe(1);
});

it('integrates once for several slider events in one frame', async () => {
  await renderApp();
  integrateFlight.mockClear();

  emitSliderEvent('Face angle', 'SlidingStart', 40);
  [41, 42, 43].forEach(stepIndex =>
    emitSliderEvent('Face angle', 'ValueChange', stepIndex),
  );
  await advanceTime(100);

  expect(countFullResolutionFlights()).toBe(1);
});

it('shows a note when a result is not finite', async () => {
  await renderApp();

  enterNonFiniteShot();

  expect(screen.getByText('Could not compute this shot')).toBeOnTheScreen();
});

it('keeps the last valid result when a result is not finite', async () => {
  await renderApp();
  enterValue('Face angle', '3');

  enterNonFiniteShot();

  expect(getShotLabel()).toHaveTextContent('Push-Fade');
});

it('removes the note at the next finite result', async () => {
  await renderApp();
  enterNonFiniteShot();

  enterValue('Face angle', '3');

  expect(screen.queryByText('Could not compute this shot')).toBeNull();
});

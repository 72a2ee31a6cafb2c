import {screen} from '@testing-library/react-native';
import {getControl, pressControls} from '../../support/navigation';
import {renderApp} from '../../support/renderApp';
import {
  enterValue,
  getField,
  getPathPoints,
  typeDraft,
  getStatValue,
} from '../../support/simulator';
import {createStorageWith} from '../../support/storedData';

async function openMatchStep(shapeName = /^Pull-Slice/) {
  await renderApp();
  await pressControls('Fix my miss', shapeName);
}

it('takes a right-handed slicer from a fresh install to a corrected shot beside the pinned miss in four taps', async () => {
  await renderApp();

  await pressControls(
    'Fix my miss',
    /^Pull-Slice/,
    'Show me why',
    'Try it on the Simulator',
  );

  expect(getStatValue('Offline')).toHaveTextContent(/^[0-3] yd/);
  expect(screen.getByText('Ghost: Pull-Slice')).toBeOnTheScreen();
  expect(getControl('Unpin ghost')).toBeOnTheScreen();
});

it('takes a left-handed hook in meters to a corrected shot beside the pinned miss', async () => {
  await renderApp({
    storage: createStorageWith({
      settings: {handedness: 'left', units: 'metric'},
    }),
  });

  await pressControls(
    'Fix my miss',
    /^Hook/,
    'Show me why',
    'Try it on the Simulator',
  );

  const ghostPoints = getPathPoints('ghost-trace');
  expect(getStatValue('Offline')).toHaveTextContent(/^[0-3] m/);
  expect(
    screen.getByText(/^\+\d+ m carry · \d+ m less offline$/),
  ).toBeOnTheScreen();
  expect(ghostPoints.at(-1).x).toBeGreaterThan(ghostPoints[0].x);
  expect(getControl('Unpin ghost')).toBeOnTheScreen();
});

it('turns the ghost on with the correction', async () => {
  await renderApp();

  await pressControls(
    'Ghost',
    'Fix my miss',
    /^Hook/,
    'Show me why',
    'Try it on the Simulator',
  );

  expect(getControl('Ghost')).toBeChecked();
});

it('keeps the description when the same shape is selected again', async () => {
  await openMatchStep();
  enterValue('Carries', '200');

  await pressControls('Back', /^Pull-Slice/);

  expect(getField('Carries')).toHaveDisplayValue('200 yd');
});

it('restores the finish when a mistyped carry is corrected', async () => {
  await openMatchStep();
  enterValue('Carries', '20');

  enterValue('Carries', '200');

  expect(getField('Finishes')).toHaveDisplayValue('38 yd R');
});

it('loads the selected correction with the selected club', async () => {
  await renderApp();

  await pressControls(
    'Fix my miss',
    '7-Iron',
    /^Push-Slice/,
    'Show me why',
    /Square both/,
    'Try it on the Simulator',
  );

  expect(getControl('7-Iron')).toBeChecked();
  expect(
    screen.getByText('Face square and path square to the target'),
  ).toBeOnTheScreen();
});

it('diagnoses a value that is still being typed', async () => {
  await openMatchStep();
  typeDraft('Finishes', '30 left');

  await pressControls('Show me why');

  expect(screen.getByText('Pull-Draw')).toBeOnTheScreen();
});

it('keeps the description after Back from the cause', async () => {
  await openMatchStep();
  enterValue('Carries', '200');

  await pressControls('Show me why', 'Back');

  expect(getField('Carries')).toHaveDisplayValue('200 yd');
});

it('clamps the finish when the carry becomes too short for it', async () => {
  await openMatchStep();

  enterValue('Carries', '10');

  expect(getField('Finishes')).toHaveDisplayValue('6 yd R');
});

it('reports that a straight shot needs no fix', async () => {
  await openMatchStep(/^Straight/);

  await pressControls('Show me why');

  expect(screen.getByText('No fix needed')).toBeOnTheScreen();
});

describe('a drive that curves more than any swing', () => {
  beforeEach(async () => {
    await openMatchStep();
    enterValue('Carries', '200');
    enterValue('Finishes', '100 R');
    await pressControls('Show me why');
  });

  it('is replaced by the closest shot, with a notice', () => {
    expect(screen.getByText(/This is the closest/)).toBeOnTheScreen();
  });

  it('shows no carry gain', () => {
    expect(screen.queryAllByText(/yd carry/)).toEqual([]);
  });
});

it("offers the corrections of the Simulator's miss directly", async () => {
  await renderApp();
  enterValue('Face angle', '4');

  await pressControls('Fix my miss', /on the Simulator/);

  expect(screen.getByText('Face +4.0° → 0.0°')).toBeOnTheScreen();
});

it("offers no direct corrections when the Simulator's shot is on target", async () => {
  await renderApp();

  await pressControls('Fix my miss');

  expect(screen.queryByText(/on the Simulator/)).toBeNull();
});

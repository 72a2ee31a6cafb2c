import {screen} from '@testing-library/react-native';
import {pressControls} from '../../support/navigation';
import {renderApp} from '../../support/renderApp';
import {enterValue} from '../../support/simulator';
import {createRecord, createStorageWith} from '../../support/storedData';

beforeEach(async () => {
  await renderApp({
    storage: createStorageWith({shots: [createRecord('Lesson 1')]}),
  });
  enterValue('Face angle', '8');
  enterValue('Face angle', '3');
  await pressControls('Pin ghost');
});

it('keeps the ghost through steps, club changes and Reset', async () => {
  await pressControls('Decrease face angle', '7-Iron', 'Reset');

  expect(screen.getByText('Ghost: Driver Push-Slice')).toBeOnTheScreen();
});

it('tracks the previous shot again after an unpin', async () => {
  await pressControls('Unpin ghost', 'Reset');

  expect(screen.getByText('Ghost: Push-Fade')).toBeOnTheScreen();
});

it('unpins when a saved shot is loaded', async () => {
  await pressControls('History', /Lesson 1/);

  expect(screen.getByText('Ghost: Push-Fade')).toBeOnTheScreen();
});

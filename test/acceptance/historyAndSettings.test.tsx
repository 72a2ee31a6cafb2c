import {screen} from '@testing-library/react-native';
import {pressSwipeAction} from '../support/history';
import {pressControls, saveShot} from '../support/navigation';
import {relaunchApp, renderApp} from '../support/renderApp';
import {
  enterValue,
  getField,
  getShotLabel,
  getTraceTurnSign,
} from '../support/simulator';
import {createRecord, createStorageWith} from '../support/storedData';

const EMPTY_TEXT = 'No saved shots yet — tap Save on the Simulator.';

it('check 9: reloads a saved shot and makes the previous shot the ghost', async () => {
  await renderApp();
  enterValue('Face angle', '3');
  await saveShot('Lesson 1');
  enterValue('Face angle', '-8');

  await pressControls('History', /Lesson 1/);

  expect(getField('Face angle')).toHaveDisplayValue('+3.0°');
  expect(getShotLabel()).toHaveTextContent('Push-Fade');
  expect(screen.getByText('Ghost: Pull-Hook')).toBeOnTheScreen();
});

it('check 10: shows the empty state after a delete, also after a relaunch', async () => {
  const {services} = await renderApp({
    storage: createStorageWith({shots: [createRecord('Lesson 1')]}),
  });
  await pressControls('History');

  pressSwipeAction('Delete');
  await pressControls('Delete');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();

  await relaunchApp(services);
  await pressControls('History');
  expect(screen.getByText(EMPTY_TEXT)).toBeOnTheScreen();
});

it('check 11: mirrors the diagram and the flight for a left-hander and keeps the curve word', async () => {
  await renderApp();

  await pressControls('Settings', 'Left', 'Done');
  const [scaleX] = screen.getByTestId('club').props.matrix;
  enterValue('Face angle', '3');

  expect(scaleX).toBe(-1);
  expect(getTraceTurnSign()).toBe(-1);
  expect(getShotLabel()).toHaveTextContent('Push-Fade');
});

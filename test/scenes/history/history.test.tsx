import {fireEvent, screen} from '@testing-library/react-native';
import {getRows, pressSwipeAction} from '../../support/history';
import {pressControls, saveShot} from '../../support/navigation';
import {renderApp} from '../../support/renderApp';
import {
  createRecord,
  createRecords,
  createStorageWith,
  getStoredNames,
} from '../../support/storedData';

async function renderHistory(
  shots = [createRecord('Lesson 1')],
  settings = {},
) {
  const storage = createStorageWith({shots, settings});
  await renderApp({storage});
  await pressControls('History');
  return storage;
}

async function renameFirstShot(name) {
  pressSwipeAction('Rename');
  fireEvent.changeText(screen.getByLabelText('Shot name'), name);
  await pressControls('Save');
}

it('shows the name, carry, club, label, date, face and path in a row', async () => {
  const record = createRecord('Lesson 1', {faceDeg: -1, pathDeg: -4});

  await renderHistory([
    {...record, createdAt: new Date(2025, 11, 28).toISOString()},
  ]);

  expect(getRows()[0]).toHaveTextContent(
    [
      'Lesson 1',
      '264 yd',
      'Driver · Pull-Fade',
      '28 Dec 2025',
      'Face −1.0° Path −4.0°',
    ].join(''),
  );
});

it('shows the carry in meters for metric units', async () => {
  await renderHistory(undefined, {units: 'metric'});

  expect(getRows()[0]).toHaveTextContent(/246 m/);
});

it('lists the newest shot first', async () => {
  await renderHistory();
  await pressControls('Simulator');

  await saveShot('Lesson 2');
  await pressControls('History');

  expect(getRows()[0]).toHaveTextContent(/Lesson 2/);
});

it('renders only a window of 1,500 rows', async () => {
  await renderHistory(createRecords(1500));

  expect(getRows()).toHaveLength(10);
});

it('renames a shot', async () => {
  const storage = await renderHistory();

  await renameFirstShot('My slice');

  expect(getStoredNames(storage)).toEqual(['My slice']);
});

it('uses the default name for a blank rename', async () => {
  const storage = await renderHistory();

  await renameFirstShot(' ');

  expect(getStoredNames(storage)).toEqual(['Driver Straight']);
});

it('shows the toast when a rename is rejected', async () => {
  const storage = await renderHistory();
  storage.shouldRejectWrites = true;

  await renameFirstShot('My slice');

  expect(
    screen.getByText("Couldn't save — storage unavailable"),
  ).toBeOnTheScreen();
});

it('keeps the shot when the delete is cancelled', async () => {
  const storage = await renderHistory();

  pressSwipeAction('Delete');
  await pressControls('Cancel');

  expect(getStoredNames(storage)).toEqual(['Lesson 1']);
});

it('deletes only the row of the accessibility action', async () => {
  const storage = await renderHistory(createRecords(3));

  fireEvent(getRows()[1], 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await pressControls('Delete');

  expect(getStoredNames(storage)).toEqual(['Shot 0', 'Shot 2']);
});

it('clears all shots only after the confirmation', async () => {
  const storage = await renderHistory(createRecords(3));

  await pressControls('Clear all');
  expect(getStoredNames(storage)).toHaveLength(3);

  await pressControls('Clear all');
  expect(getStoredNames(storage)).toEqual([]);
});

it('reports an unreadable history instead of an empty one', async () => {
  const storage = createStorageWith({shots: createRecords(1)});
  storage.shouldRejectReads = true;
  await renderApp({storage});

  await pressControls('History');

  expect(screen.getByText("Couldn't load your saved shots")).toBeOnTheScreen();
});

describe('a left-handed record with the right-handed setting', () => {
  beforeEach(() =>
    renderHistory([createRecord('Lesson 1', {handedness: 'left'})]),
  );

  it('is marked in its row', () => {
    expect(getRows()[0]).toHaveTextContent(/Left-handed/);
  });

  it('opens left-handed and stays so after a club change', async () => {
    await pressControls(/Lesson 1/, '7-Iron');

    expect(screen.getByText('Left-handed')).toBeOnTheScreen();
  });

  it('returns to the setting on Reset', async () => {
    await pressControls(/Lesson 1/, 'Reset');

    expect(screen.queryByText('Left-handed')).toBeNull();
  });
});

import {act, fireEvent, screen} from '@testing-library/react-native';
import {getControl, pressControls, saveShot} from '../../support/navigation';
import {advanceTime, renderApp} from '../../support/renderApp';
import {typeDraft} from '../../support/simulator';
import {
  createRecords,
  createStorageWith,
  getStoredNames,
} from '../../support/storedData';

it('offers the club and the label of a just-typed value as the name', async () => {
  await renderApp();
  typeDraft('Face angle', '3');

  await pressControls('Save');

  expect(screen.getByLabelText('Shot name')).toHaveDisplayValue(
    'Driver Push-Fade',
  );
});

it.each([
  ['   ', 'Driver Straight'],
  ['  Lesson 1 ', 'Lesson 1'],
  ['x'.repeat(41), 'x'.repeat(40)],
  ['{{name}} <face> $&', '{{name}} <face> $&'],
])('stores the typed name "%s" as "%s"', async (typedName, expectedName) => {
  const {services} = await renderApp();

  await saveShot(typedName);

  expect(getStoredNames(services.storage)).toEqual([expectedName]);
});

it('allows duplicate names', async () => {
  const {services} = await renderApp();

  await saveShot('Lesson');
  await saveShot('Lesson');

  expect(getStoredNames(services.storage)).toEqual(['Lesson', 'Lesson']);
});

it('stores nothing on Cancel', async () => {
  const {services} = await renderApp();

  await pressControls('Save', 'Cancel');

  expect(getStoredNames(services.storage)).toEqual([]);
});

it('saves once for a double tap', async () => {
  const {services} = await renderApp();
  await pressControls('Save');

  const confirmButton = getControl('Save');
  // One act defers the render that closes the dialog until after both presses.
  act(() => {
    fireEvent.press(confirmButton);
    fireEvent.press(confirmButton);
  });
  await advanceTime(100);

  expect(getStoredNames(services.storage)).toHaveLength(1);
});

it('confirms only after the write completes', async () => {
  const {services} = await renderApp();
  services.storage.writeDelayMs = 2000;

  await saveShot('Lesson 1');
  expect(screen.queryByRole('alert')).toBeNull();

  await advanceTime(2000);
  expect(screen.getByText('Saved to History')).toBeOnTheScreen();
});

it('shows the storage toast when the write is rejected', async () => {
  const {services} = await renderApp();
  services.storage.shouldRejectWrites = true;

  await saveShot('Lesson 1');

  expect(
    screen.getByText("Couldn't save — storage unavailable"),
  ).toBeOnTheScreen();
});

it('offers the name of a failed save again', async () => {
  const {services} = await renderApp();
  services.storage.shouldRejectWrites = true;
  await saveShot('Lesson 1');

  await pressControls('Save');

  expect(screen.getByLabelText('Shot name')).toHaveDisplayValue('Lesson 1');
});

it('explains the refusal of the 1,501st shot', async () => {
  await renderApp({storage: createStorageWith({shots: createRecords(1500)})});

  await saveShot('Lesson 1');

  expect(
    screen.getByText(
      'History is full at 1,500 shots. Delete some to save more.',
    ),
  ).toBeOnTheScreen();
});

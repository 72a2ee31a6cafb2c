import {act, fireEvent, screen, userEvent} from '@testing-library/react-native';
import {BackHandler} from 'react-native';
import {advanceTime} from './renderApp';

const CONTROL_ROLES = /^(button|tab|radio|switch)$/;

/** The last control in tree order with the accessible name, which is the dialog's while one is open. */
export function getControl(name) {
  return screen.getAllByRole(CONTROL_ROLES, {name}).at(-1);
}

export async function pressControls(...names) {
  for (const name of names) {
    await userEvent.press(getControl(name));
    await advanceTime(0);
  }
}

export async function saveShot(name) {
  await pressControls('Save');
  fireEvent.changeText(screen.getByLabelText('Shot name'), name);
  await pressControls('Save');
}

/** Call before renderApp. Returns a function that presses Android's Back and returns whether the app handled it. */
export function installBackButton() {
  const listeners = new Set();
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_eventName, listener) => {
      listeners.add(listener);
      return {remove: () => listeners.delete(listener)};
    });
  return () =>
    act(async () => [...listeners].reverse().some(listener => listener()));
}

import {fireEvent, screen} from '@testing-library/react-native';
import {pressControls} from './navigation';
import {advanceTime} from './renderApp';

export const INCLUDE_HIDDEN = {includeHiddenElements: true};

export function queryShareCard() {
  return screen.queryByTestId('share-card', INCLUDE_HIDDEN);
}

/** Presses Share and emits the layout event that starts the capture. */
export async function shareShot() {
  await pressControls('Share');
  await advanceTime(500);
  fireEvent(queryShareCard(), 'layout');
  await advanceTime(50);
}

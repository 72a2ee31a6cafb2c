import {fireEvent, screen, within} from '@testing-library/react-native';

export function getRows() {
  return screen.queryAllByTestId('shot-row');
}

/** Presses the button that a swipe of the first row reveals. The browser tests perform the swipe itself. */
export function pressSwipeAction(label) {
  const [button] = within(screen.getByTestId('shot-list')).getAllByLabelText(
    label,
    {includeHiddenElements: true},
  );
  fireEvent.press(button);
}

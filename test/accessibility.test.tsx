import {fireEvent, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Platform} from 'react-native';
import {pressControls} from './support/navigation';
import {advanceTime, renderApp} from './support/renderApp';
import {enterValue, getField} from './support/simulator';
import {createRecords, createStorageWith} from './support/storedData';

const NAMED_ROLES = /^(button|tab|radio|switch|adjustable|img)$/;

it.each([
  ['the Simulator', ['Increase face angle', '3D']],
  ['the name prompt', ['Save']],
  ['History', ['History']],
  ['Settings', ['Settings']],
  ['the shape step', ['Fix my miss']],
  ['the match step', ['Fix my miss', /^Slice/]],
  ['the cause step', ['Fix my miss', /^Slice/, 'Show me why']],
])(
  'gives every control and drawing of %s an accessible name',
  async (_name, controlNames) => {
    await renderApp({storage: createStorageWith({shots: createRecords(1)})});

    await pressControls(...controlNames);
    await advanceTime(500);

    for (const element of [
      ...screen.getAllByRole(NAMED_ROLES),
      ...screen.queryAllByDisplayValue(/./),
    ]) {
      expect(element).toHaveAccessibleName(/\w/);
    }
  },
);

function getAnnouncements() {
  const announceMock = Platform.select({
    ios: AccessibilityInfo.announceForAccessibilityWithOptions,
    android: AccessibilityInfo.announceForAccessibility,
  });
  return announceMock.mock.calls.map(([text]) => text);
}

it('announces the value and then the result after a step', async () => {
  await renderApp();

  await pressControls('Increase face angle');

  expect(getAnnouncements()).toEqual([
    '+0.5°',
    'Straight, carrying 268 yd and finishing 7 yd right of the target line.',
  ]);
});

it('announces the limits after a rejected value', async () => {
  await renderApp();

  enterValue('Face angle', 'abc');

  expect(getAnnouncements()).toEqual(['Enter a number from −20.0° to +20.0°']);
});

it("keeps a slider's value on a screen reader's double tap", async () => {
  await renderApp();

  fireEvent(screen.getByLabelText('Loft'), 'accessibilityAction', {
    nativeEvent: {actionName: 'activate'},
  });

  expect(getField('Loft')).toHaveDisplayValue('10.5°');
});

it.each([
  [1, 1],
  [1.5, 2],
])(
  'at fontScale %d, gives the cause %d lines',
  async (fontScale, expectedLineCount) => {
    await renderApp({fontScale});

    expect(screen.getByText(/square to path/)).toHaveProp(
      'numberOfLines',
      expectedLineCount,
    );
  },
);

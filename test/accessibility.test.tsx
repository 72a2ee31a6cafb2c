import {screen} from '@testing-library/react-native';
import {pressControls} from './support/navigation';
import {advanceTime, renderApp} from './support/renderApp';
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

    for (const element of screen.getAllByRole(NAMED_ROLES)) {
      expect(element).toHaveAccessibleName(/\w/);
    }
  },
);

import {screen} from '@testing-library/react-native';
import {installBackButton, pressControls} from '../support/navigation';
import {renderApp} from '../support/renderApp';

it('returns to the previous step of Fix my miss on Back', async () => {
  const pressBack = installBackButton();
  await renderApp();
  await pressControls('Fix my miss', /^Slice/);

  await pressBack();

  expect(screen.getByText('Step 1 of 3')).toBeOnTheScreen();
});

import {screen} from '@testing-library/react-native';
import {createFakeShareImage} from '../../fakes/shareImage';
import {getControl, pressControls} from '../../support/navigation';
import {advanceTime, renderApp} from '../../support/renderApp';
import {queryShareCard, shareShot} from '../../support/share';
import {typeDraft} from '../../support/simulator';

async function renderWithOutcome(outcome = new Promise(() => {})) {
  const shareImage = createFakeShareImage(outcome);
  await renderApp({shareImage});
  return shareImage;
}

it.each(['shared', 'cancelled'])(
  'returns to idle without a toast for the outcome "%s"',
  async outcome => {
    await renderWithOutcome(outcome);

    await shareShot();

    expect(getControl('Share')).not.toBeBusy();
    expect(screen.queryByRole('alert')).toBeNull();
  },
);

it('shows the failure toast when share throws', async () => {
  await renderWithOutcome(new Error('Injected capture fault'));

  await shareShot();

  expect(screen.getByText("Couldn't create image")).toBeOnTheScreen();
});

it('opens one sheet for a double tap', async () => {
  const shareImage = await renderWithOutcome();

  await shareShot();
  await shareShot();

  expect(shareImage.share).toHaveBeenCalledTimes(1);
});

it('shares again after the timeout of a promise that never settles', async () => {
  const shareImage = await renderWithOutcome();
  await shareShot();
  await advanceTime(15_000);

  await shareShot();

  expect(shareImage.share).toHaveBeenCalledTimes(2);
});

it('includes a just-typed value and its ghost legend', async () => {
  await renderWithOutcome();
  typeDraft('Face angle', '3');

  await shareShot();

  expect(queryShareCard()).toHaveTextContent(
    /Ghost: Straight.*−5 yd carry · 40 yd more offline/,
  );
});

it('names the app, the club and the handedness', async () => {
  await renderWithOutcome();
  await pressControls('7-Iron', 'Settings', 'Left', 'Done');

  await shareShot();

  expect(queryShareCard()).toHaveTextContent(/^Fadeline7-Iron · Left-handed/);
});

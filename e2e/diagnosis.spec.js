const {
  getField,
  getPoint,
  openApp,
  performDrag,
  pressControls,
  startDrag,
} = require('./support/actions');
const {test, expect} = require('./support/fixtures');

test.beforeEach(async ({page}) => {
  await openApp(page);
  await pressControls(page, 'Fix my miss', /^Straight/);
  await page.getByTestId('match-chart').hover();
});

test('changes only the start direction with the start handle', async ({
  page,
}) => {
  await performDrag(page, await getPoint(page.getByTestId('start-handle')), {
    x: -20,
  });

  await expect(getField(page, 'Starts')).toHaveValue(/^[34]\.[05]° L$/);
  await expect(getField(page, 'Finishes')).toHaveValue('0 yd');
});

test('changes the finish and the carry with the landing handle', async ({
  page,
}) => {
  await performDrag(page, await getPoint(page.getByTestId('landing-handle')), {
    x: 60,
    y: 70,
  });

  await expect(getField(page, 'Finishes')).toHaveValue(/^3\d yd R$/);
  await expect(getField(page, 'Carries')).toHaveValue(/^21\d yd$/);
});

test('keeps the scale constant during a drag', async ({page}) => {
  const tickLabel = page.getByLabel('Your shot from above').getByText('50 R');
  const initialBox = await tickLabel.boundingBox();

  await startDrag(page, await getPoint(page.getByTestId('landing-handle')), {
    x: 150,
    y: -40,
  });

  await expect(getField(page, 'Finishes')).toHaveValue(/^8\d yd R$/);
  expect(await tickLabel.boundingBox()).toEqual(initialBox);
});

test('stays on the cause after a double tap on "Show me why"', async ({
  page,
}) => {
  // Paused timers make the interval between the two taps independent of the machine's speed.
  await page.clock.pauseAt(Date.now() + 60_000);

  await page.getByText('Show me why').dblclick();

  await expect(page.getByText('No fix needed')).toBeVisible();
});

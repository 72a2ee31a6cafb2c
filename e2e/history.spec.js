const {
  enterValues,
  getField,
  getRow,
  getSlider,
  openApp,
  pressControls,
  pressSwipeAction,
  swipeRow,
} = require('./support/actions');
const {test, expect} = require('./support/fixtures');
const {createRecords, seedStorage} = require('./support/storedData');

async function openHistory(page, shotCount) {
  await seedStorage(page, {shots: createRecords(shotCount)});
  await openApp(page);
  await pressControls(page, 'History');
}

test('check 9: reopens a saved shot after a relaunch', async ({page}) => {
  await openApp(page);
  await enterValues(page, {'Face angle': 3});
  await pressControls(page, 'Save');
  await page.getByLabel('Shot name').fill('Lesson 1');
  await pressControls(page, 'Save');
  await page.getByText('Saved to History').waitFor();

  await page.reload();
  await pressControls(page, 'History');
  await getRow(page, 0).getByText('Lesson 1').click();

  await expect(getField(page, 'Face angle')).toHaveValue('+3.0°');
});

test('check 10: keeps a swiped and deleted shot deleted after a relaunch', async ({
  page,
}) => {
  await openHistory(page, 1);

  await pressSwipeAction(page, 0, 'Delete');
  await pressControls(page, 'Delete');
  await expect(page.getByText('No saved shots yet')).toBeVisible();

  await page.reload();
  await pressControls(page, 'History');
  await expect(page.getByText('No saved shots yet')).toBeVisible();
});

test('selects the default name in the name prompt', async ({page}) => {
  await openApp(page);

  await pressControls(page, 'Save');

  await expect
    .poll(() => page.evaluate(() => String(getSelection())))
    .toBe('Driver Straight');
});

test('closes the open row when another row is swiped', async ({page}) => {
  await openHistory(page, 2);
  const closedBox = await getRow(page, 0).boundingBox();
  await swipeRow(page, 0);

  await swipeRow(page, 1);

  await expect.poll(() => getRow(page, 0).boundingBox()).toEqual(closedBox);
  expect((await getRow(page, 1).boundingBox()).x).toBeLessThan(-100);
});

test('shows a newly saved shot in a list that was scrolled', async ({page}) => {
  await openHistory(page, 30);
  await getRow(page, 15).scrollIntoViewIfNeeded();

  await pressControls(page, 'Simulator', 'Save');
  await page.getByLabel('Shot name').fill('Newest');
  await pressControls(page, 'Save', 'History');

  await expect(page.getByText('Newest')).toBeInViewport();
});

test("keeps each tab's scroll position", async ({page}) => {
  await openHistory(page, 10);
  await getRow(page, 9).scrollIntoViewIfNeeded();
  await pressControls(page, 'Simulator');
  await getSlider(page, 'Spin').scrollIntoViewIfNeeded();

  await pressControls(page, 'History');
  await expect(getRow(page, 9)).toBeInViewport();

  await pressControls(page, 'Simulator');
  await expect(getSlider(page, 'Spin')).toBeInViewport();
});

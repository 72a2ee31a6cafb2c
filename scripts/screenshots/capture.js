// Writes every state at every size to dist/screenshots/<size>/<state>.png.
const {test} = require('@playwright/test');
const {seedStorage} = require('../../e2e/support/storedData');

const STATES = {
  ...require('./simulatorStates'),
  ...require('./historyStates'),
  ...require('./sheetStates'),
};

const VIEWPORTS = [
  {width: 320, height: 568},
  {width: 390, height: 844},
  {width: 1024, height: 768},
];

const ANIMATION_DURATION_MS = 600;

for (const viewport of VIEWPORTS) {
  const sizeName = `${viewport.width}x${viewport.height}`;

  test.describe(sizeName, () => {
    test.use({viewport, deviceScaleFactor: 2, isMobile: true});

    for (const [stateName, {query = '', storage = {}, setUp}] of Object.entries(
      STATES,
    )) {
      test(stateName, async ({page}) => {
        await seedStorage(page, storage);
        await page.goto(`/?${query}`);
        await page.locator('.status-bar').waitFor();
        await setUp?.(page);
        await page.waitForTimeout(ANIMATION_DURATION_MS);
        await page.screenshot({
          path: `dist/screenshots/${sizeName}/${stateName}.png`,
        });
      });
    }
  });
}

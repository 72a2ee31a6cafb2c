const {colors} = require('../src/theme/colors');
const {openApp, pressControls} = require('./support/actions');
const {test, expect} = require('./support/fixtures');
const {countPixels, getImageSize} = require('./support/images');

for (const view of ['Top-down', 'Side', '3D']) {
  test(`check 12: shares a 2× PNG of the ${view} view with the network off`, async ({
    page,
    context,
  }) => {
    await openApp(page);
    await context.setOffline(true);

    await pressControls(page, view, 'Share');

    const dataUri = await page.getByAltText('Shared image').getAttribute('src');
    const pngBuffer = Buffer.from(dataUri.split(',')[1], 'base64');
    expect(getImageSize(pngBuffer)).toEqual({width: 720, height: 1296});
    // Only the flight has the tracer color.
    expect(countPixels(pngBuffer, colors.tracer)).toBeGreaterThan(1000);
  });
}

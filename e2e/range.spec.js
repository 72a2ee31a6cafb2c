const {
  enterValues,
  getPoint,
  openApp,
  performDrag,
  pressControls,
} = require('./support/actions');
const {test, expect} = require('./support/fixtures');
const {countColors} = require('./support/images');

function getRange(page) {
  return page.getByTestId('camera-controls');
}

function getMarkerBox(page) {
  return page.getByTestId('distance-marker').first().boundingBox();
}

async function performPinch(page, center, startGap, endGap) {
  const session = await page.context().newCDPSession(page);
  const getTouchPoints = gap =>
    [-1, 1].map((side, id) => ({
      id,
      x: center.x + (side * gap) / 2,
      y: center.y,
    }));
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchStart',
    touchPoints: getTouchPoints(startGap),
  });
  for (let gap = startGap; gap <= endGap; gap += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: 'touchMove',
      touchPoints: getTouchPoints(gap),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
}

/** Counts the frames that three renders during the next 30 animation frames. */
function countRenderedFrames(page) {
  return page.evaluate(async () => {
    const context = document.querySelector('canvas').getContext('webgl2');
    let frameCount = 0;
    context.endFrameEXP = () => (frameCount += 1);
    for (let index = 0; index < 30; index += 1) {
      await new Promise(requestAnimationFrame);
    }
    return frameCount;
  });
}

test.beforeEach(async ({page}) => {
  await openApp(page);
  await pressControls(page, '3D');
  await page.locator('canvas').waitFor();
});

test('orbits on a drag', async ({page}) => {
  const initialBox = await getMarkerBox(page);

  await performDrag(page, await getPoint(getRange(page)), {x: -150});

  await expect
    .poll(async () => (await getMarkerBox(page)).x)
    .toBeLessThan(initialBox.x - 50);
});

test('zooms in on a pinch', async ({page}) => {
  const center = await getPoint(getRange(page));
  const initialBox = await getMarkerBox(page);

  await performPinch(page, center, 80, 190);

  await expect
    .poll(async () => (await getMarkerBox(page)).y)
    .toBeGreaterThan(initialBox.y + 8);
});

test('resets the camera on a double tap', async ({page}) => {
  const initialBox = await getMarkerBox(page);
  await performDrag(page, await getPoint(getRange(page)), {x: -150, y: 60});

  await getRange(page).dblclick({delay: 30});

  await expect.poll(() => getMarkerBox(page)).toEqual(initialBox);
});

test('draws the range again after Settings closes', async ({page}) => {
  await enterValues(page, {'Face angle': 5});

  await pressControls(page, 'Settings', 'Done');

  await expect
    .poll(async () => countColors(await getRange(page).screenshot()))
    .toBeGreaterThan(5000);
});

test('renders only while something changes', async ({page}) => {
  await pressControls(page, 'Play shot');
  expect(await countRenderedFrames(page)).toBeGreaterThan(0);

  await expect.poll(() => countRenderedFrames(page)).toBe(0);
});

test('shows the unavailable state when a draw call throws', async ({page}) => {
  await page.evaluate(() => {
    // React reports each error that a boundary catches.
    console.error = () => {};
    window.addEventListener('error', event => event.preventDefault());
    WebGL2RenderingContext.prototype.drawElements = () => {
      throw new Error('Injected GL fault');
    };
  });

  await pressControls(page, 'Increase face angle');

  await expect(page.getByText('3D is unavailable')).toBeVisible();
});

test('draws the range again after a rotation', async ({page}) => {
  await page.setViewportSize({width: 1024, height: 768});

  await expect
    .poll(async () => countColors(await getRange(page).screenshot()))
    .toBeGreaterThan(5000);
});

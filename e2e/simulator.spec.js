const {
  enterValues,
  getControl,
  getField,
  getPoint,
  getSlider,
  openApp,
  performDrag,
  pressControls,
  startDrag,
} = require('./support/actions');
const {test, expect} = require('./support/fixtures');

const KEYBOARD_HEIGHT = 300;

test('check 4: clamps the face slider to +20.0 and steps down to +19.5', async ({
  page,
}) => {
  await openApp(page);

  await performDrag(page, await getPoint(getSlider(page, 'Face angle')), {
    x: 110,
  });
  await expect(getField(page, 'Face angle')).toHaveValue('+20.0°');

  await pressControls(page, 'Decrease face angle');
  await expect(getField(page, 'Face angle')).toHaveValue('+19.5°');
});

test('check 5: updates the field, the slider and the chart during a drag of the face handle', async ({
  page,
}) => {
  await openApp(page);
  const initialLanding = await getPoint(page.getByTestId('landing-dot'));

  await startDrag(
    page,
    await getPoint(page.getByTestId('impact-diagram'), 0.8, 0.8),
    {y: 20},
  );

  await expect(getField(page, 'Face angle')).toHaveValue(/^\+[78]\.[05]°$/);
  await expect(getSlider(page, 'Face angle')).toHaveAttribute(
    'aria-valuetext',
    /^\+[78]\.[05]°$/,
  );
  expect((await getPoint(page.getByTestId('landing-dot'))).x).toBeGreaterThan(
    initialLanding.x + 50,
  );
});

test('check 7: draws a dashed ghost after a release until the ghost is turned off', async ({
  page,
}) => {
  await openApp(page);

  await performDrag(page, await getPoint(getSlider(page, 'Face angle')), {
    x: 20,
  });
  await expect(page.getByTestId('ghost-trace')).toHaveAttribute(
    'stroke-dasharray',
    /\d/,
  );

  await pressControls(page, 'Ghost');
  await expect(page.getByTestId('ghost-trace')).toHaveCount(0);
});

for (const view of ['Top-down', 'Side']) {
  test(`check 8: keeps faceDeg +20, pathDeg -20 inside the ${view} chart`, async ({
    page,
  }) => {
    await openApp(page);
    await pressControls(page, view);

    await enterValues(page, {'Face angle': 20, 'Swing path': -20});

    // The intersection ratio accounts for clipping by the chart's frame.
    await expect(page.getByTestId('shot-trace')).toBeInViewport({ratio: 0.999});
    await expect(page.getByTestId('landing-dot')).toBeInViewport({
      ratio: 0.999,
    });
  });
}

test('repeats a held stepper up to its limit', async ({page}) => {
  await openApp(page);

  await startDrag(
    page,
    await getPoint(getControl(page, 'Increase face angle')),
    {},
  );

  await expect(getField(page, 'Face angle')).toHaveValue('+20.0°');
});

test('shows both angle controls without scrolling at 390×844', async ({
  page,
}) => {
  await openApp(page);

  await expect(getSlider(page, 'Swing path')).toBeInViewport({ratio: 0.9});
});

for (const width of [320, 360, 390]) {
  test(`keeps the inputs in position for the longest result at width ${width}`, async ({
    page,
  }) => {
    await page.setViewportSize({width, height: 1400});
    await openApp(page);
    const initialBox = await getSlider(page, 'Spin').boundingBox();

    await enterValues(page, {
      'Face angle': -20,
      'Swing path': 20,
      Loft: 24,
      'Ball speed': 60,
      Spin: 12000,
    });

    expect(await getSlider(page, 'Spin').boundingBox()).toEqual(initialBox);
  });
}

async function expectFieldAboveKeyboard(page, label) {
  await expect(async () => {
    const {y, height} = await getField(page, label).boundingBox();
    expect(y + height).toBeLessThanOrEqual(
      page.viewportSize().height - KEYBOARD_HEIGHT,
    );
  }).toPass();
  await expect(getField(page, label)).toBeInViewport({ratio: 1});
}

for (const label of ['Face angle', 'Spin']) {
  test(`keeps the ${label} field above the keyboard at 320×568`, async ({
    page,
  }) => {
    await page.setViewportSize({width: 320, height: 568});
    await openApp(page, 'keyboard');

    await getField(page, label).click();

    await expectFieldAboveKeyboard(page, label);
  });
}

test('keeps the active field visible when a tablet rotates', async ({page}) => {
  await page.setViewportSize({width: 768, height: 1024});
  await openApp(page, 'keyboard');
  await getField(page, 'Face angle').click();
  // Waits until the scroll has brought the field to the top.
  await expect
    .poll(async () => (await getField(page, 'Face angle').boundingBox()).y)
    .toBeLessThan(94);

  await page.setViewportSize({width: 1024, height: 768});

  await expectFieldAboveKeyboard(page, 'Face angle');
});

test('shows the face angle field without scrolling at 320×568', async ({
  page,
}) => {
  await page.setViewportSize({width: 320, height: 568});
  await openApp(page);

  await expect(getField(page, 'Face angle')).toBeInViewport({ratio: 0.6});
});

for (const viewport of [
  {width: 320, height: 568},
  {width: 390, height: 844},
]) {
  test(`truncates no chip of the Side chart at width ${viewport.width}`, async ({
    page,
  }) => {
    await page.setViewportSize(viewport);
    await openApp(page);
    await pressControls(page, 'Side', '7-Iron');

    const overflowWidths = await page
      .getByLabel('Side view')
      .getByText(/Apex|Carry|Descent/)
      .evaluateAll(chips =>
        chips.map(chip => chip.scrollWidth - chip.clientWidth),
      );

    expect(Math.max(...overflowWidths)).toBe(0);
  });
}

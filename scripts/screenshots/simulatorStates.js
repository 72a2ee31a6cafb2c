const {
  enterValues,
  getField,
  getSlider,
  pressControls,
} = require('../../e2e/support/actions');

const LEFT_METRIC = {settings: {handedness: 'left', units: 'metric'}};

const SHOTS = {
  fade: {values: {'Swing path': -7, 'Face angle': -3.5}},
  slice: {values: {'Swing path': -20, 'Face angle': 20}},
  'longest-text': {
    values: {
      'Ball speed': 200,
      Loft: 24,
      Spin: 12000,
      'Swing path': 20,
      'Face angle': -20,
    },
  },
  'minimum-launch': {values: {Loft: 2, 'Attack angle': -10, 'Ball speed': 40}},
  'left-metric': {
    storage: LEFT_METRIC,
    values: {'Face angle': 3, 'Ball speed': 95},
  },
};

async function showShot(page, values, view) {
  await enterValues(page, values);
  await pressControls(page, view);
  await page
    .getByTestId('shot-label')
    .evaluate(label => label.scrollIntoView({block: 'end'}));
  await page.getByLabel(`${view} view`).waitFor();
}

const chartStates = {};
for (const view of ['Top-down', 'Side', '3D']) {
  for (const [shotName, {storage, values}] of Object.entries(SHOTS)) {
    chartStates[`${view.toLowerCase()}-${shotName}`] = {
      storage,
      setUp: page => showShot(page, values, view),
    };
  }
  chartStates[`share-${view.toLowerCase()}`] = {
    async setUp(page) {
      await showShot(page, SHOTS.fade.values, view);
      await pressControls(page, 'Share');
      await page.getByAltText('Shared image').waitFor();
    },
  };
}

module.exports = {
  ...chartStates,
  'share-in-progress': {
    query: 'hangShare',
    setUp: page => pressControls(page, 'Share'),
  },
  'share-failed': {
    query: 'failShare',
    setUp: page => pressControls(page, 'Share'),
  },
  splash: {query: 'hangReads'},
  'simulator-no-ghost': {},
  'simulator-ghost-off': {setUp: page => pressControls(page, 'Ghost')},
  'simulator-inputs': {
    setUp: page => getSlider(page, 'Spin').scrollIntoViewIfNeeded(),
  },
  'simulator-keyboard': {
    query: 'keyboard',
    setUp: page => getField(page, 'Ball speed').click(),
  },
  'simulator-rejected-value-at-limit': {
    setUp: page => enterValues(page, {'Face angle': 35}),
  },
  'simulator-large-text': {
    query: 'largeText',
    setUp: page => showShot(page, SHOTS['longest-text'].values, 'Top-down'),
  },
  'simulator-large-text-angles': {
    query: 'largeText',
    setUp: page => getSlider(page, 'Face angle').scrollIntoViewIfNeeded(),
  },
  'simulator-large-text-inputs': {
    query: 'largeText',
    setUp: page => enterValues(page, {Spin: 12000}),
  },
  'simulator-compute-failed': {
    async setUp(page) {
      await getField(page, 'Face angle').fill('3');
      await page.evaluate(() => {
        // The next call, which computes the spin-axis tilt, returns NaN.
        const {atan} = Math;
        Math.atan = () => {
          Math.atan = atan;
          return NaN;
        };
      });
      await page.keyboard.press('Enter');
    },
  },
  '3d-loading': {
    async setUp(page) {
      await page.getByTestId('shot-label').waitFor();
      await page.clock.pauseAt(Date.now() + 60_000);
      await pressControls(page, '3D');
    },
  },
  '3d-unavailable': {
    async setUp(page) {
      await page.evaluate(() => {
        HTMLCanvasElement.prototype.getContext = () => null;
      });
      await pressControls(page, '3D');
      await page.getByText('3D is unavailable').waitFor();
    },
  },
  'error-boundary': {
    async setUp(page) {
      await page.getByTestId('shot-label').waitFor();
      await page.evaluate(() => {
        Math.hypot = undefined;
      });
      await pressControls(page, 'Side');
    },
  },
};

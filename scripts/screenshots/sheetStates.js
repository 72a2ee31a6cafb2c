const {
  enterValues,
  getField,
  pressControls,
} = require('../../e2e/support/actions');

const DIAGNOSIS_CONTROLS = [
  'Fix my miss',
  /^Pull-Slice/,
  'Show me why',
  'Try it on the Simulator',
];

const VARIANTS = {
  '': {storage: {settings: {driverClubSpeedMph: 95}}},
  '-left-metric': {
    storage: {
      settings: {handedness: 'left', units: 'metric', defaultClubId: 'pw'},
    },
  },
  '-large-text': {query: 'largeText'},
};

const openDiagnosisStep = (page, stepNumber) =>
  pressControls(page, ...DIAGNOSIS_CONTROLS.slice(0, stepNumber));

const variantStates = {};
for (const [suffix, variant] of Object.entries(VARIANTS)) {
  variantStates[`settings${suffix}`] = {
    ...variant,
    setUp: page => pressControls(page, 'Settings'),
  };
  for (const stepNumber of [1, 2, 3]) {
    variantStates[`diagnosis-step-${stepNumber}${suffix}`] = {
      ...variant,
      setUp: page => openDiagnosisStep(page, stepNumber),
    };
  }
}

module.exports = {
  ...variantStates,
  'settings-about': {
    async setUp(page) {
      await pressControls(page, 'Settings');
      await page
        .getByText('About the model')
        .evaluate(heading => heading.scrollIntoView());
    },
  },
  'settings-keyboard': {
    query: 'keyboard',
    async setUp(page) {
      await pressControls(page, 'Settings');
      await getField(page, 'My driver speed').click();
    },
  },
  'settings-write-failed': {
    query: 'failWrites',
    setUp: page => pressControls(page, 'Settings', 'Metres'),
  },
  'diagnosis-pinned-ghost': {setUp: page => openDiagnosisStep(page, 4)},
  'diagnosis-no-fix': {
    setUp: page =>
      pressControls(page, 'Fix my miss', /^Straight/, 'Show me why'),
  },
  'diagnosis-simulator-miss': {
    async setUp(page) {
      await enterValues(page, {'Face angle': 8});
      await openDiagnosisStep(page, 1);
    },
  },
  'diagnosis-closest-match': {
    async setUp(page) {
      await openDiagnosisStep(page, 2);
      await enterValues(page, {Carries: 200, Finishes: '100 R'});
      await pressControls(page, 'Show me why');
    },
  },
};

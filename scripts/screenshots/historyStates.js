const {
  pressControls,
  pressSwipeAction,
  swipeRow,
} = require('../../e2e/support/actions');
const {createRecords} = require('../../e2e/support/storedData');

const NAMES = [
  'Warm-up',
  'Face too open',
  'Lesson 1',
  'Baby draw',
  'Worst slice ever',
  'Big push',
];
const SHORT_HISTORY = {
  shots: createRecords(NAMES.length).map((record, index) => ({
    ...record,
    name: NAMES[index],
  })),
};
const FULL_HISTORY = {shots: createRecords(1500)};

const LONG_NAME_HISTORY = {
  settings: {units: 'metric'},
  shots: ['Tuesday lesson with Sam, new grip, windy', 'W'.repeat(40)].map(
    (name, index) => {
      const record = SHORT_HISTORY.shots[4 + index];
      return {
        ...record,
        name,
        createdAt: '2025-12-28T12:00:00.000Z',
        inputs: {...record.inputs, handedness: 'left'},
      };
    },
  ),
};

const openHistory = page => pressControls(page, 'History');
const saveShot = page => pressControls(page, 'Save', 'Save');

async function openRowDialog(page, actionLabel) {
  await openHistory(page);
  await pressSwipeAction(page, 0, actionLabel);
}

module.exports = {
  'save-prompt': {
    query: 'keyboard',
    setUp: page => pressControls(page, 'Save'),
  },
  'save-prompt-large-text': {
    query: 'keyboard&largeText',
    setUp: page => pressControls(page, 'Save'),
  },
  'save-confirmed': {setUp: saveShot},
  'save-failed': {query: 'failWrites', setUp: saveShot},
  'save-refused': {storage: FULL_HISTORY, setUp: saveShot},
  'history-empty': {setUp: openHistory},
  'history-long': {storage: {shots: createRecords(60)}, setUp: openHistory},
  'history-full': {storage: FULL_HISTORY, setUp: openHistory},
  'history-unreadable': {query: 'failReads', setUp: openHistory},
  'history-long-names': {storage: LONG_NAME_HISTORY, setUp: openHistory},
  'history-large-text': {
    query: 'largeText',
    storage: SHORT_HISTORY,
    setUp: openHistory,
  },
  'history-swiped': {
    storage: SHORT_HISTORY,
    async setUp(page) {
      await openHistory(page);
      await swipeRow(page, 2);
    },
  },
  'history-rename': {
    query: 'keyboard',
    storage: LONG_NAME_HISTORY,
    setUp: page => openRowDialog(page, 'Rename'),
  },
  'history-delete': {
    storage: LONG_NAME_HISTORY,
    setUp: page => openRowDialog(page, 'Delete'),
  },
  'history-clear-all': {
    storage: SHORT_HISTORY,
    setUp: page => pressControls(page, 'History', 'Clear all'),
  },
};

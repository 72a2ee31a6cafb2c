import {fireEvent, screen} from '@testing-library/react-native';
import {CLUB_IDS} from '@/constants/clubs';
import {translate} from '@/i18n';
import {getRows} from '../support/history';
import {pressControls, saveShot} from '../support/navigation';
import {advanceTime, relaunchApp} from '../support/renderApp';
import {shareShot} from '../support/share';
import {dragSlider, dragSurface, enterValue} from '../support/simulator';
import {HISTORY_KEY} from '../support/storedData';

const INPUT_LABELS = [
  'Face angle',
  'Swing path',
  'Loft',
  'Attack angle',
  'Ball speed',
  'Spin',
];
const TYPED_TEXTS = [
  '',
  '0',
  '-0',
  '2',
  '-4,5',
  '−20',
  '64',
  '199.9',
  '12,000',
  '1e9',
  '-99999',
  'NaN',
  '.',
  '30 L',
];
const CLUB_NAMES = CLUB_IDS.map(clubId => translate(`clubs.${clubId}`));
const TOAST_DURATION_MS = 5000;

/** Runs a History change and applies updateModel unless the app reports a failure. */
async function changeHistory(random, performChange, updateModel) {
  await advanceTime(TOAST_DURATION_MS);
  await pressControls('History');
  const rows = getRows();
  if (rows.length > 0) {
    const rowIndex = random.getInteger(rows.length);
    await performChange(actionName =>
      fireEvent(rows[rowIndex], 'accessibilityAction', {
        nativeEvent: {actionName},
      }),
    );
    if (!screen.queryByRole('alert')) {
      updateModel(rowIndex);
    }
  }
  await pressControls('Simulator');
}

/**
 * Each action starts and ends on the Simulator. It receives the seeded random source, the fake
 * services, a unique name, and confirmedNames: the shots that the app has confirmed, newest first.
 */
export const ACTIONS = {
  typeValue: ({random}) =>
    enterValue(random.pickItem(INPUT_LABELS), random.pickItem(TYPED_TEXTS)),
  stepValue: ({random}) =>
    pressControls(
      `${random.pickItem(['Increase', 'Decrease'])} ${random.pickItem(INPUT_LABELS).toLowerCase()}`,
    ),
  dragSlider: ({random}) =>
    dragSlider(random.pickItem(INPUT_LABELS), [random.getInteger(130)]),
  dragDiagram({random}) {
    const start = {x: random.getInteger(120), y: random.getInteger(120)};
    dragSurface('impact-diagram', start, {
      x: random.getInteger(300) - 150,
      y: random.getInteger(300) - 150,
    });
  },
  pressButton: ({random}) =>
    pressControls(
      random.pickItem([
        'Top-down',
        'Side',
        '3D',
        'Ghost',
        'Reset',
        random.pickItem(CLUB_NAMES),
      ]),
    ),
  shareShot,
  changeSetting: ({random}) =>
    pressControls(
      'Settings',
      random.pickItem([
        'Right',
        'Left',
        'Yards/feet',
        'Metres',
        random.pickItem(CLUB_NAMES),
      ]),
      'Done',
    ),
  async diagnoseMiss({random}) {
    await pressControls(
      'Fix my miss',
      random.pickItem([/^Pull-Slice/, /^Hook/, /^Straight/]),
    );
    enterValue(
      random.pickItem(['Starts', 'Finishes', 'Carries']),
      random.pickItem(TYPED_TEXTS),
    );
    await pressControls('Show me why', /it on the Simulator/);
  },
  async saveShot({uniqueName, confirmedNames}) {
    await advanceTime(TOAST_DURATION_MS);
    await saveShot(uniqueName);
    if (screen.queryByText('Saved to History')) {
      confirmedNames.unshift(uniqueName);
    }
  },
  async openShot({random}) {
    await pressControls('History');
    fireEvent.press(
      random.pickItem(getRows()) ?? screen.getByText('Open Simulator'),
    );
  },
  renameShot: ({random, uniqueName, confirmedNames}) =>
    changeHistory(
      random,
      runRowAction => {
        runRowAction('rename');
        fireEvent.changeText(screen.getByLabelText('Shot name'), uniqueName);
        return pressControls('Save');
      },
      rowIndex => confirmedNames.splice(rowIndex, 1, uniqueName),
    ),
  deleteShot: ({random, confirmedNames}) =>
    changeHistory(
      random,
      runRowAction => {
        runRowAction('delete');
        return pressControls('Delete');
      },
      rowIndex => confirmedNames.splice(rowIndex, 1),
    ),
  setWriteFault({random, services}) {
    services.storage.shouldRejectWrites = random.getInteger(3) === 0;
  },
  async relaunchApp({random, services}) {
    const {storage} = services;
    await advanceTime(100);
    const fault = random.pickItem([
      'none',
      'none',
      'rejectedRead',
      'invalidRecord',
    ]);
    if (fault === 'invalidRecord') {
      const storedHistory = JSON.parse(storage.entries[HISTORY_KEY]);
      storedHistory.state.shots.push({});
      storage.entries[HISTORY_KEY] = JSON.stringify(storedHistory);
    }
    storage.shouldRejectReads = fault === 'rejectedRead';
    await relaunchApp(services);
    storage.shouldRejectReads = false;
  },
};

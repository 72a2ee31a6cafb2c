import {clearHistory, saveCurrentShot} from '@/data/redux/history';
import {saveSettings} from '@/data/redux/settings';
import {createMemoryStorage} from '../fakes/memoryStorage';
import versionOneEntries from '../fixtures/storage-v1.json';
import {launchStore} from '../support/launchStore';
import {
  createRecord,
  createStorageWith,
  createStoredText,
  getStoredNames,
  HISTORY_KEY,
  SETTINGS_KEY,
} from '../support/storedData';

const VALID_RECORD = createRecord('Lesson 1');
const VALID_TEXT = createStoredText({shots: [VALID_RECORD]});
const FIRST_BACKUP_KEY = `${HISTORY_KEY}:backup:0`;

function getLoadedNames(store) {
  return store.getState().history.shots.map(shot => shot.name);
}

it('opens every shot and setting of format version 1', async () => {
  const entries = Object.entries(versionOneEntries).map(([key, value]) => [
    key,
    JSON.stringify(value),
  ]);

  const store = await launchStore(
    createMemoryStorage(Object.fromEntries(entries)),
  );

  expect(store.getState()).toMatchObject({
    history: versionOneEntries[HISTORY_KEY].state,
    settings: versionOneEntries[SETTINGS_KEY].state,
  });
});

describe.each([
  ['a rejected read', VALID_TEXT, {shouldRejectReads: true}],
  ['a read of 11 s', VALID_TEXT, {readDelayMs: 11_000}],
  [
    'a newer format version',
    createStoredText({records: [VALID_RECORD]}, 2),
    {},
  ],
])('after %s', (_name, storedText, faults) => {
  let storage;
  let store;

  beforeEach(async () => {
    storage = Object.assign(
      createMemoryStorage({[HISTORY_KEY]: storedText}),
      faults,
    );
    store = await launchStore(storage);
    Object.assign(storage, {shouldRejectReads: false, readDelayMs: 0});
  });

  it('starts empty with hasReadFailed set', () => {
    expect(store.getState().history).toMatchObject({
      shots: [],
      hasReadFailed: true,
    });
  });

  it('refuses a save and leaves the stored text unchanged', async () => {
    expect(await store.dispatch(saveCurrentShot('Lesson 2'))).toBe(
      'storageUnavailable',
    );
    await jest.runAllTimersAsync();

    expect(storage.entries[HISTORY_KEY]).toBe(storedText);
  });
});

it('loads the history from a read of 9 s', async () => {
  const storage = Object.assign(createStorageWith({shots: [VALID_RECORD]}), {
    readDelayMs: 9000,
  });

  expect(getLoadedNames(await launchStore(storage))).toEqual(['Lesson 1']);
});

describe.each([
  ['truncated JSON', VALID_TEXT.slice(0, -20), []],
  ['null', 'null', []],
  ['the wrong shape', createStoredText({shots: {0: VALID_RECORD}}), []],
  [
    'one invalid record',
    createStoredText({shots: [{id: 7}, VALID_RECORD]}),
    ['Lesson 1'],
  ],
  [
    'an unknown clubId',
    createStoredText({
      shots: [
        VALID_RECORD,
        {
          ...createRecord('Long iron'),
          inputs: {...VALID_RECORD.inputs, clubId: '2i'},
        },
      ],
    }),
    ['Lesson 1'],
  ],
])('a history with %s', (_name, storedText, expectedNames) => {
  it('keeps its valid records through the next save', async () => {
    const storage = createMemoryStorage({[HISTORY_KEY]: storedText});
    const store = await launchStore(storage);

    await store.dispatch(saveCurrentShot('Lesson 2'));

    expect(getStoredNames(storage)).toEqual(['Lesson 2', ...expectedNames]);
  });

  it('is copied to a backup key', async () => {
    const storage = createMemoryStorage({[HISTORY_KEY]: storedText});

    await launchStore(storage);

    expect(storage.entries[FIRST_BACKUP_KEY]).toBe(storedText);
  });
});

describe('backups', () => {
  it('keeps corrupt text in its key until the backup is written', async () => {
    const storage = createMemoryStorage({[HISTORY_KEY]: '{corrupt'});
    const {setItem} = storage;
    storage.setItem = (key, value) =>
      key === FIRST_BACKUP_KEY
        ? Promise.reject(new Error('Injected write fault'))
        : setItem(key, value);
    const store = await launchStore(storage);

    await store.dispatch(saveCurrentShot('Lesson 2'));

    expect(storage.entries[HISTORY_KEY]).toBe('{corrupt');
  });

  it('never overwrites a backup', async () => {
    const storage = createMemoryStorage({
      [HISTORY_KEY]: '{second',
      [FIRST_BACKUP_KEY]: '{first',
    });

    await launchStore(storage);

    expect(storage.entries).toMatchObject({
      [FIRST_BACKUP_KEY]: '{first',
      [`${HISTORY_KEY}:backup:1`]: '{second',
    });
  });

  it("removes the history's backups on clearHistory", async () => {
    const storage = createMemoryStorage({
      [HISTORY_KEY]: '{second',
      [FIRST_BACKUP_KEY]: '{first',
    });
    const store = await launchStore(storage);

    await store.dispatch(clearHistory());

    expect(Object.keys(storage.entries)).toEqual([HISTORY_KEY, SETTINGS_KEY]);
  });
});

describe('settings', () => {
  it.each([
    ['missing', {handedness: 'left'}],
    ['invalid', {handedness: 'left', defaultClubId: '2i'}],
  ])(
    'uses the default for a %s field and keeps the others',
    async (_name, settings) => {
      const store = await launchStore(createStorageWith({settings}));

      expect(store.getState().settings).toMatchObject({
        handedness: 'left',
        defaultClubId: 'driver',
        driverClubSpeedMph: 111,
      });
    },
  );

  it('loads the history when the settings are corrupt', async () => {
    const store = await launchStore(
      createMemoryStorage({
        [HISTORY_KEY]: VALID_TEXT,
        [SETTINGS_KEY]: '{corrupt',
      }),
    );

    expect(getLoadedNames(store)).toEqual(['Lesson 1']);
  });

  it('stores a setting while the history refuses writes', async () => {
    const store = await launchStore(
      createMemoryStorage({[HISTORY_KEY]: createStoredText({}, 2)}),
    );

    expect(await store.dispatch(saveSettings({units: 'metric'}))).toBe(
      'stored',
    );
  });
});

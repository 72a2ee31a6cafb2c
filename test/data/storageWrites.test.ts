import {
  clearHistory,
  deleteShot,
  renameShot,
  saveCurrentShot,
} from '@/data/redux/history';
import {createMemoryStorage} from '../fakes/memoryStorage';
import {launchStore} from '../support/launchStore';
import {
  createRecord,
  createRecords,
  createStorageWith,
  getStoredNames,
} from '../support/storedData';

const VALID_RECORD = createRecord('Lesson 1');

describe('a rejected write', () => {
  it.each([
    ['save', saveCurrentShot('Lesson 2')],
    ['rename', renameShot(VALID_RECORD.id, 'Lesson 2')],
    ['delete', deleteShot(VALID_RECORD.id)],
    ['clear', clearHistory()],
  ])('rolls back a %s', async (_name, thunk) => {
    const storage = createStorageWith({shots: [VALID_RECORD]});
    const store = await launchStore(storage);
    storage.shouldRejectWrites = true;

    expect(await store.dispatch(thunk)).toBe('storageUnavailable');
    expect(store.getState().history.shots).toEqual([VALID_RECORD]);
  });

  it('does not prevent the next write', async () => {
    const storage = createStorageWith({shots: [VALID_RECORD]});
    const store = await launchStore(storage);
    storage.shouldRejectWrites = true;
    await store.dispatch(saveCurrentShot('Rejected'));
    storage.shouldRejectWrites = false;

    await store.dispatch(saveCurrentShot('Accepted'));

    expect(getStoredNames(storage)).toEqual(['Accepted', 'Lesson 1']);
  });

  it('does not roll back a concurrent save', async () => {
    const storage = createMemoryStorage();
    const store = await launchStore(storage);
    jest
      .spyOn(storage, 'setItem')
      .mockRejectedValueOnce(new Error('Injected write fault'));

    await Promise.all([
      store.dispatch(saveCurrentShot('Rejected')),
      store.dispatch(saveCurrentShot('Accepted')),
    ]);
    await jest.runAllTimersAsync();

    expect(getStoredNames(storage)).toEqual(['Accepted']);
  });
});

it.each([
  [1499, 'stored'],
  [1500, 'historyFull'],
])(
  'with %d shots, a save returns %s and evicts nothing',
  async (shotCount, expectedOutcome) => {
    const storage = createStorageWith({shots: createRecords(shotCount)});
    const store = await launchStore(storage);

    expect(await store.dispatch(saveCurrentShot('Lesson 2'))).toBe(
      expectedOutcome,
    );
    expect(getStoredNames(storage)).toHaveLength(1500);
    expect(getStoredNames(storage).at(-1)).toBe(`Shot ${shotCount - 1}`);
  },
);

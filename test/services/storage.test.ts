import {Platform} from 'react-native';
import {protectManifest} from '@/services/storage';
import {createMemoryStorage} from '../fakes/memoryStorage';

it('writes after a successful read', async () => {
  const storage = protectManifest(createMemoryStorage());
  await storage.getItem('history');

  await storage.setItem('settings', 'value');

  expect(await storage.getItem('settings')).toBe('value');
});

it('refuses a write that overlaps a rejected read of another key, on iOS only', async () => {
  const nativeStorage = Object.assign(createMemoryStorage(), {
    shouldRejectReads: true,
    readDelayMs: 100,
  });
  const storage = protectManifest(nativeStorage);

  await Promise.allSettled([
    storage.getItem('history'),
    storage.setItem('settings', 'value'),
    jest.runAllTimersAsync(),
  ]);

  expect(nativeStorage.entries).toEqual(
    Platform.select({ios: {}, android: {settings: 'value'}}),
  );
});

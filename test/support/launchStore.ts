import {createAppStore} from '@/data/redux/store';
import {createFakeServices} from '../fakes/services';

export async function launchStore(storage) {
  const {store} = createAppStore(createFakeServices({storage}));
  await jest.runAllTimersAsync();
  return store;
}

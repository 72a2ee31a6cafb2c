import {performAndroidHapticsAsync, selectionAsync} from 'expo-haptics';
import {Platform} from 'react-native';
import {haptics} from '@/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  performAndroidHapticsAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

it('uses the feedback call that needs no permission on the platform', () => {
  haptics.playTick();

  expect({
    android: performAndroidHapticsAsync.mock.calls,
    ios: selectionAsync.mock.calls,
  }).toEqual(
    Platform.select({
      android: {android: [['clock-tick']], ios: []},
      ios: {android: [], ios: [[]]},
    }),
  );
});

import {DeviceEventEmitter, Platform} from 'react-native';
import {keyboard} from '@/services/keyboard';

it("reports the height from the platform's keyboard events", () => {
  const prefix = Platform.select({ios: 'keyboardWill', android: 'keyboardDid'});
  const listener = jest.fn();
  keyboard.subscribeToHeight(listener);

  DeviceEventEmitter.emit(`${prefix}Show`, {endCoordinates: {height: 291}});
  DeviceEventEmitter.emit(`${prefix}Hide`, {});

  expect(listener.mock.calls).toEqual([[291], [0]]);
});

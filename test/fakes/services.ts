import {createFakeKeyboard} from './keyboard';

export function createFakeServices(overrides = {}) {
  return {
    haptics: {playTick: jest.fn()},
    keyboard: createFakeKeyboard(),
    ...overrides,
  };
}

import {createFakeKeyboard} from './keyboard';
import {createMemoryStorage} from './memoryStorage';
import {createFakeShareImage} from './shareImage';

export function createFakeLocale(country, isMetric) {
  return {getCountry: () => country, usesMetricSystem: () => isMetric};
}

export function createFakeServices(overrides = {}) {
  return {
    haptics: {playTick: jest.fn()},
    keyboard: createFakeKeyboard(),
    locale: createFakeLocale('US', false),
    shareImage: createFakeShareImage(),
    storage: createMemoryStorage(),
    ...overrides,
  };
}

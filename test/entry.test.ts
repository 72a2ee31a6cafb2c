import {readFileSync} from 'node:fs';
import {AppRegistry} from 'react-native';
import packageJson from '../package.json';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('react-native-localize', () => ({}));
jest.mock('react-native-share', () => ({}));
jest.mock('react-native-view-shot', () => ({}));
jest.mock('three', () => {
  throw new Error('three was evaluated at launch');
});

beforeAll(() => {
  // Hermes defines neither.
  delete globalThis.crypto;
  process.emitWarning = undefined;
  require('../index');
});

it('registers the component "main" without evaluating three', () => {
  expect(AppRegistry.getAppKeys()).toContain('main');
});

it('defines crypto.getRandomValues for uuid', () => {
  expect(globalThis.crypto.getRandomValues).toBeInstanceOf(Function);
});

it('defines process.emitWarning for three', () => {
  expect(process.emitWarning).toBeInstanceOf(Function);
});

it('imports the polyfills before any other module', () => {
  expect(readFileSync(require.resolve('../index'), 'utf8')).toMatch(
    /^import '.\/src\/polyfills';/,
  );
});

it('pins three to 0.186.1, since 0.187 needs FinalizationRegistry, which Hermes lacks', () => {
  expect(packageJson.dependencies.three).toBe('0.186.1');
});

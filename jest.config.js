const GESTURE_HANDLER_SOURCE =
  '<rootDir>/node_modules/react-native-gesture-handler/src';

/** Packages that ship ES modules or untranspiled source. Each entry is a name prefix. */
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@react-navigation',
  '@reduxjs',
  'd3-',
  'immer',
  'internmap',
  'p-limit',
  'p-timeout',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
  'three',
  'uuid',
  'yocto-queue',
];

/** Tests of code that does not depend on the platform; they run once. */
const LOGIC_DIRECTORIES = [
  'physics',
  'features',
  'utils',
  'theme',
  'native',
].map(directory => `<rootDir>/test/${directory}/`);

const sharedConfig = {
  roots: ['<rootDir>/src', '<rootDir>/test'],
  // A global lookup in Jest's sandbox is slow enough to dominate the integrator.
  sandboxInjectedGlobals: ['Math'],
  moduleNameMapper: {'^@/(.*)$': '<rootDir>/src/$1'},
  transform: {'\\.mjs$': 'babel-jest'},
  transformIgnorePatterns: [
    `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
  ],
};

const createPlatformProject = platform => ({
  ...sharedConfig,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  resolver: 'react-native-worklets/jest/resolver',
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: [
    ...LOGIC_DIRECTORIES,
    ...(platform === 'android' ? [] : ['\\.android\\.test']),
  ],
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.ts'],
  moduleNameMapper: {
    ...sharedConfig.moduleNameMapper,
    // All three entry points must share one module instance, or events reach the wrong gesture.
    '^react-native-gesture-handler$': GESTURE_HANDLER_SOURCE,
    '^react-native-gesture-handler/jest-utils$': `${GESTURE_HANDLER_SOURCE}/jestUtils`,
    '^react-native-gesture-handler/ReanimatedSwipeable$': `${GESTURE_HANDLER_SOURCE}/components/ReanimatedSwipeable`,
  },
});

module.exports = {
  // The first test of a file also waits for Babel to transform React Native.
  testTimeout: 120_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'logic',
      transform: {'\\.(m?js|ts)$': 'babel-jest'},
      testMatch: LOGIC_DIRECTORIES.map(
        directory => `${directory}**/*.test.{js,ts}`,
      ),
    },
    createPlatformProject('ios'),
    createPlatformProject('android'),
  ],
};

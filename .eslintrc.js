/** Directories of src/, outermost first. A layer imports only from itself and from later layers. */
const LAYERS = [
  ['navigation'],
  ['scenes'],
  ['context', 'data'],
  ['components', 'services'],
  ['features'],
  ['physics'],
  ['theme', 'i18n', 'constants', 'types', 'utils'],
];

const SCENES = ['simulator', 'history', 'settings', 'diagnosis'];

const getSourcePath = directory => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(getSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(getSourcePath),
  message: 'Imports point one way: see docs/architecture.md.',
}));

const sceneZones = SCENES.map(scene => ({
  target: `./src/scenes/${scene}`,
  from: './src/scenes',
  except: [`./${scene}`],
  message: 'A scene imports no other scene: move the part to components/.',
}));

const releaseZone = {
  target: ['./src', './App.tsx', './index.js'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
  message: 'Development code must not reach a release bundle.',
};

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['!.*.js', 'android/', 'ios/', 'dist/', 'coverage/'],
  settings: {'import/resolver': {typescript: {project: 'tsconfig.json'}}},
  rules: {
    'react/react-in-jsx-scope': 'off',
    'import/no-restricted-paths': [
      'error',
      {zones: [...layerZones, ...sceneZones, releaseZone]},
    ],
    'import/order': [
      'error',
      {
        groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        pathGroups: [{pattern: '@/**', group: 'internal'}],
        alphabetize: {order: 'asc', caseInsensitive: true},
        'newlines-between': 'never',
      },
    ],
  },
  overrides: [
    {
      files: ['src/physics/**', 'src/features/**'],
      rules: {
        'no-restricted-imports': [
          'error',
          {patterns: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*']},
        ],
      },
    },
    {
      files: ['src/**', 'App.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        'react-native/no-color-literals': 'error',
      },
    },
    {files: ['test/**'], env: {jest: true, node: true}},
    {files: ['dev/**'], env: {browser: true}},
    {
      files: ['e2e/**', 'bench/**', 'scripts/**', '*.config.js'],
      env: {browser: true, node: true, es2022: true},
      parserOptions: {ecmaVersion: 'latest', sourceType: 'module'},
    },
  ],
};

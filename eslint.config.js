const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

// A directory of src/ imports only from the directories after it in this list.
const LAYERS = [
  'features',
  'components',
  'rendering',
  'theme',
  'store',
  'services',
  'solvers',
  'puzzles',
  'times',
  'data',
];
const FEATURES = [
  'home',
  'solve',
  'scan',
  'player',
  'free-play',
  'learn',
  'algorithms',
  'timer',
  'stats',
  'backup',
  'settings',
];
const METHODS_ABSENT_FROM_HERMES = ['toSorted', 'groupBy', 'fromAsync', 'fromBase64', 'transfer'];
const GLOBALS_ABSENT_FROM_HERMES = [
  'FinalizationRegistry',
  'SharedArrayBuffer',
  'Atomics',
  'WebAssembly',
  'window',
  'document',
  'crypto',
  'Buffer',
];
const GLOBALS_ABSENT_FROM_WORKER = ['structuredClone', 'TextDecoder', 'URL', 'setTimeout'];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `./src/${upperLayer}`),
}));
const featureZones = FEATURES.map((feature) => ({
  target: `./src/features/${feature}`,
  from: './src/features',
  except: [`./${feature}`],
}));

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', '**/test-results/']),
  expoConfig,
  { rules: { 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' } },
  {
    files: ['src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: [...layerZones, ...featureZones, { target: './src', from: './dev' }] },
      ],
      'no-restricted-globals': ['error', ...GLOBALS_ABSENT_FROM_HERMES],
      'no-restricted-properties': [
        'error',
        ...METHODS_ABSENT_FROM_HERMES.map((property) => ({
          property,
          message: 'Hermes does not implement this method.',
        })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
          message: 'Hermes has no iterator helpers. Spread the iterator into an array.',
        },
      ],
    },
  },
  {
    files: ['src/{solvers,puzzles,times}/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...GLOBALS_ABSENT_FROM_HERMES,
        ...GLOBALS_ABSENT_FROM_WORKER,
      ],
      'no-restricted-imports': ['error', { patterns: ['react*', 'expo*', '@expo/*', '@react*'] }],
    },
  },
  {
    files: ['**/__tests__/**', 'jest.setup.js'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['*.config.js', 'dev/*.config.js', '{benchmarks,e2e,plugins,scripts}/**'],
    languageOptions: { globals: globals.node },
  },
  {
    // A Playwright fixture must destructure its first parameter, and its callback is named `use`.
    files: ['e2e/**'],
    rules: {
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);

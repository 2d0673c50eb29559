const PURE_DIRECTORY_PATTERN = '<rootDir>/src/(solvers|puzzles|times|data)/';

const sharedConfig = {
  roots: ['<rootDir>/src'],
  testMatch: ['**/__tests__/**/*.test.js'],
};

const phoneConfig = {
  ...sharedConfig,
  setupFiles: ['react-native-gesture-handler/jestSetup', './jest.setup.js'],
  // three's CommonJS build needs no transform, which saves the slowest file of an uncached run.
  moduleNameMapper: { '^three$': '<rootDir>/node_modules/three/build/three.cjs' },
  transformIgnorePatterns: [
    '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|@shopify/flash-list))',
  ],
};

module.exports = {
  // With an empty cache, a file's first test also transforms React Native's lazily loaded modules.
  testTimeout: 180000,
  // Jest's default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  projects: [
    {
      ...sharedConfig,
      displayName: 'pure',
      testMatch: ['<rootDir>/src/{solvers,puzzles,times,data}/**/__tests__/**/*.test.js'],
      // Reading a global through Jest's sandbox is too slow for search loops.
      sandboxInjectedGlobals: ['Math'],
    },
    {
      ...phoneConfig,
      displayName: 'ios',
      preset: 'jest-expo/ios',
      testPathIgnorePatterns: [PURE_DIRECTORY_PATTERN],
    },
    {
      ...phoneConfig,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/__tests__/**/*Screen.test.js', '**/services/__tests__/**/*.test.js'],
    },
  ],
};

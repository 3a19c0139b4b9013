module.exports = {
  displayName: 'emulator',
  rootDir: '../..',
  roots: ['<rootDir>/tests/emulator'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/client/$1',
    '^@(shared|dev|tests)/(.*)$': '<rootDir>/$1/$2',
    // The build that a phone runs. Only it can keep the session in the secure store.
    '^firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
  },
  setupFilesAfterEnv: ['<rootDir>/tests/emulator/support/setup.ts'],
  // Babel rewrites each read of an EXPO_PUBLIC_ variable into an import of this ES module.
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
  testTimeout: 120_000,
  // All test files share one database and one server clock.
  maxWorkers: 1,
};

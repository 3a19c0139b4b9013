module.exports = {
  displayName: 'emulator',
  rootDir: '../..',
  roots: ['<rootDir>/tests/emulator'],
  moduleNameMapper: { '^@(shared|dev|tests)/(.*)$': '<rootDir>/$1/$2' },
  setupFilesAfterEnv: ['<rootDir>/tests/emulator/support/setup.ts'],
  testTimeout: 120_000,
  // All test files share one database and one server clock.
  maxWorkers: 1,
};

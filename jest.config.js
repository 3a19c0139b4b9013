const moduleNameMapper = {
  '^@/(.*)$': '<rootDir>/client/$1',
  '^@(shared|dev|tests)/(.*)$': '<rootDir>/$1/$2',
};

const nodeProject = {
  moduleNameMapper,
  testEnvironment: '<rootDir>/tests/support/nodeEnvironment.js',
  transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
};

/** Packages that ship syntax that Node does not load, as name prefixes. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
];

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/tests/{acceptance,screens}/**/*.test.tsx'],
    moduleNameMapper,
    resolver: 'react-native-reanimated/jest/resolver',
    fakeTimers: { enableGlobally: true },
    setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupPhone.ts'],
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

// Workers inherit the zone. It has daylight saving time, which UTC would leave untested.
process.env.TZ = 'Europe/Berlin';

module.exports = {
  // With a cold cache, the first test that opens a lazy screen also compiles its libraries.
  testTimeout: 300_000,
  projects: [
    {
      ...nodeProject,
      displayName: 'unit',
      testMatch: ['<rootDir>/{client,server,shared,dev}/**/*.test.ts'],
    },
    createPhoneProject('ios'),
    createPhoneProject('android'),
    {
      ...nodeProject,
      displayName: 'browser',
      testMatch: ['<rootDir>/tests/browser/**/*.test.ts'],
    },
  ],
};

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@exodus',
  '@gorhom',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-redux',
  'standard-navigation',
];

const sharedConfig = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  transformIgnorePatterns: [`/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`],
};

/** Runs everything that imports React Native (screens, components, device services) as `platform`. */
function createPlatformProject(platform) {
  const { transform } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    setupFilesAfterEnv: ['<rootDir>/tests/support/setupNativeMocks.ts'],
    testMatch: ['<rootDir>/**/*.test.tsx', '<rootDir>/src/data/services/**/*.test.ts'],
  };
}

module.exports = {
  // The first screen test of a run includes the cold Babel transform of every route.
  testTimeout: 240_000,
  projects: [
    {
      ...sharedConfig,
      displayName: 'unit',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/data/services/'],
    },
    createPlatformProject('android'),
    createPlatformProject('ios'),
  ],
};

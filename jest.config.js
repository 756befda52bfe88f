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

/** Runs everything that imports React Native (screens, components, device services) as `platform`, compiled as it ships. */
function createPlatformProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  const babelTransform = ['babel-jest', { caller }];
  return {
    ...sharedConfig,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    transform: { '\\.[jt]sx?$': babelTransform, '\\.mjs$': babelTransform },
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

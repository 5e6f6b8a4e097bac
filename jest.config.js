/** Packages that publish ES modules or untranspiled source. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@formatjs',
  '@gorhom',
  '@notifee',
  '@reduxjs',
  '@shopify',
  'immer',
  'lucide',
  'react-redux',
  'stream-chain',
  'stream-json',
  'uuid',
];

const sharedOptions = {
  testEnvironment: '<rootDir>/test/environment.js',
  transform: {
    '\\.m?[jt]sx?$': [
      'babel-jest',
      { caller: { name: 'metro', bundler: 'metro', platform: 'ios' } },
    ],
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
  ],
};

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts'],
      testPathIgnorePatterns: ['/node_modules/', '/src/platform/'],
    },
    {
      ...sharedOptions,
      displayName: 'adapters',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/src/platform/**/*.test.ts'],
    },
    {
      ...sharedOptions,
      displayName: 'screens',
      preset: 'jest-expo',
      resolver: 'react-native-worklets/jest/resolver',
      // Metro uses this source, whose worklets the Babel plugin has to compile.
      moduleNameMapper: {
        '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
      },
      setupFilesAfterEnv: ['<rootDir>/test/setUpScreens.js'],
      testMatch: ['<rootDir>/**/*.test.tsx'],
    },
  ],
};

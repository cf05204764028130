const TRANSFORMED_PACKAGES = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@dr\\.pogodin',
  '@shopify/flash-list',
  '@reduxjs',
  'react-redux',
  'standard-navigation',
  'immer',
  'yaml',
  'd3-[^/]*',
  'internmap',
];
const transformIgnorePatterns = [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`];

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}', '<rootDir>/test/acceptance/**/*.test.{ts,tsx}'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns,
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/test/setUpAppTests.ts'],
    },
    {
      displayName: 'tools',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/tools/**/*.test.ts'],
      transform: { '\\.(m?js|ts)$': 'babel-jest' },
      transformIgnorePatterns,
    },
    {
      displayName: 'browser',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/test/browser/**/*.test.ts'],
      globalSetup: '<rootDir>/test/browser/buildPreviewOnce.ts',
    },
  ],
};

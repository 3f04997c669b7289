const UNTRANSPILED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@gorhom',
  '@notifee',
  '@reduxjs/toolkit',
  '@sayem314',
  '@sentry',
  '@shopify/flash-list',
  'immer',
  'react-error-boundary',
  'react-redux',
  'uuid',
];

const SHARED_OPTIONS = { modulePathIgnorePatterns: ['<rootDir>/server', '<rootDir>/build'] };

module.exports = {
  // The first render of a run transpiles React Native, which takes up to a minute with a cold cache.
  testTimeout: 120_000,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'packages',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/packages/*/src/**/*.test.ts'],
    },
    {
      ...SHARED_OPTIONS,
      displayName: 'app',
      preset: '@react-native/jest-preset',
      resolver: 'react-native-reanimated/jest/resolver',
      testMatch: ['<rootDir>/{src,dev}/**/*.test.{ts,tsx}'],
      setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/flash-list/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpJest.ts'],
      moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
      transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
    },
  ],
};

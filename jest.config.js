const ASSET_TRANSFORM = { '\\.(m4a|webp)$': '<rootDir>/test/support/assetTransformer.js' };

const SHARED_OPTIONS = {
  roots: ['src', 'test', 'scripts', 'plugins'].map((directory) => `<rootDir>/${directory}`),
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
  transform: ASSET_TRANSFORM,
};

const NATIVE_OPTIONS = {
  ...SHARED_OPTIONS,
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeTests.ts'],
};

// Tests that import React Native or Expo: every .tsx test, and the adapter tests.
const NATIVE_TESTS = ['**/*.test.tsx', '**/*.adapter.test.ts'];

module.exports = {
  testTimeout: 120_000,
  watchman: false,
  projects: [
    {
      ...SHARED_OPTIONS,
      displayName: 'node',
      testMatch: ['**/*.test.ts', '!**/*.adapter.test.ts'],
      transform: { ...ASSET_TRANSFORM, '\\.[jt]sx?$': 'babel-jest' },
    },
    { ...NATIVE_OPTIONS, displayName: 'ios', preset: 'jest-expo/ios', testMatch: NATIVE_TESTS },
    {
      ...NATIVE_OPTIONS,
      displayName: 'android',
      preset: 'jest-expo/android',
      testMatch: ['**/test/acceptance/*.test.tsx'],
    },
  ],
};

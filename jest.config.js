function createProject(displayName, scriptTransforms, options) {
  return {
    displayName,
    roots: ['src', 'test', 'scripts', 'plugins'].map((directory) => `<rootDir>/${directory}`),
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1', '^@test/(.*)$': '<rootDir>/test/$1' },
    transform: {
      '\\.(m4a|webp)$': '<rootDir>/test/support/assetTransformer.js',
      ...scriptTransforms,
    },
    ...options,
  };
}

/** The app's own components run through React Compiler, as they do in the app. */
function createNativeProject(platform, testMatch) {
  const caller = { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true };
  return createProject(
    platform,
    {
      'node_modules.*\\.[jt]sx?$': ['babel-jest', { caller: { ...caller, isNodeModule: true } }],
      '\\.[jt]sx?$': ['babel-jest', { caller }],
    },
    {
      testMatch,
      preset: `jest-expo/${platform}`,
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFiles: ['react-native-gesture-handler/jestSetup.js'],
      setupFilesAfterEnv: ['<rootDir>/test/support/setUpNativeTests.ts'],
    },
  );
}

module.exports = {
  testTimeout: 240_000,
  watchman: false,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createProject(
      'node',
      { '\\.[jt]sx?$': 'babel-jest' },
      { testMatch: ['**/*.test.ts', '!**/*.adapter.test.ts'] },
    ),
    createNativeProject('ios', ['**/*.test.tsx', '**/*.adapter.test.ts']),
    createNativeProject('android', ['**/test/acceptance/*.test.tsx']),
  ],
};

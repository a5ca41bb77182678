function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/test'],
    testMatch: ['**/*.test.ts?(x)'],
    resolver: 'react-native-worklets/jest/resolver.js',
    moduleNameMapper: { '^@/(.*)$': '<rootDir>/src/$1' },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { caller: { name: 'metro', bundler: 'metro', platform, supportsReactCompiler: true } },
      ],
    },
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/support/mockModules.ts'],
    setupFilesAfterEnv: [
      '@testing-library/react-native/dont-cleanup-after-each',
      '<rootDir>/test/support/testLifecycle.ts',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 60_000,
  // A worker's heap grows with each file, and a heap of gigabytes exits later than Jest's 500 ms limit.
  workerIdleMemoryLimit: '700MB',
};

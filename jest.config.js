function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    // The preset's mocks record every call, which would retain the trees of earlier tests.
    clearMocks: true,
    // The React Native build of axios needs XMLHttpRequest, which Jest's environment lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // Tests often wait for a response, so the default of one spare core would stay idle.
  maxWorkers: '100%',
  // A worker retains about 100 MB for each test file, and is restarted at this size.
  workerIdleMemoryLimit: '1GB',
  // On a cold cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/test/nativeMocks.js'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.js'],
    // The React Native build of axios needs XMLHttpRequest, which Jest's environment lacks.
    moduleNameMapper: { '^axios$': require.resolve('axios') },
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  // On a cold cache, the first render also transforms React Native's lazily loaded modules.
  testTimeout: 120_000,
};

const { transformIgnorePatterns } = require('jest-expo/jest-preset');

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    testMatch: ['**/*.test.ts?(x)'],
    setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/src/testing/moduleMocks.ts'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns,
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@assets/(.*)$': '<rootDir>/assets/$1',
    },
    clearMocks: true,
  };
}

// With a cold cache, the first test also transforms the modules that React Native loads lazily.
module.exports = { projects: ['ios', 'android'].map(createProject), testTimeout: 120_000 };

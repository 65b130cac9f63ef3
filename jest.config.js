const UNTRANSPILED_PACKAGE_PREFIXES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify',
];

function createProject(platform) {
  return {
    preset: `jest-expo/${platform}`,
    clearMocks: true,
    roots: ['<rootDir>/src'],
    testMatch: ['**/__tests__/*.test.js?(x)'],
    testEnvironment: '<rootDir>/test/jest/environment.js',
    resolver: 'react-native-worklets/jest/resolver',
    setupFilesAfterEnv: [
      '<rootDir>/test/jest/nativeMocks.js',
      '<rootDir>/test/jest/modalMock.js',
      '<rootDir>/test/jest/setup.js',
    ],
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGE_PREFIXES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android')],
  globalSetup: '<rootDir>/test/jest/globalSetup.js',
  globalTeardown: '<rootDir>/test/jest/globalTeardown.js',
  testTimeout: 120_000,
};

const UNTRANSPILED_PACKAGES = [
  '(@[^/]+/)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@reduxjs/toolkit',
  '@noble/hashes',
  'immer',
  'react-redux',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: 'react-native-reanimated/jest/resolver',
  testEnvironment: '<rootDir>/__tests__/support/testEnvironment.js',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/__tests__'],
  testMatch: ['**/*.test.js'],
  moduleNameMapper: {'\\.svg$': '<rootDir>/__tests__/support/SvgMock.js'},
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setUpLibraries.js'],
  transformIgnorePatterns: [
    `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
  ],
  // The first render in a worker transforms React Native's lazy modules.
  testTimeout: 60000,
};

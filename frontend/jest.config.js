const TRANSFORMED = [
  '(jest-)?react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  'react-redux',
  '@reduxjs',
  'immer',
  'nativewind',
  'gifted-charts-core',
  '@shopify/flash-list',
  '@formatjs',
  'uuid',
];

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['<rootDir>/src/**/__tests__/*.test.{ts,tsx}'],
  setupFiles: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  transformIgnorePatterns: [`node_modules/(?!${TRANSFORMED.join('|')})`],
  moduleNameMapper: { '\\.css$': '<rootDir>/src/testing/empty.js', '^@/(.*)$': '<rootDir>/src/$1' },
});

module.exports = { projects: [project('ios'), project('android')], testTimeout: 60_000, maxWorkers: 2 };

// These publish only ES modules, JSX or Flow.
const TRANSFORMED = [
  'react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  '@shopify',
  '@formatjs',
  'standard-navigation',
  'uuid',
];

module.exports = {
  preset: '@react-native/jest-preset',
  testMatch: ['<rootDir>/__tests__/**/*.test.{js,ts,tsx}'],
  testTimeout: 60_000,
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED.join('|')})/)`],
  moduleNameMapper: {
    '^@flight-school/domain/(.*)$': '<rootDir>/../domain/src/$1',
  },
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/__tests__/support/device.js',
  ],
};

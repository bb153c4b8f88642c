// Packages that ship untranspiled code or ES modules only.
const TRANSPILED = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@gorhom',
  'standard-navigation',
  'stemmer',
];
const transformIgnorePatterns = [
  `/node_modules/(?!${TRANSPILED.join('|')})`,
  '/node_modules/@react-native/babel-preset/',
];

const flowsOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/{flows,device}/**/*.test.{ts,tsx}'],
  // Metro reads the source too. In the compiled build, worklets capture all of React Native.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  setupFiles: ['<rootDir>/tests/support/native-mocks.js'],
  transformIgnorePatterns,
});

module.exports = {
  // The first flow test of a cold run compiles the whole app.
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{lib,server,scripts}/**/*.test.ts'],
      transformIgnorePatterns,
    },
    flowsOn('ios'),
    flowsOn('android'),
  ],
};

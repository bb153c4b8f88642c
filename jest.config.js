const flowsOn = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/{flows,device}/**/*.test.{ts,tsx}'],
  setupFiles: ['<rootDir>/tests/support/native-mocks.js'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/tests/{lib,server,scripts}/**/*.test.ts'],
      // These packages ship ES modules only.
      transformIgnorePatterns: ['/node_modules/(?!(stemmer|expo/virtual)/)'],
    },
    flowsOn('ios'),
    flowsOn('android'),
  ],
};

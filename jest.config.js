const PHONE_TIME_ZONES = ['Australia/Sydney', 'Australia/Perth', 'America/Los_Angeles'];

function buildPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    modulePathIgnorePatterns: ['<rootDir>/(dist|server)/'],
    testMatch: ['**/__tests__/**/*.test.js'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./jest/setup.js'],
  };
}

function buildTimeZoneProject(timeZone) {
  return {
    displayName: timeZone,
    roots: ['src'],
    testMatch: ['**/__tests__/dateTime*.test.js'],
    testEnvironment: './jest/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
  };
}

module.exports = {
  projects: [...['ios', 'android'].map(buildPlatformProject), ...PHONE_TIME_ZONES.map(buildTimeZoneProject)],
  // With an empty cache, the first test of a file transforms every module that its screens require.
  testTimeout: 120_000,
};

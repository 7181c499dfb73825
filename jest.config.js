const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These import nothing from React Native, so their tests run without a platform preset.
const PURE_DIRECTORIES = ['src/utils', 'src/services/cache', 'src/services/sync', 'dev/inMemoryServer'];

function buildPlatformProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['src', 'dev', 'plugins'],
    testMatch: ['**/__tests__/**/*.test.js'],
    testPathIgnorePatterns: PURE_DIRECTORIES,
    // React Native libraries publish a compiled copy in lib/commonjs.
    transformIgnorePatterns: [...transformIgnorePatterns, '/node_modules/.+/lib/commonjs/.+\\.js$'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./jest/setup.js'],
  };
}

function buildPureProject(phoneTimeZone, fileNamePattern) {
  return {
    displayName: phoneTimeZone,
    roots: PURE_DIRECTORIES,
    testMatch: [`**/__tests__/${fileNamePattern}.test.js`],
    testEnvironment: './jest/TimeZoneEnvironment.js',
    testEnvironmentOptions: { timeZone: phoneTimeZone },
  };
}

module.exports = {
  projects: [
    buildPlatformProject('ios'),
    buildPlatformProject('android'),
    buildPureProject('Australia/Perth', '*'),
    buildPureProject('Australia/Sydney', 'dateTime*'),
    buildPureProject('America/Los_Angeles', 'dateTime*'),
  ],
  // The default leaves one core idle, which is half of a two-core machine.
  maxWorkers: '100%',
  // With an empty cache, the first test of a file transforms every module that its screens require.
  testTimeout: 120_000,
};

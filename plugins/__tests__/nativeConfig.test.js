const { spawnSync } = require('node:child_process');
const path = require('node:path');

const createAppConfig = require('../../app.config');
const withDocumentsExcludedFromBackup = require('../withDocumentsExcludedFromBackup');

const PRODUCTION_ENVIRONMENT = {
  ROSELLA_BUILD_PROFILE: 'production',
  ROSELLA_API_URL: 'https://rosella.test',
};

function createConfigWithEnvironment(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig();
}

afterEach(() => jest.restoreAllMocks());

describe('build profiles', () => {
  test.each([
    ['production', 'http://rosella.test'],
    ['production', 'https://rosella.test/api'],
    ['production', undefined],
    ['preview', 'http://rosella.test'],
  ])('%s refuses the API address %s', (profileName, apiUrl) => {
    expect(() =>
      createConfigWithEnvironment({ ROSELLA_BUILD_PROFILE: profileName, ROSELLA_API_URL: apiUrl }),
    ).toThrow(`ROSELLA_API_URL=${apiUrl} is not an https origin`);
  });

  test('an unknown profile is refused', () => {
    expect(() => createConfigWithEnvironment({ ROSELLA_BUILD_PROFILE: 'prod' })).toThrow(
      'ROSELLA_BUILD_PROFILE=prod is not one of development, preview, production',
    );
  });

  test.each([
    ['development', ['@react-native-firebase/app', '@react-native-firebase/crashlytics']],
    ['production', []],
  ])('%s excludes %j from autolinking', (profileName, expectedNames) => {
    jest.replaceProperty(process, 'env', { ...PRODUCTION_ENVIRONMENT, ROSELLA_BUILD_PROFILE: profileName });

    jest.isolateModules(() => {
      expect(Object.keys(require('../../react-native.config').dependencies)).toEqual(expectedNames);
    });
  });

  test('the app receives the API address without a trailing slash', () => {
    const config = createConfigWithEnvironment({
      ...PRODUCTION_ENVIRONMENT,
      ROSELLA_API_URL: 'https://rosella.test/',
    });

    expect(config.extra.apiUrl).toBe('https://rosella.test');
  });
});

describe('introspected production config', () => {
  let infoPlist;
  let entitlements;
  let androidManifest;

  beforeAll(() => {
    const { stdout } = spawnSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      {
        cwd: path.resolve(__dirname, '../..'),
        env: { ...process.env, ...PRODUCTION_ENVIRONMENT },
        stdio: ['ignore', 'pipe', 'inherit'],
      },
    );
    const { ios, android } = JSON.parse(stdout)._internal.modResults;
    infoPlist = ios.infoPlist;
    entitlements = ios.entitlements;
    androidManifest = android.manifest.manifest;
  });

  // expo-dev-launcher adds NSLocalNetworkUsageDescription, with a build phase that removes it from releases.
  const listPurposeKeys = () =>
    Object.keys(infoPlist).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));

  test('iOS asks only for the camera, photos and location while in use', () => {
    expect(listPurposeKeys().sort()).toEqual([
      'NSCameraUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test("no iOS purpose string is a library's default", () => {
    expect(listPurposeKeys().filter((key) => !infoPlist[key].startsWith('Rosella '))).toEqual([]);
  });

  test('iOS has no push entitlement', () => {
    expect(entitlements).toEqual({});
  });

  test('iOS refuses plain HTTP', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('iOS keeps the cache out of backups', () => {
    expect(infoPlist.RCTAsyncStorageExcludeFromBackup).toBe(true);
  });

  test("the app's Android manifest asks only for permissions in use", () => {
    const permissionNames = androidManifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('Android backup is off', () => {
    expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
  });
});

test('iOS excludes Documents from backups before launch finishes', async () => {
  const config = withDocumentsExcludedFromBackup({ name: 'Rosella', slug: 'rosella' });
  const contents = '    return super.application(application, didFinishLaunchingWithOptions: launchOptions)';

  const { modResults } = await config.mods.ios.appDelegate({
    ...config,
    modRequest: {},
    modResults: { contents },
  });

  expect(modResults.contents).toMatch(/isExcludedFromBackup = true[\s\S]+return super\.application/);
});

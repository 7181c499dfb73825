const { version } = require('./package.json');

const BUILD_PROFILES = {
  development: { name: 'Rosella Dev', applicationId: 'au.rosella.app.dev', isRelease: false },
  preview: { name: 'Rosella Preview', applicationId: 'au.rosella.app.preview', isRelease: true },
  production: { name: 'Rosella', applicationId: 'au.rosella.app', isRelease: true },
};

const BRAND_COLOR = '#1565C0';
const LIGHT_BACKGROUND_COLOR = '#F4F6FA';
const DARK_BACKGROUND_COLOR = '#121212';

// WRITE_EXTERNAL_STORAGE is not listed: expo-image-picker needs it for the camera before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACCESS_WIFI_STATE',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'com.google.android.c2dm.permission.RECEIVE',
];

// `false` removes a permission that the library would otherwise declare.
const DEVICE_PLUGINS = [
  [
    'expo-location',
    {
      locationWhenInUsePermission:
        'Rosella records where you are when you clock in or out, or when you set the location of an address. It does not track you.',
      locationAlwaysAndWhenInUsePermission: false,
      locationAlwaysPermission: false,
      motionUsagePermission: false,
    },
  ],
  [
    'expo-image-picker',
    {
      cameraPermission: 'Rosella uses the camera when you take a photo for an incident report.',
      photosPermission: 'Rosella attaches the photos that you choose to an incident report.',
      microphonePermission: false,
    },
  ],
  ['expo-secure-store', { faceIDPermission: false }],
  ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
  [
    'expo-splash-screen',
    {
      image: './assets/splash-icon.png',
      imageWidth: 160,
      backgroundColor: LIGHT_BACKGROUND_COLOR,
      dark: { backgroundColor: DARK_BACKGROUND_COLOR },
    },
  ],
];

const CRASHLYTICS_PLUGINS = ['@react-native-firebase/app', '@react-native-firebase/crashlytics'];

function readBuildSettings(environment) {
  const profileName = environment.ROSELLA_BUILD_PROFILE ?? 'development';
  const profile = BUILD_PROFILES[profileName];
  if (!profile) {
    throw new Error(
      `ROSELLA_BUILD_PROFILE=${profileName} is not one of ${Object.keys(BUILD_PROFILES).join(', ')}`,
    );
  }
  const apiUrl = environment.ROSELLA_API_URL?.replace(/\/$/, '');
  if (profile.isRelease && !/^https:\/\/[^/\s]+$/.test(apiUrl)) {
    throw new Error(
      `ROSELLA_API_URL=${apiUrl} is not an https origin, which the ${profileName} profile requires`,
    );
  }
  return {
    ...profile,
    apiUrl,
    buildNumber: Number(environment.ROSELLA_BUILD_NUMBER ?? 1),
    androidGoogleServicesFile: environment.GOOGLE_SERVICES_JSON,
    iosGoogleServicesFile: environment.GOOGLE_SERVICE_INFO_PLIST,
  };
}

module.exports = function createAppConfig() {
  const settings = readBuildSettings(process.env);

  return {
    name: settings.name,
    slug: 'rosella',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: './assets/icon.png',
    primaryColor: BRAND_COLOR,
    ios: {
      bundleIdentifier: settings.applicationId,
      buildNumber: String(settings.buildNumber),
      googleServicesFile: settings.iosGoogleServicesFile,
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        RCTAsyncStorageExcludeFromBackup: true,
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: !settings.isRelease,
        },
      },
    },
    android: {
      package: settings.applicationId,
      versionCode: settings.buildNumber,
      googleServicesFile: settings.androidGoogleServicesFile,
      adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: BRAND_COLOR },
      allowBackup: false,
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      './plugins/withoutPushEntitlement',
      ...DEVICE_PLUGINS,
      ['expo-dev-client', { addGeneratedScheme: !settings.isRelease }],
      './plugins/withDocumentsExcludedFromBackup',
      // Firebase's Swift package supports only dynamic linkage.
      ['expo-build-properties', { ios: { useFrameworks: 'dynamic' } }],
      // These stop a build that lacks its Google services file. The dev entry does not use Firebase.
      ...(settings.isRelease ? CRASHLYTICS_PLUGINS : []),
    ],
    extra: { apiUrl: settings.apiUrl },
  };
};

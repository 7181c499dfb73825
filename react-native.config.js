const createAppConfig = require('./app.config');

const NOT_LINKED = { platforms: { android: null, ios: null } };
const hasFirebase = createAppConfig().plugins.includes('@react-native-firebase/app');

// Linking Crashlytics adds an iOS build phase that fails without a GoogleService-Info.plist.
module.exports = {
  dependencies: hasFirebase
    ? {}
    : { '@react-native-firebase/app': NOT_LINKED, '@react-native-firebase/crashlytics': NOT_LINKED },
};

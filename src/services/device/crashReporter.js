import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import { redactError } from './redactError';

/** Firebase throws on import without its native module, so only the production entry imports this file. */
export function createCrashReporter() {
  const crashlytics = getCrashlytics();

  // getCrashlytics installs a global handler that would send the message of an uncaught error.
  const reportUncaughtError = global.ErrorUtils.getGlobalHandler();
  global.ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  return {
    /**
     * Sends a non-fatal report with no user content.
     * @param {unknown} error
     * @param {string} contextName A literal that names the failed operation.
     */
    recordError(error, contextName) {
      recordError(crashlytics, redactError(error), contextName);
    },
  };
}

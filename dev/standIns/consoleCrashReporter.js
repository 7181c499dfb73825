export const consoleCrashReporter = {
  recordError(error, contextName) {
    console.warn(`Non-fatal error in ${contextName}:`, error);
  },
};

import { Platform } from 'react-native';

import { createPhoneServices } from '../src/services/createPhoneServices';
import { addFaultSwitches } from './devMenu/faultSwitches';
import { createBrowserStandIns } from './standIns/browser/createBrowserStandIns';
import { consoleCrashReporter } from './standIns/consoleCrashReporter';
import { createFakePushGateway } from './standIns/fakes/fakePushGateway';

/** Returns the real services, with stand-ins for Crashlytics, PushGateway and whatever a browser lacks. */
export function createDevServices({ apiUrl }) {
  const services = {
    ...addFaultSwitches(createPhoneServices({ apiUrl })),
    crashReporter: consoleCrashReporter,
    pushGateway: createFakePushGateway(),
  };
  if (Platform.OS === 'web') {
    return { ...services, ...createBrowserStandIns() };
  }
  // expo-notifications logs a warning when a browser imports it.
  const { createReminders } = require('../src/services/device/reminders');
  return { ...services, reminders: createReminders() };
}

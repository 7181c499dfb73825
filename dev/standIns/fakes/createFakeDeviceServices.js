import { TextPickerDialog } from '../TextPickerDialog';
import { createFakeAppearance } from './fakeAppearance';
import { createFakeFiles } from './fakeFiles';
import { createFakeHaptics } from './fakeHaptics';
import { createFakeLinks } from './fakeLinks';
import { createFakeLocation } from './fakeLocation';
import { createFakeNetwork } from './fakeNetwork';
import { createFakeDocumentPicker, createFakeImagePicker } from './fakePickers';
import { createFakePushGateway } from './fakePushGateway';
import { createFakeReminders } from './fakeReminders';
import { createFakeSocketServer } from './fakeSocketServer';
import { createFakeSecureStorage, createFakeStorage } from './fakeStorage';

function createIdGenerator() {
  let idCount = 0;
  return () => {
    idCount += 1;
    return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
  };
}

function createFakeCrashReporter() {
  const reports = [];
  return {
    reports,
    recordError(error, contextName) {
      reports.push({ error, contextName });
    },
  };
}

/** Returns an in-memory fake of every service except `httpClient`, `apiUrl` and `clock`. */
export function createFakeDeviceServices() {
  const socketServer = createFakeSocketServer();

  return {
    createId: createIdGenerator(),
    storage: createFakeStorage(),
    secureStorage: createFakeSecureStorage(),
    network: createFakeNetwork(),
    location: createFakeLocation(),
    files: createFakeFiles(),
    dateTimePicker: { PickerDialog: TextPickerDialog },
    imagePicker: createFakeImagePicker(),
    documentPicker: createFakeDocumentPicker(),
    links: createFakeLinks(),
    haptics: createFakeHaptics(),
    appearance: createFakeAppearance(),
    pushGateway: createFakePushGateway(),
    reminders: createFakeReminders(),
    crashReporter: createFakeCrashReporter(),
    createSocket: socketServer.createSocket,
    socketServer,
  };
}

import { links } from '../../../src/services/device/links';
import { createFakeAppearance } from '../fakes/fakeAppearance';
import { createFakeHaptics } from '../fakes/fakeHaptics';
import { createFakeReminders } from '../fakes/fakeReminders';
import { TextPickerDialog } from '../TextPickerDialog';
import { browserFiles } from './browserFiles';
import { browserDocumentPicker, browserImagePicker } from './browserPickers';
import { browserSecureStorage } from './browserSecureStorage';

/** Location, NetInfo and AsyncStorage work in a browser, so they have no stand-in. */
export function createBrowserStandIns() {
  return {
    secureStorage: browserSecureStorage,
    files: browserFiles,
    imagePicker: browserImagePicker,
    documentPicker: browserDocumentPicker,
    dateTimePicker: { PickerDialog: TextPickerDialog },
    haptics: createFakeHaptics(),
    appearance: createFakeAppearance(),
    reminders: createFakeReminders(),
    links: {
      ...links,
      openSettings: async () =>
        window.alert("On a phone this opens Settings. Here, use the browser's site settings."),
    },
  };
}

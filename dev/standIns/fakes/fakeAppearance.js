/** A browser and Jest have no native dialogs for the preference to reach. */
export function createFakeAppearance() {
  return { setPreference() {} };
}

export function createFakeAppearance() {
  let preference = 'system';

  return {
    setPreference(nextPreference) {
      preference = nextPreference;
    },

    getPreference: () => preference,
  };
}

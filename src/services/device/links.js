import { Linking, Platform } from 'react-native';

/**
 * @param {string} url
 * @returns {Promise<boolean>} False when no installed app handles `url`, such as `tel:` on a tablet.
 */
async function openUrl(url) {
  try {
    await Linking.openURL(url);
    return true;
  } catch {
    return false;
  }
}

export const links = {
  /** @type {(phoneNumber: string) => Promise<boolean>} */
  callPhone: (phoneNumber) => openUrl(`tel:${phoneNumber.replace(/[^\d+]/g, '')}`),

  /**
   * Opens the phone's maps app. Coordinates take precedence over `address`.
   * @param {{ address: string, lat?: number | null, lng?: number | null }} destination
   * @returns {Promise<boolean>}
   */
  openDirections({ address, lat, lng }) {
    const hasCoordinates = Number.isFinite(lat) && Number.isFinite(lng);
    const query = hasCoordinates ? `${lat},${lng}` : encodeURIComponent(address);
    return openUrl(
      Platform.OS === 'android' ? `geo:0,0?q=${query}` : `https://maps.apple.com/?daddr=${query}`,
    );
  },

  /** Opens Rosella's page in the system Settings app. */
  openSettings: () => Linking.openSettings(),
};

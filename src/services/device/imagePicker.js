import * as ImagePicker from 'expo-image-picker';

import { storePickedFile } from './localFiles';
import { toPermissionStatus } from './permissionStatus';

// A quality below 1 makes Android re-encode HEIC, which the server does not decode, as JPEG.
const PHOTO_OPTIONS = { mediaTypes: ['images'], quality: 0.7 };

/**
 * Each photo stays on the phone until it is passed to `files.deleteLocalFile`.
 * @typedef {object} PhotoResult
 * @property {'picked' | 'cancelled' | 'denied' | 'blocked'} status
 * @property {import('./localFiles').LocalFile[]} photos
 */

async function storePhotos({ canceled, assets }) {
  if (canceled) {
    return { status: 'cancelled', photos: [] };
  }
  const photos = await Promise.all(assets.map((asset) => storePickedFile(asset, 'drafts')));
  return { status: 'picked', photos };
}

export const imagePicker = {
  /** @returns {Promise<PhotoResult>} */
  async takePhoto() {
    const permission = await ImagePicker.requestCameraPermissionsAsync();
    if (!permission.granted) {
      return { status: toPermissionStatus(permission), photos: [] };
    }
    return storePhotos(await ImagePicker.launchCameraAsync(PHOTO_OPTIONS));
  },

  /**
   * Opens the system photo picker, which needs no permission.
   * @param {{ limit: number }} options
   * @returns {Promise<PhotoResult>}
   */
  async choosePhotos({ limit }) {
    const result = await ImagePicker.launchImageLibraryAsync({
      ...PHOTO_OPTIONS,
      allowsMultipleSelection: true,
      selectionLimit: limit,
      // Without this, iOS returns HEIC at any quality.
      preferredAssetRepresentationMode: ImagePicker.UIImagePickerPreferredAssetRepresentationMode.Compatible,
    });
    return storePhotos(result);
  },
};

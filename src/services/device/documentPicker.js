import * as DocumentPicker from 'expo-document-picker';

import { storePickedFile } from './localFiles';

export const documentPicker = {
  /**
   * @param {{ mimeTypes: string[] }} options
   * @returns {Promise<import('./localFiles').LocalFile | null>} A temporary copy, or null when cancelled.
   */
  async chooseDocument({ mimeTypes }) {
    const { canceled, assets } = await DocumentPicker.getDocumentAsync({
      type: mimeTypes,
      copyToCacheDirectory: true,
    });
    if (canceled) {
      return null;
    }
    const [{ uri, name, mimeType }] = assets;
    // Android fails a multipart request whose file part has no content type.
    return storePickedFile({ uri, name, mimeType: mimeType ?? 'application/octet-stream' }, 'temporary');
  },
};

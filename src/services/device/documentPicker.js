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
    return canceled ? null : storePickedFile(assets[0], 'temporary');
  },
};

import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

import { resolveDirectory, resolveFile } from './localFiles';

/** @typedef {import('./localFiles').LocalFile} LocalFile */

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

export const files = {
  /**
   * Writes `text` as UTF-8, unchanged, and opens the share sheet.
   * @param {{ fileName: string, mimeType: string, text: string }} textFile
   */
  async shareTextFile({ fileName, mimeType, text }) {
    const file = resolveFile({ directory: 'temporary', path: fileName });
    file.create({ intermediates: true, overwrite: true });
    file.write(text);
    await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    // On Android the receiving app can read the file after shareAsync resolves.
    if (Platform.OS === 'ios') {
      file.delete();
    }
  },

  /**
   * @param {LocalFile} localFile
   * @returns {Promise<object>} The value for `formData.append('file', value)`.
   */
  async createUploadPart(localFile) {
    return { uri: resolveFile(localFile).uri, name: localFile.name, type: localFile.mimeType };
  },

  /**
   * @param {LocalFile} localFile
   * @returns {Promise<import('react-native').ImageURISource>}
   */
  async getLocalImageSource(localFile) {
    return { uri: resolveFile(localFile).uri };
  },

  /**
   * @param {{ uri: string, headers: Record<string, string> }} request
   * @returns {Promise<import('react-native').ImageURISource>}
   */
  async getRemoteImageSource({ uri, headers }) {
    return { uri, headers };
  },

  /** @param {LocalFile} localFile */
  async deleteLocalFile(localFile) {
    deleteIfPresent(resolveFile(localFile));
  },

  /** Deletes shared exports and chosen documents. Draft photos are kept. */
  async deleteTemporaryFiles() {
    deleteIfPresent(resolveDirectory('temporary'));
  },
};

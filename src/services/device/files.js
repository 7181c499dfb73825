import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import { resolveDirectory, resolveFile } from './localFiles';

// shareAsync can resolve before the file is read: Android's receiving app reads it in its own time, and
// iOS resolves when the user backs out of one target while the share sheet stays open.
const SHARED_FILE_LIFETIME_MS = 10 * 60_000;

/** @typedef {import('./localFiles').LocalFile} LocalFile */

function deleteIfPresent(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

export const files = {
  /**
   * Writes `text` as UTF-8, unchanged, opens the share sheet, and deletes the file afterwards.
   * @param {{ fileName: string, mimeType: string, text: string }} textFile
   */
  async shareTextFile({ fileName, mimeType, text }) {
    const file = resolveFile({ directory: 'temporary', path: `${randomUUID()}/${fileName}` });
    try {
      file.create({ intermediates: true });
      file.write(text);
      await Sharing.shareAsync(file.uri, { mimeType, dialogTitle: fileName });
    } finally {
      setTimeout(() => deleteIfPresent(file.parentDirectory), SHARED_FILE_LIFETIME_MS);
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
   * Downloads the image to a temporary file. Given the URL, Android's Image would keep a copy after sign-out.
   * @param {{ uri: string, headers: Record<string, string> }} request
   * @returns {Promise<import('react-native').ImageURISource>}
   */
  async getRemoteImageSource({ uri, headers }) {
    const directory = resolveDirectory('temporary');
    directory.create({ idempotent: true });
    // iOS loads a local image only when its path has an extension. The decoder reads the format from the data.
    const file = await File.downloadFileAsync(uri, new File(directory, `${randomUUID()}.jpg`), { headers });
    return { uri: file.uri };
  },

  /** @param {LocalFile} localFile */
  async deleteLocalFile(localFile) {
    deleteIfPresent(resolveFile(localFile));
  },

  /** Deletes shared exports, chosen documents and downloaded images. Draft photos are kept. */
  async deleteTemporaryFiles() {
    deleteIfPresent(resolveDirectory('temporary'));
  },
};

import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

/**
 * A file in the app's own storage, as plain JSON. It holds no absolute URI, because iOS moves the app's
 * container during an update.
 * @typedef {object} LocalFile
 * @property {'drafts' | 'temporary'} directory The system never clears `drafts`.
 * @property {string} path Relative to `directory`.
 * @property {string} name The name to show and to upload.
 * @property {string} mimeType
 * @property {number} sizeBytes
 */

/** @param {LocalFile['directory']} directory */
export function resolveDirectory(directory) {
  return new Directory(directory === 'drafts' ? Paths.document : Paths.cache, directory);
}

/** @param {Pick<LocalFile, 'directory' | 'path'>} localFile */
export function resolveFile({ directory, path }) {
  return new File(resolveDirectory(directory), path);
}

/**
 * Moves a picker's copy of a file into `directory`.
 * @param {{ uri: string, name?: string }} pickedFile
 * @param {LocalFile['directory']} directory
 * @returns {Promise<LocalFile>}
 */
export async function storePickedFile({ uri, name }, directory) {
  const file = new File(uri);
  const localFile = {
    directory,
    path: `${randomUUID()}${file.extension}`,
    name: name ?? file.name,
    // Android fails a multipart request whose file part has no content type.
    mimeType: file.type || 'application/octet-stream',
    sizeBytes: file.size,
  };
  resolveDirectory(directory).create({ idempotent: true });
  await file.move(resolveFile(localFile));
  return localFile;
}

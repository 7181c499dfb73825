import { deleteBlob, deleteDirectory, readBlob } from './browserFileStore';

export const browserFiles = {
  async shareTextFile({ fileName, mimeType, text }) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },

  async createUploadPart(localFile) {
    return new File([await readBlob(localFile)], localFile.name, { type: localFile.mimeType });
  },

  async getLocalImageSource(localFile) {
    return { uri: URL.createObjectURL(await readBlob(localFile)) };
  },

  // An <img> element cannot send an Authorization header.
  async getRemoteImageSource({ uri, headers }) {
    const response = await fetch(uri, { headers });
    if (!response.ok) {
      throw new Error(`GET ${uri} returned status=${response.status}`);
    }
    return { uri: URL.createObjectURL(await response.blob()) };
  },

  deleteLocalFile: deleteBlob,

  deleteTemporaryFiles: () => deleteDirectory('temporary'),
};

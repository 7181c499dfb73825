/** @returns {import('../../../src/services/device/localFiles').LocalFile} */
export function buildLocalFile({ name = 'photo.jpg', ...overrides } = {}) {
  return { directory: 'drafts', path: name, name, mimeType: 'image/jpeg', sizeBytes: 2048, ...overrides };
}

const getFileUri = ({ directory, path }) => `file:///${directory}/${path}`;

export function createFakeFiles() {
  const sharedFiles = [];
  const deletedFiles = [];

  return {
    async shareTextFile(textFile) {
      sharedFiles.push(textFile);
    },
    createUploadPart: async (localFile) => ({
      uri: getFileUri(localFile),
      name: localFile.name,
      type: localFile.mimeType,
    }),
    getLocalImageSource: async (localFile) => ({ uri: getFileUri(localFile) }),
    getRemoteImageSource: async ({ uri, headers }) => ({ uri, headers }),
    async deleteLocalFile(localFile) {
      deletedFiles.push(localFile);
    },
    async deleteTemporaryFiles() {
      sharedFiles.length = 0;
    },

    sharedFiles,
    deletedFiles,
  };
}

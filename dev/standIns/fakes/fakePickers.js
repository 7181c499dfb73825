export function createFakeImagePicker() {
  let result = { status: 'cancelled', photos: [] };

  return {
    takePhoto: async () => result,
    choosePhotos: async ({ limit }) => ({ ...result, photos: result.photos.slice(0, limit) }),

    setResult(nextResult) {
      result = nextResult;
    },
  };
}

export function createFakeDocumentPicker() {
  let result = null;

  return {
    chooseDocument: async () => result,

    setResult(localFile) {
      result = localFile;
    },
  };
}

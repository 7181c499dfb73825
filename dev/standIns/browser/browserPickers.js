import { storeBlob } from './browserFileStore';

/** Opens the browser's file chooser. Resolves to an empty array when it is cancelled. */
function chooseFiles({ accept, multiple }) {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), {
      type: 'file',
      hidden: true,
      accept,
      multiple,
    });
    function finishChoice() {
      resolve([...input.files]);
      input.remove();
    }
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    document.body.append(input);
    input.click();
  });
}

async function choosePhotos({ limit }) {
  const files = await chooseFiles({ accept: 'image/*', multiple: limit > 1 });
  const photos = await Promise.all(files.slice(0, limit).map((file) => storeBlob(file, 'drafts')));
  return { status: photos.length > 0 ? 'picked' : 'cancelled', photos };
}

export const browserImagePicker = {
  takePhoto: () => choosePhotos({ limit: 1 }),
  choosePhotos,
};

export const browserDocumentPicker = {
  async chooseDocument({ mimeTypes }) {
    const [file] = await chooseFiles({ accept: mimeTypes.join(','), multiple: false });
    return file ? storeBlob(file, 'temporary') : null;
  },
};

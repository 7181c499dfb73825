import { useSnackbar } from '../components/Snackbar';
import { ERROR_MESSAGES } from '../constants/errorMessages';
import { useServices } from '../contexts/ServicesContext';

// The server enforces this too, but may drop the connection of a larger upload, which looks retryable.
const MAX_PHOTO_BYTES = 10 * 1024 * 1024;

/** Opens the camera or the library, and passes the usable photos to `onPick` as `{ id, file }`. */
export function usePhotoPicker({ limit, onPick }) {
  const { imagePicker, files, links, createId, crashReporter } = useServices();
  const showSnackbar = useSnackbar();

  async function acceptFiles(pickedFiles) {
    const smallFiles = pickedFiles.filter(({ sizeBytes }) => sizeBytes <= MAX_PHOTO_BYTES);
    // Some Android galleries ignore the selection limit.
    const acceptedFiles = smallFiles.slice(0, limit);
    if (smallFiles.length < pickedFiles.length) {
      showSnackbar(ERROR_MESSAGES.image_too_large);
    } else if (acceptedFiles.length < smallFiles.length) {
      showSnackbar(`There was only room for ${limit} more.`);
    }
    onPick(acceptedFiles.map((file) => ({ id: createId(), file })));
    const refusedFiles = pickedFiles.filter((file) => !acceptedFiles.includes(file));
    await Promise.all(refusedFiles.map((file) => files.deleteLocalFile(file)));
  }

  async function pickPhotos(openPicker) {
    try {
      const { status, photos } = await openPicker();
      if (status === 'picked') {
        await acceptFiles(photos);
      } else if (status !== 'cancelled') {
        showSnackbar('Rosella isn’t allowed to use the camera.', {
          label: 'Settings',
          onPress: () => links.openSettings(),
        });
      }
    } catch (error) {
      crashReporter.recordError(error, 'pickIncidentPhotos');
      showSnackbar('Couldn’t add that photo. Please try again.');
    }
  }

  return {
    takePhoto: () => pickPhotos(() => imagePicker.takePhoto()),
    choosePhotos: () => pickPhotos(() => imagePicker.choosePhotos({ limit })),
  };
}

import { useServices } from '../contexts/ServicesContext';
import { useDraftCollection } from './useDraftCollection';

/**
 * A photo of a submitted incident that the server does not have yet. useIncidentSync sends it.
 *
 * @typedef {object} PhotoUpload
 * @property {string} id Becomes the photo's id, so a retry makes no duplicate.
 * @property {string} incidentId
 * @property {import('../services/device/localFiles').LocalFile} file
 * @property {{ code: string, status: number, details: object, isRetryable: boolean }} [error]
 *   Why the last attempt failed. An upload without one is waiting or in progress.
 */

/** The functions never reject: after a failed storage write, the change still holds until the app closes. */
export function usePhotoUploads() {
  const { files, crashReporter } = useServices();
  const { records, saveRecord, removeRecord } = useDraftCollection('incidentPhoto');
  const recordFailure = (error) => crashReporter.recordError(error, 'storePhotoUpload');
  const saveUpload = (upload) => saveRecord(upload).catch(recordFailure);

  return {
    uploads: records,
    saveUpload,
    enqueuePhotos: (incidentId, photos) =>
      Promise.all(photos.map((photo) => saveUpload({ ...photo, incidentId }))),
    retryUploads: () =>
      Promise.all(
        records
          .filter(({ error }) => error?.isRetryable)
          .map((upload) => saveUpload({ ...upload, error: null })),
      ),
    removeUpload: ({ id, file }) =>
      removeRecord(id)
        .then(() => files.deleteLocalFile(file))
        .catch(recordFailure),
  };
}

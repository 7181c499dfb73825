import { Card, Notice, Text } from '..';
import { usePhotoUploads } from '../../hooks/usePhotoUploads';
import { getErrorMessage } from '../../utils/errorMessage';
import { formatCount } from '../../utils/text';
import { MAX_PHOTO_COUNT, PhotoGallery } from './PhotoGallery';

/** The incident's stored photos, and those on this phone that are still to be sent. */
export function IncidentPhotosCard({ incident }) {
  const { uploads, enqueuePhotos, retryUploads, removeUpload } = usePhotoUploads();
  const storedPhotos = incident.photos.map(({ id }) => ({ id, incidentId: incident.id }));
  const unsentPhotos = uploads.filter(
    (upload) => upload.incidentId === incident.id && !storedPhotos.some(({ id }) => id === upload.id),
  );
  const photos = [...storedPhotos, ...unsentPhotos];
  const sendingCount = unsentPhotos.filter(({ error }) => !error).length;
  const retryableCount = unsentPhotos.filter(({ error }) => error?.isRetryable).length;
  const refusedPhotos = unsentPhotos.filter(({ error }) => error && !error.isRetryable);

  return (
    <Card
      title="Photos"
      trailing={
        sendingCount > 0
          ? `Sending ${formatCount(sendingCount, 'photo')}…`
          : `${photos.length} of ${MAX_PHOTO_COUNT}`
      }
    >
      {retryableCount > 0 && (
        <Notice
          tone="warning"
          title={`${formatCount(retryableCount, 'photo')} not sent yet`}
          message="The report was sent. Rosella keeps trying while it’s open."
          action={{ label: 'Retry', onPress: retryUploads }}
        />
      )}
      {refusedPhotos.map((photo) => (
        <Notice
          key={photo.id}
          announce
          tone="danger"
          title={`Photo ${photos.indexOf(photo) + 1} can’t be sent`}
          message={getErrorMessage(photo.error)}
          action={{ label: 'Remove', onPress: () => removeUpload(photo) }}
        />
      ))}
      <PhotoGallery
        photos={photos}
        onAdd={(pickedPhotos) => enqueuePhotos(incident.id, pickedPhotos)}
        onRemove={removeUpload}
        canRemove={({ error }) => Boolean(error)}
      />
      {photos.length < MAX_PHOTO_COUNT && (
        <Text variant="caption" tone="secondary">
          Photos are sent straight away and can’t be deleted.
        </Text>
      )}
    </Card>
  );
}

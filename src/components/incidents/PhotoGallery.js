import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Avatar, Button, Columns, Row, Sheet, Touchable } from '..';
import { RADIUS, SPACING } from '../../constants/theme';
import { usePhotoPicker } from '../../hooks/usePhotoPicker';
import { IncidentImage } from './IncidentImage';

export const MAX_PHOTO_COUNT = 5;
const THUMBNAIL_SIZE = 80;

function Thumbnail({ photo, label, onPress }) {
  return (
    <Touchable
      aria-label={photo.error ? `${label}, not sent` : label}
      onPress={onPress}
      style={styles.thumbnail}
    >
      <IncidentImage photo={photo} label={label} size="thumbnail" />
      {photo.error && (
        <View style={styles.marker}>
          <Avatar icon="alert" tone="warning" size={24} />
        </View>
      )}
    </Touchable>
  );
}

/**
 * Thumbnails that open a viewer, and the buttons that add photos.
 *
 * @param {object} props
 * @param {object[]} props.photos As IncidentImage takes them. One with `error` is marked as not sent.
 * @param {(photos: { id: string, file: object }[]) => void} props.onAdd
 * @param {(photo: object) => void} props.onRemove
 * @param {(photo: object) => boolean} [props.canRemove]
 */
export function PhotoGallery({ photos, onAdd, onRemove, canRemove = () => true }) {
  const [openPhotoId, setOpenPhotoId] = useState(null);
  const { takePhoto, choosePhotos } = usePhotoPicker({
    limit: MAX_PHOTO_COUNT - photos.length,
    onPick: onAdd,
  });
  const openPhoto = photos.find(({ id }) => id === openPhotoId);
  const getLabel = (photo) => `Photo ${photos.indexOf(photo) + 1} of ${photos.length}`;

  return (
    <>
      {photos.length > 0 && (
        <Row wrap>
          {photos.map((photo) => (
            <Thumbnail
              key={photo.id}
              photo={photo}
              label={getLabel(photo)}
              onPress={() => setOpenPhotoId(photo.id)}
            />
          ))}
        </Row>
      )}
      {photos.length < MAX_PHOTO_COUNT && (
        <Columns>
          <Button variant="outlined" icon="camera-outline" label="Camera" onPress={takePhoto} />
          <Button variant="outlined" icon="image-multiple-outline" label="Library" onPress={choosePhotos} />
        </Columns>
      )}
      {openPhoto && (
        <Sheet
          visible
          scrollable={false}
          title={getLabel(openPhoto)}
          onDismiss={() => setOpenPhotoId(null)}
          footer={
            canRemove(openPhoto) && (
              <Button
                variant="text"
                tone="danger"
                icon="trash-can-outline"
                label="Remove photo"
                onPress={() => onRemove(openPhoto)}
              />
            )
          }
        >
          <IncidentImage photo={openPhoto} label={getLabel(openPhoto)} size="full" />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: RADIUS.input },
  marker: { position: 'absolute', right: SPACING.xs, bottom: SPACING.xs },
});

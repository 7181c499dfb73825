import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { Icon, Text } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useSession } from '../../hooks/useSession';
import { getIncidentPhotoPath } from '../../services/api/incidents';

function useImageSource({ id, incidentId, file }, size) {
  const { files, apiUrl } = useServices();
  const { token } = useSession();

  function getRemoteSource() {
    const uri = apiUrl + getIncidentPhotoPath({ incidentId, photoId: id, size });
    return files.getRemoteImageSource({ uri, headers: { Authorization: `Bearer ${token}` } });
  }

  return useQuery({
    queryKey: ['incidentImages', id, file ? 'local' : size],
    queryFn: () => (file ? files.getLocalImageSource(file) : getRemoteSource()),
    // A photo never changes, but a failed download is tried again on reconnection.
    staleTime: ({ state }) => (state.data ? 'static' : 0),
  });
}

/**
 * Fills its parent with a photo from the phone (`photo.file`) or from the server (`photo.incidentId`).
 *
 * @param {{ photo: object, label: string, size: 'full' | 'thumbnail' }} props
 */
export function IncidentImage({ photo, label, size }) {
  const { colors } = useTheme();
  const { data: source, isError } = useImageSource(photo, size);
  const [hasLoadFailed, setHasLoadFailed] = useState(false);
  const hasFailed = isError || hasLoadFailed;

  return (
    <View style={[styles.frame, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name={hasFailed ? 'image-broken-variant' : 'image-outline'} size={32} />
      {hasFailed && size === 'full' && <Text tone="secondary">Couldn’t load this photo.</Text>}
      {source && (
        <Image
          accessibilityIgnoresInvertColors
          alt={label}
          source={source}
          resizeMode={size === 'full' ? 'contain' : 'cover'}
          onError={() => setHasLoadFailed(true)}
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

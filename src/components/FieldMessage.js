import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

/** The line below a field: its `error`, or else its `hint`, and a `counter` of `{ count, limit }`. */
export function FieldMessage({ error, hint, counter, style }) {
  useAnnouncement(error);
  if (!error && !hint && !counter) {
    return null;
  }

  return (
    <View style={[styles.row, style]}>
      <Text
        role={error ? 'alert' : undefined}
        variant="caption"
        tone={error ? 'danger' : 'secondary'}
        style={styles.message}
      >
        {error || hint}
      </Text>
      {counter && (
        <Text variant="caption" tone={counter.count > counter.limit ? 'danger' : 'secondary'} tabular>
          {`${counter.count.toLocaleString('en-AU')} / ${counter.limit.toLocaleString('en-AU')}`}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xs },
  message: { flex: 1 },
});

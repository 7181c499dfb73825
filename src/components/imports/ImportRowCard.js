import { StyleSheet, View } from 'react-native';

import { Card, Row, Tag, Text } from '..';
import { IMPORT_ROW_STATUS_DISPLAY } from '../../constants/labels/imports';
import { PERSON_FIELD_LABELS } from '../../constants/labels/people';
import { describeRowError, formatImportedValue } from '../../utils/importText';

/** One row of a previewed file: its errors, or else the values that it sets. */
export function ImportRowCard({ row }) {
  const isInvalid = row.status === 'invalid';
  const changes = Object.entries(row.changes).filter(
    ([field]) => row.status === 'updated' || field !== 'name',
  );

  return (
    <Card accessible edgeTone={isInvalid ? 'danger' : undefined}>
      <Row spread wrap>
        <View style={styles.heading}>
          <Text variant="caption" tone="secondary">{`Row ${row.rowNumber}`}</Text>
          <Text variant="cardTitle">{row.name || 'No name'}</Text>
        </View>
        <Tag {...IMPORT_ROW_STATUS_DISPLAY[row.status]} />
      </Row>
      {row.errors.map((error) => (
        <Text key={`${error.code}-${error.field}`} tone="danger">
          {describeRowError(error)}
        </Text>
      ))}
      {!isInvalid && changes.length > 0 && (
        <View>
          {changes.map(([field, value]) => (
            <Text key={field} numberOfLines={2}>
              <Text tone="secondary">{PERSON_FIELD_LABELS[field]}: </Text>
              {formatImportedValue(field, value)}
            </Text>
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  heading: { flexShrink: 1 },
});

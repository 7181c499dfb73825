import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Card } from './Card';
import { Text } from './Text';

/** A key `value` above its `label`, for `<Columns gap="sm">`. `tone` colours the value. */
export function NumberTile({ value, label, tone }) {
  return (
    <Card accessible padded={false} style={styles.tile}>
      <Text variant="keyNumber" tone={tone} tabular centered>
        {value}
      </Text>
      <Text variant="caption" tone="secondary" centered>
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.xs, paddingVertical: SPACING.md },
});

import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Card } from './Card';
import { Text } from './Text';

/** A key `value` above its `label`, for `<Columns gap="sm">`. With large text it is a row. */
export function NumberTile({ value, label, tone }) {
  const isLargeText = useIsLargeText();

  return (
    <Card accessible padded={false} style={isLargeText ? styles.row : styles.tile}>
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
  row: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
  },
});

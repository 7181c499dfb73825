import { StyleSheet } from 'react-native';

import { Row } from './Row';
import { Text } from './Text';

/** A `label` with its `value` at the other end of the line. `tone` colours the value. */
export function DetailRow({ label, value, tone }) {
  return (
    <Row accessible spread wrap style={styles.row}>
      <Text tone="secondary" style={styles.text}>
        {label}
      </Text>
      <Text variant="bodyStrong" tone={tone} tabular style={styles.text}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  text: { flexShrink: 1 },
});

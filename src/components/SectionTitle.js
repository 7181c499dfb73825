import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Row } from './Row';
import { Text } from './Text';

/** A heading above a group of cards. `trailing` is secondary text or an element at its end. */
export function SectionTitle({ title, trailing, style }) {
  return (
    <Row spread wrap style={[styles.row, style]}>
      <Text role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? <Text tone="secondary">{trailing}</Text> : trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs },
  title: { flexShrink: 1 },
});

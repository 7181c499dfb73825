import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Button } from './Button';
import { Row } from './Row';
import { Text } from './Text';

/**
 * A heading above a group of cards.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {React.ReactNode} [props.trailing] Secondary text or an element at its end.
 * @param {object} [props.action] Button props: `{ label, onPress }`.
 */
export function SectionTitle({ title, trailing, action, style }) {
  return (
    <Row spread wrap style={[styles.row, style]}>
      <Text role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? <Text tone="secondary">{trailing}</Text> : trailing}
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: SPACING.xs },
  title: { flexShrink: 1 },
  action: { marginVertical: -SPACING.md, marginRight: -SPACING.sm },
});

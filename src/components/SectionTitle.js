import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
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
  const isLargeText = useIsLargeText();

  return (
    <Row spread wrap style={[styles.row, style]}>
      <Text role="heading" aria-level={2} variant="cardTitle" style={styles.title}>
        {title}
      </Text>
      {typeof trailing === 'string' ? <Text tone="secondary">{trailing}</Text> : trailing}
      {action && (
        <Button variant="text" style={[styles.action, !isLargeText && styles.inlineAction]} {...action} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginTop: SPACING.xs },
  title: { flexShrink: 1 },
  action: { marginHorizontal: -SPACING.sm },
  inlineAction: { marginVertical: -SPACING.md },
});

import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

/**
 * One fact in a card: an icon, `children` as its text, and an optional link such as "Directions".
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {import('../constants/theme').ForegroundTone} [props.tone]
 * @param {object} [props.action] Button props: `{ label, onPress }`.
 */
export function IconRow({ icon, tone, action, children }) {
  return (
    <Row>
      <Icon name={icon} size={18} tone={tone} />
      <Text tone={tone} style={styles.text}>
        {children}
      </Text>
      {action && <Button variant="text" style={styles.action} {...action} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
  action: { maxWidth: '55%', marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});

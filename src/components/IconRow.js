import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const ICON_SIZE = 18;

/**
 * One fact in a card: an icon, `children` as its text, and an optional link such as "Directions".
 *
 * @param {object} props
 * @param {string} props.icon
 * @param {import('../constants/theme').ForegroundTone} [props.tone]
 * @param {object} [props.action] Button props: `{ label, onPress }`.
 */
export function IconRow({ icon, tone, action, children }) {
  const isActionBelow = useIsLargeText();

  return (
    <View>
      <Row>
        <Icon name={icon} size={ICON_SIZE} tone={tone} />
        <Text tone={tone} style={styles.text}>
          {children}
        </Text>
        {action && !isActionBelow && <Button variant="text" style={styles.action} {...action} />}
      </Row>
      {action && isActionBelow && <Button variant="text" style={styles.actionBelow} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1, minWidth: 0 },
  actionBelow: { alignSelf: 'flex-start', marginLeft: ICON_SIZE },
  action: { maxWidth: '55%', marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
});

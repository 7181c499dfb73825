import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { Avatar } from './Avatar';
import { Button } from './Button';
import { Text } from './Text';

const SHORT_SCREEN_HEIGHT = 700;

/**
 * @param {object} props
 * @param {string} props.icon
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {object} [props.action] Button props for the next action: `{ label, onPress, icon? }`.
 * @param {import('../constants/theme').Tone} [props.tone]
 * @param {boolean} [props.compact] For a section or a card instead of a whole screen.
 */
export function EmptyState({ icon, title, message, action, tone = 'info', compact }) {
  const isShortScreen = useWindowDimensions().height < SHORT_SCREEN_HEIGHT;

  return (
    <View style={[styles.container, compact || isShortScreen ? styles.compact : styles.regular]}>
      <Avatar icon={icon} tone={tone} size={compact ? 48 : 80} />
      <View style={styles.text}>
        <Text variant={compact ? 'cardTitle' : 'screenTitle'} centered>
          {title}
        </Text>
        {message ? (
          <Text tone="secondary" centered>
            {message}
          </Text>
        ) : null}
      </View>
      {action && <Button variant={compact ? 'outlined' : 'filled'} style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: 'center', justifyContent: 'center', paddingHorizontal: SPACING.lg },
  regular: { gap: SPACING.lg, paddingVertical: SPACING.xxxl },
  compact: { gap: SPACING.md, paddingVertical: SPACING.lg },
  text: { gap: SPACING.xs, width: '100%', maxWidth: 320 },
  action: { paddingHorizontal: SPACING.xl },
});

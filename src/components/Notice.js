import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/theme';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsLargeText } from '../hooks/useIsLargeText';
import { Button } from './Button';
import { Icon } from './Icon';
import { Row } from './Row';
import { Text } from './Text';

const DEFAULT_ICONS = {
  info: 'information-outline',
  active: 'progress-clock',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  danger: 'alert-circle-outline',
  neutral: 'information-outline',
};

/**
 * A tinted banner. `children` go below the text.
 *
 * @param {object} props
 * @param {import('../constants/theme').Tone} [props.tone]
 * @param {string} [props.icon]
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {object} [props.action] Button props: `{ label, onPress }`.
 * @param {boolean} [props.announce] Gives it the alert role and has the screen reader speak it.
 * @param {number} [props.maxFontSizeMultiplier]
 */
export function Notice({
  tone = 'info',
  icon,
  title,
  message,
  action,
  announce,
  maxFontSizeMultiplier,
  style,
  children,
}) {
  const { tones } = useTheme();
  const isLargeText = useIsLargeText();
  const textProps = { tone, maxFontSizeMultiplier };
  useAnnouncement(announce && [title, message].filter(Boolean).join('. '));

  return (
    <View style={[styles.notice, { backgroundColor: tones[tone].fill }, style]}>
      <Row wrap style={styles.content}>
        <Row gap="md" style={isLargeText ? styles.fullWidth : styles.summary}>
          <Icon name={icon ?? DEFAULT_ICONS[tone]} size={22} tone={tone} />
          <View accessible role={announce ? 'alert' : undefined} style={styles.text}>
            {title ? (
              <Text variant="bodyStrong" {...textProps}>
                {title}
              </Text>
            ) : null}
            {message ? <Text {...textProps}>{message}</Text> : null}
          </View>
        </Row>
        {action && <Button variant="text" tone={tone} style={styles.action} {...action} />}
      </Row>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.card },
  content: { justifyContent: 'flex-end' },
  // The action moves to its own line when the text would be narrower than flexBasis.
  // Yoga ignores the flexBasis of a row's only flexible child if it also has flexShrink.
  summary: { flexGrow: 1, flexBasis: 190 },
  fullWidth: { width: '100%' },
  text: { flex: 1 },
  action: { marginVertical: -SPACING.xs },
});

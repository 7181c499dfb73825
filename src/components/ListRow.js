import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row for a `<Card padded={false}>` or a Sheet. `children` go below the subtitle.
 *
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon]
 * @param {React.ReactNode} [props.leading] For example an Avatar.
 * @param {React.ReactNode} [props.trailing] Defaults to a chevron on a pressable row; `null` removes it.
 * @param {import('../constants/theme').ForegroundTone} [props.tone] Colours the icon and the title.
 * @param {boolean} [props.padded] False inside a container that has its own horizontal padding.
 * @param {() => void} [props.onPress] Makes the row one button, which must hold no other control.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  tone,
  padded = true,
  style,
  children,
  ...containerProps
}) {
  const isPressable = Boolean(containerProps.onPress);
  const Container = isPressable ? Touchable : View;

  return (
    <Container style={[styles.row, padded && styles.padded, style]} {...containerProps}>
      {icon && <Icon name={icon} size={24} tone={tone} />}
      {leading}
      <View style={styles.text}>
        <Text variant="bodyLargeStrong" tone={tone}>
          {title}
        </Text>
        {subtitle ? <Text tone="secondary">{subtitle}</Text> : null}
        {children ? <View style={styles.details}>{children}</View> : null}
      </View>
      {trailing === undefined && isPressable ? <Icon name="chevron-right" size={24} /> : trailing}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingVertical: SPACING.md,
  },
  padded: { paddingHorizontal: SPACING.lg, borderRadius: RADIUS.card },
  text: { flex: 1 },
  details: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.xs, marginTop: SPACING.xs },
});

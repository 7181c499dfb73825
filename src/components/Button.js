import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getForegroundColor, SIZE, SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

function getButtonColors(theme, { variant, tone, disabled }) {
  const { colors } = theme;
  const accentColor = getForegroundColor(theme, tone);

  if (disabled) {
    const backgroundColor = variant === 'filled' ? colors.surfaceVariant : undefined;
    return { color: colors.onSurfaceVariant, borderColor: colors.outlineVariant, backgroundColor };
  }
  if (variant === 'filled') {
    return { color: tone === 'primary' ? colors.onPrimary : colors.surface, backgroundColor: accentColor };
  }
  return { color: accentColor, borderColor: tone === 'primary' ? colors.outline : accentColor };
}

/**
 * A round button. Its label wraps at large font scales, where Paper's Button truncates.
 *
 * @param {object} props
 * @param {string} props.label Also the accessible name, unless `aria-label` is given.
 * @param {() => void} props.onPress
 * @param {'filled' | 'outlined' | 'text'} [props.variant]
 * @param {import('../constants/theme').ForegroundTone} [props.tone] `danger` for a destructive action.
 * @param {string} [props.icon]
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 */
export function Button({
  label,
  variant = 'filled',
  tone = 'primary',
  icon,
  loading = false,
  disabled = false,
  style,
  ...touchableProps
}) {
  const theme = useTheme();
  const { color, ...surfaceColors } = getButtonColors(theme, { variant, tone, disabled });

  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      style={[styles.button, styles[variant], surfaceColors, style]}
      {...touchableProps}
    >
      {loading && <ActivityIndicator aria-hidden color={color} />}
      {icon && !loading && <Icon name={icon} size={18} color={color} />}
      <Text variant="bodyStrong" color={color} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    minWidth: SIZE.touchTarget,
    paddingVertical: SPACING.xs,
    borderRadius: SIZE.button / 2,
  },
  // The extra padding equals the outlined border, so that both variants have one height.
  filled: { minHeight: SIZE.button, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs + 1 },
  outlined: { minHeight: SIZE.button, paddingHorizontal: SPACING.lg, borderWidth: 1 },
  text: { minHeight: SIZE.touchTarget, paddingHorizontal: SPACING.sm },
  label: { flexShrink: 1 },
});

import { Text as NativeText, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getForegroundColor, MAX_FONT_SCALE, TYPOGRAPHY } from '../constants/theme';

/**
 * Themed text. Other props go to React Native's Text.
 *
 * @param {object} props
 * @param {string} [props.variant] A key of TYPOGRAPHY.
 * @param {import('../constants/theme').ForegroundTone} [props.tone]
 * @param {string} [props.color] A theme colour that overrides `tone`.
 * @param {boolean} [props.tabular] Uses tabular figures, for times and totals.
 * @param {boolean} [props.centered]
 */
export function Text({
  variant = 'body',
  tone = 'default',
  color,
  tabular,
  centered,
  maxFontSizeMultiplier = MAX_FONT_SCALE,
  style,
  ...textProps
}) {
  const theme = useTheme();
  const colorStyle = { color: color ?? getForegroundColor(theme, tone) };

  return (
    <NativeText
      maxFontSizeMultiplier={maxFontSizeMultiplier}
      style={[styles[variant], colorStyle, tabular && styles.tabular, centered && styles.centered, style]}
      {...textProps}
    />
  );
}

const styles = StyleSheet.create({
  ...TYPOGRAPHY,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { getForegroundColor, MAX_FONT_SCALE, RADIUS, SPACING, TYPOGRAPHY } from '../constants/theme';
import { FieldMessage } from './FieldMessage';
import { Text } from './Text';

/** Returns the `accessibilityHint` of a field. React Native ignores `aria-required` and `aria-invalid`. */
export function getAccessibilityHint({ required, error, hint }) {
  return [required && 'Required.', error || hint].filter(Boolean).join(' ');
}

/**
 * The outline, notched label and message that text and picker fields share.
 * Paper's TextInput cannot frame a button, and exposes its icons as unnamed buttons.
 */
export function FieldFrame({ label, required, focused, disabled, error, hint, counter, children }) {
  const theme = useTheme();
  const fontScale = Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const focusTone = focused ? 'primary' : null;
  const highlightTone = error ? 'danger' : focusTone;
  const outlineStyle = highlightTone
    ? { borderWidth: 2, borderColor: getForegroundColor(theme, highlightTone) }
    : { borderWidth: 1, borderColor: disabled ? theme.colors.outlineVariant : theme.colors.outline };
  const surfaceStyle = { backgroundColor: theme.colors.surface };
  const notchStyle = { marginBottom: (-TYPOGRAPHY.caption.lineHeight * fontScale) / 2 };

  return (
    <View style={styles.field}>
      {/* Only VoiceOver skips the label. TalkBack reads a filled input's text without its name. */}
      <View accessibilityElementsHidden style={[styles.label, surfaceStyle, notchStyle]}>
        <Text variant="caption" tone={highlightTone ?? 'secondary'}>
          {required ? `${label} *` : label}
        </Text>
      </View>
      <View>
        <View style={[StyleSheet.absoluteFill, styles.outline, surfaceStyle, outlineStyle]} />
        {children}
      </View>
      <FieldMessage error={error} hint={hint} counter={counter} style={styles.message} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: -SPACING.xs },
  label: {
    zIndex: 1,
    alignSelf: 'flex-start',
    marginHorizontal: SPACING.md,
    paddingHorizontal: SPACING.xs,
    borderRadius: SPACING.xs,
    pointerEvents: 'none',
  },
  outline: { borderRadius: RADIUS.input },
  message: { paddingHorizontal: SPACING.lg },
});

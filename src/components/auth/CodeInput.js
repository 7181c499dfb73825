import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FieldMessage, Text } from '..';
import { RADIUS, SIZE, SPACING } from '../../constants/theme';
import { CODE_LENGTH, extractCode } from '../../utils/signInCode';

/**
 * One box for each digit, drawn over a single TextInput so that paste, autofill and screen readers work.
 * The boxes cover its caret, because `caretHidden` can also suppress the Paste menu.
 */
export function CodeInput({ code, onChangeCode, onSubmit, error }) {
  const { colors, dark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const cursorIndex = isFocused ? Math.min(code.length, CODE_LENGTH - 1) : null;

  function getBoxStyle(index) {
    const hasCursor = index === cursorIndex;
    const borderColor = hasCursor ? colors.primary : colors.outline;
    return { borderColor: error ? colors.error : borderColor, borderWidth: hasCursor ? 2 : 1 };
  }

  return (
    <View>
      <View>
        <TextInput
          aria-label="Sign-in code"
          aria-invalid={Boolean(error)}
          value={code}
          onChangeText={(text) => onChangeCode(extractCode(text))}
          onSubmitEditing={onSubmit}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance={dark ? 'dark' : 'light'}
          style={[StyleSheet.absoluteFill, styles.input, { color: colors.onSurface }]}
        />
        <View aria-hidden style={[styles.boxes, { backgroundColor: colors.surface }]}>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View key={index} style={[styles.box, getBoxStyle(index)]}>
              <Text variant="keyNumber" tabular maxFontSizeMultiplier={1.5}>
                {code[index]}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  input: { outlineStyle: 'solid', outlineWidth: 0 },
  boxes: { flexDirection: 'row', gap: SPACING.sm, pointerEvents: 'none' },
  box: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    height: SIZE.input,
    borderRadius: RADIUS.input,
  },
});

import { useState } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILY, MAX_FONT_SCALE, SIZE, SPACING, TYPOGRAPHY } from '../constants/theme';
import { countCodePoints } from '../utils/text';
import { FieldFrame, getAccessibilityHint } from './FieldFrame';
import { Icon } from './Icon';

/**
 * A react-hook-form text input. Other props go to React Native's TextInput.
 *
 * @param {object} props
 * @param {object} props.control
 * @param {string} props.name
 * @param {string} props.label
 * @param {boolean} [props.required] Marks the label. The form's schema does the validation.
 * @param {string} [props.icon]
 * @param {string} [props.hint]
 * @param {number} [props.characterLimit] Shows a counter. Longer text is kept, never truncated.
 * @param {boolean} [props.multiline]
 * @param {number} [props.minLineCount] The initial height of a multiline field.
 * @param {() => void} [props.onNext] Makes the return key "next", for `() => form.setFocus(name)`.
 * @param {(text: string) => void} [props.onChangeText] Called after the form value changes.
 */
export function TextField({
  control,
  name,
  label,
  required,
  icon,
  hint,
  characterLimit,
  multiline,
  minLineCount = 3,
  onNext,
  onChangeText,
  style,
  ...inputProps
}) {
  const { colors, dark } = useTheme();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  const [isFocused, setIsFocused] = useState(false);
  const text = value ?? '';
  const error = fieldState.error?.message;
  const multilineStyle = {
    minHeight: minLineCount * TYPOGRAPHY.bodyLarge.lineHeight + 2 * SPACING.lg,
    textAlignVertical: 'top',
  };

  function handleChangeText(nextText) {
    onChange(nextText);
    onChangeText?.(nextText);
  }

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <FieldFrame
      label={label}
      required={required}
      focused={isFocused}
      disabled={inputProps.readOnly}
      error={error}
      hint={hint}
      counter={characterLimit && { count: countCodePoints(text), limit: characterLimit }}
    >
      <View style={styles.row}>
        {icon && <Icon name={icon} style={[styles.icon, multiline && styles.multilineIcon]} />}
        <TextInput
          ref={ref}
          aria-label={label}
          aria-required={required}
          aria-invalid={fieldState.invalid}
          accessibilityHint={getAccessibilityHint({ required, error, hint })}
          value={text}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          // The input grows with its text. iOS then keeps the caret visible by scrolling the enclosing view.
          scrollEnabled={false}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          keyboardAppearance={dark ? 'dark' : 'light'}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          style={[
            styles.input,
            icon && styles.inputAfterIcon,
            multiline && multilineStyle,
            { color: colors.onSurface },
            style,
          ]}
          {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
          {...inputProps}
        />
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: SPACING.lg },
  multilineIcon: { alignSelf: 'flex-start', marginTop: SPACING.lg },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.input,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.lg,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  inputAfterIcon: { paddingLeft: SPACING.sm },
});

import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { FONT_FAMILY, MAX_FONT_SCALE, RADIUS, SIZE, SPACING, TYPOGRAPHY } from '../constants/theme';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** A search input whose `label` is also its placeholder. Filter with `matchesSearch` from utils/text. */
export function SearchField({ label, value, onChangeText, style, ...inputProps }) {
  const { colors, dark } = useTheme();

  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor: colors.outline }, style]}>
      <Icon name="magnify" size={22} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        cursorColor={colors.primary}
        style={[styles.input, { color: colors.onSurface }]}
        {...inputProps}
      />
      {value !== '' && (
        <IconButton
          icon="close-circle"
          label="Clear search"
          tone="secondary"
          onPress={() => onChangeText('')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.round,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZE.touchTarget,
    paddingHorizontal: SPACING.sm,
    fontFamily: FONT_FAMILY.regular,
    fontSize: TYPOGRAPHY.bodyLarge.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
});

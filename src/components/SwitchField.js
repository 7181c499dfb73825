import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';

import { SIZE, SPACING } from '../constants/theme';
import { Text } from './Text';

/** A Switch with its `label` and `hint`. Pressing the text also calls `onChange(!value)`. */
export function SwitchRow({ label, hint, value, onChange, disabled, style }) {
  return (
    <View style={[styles.row, style]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.text}
      >
        <Text variant="bodyLarge">{label}</Text>
        {hint ? (
          <Text variant="caption" tone="secondary">
            {hint}
          </Text>
        ) : null}
      </Pressable>
      {/* Unlike View and Pressable, the native Switch ignores `aria-label`. */}
      <Switch accessibilityLabel={label} value={value} onValueChange={onChange} disabled={disabled} />
    </View>
  );
}

/** A SwitchRow bound to the react-hook-form field `name` of `control`. */
export function SwitchField({ control, name, ...rowProps }) {
  const { field } = useController({ control, name });
  return <SwitchRow value={field.value} onChange={field.onChange} {...rowProps} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, justifyContent: 'center', minHeight: SIZE.touchTarget, paddingRight: SPACING.md },
});

import { StyleSheet } from 'react-native';

import { RADIUS, SIZE, SPACING } from '../constants/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * @param {object} props
 * @param {string} props.label
 * @param {boolean} props.checked
 * @param {(checked: boolean) => void} props.onChange
 * @param {boolean} [props.labelHidden] Uses `label` only as the accessible name.
 * @param {boolean} [props.disabled]
 */
export function Checkbox({ label, checked, onChange, labelHidden, disabled, style }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(!checked)}
      style={[styles.checkbox, style]}
    >
      <Icon
        name={checked ? 'checkbox-marked' : 'checkbox-blank-outline'}
        size={24}
        tone={checked ? 'primary' : 'secondary'}
        style={disabled && styles.disabled}
      />
      {!labelHidden && (
        <Text variant="bodyLarge" tone={disabled ? 'secondary' : 'default'} style={styles.label}>
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minWidth: SIZE.touchTarget,
    minHeight: SIZE.touchTarget,
    borderRadius: RADIUS.input,
  },
  disabled: { opacity: 0.38 },
  label: { flex: 1 },
});

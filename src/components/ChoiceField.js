import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/theme';
import { ChoiceChips } from './ChoiceChips';
import { FieldMessage } from './FieldMessage';
import { SegmentedControl } from './SegmentedControl';
import { Text } from './Text';

/**
 * A react-hook-form field with a few visible options.
 *
 * @param {object} props
 * @param {object} props.control
 * @param {string} props.name
 * @param {string} props.label
 * @param {{ value: *, label: string, icon?: string, tone?: string }[]} props.options
 * @param {boolean} [props.segmented] Uses a SegmentedControl instead of chips.
 * @param {boolean} [props.labelHidden] Uses `label` only as the accessible name.
 * @param {boolean} [props.required]
 * @param {string} [props.hint]
 * @param {(value: *) => void} [props.onChange] Called after the form value changes.
 */
export function ChoiceField({
  control,
  name,
  label,
  options,
  segmented,
  labelHidden,
  required,
  hint,
  onChange,
}) {
  const { field, fieldState } = useController({ control, name });
  const OptionGroup = segmented ? SegmentedControl : ChoiceChips;

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <View>
      {!labelHidden && (
        <Text variant="captionStrong" tone={fieldState.invalid ? 'danger' : 'secondary'} style={styles.label}>
          {required ? `${label} *` : label}
        </Text>
      )}
      <OptionGroup label={label} options={options} value={field.value} onChange={handleChange} />
      <FieldMessage error={fieldState.error?.message} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  label: { marginBottom: SPACING.xs },
});

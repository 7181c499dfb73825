import { useState } from 'react';
import { useController } from 'react-hook-form';

import { PickerInput } from './PickerInput';
import { buildPersonOptions, PickerSheet } from './PickerSheet';

/**
 * A react-hook-form field whose value is chosen in a searchable sheet. Other props go to PickerInput.
 *
 * @param {object} props
 * @param {object} props.control
 * @param {string} props.name
 * @param {string} props.label
 * @param {import('./PickerSheet').PickerOption[]} props.options
 * @param {string} [props.emptyMessage]
 * @param {(value: *) => void} [props.onChange] Called after the form value changes.
 */
export function SelectField({ control, name, label, options, emptyMessage, onChange, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });
  const [isOpen, setIsOpen] = useState(false);

  function handleSelect(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <>
      <PickerInput
        label={label}
        text={options.find((option) => option.value === field.value)?.label}
        trailingIcon="menu-down"
        error={fieldState.error?.message}
        onPress={() => setIsOpen(true)}
        {...inputProps}
      />
      <PickerSheet
        visible={isOpen}
        onDismiss={() => setIsOpen(false)}
        title={label}
        options={options}
        value={field.value}
        onSelect={handleSelect}
        emptyMessage={emptyMessage}
      />
    </>
  );
}

/** A SelectField over `people` (`{ id, name, description? }`). `noneLabel` offers the value `null`. */
export function PersonField({ people, noneLabel, ...selectProps }) {
  return (
    <SelectField icon="account-outline" options={buildPersonOptions(people, noneLabel)} {...selectProps} />
  );
}

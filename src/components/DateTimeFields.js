import { useState } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { useServices } from '../contexts/ServicesContext';
import { useTimeZone } from '../hooks/useTimeZone';
import { getLocalDate, getLocalTime } from '../utils/dateTime';
import { formatDate } from '../utils/dateTimeFormat';
import { IconButton } from './IconButton';
import { PickerInput } from './PickerInput';

function DialogInput({ mode, value, initialValue, minimumDate, maximumDate, onChange, ...inputProps }) {
  const { PickerDialog } = useServices().dateTimePicker;
  const [isOpen, setIsOpen] = useState(false);

  function openDialog() {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  function handleConfirm(pickedValue) {
    setIsOpen(false);
    onChange(pickedValue);
  }

  return (
    <>
      <PickerInput onPress={openDialog} {...inputProps} />
      {isOpen && (
        <PickerDialog
          mode={mode}
          title={inputProps.label}
          value={value || initialValue}
          minimumDate={minimumDate}
          maximumDate={maximumDate}
          onConfirm={handleConfirm}
          onDismiss={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

/**
 * A field that opens the system's date picker. Other props go to PickerInput.
 *
 * @param {object} props
 * @param {string | null} props.value 'YYYY-MM-DD'.
 * @param {(value: string | null) => void} props.onChange
 * @param {string} [props.minimumDate]
 * @param {string} [props.maximumDate]
 * @param {boolean} [props.compact] Abbreviates the date and omits the icon, for a half-width field.
 * @param {boolean} [props.clearable] Adds a button that sets the value to null.
 */
export function DateInput({ compact, clearable, ...inputProps }) {
  const { label, value, minimumDate, onChange } = inputProps;
  const today = getLocalDate(useServices().clock.getCurrentTime(), useTimeZone());
  const [currentYearStyle, otherYearStyle] = compact
    ? ['short', 'dayMonthYearShort']
    : ['long', 'dayMonthYear'];
  const isCurrentYear = value?.slice(0, 4) === today.slice(0, 4);
  const clearButton = (
    <IconButton icon="close" label={`Clear ${label}`} tone="secondary" onPress={() => onChange(null)} />
  );

  return (
    <DialogInput
      mode="date"
      icon={compact ? undefined : 'calendar'}
      text={value && formatDate(value, isCurrentYear ? currentYearStyle : otherYearStyle)}
      initialValue={minimumDate > today ? minimumDate : today}
      accessory={clearable && value ? clearButton : null}
      {...inputProps}
    />
  );
}

/** A field that opens the system's time picker. `value` is 'HH:mm'. Other props go to PickerInput. */
export function TimeInput(inputProps) {
  const currentTime = getLocalTime(useServices().clock.getCurrentTime(), useTimeZone());
  return (
    <DialogInput
      mode="time"
      icon="clock-outline"
      text={inputProps.value}
      initialValue={currentTime}
      {...inputProps}
    />
  );
}

function useBoundInputProps({ control, name, onChange, ...inputProps }) {
  const { field, fieldState } = useController({ control, name });

  function handleChange(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return { value: field.value, onChange: handleChange, error: fieldState.error?.message, ...inputProps };
}

/** A DateInput bound to the react-hook-form field `name` of `control`. `onChange` is optional. */
export function DateField(fieldProps) {
  return <DateInput {...useBoundInputProps(fieldProps)} />;
}

/** A TimeInput bound to the react-hook-form field `name` of `control`. `onChange` is optional. */
export function TimeField(fieldProps) {
  return <TimeInput {...useBoundInputProps(fieldProps)} />;
}

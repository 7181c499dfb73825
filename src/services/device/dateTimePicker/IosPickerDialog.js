import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { PickerModal } from './PickerModal';
import { toPickerProps, toWallClockValue } from './wallClockValue';

// iOS takes the hour format from the locale. en-GB has 24-hour times and weeks that start on Monday.
const PICKER_LOCALE = 'en-GB';

// UIDatePicker shows the nearest limit for a value outside its limits, without reporting a change.
function clampValue(value, minimumDate, maximumDate) {
  if (minimumDate && value < minimumDate) {
    return minimumDate;
  }
  return maximumDate && value > maximumDate ? maximumDate : value;
}

/** @param {import('./index').PickerDialogProps} props */
export function IosPickerDialog({ mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const theme = useTheme();
  const [selectedValue, setSelectedValue] = useState(clampValue(value, minimumDate, maximumDate));

  return (
    <PickerModal title={title} onConfirm={() => onConfirm(selectedValue)} onDismiss={onDismiss}>
      <DateTimePicker
        {...toPickerProps({ mode, value: selectedValue, minimumDate, maximumDate })}
        display={mode === 'date' ? 'inline' : 'spinner'}
        locale={PICKER_LOCALE}
        accentColor={theme.colors.primary}
        themeVariant={theme.dark ? 'dark' : 'light'}
        style={styles.picker}
        onValueChange={(event, pickerDate) => setSelectedValue(toWallClockValue(mode, pickerDate))}
      />
    </PickerModal>
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: 'center' },
});

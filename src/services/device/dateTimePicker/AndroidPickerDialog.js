import DateTimePicker from '@react-native-community/datetimepicker';

import { PICKER_TIME_ZONE, toPickerDate, toPickerRange, toWallClockValue } from './wallClockValue';

/** @param {import('./index').PickerDialogProps} props */
export function AndroidPickerDialog({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  return (
    <DateTimePicker
      mode={mode}
      is24Hour
      timeZoneName={PICKER_TIME_ZONE}
      value={toPickerDate(mode, value)}
      {...toPickerRange({ minimumDate, maximumDate })}
      onValueChange={(event, pickerDate) => onConfirm(toWallClockValue(mode, pickerDate))}
      onDismiss={onDismiss}
    />
  );
}

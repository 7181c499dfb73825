import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';

import { toPickerProps, toWallClockValue } from './wallClockValue';

const MONDAY = 1;

/**
 * Uses the imperative API: the library's component resets the selection whenever its parent renders.
 * @param {import('./index').PickerDialogProps} props
 */
export function AndroidPickerDialog({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const handleConfirm = useEffectEvent(onConfirm);
  const handleDismiss = useEffectEvent(onDismiss);

  useEffect(() => {
    DateTimePickerAndroid.open({
      ...toPickerProps({ mode, value, minimumDate, maximumDate }),
      is24Hour: true,
      firstDayOfWeek: MONDAY,
      onValueChange: (event, pickerDate) => handleConfirm(toWallClockValue(mode, pickerDate)),
      onDismiss: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode, value, minimumDate, maximumDate]);

  return null;
}

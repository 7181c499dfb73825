import { lightFormat } from 'date-fns/lightFormat';

// The native pickers exchange instants, so each mode needs a zone in which its values are unambiguous.
// A time is in UTC: one that daylight saving skips then reaches the form's validation unshifted.
// A date is noon in the phone's zone, because Android draws the date limits in that zone.

function toLocalNoon(date) {
  const [year, month, day] = date.split('-').map(Number);
  return new Date(year, month - 1, day, 12);
}

/** Converts wall-clock strings to the props of the native picker. */
export function toPickerProps({ mode, value, minimumDate, maximumDate }) {
  if (mode === 'time') {
    return { mode, value: new Date(`2000-01-01T${value}:00Z`), timeZoneName: 'UTC' };
  }
  return {
    mode,
    value: toLocalNoon(value),
    minimumDate: minimumDate ? toLocalNoon(minimumDate) : undefined,
    maximumDate: maximumDate ? toLocalNoon(maximumDate) : undefined,
  };
}

/** Converts the native picker's result to `YYYY-MM-DD` or `HH:mm`. */
export function toWallClockValue(mode, pickerDate) {
  return mode === 'time' ? pickerDate.toISOString().slice(11, 16) : lightFormat(pickerDate, 'yyyy-MM-dd');
}

/**
 * The native pickers exchange instants. In UTC every wall-clock value is exactly one instant, so a time
 * that daylight saving skips reaches the form's validation instead of being shifted by the picker.
 */
export const PICKER_TIME_ZONE = 'UTC';

/**
 * @param {'date' | 'time'} mode
 * @param {string} value `YYYY-MM-DD` or `HH:mm`.
 */
export function toPickerDate(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00Z` : `2000-01-01T${value}:00Z`);
}

/** The inverse of `toPickerDate`. */
export function toWallClockValue(mode, pickerDate) {
  const [date, time] = pickerDate.toISOString().split('T');
  return mode === 'date' ? date : time.slice(0, 'HH:mm'.length);
}

/** Converts optional `YYYY-MM-DD` limits to the picker's props. */
export function toPickerRange({ minimumDate, maximumDate }) {
  return {
    minimumDate: minimumDate ? toPickerDate('date', minimumDate) : undefined,
    maximumDate: maximumDate ? toPickerDate('date', maximumDate) : undefined,
  };
}

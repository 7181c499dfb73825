import { getLocalDate, getLocalTime } from './dateTime';
import { formatDateTime } from './dateTimeFormat';

const METRES_IN_KILOMETRE = 1000;

/** Returns "12.5 km". */
export function formatKilometres(kilometres) {
  return `${Number(kilometres.toFixed(1)).toLocaleString('en-AU')} km`;
}

/** Returns "620 m" or "3.2 km". */
export function formatDistance(metres) {
  return metres < METRES_IN_KILOMETRE
    ? `${Math.round(metres)} m`
    : formatKilometres(metres / METRES_IN_KILOMETRE);
}

/** Returns "09:00" for an instant on `localDate`, and "Tue 9 Mar, 09:00" for one on another date. */
export function formatTimeOnDate(instant, localDate, timeZone) {
  return getLocalDate(instant, timeZone) === localDate
    ? getLocalTime(instant, timeZone)
    : formatDateTime(instant, timeZone, 'short');
}

/**
 * Returns "09:00 – 13:00", or "from 09:00" without `end`. A time that is not on `localDate`, or for `end`
 * not on the date of `start`, has its date: "22:00 – Tue 9 Mar, 06:00".
 */
export function formatClockTimes(start, end, localDate, timeZone) {
  const startText = formatTimeOnDate(start, localDate, timeZone);
  return end
    ? `${startText} – ${formatTimeOnDate(end, getLocalDate(start, timeZone), timeZone)}`
    : `from ${startText}`;
}

import { minutesInHour } from 'date-fns/constants';

import { getLocalDate, getLocalTime } from './dateTime';
import { getDaysBetween } from './dateTimeCalendar';
import { formatDateTime, formatDuration, formatHours } from './dateTimeFormat';

const METRES_IN_KILOMETRE = 1000;
const MAX_FRACTIONAL_HOURS = 100;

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

/** Returns "37.5 h" or "1,412 h", to fit a NumberTile. */
export function formatTotalHours(totalMinutes) {
  const hours = totalMinutes / minutesInHour;
  return hours < MAX_FRACTIONAL_HOURS
    ? formatHours(totalMinutes)
    : `${Math.round(hours).toLocaleString('en-AU')} h`;
}

export function formatClockedDuration({ clockedMinutes }) {
  return clockedMinutes === null ? '—' : formatDuration(clockedMinutes);
}

/** Returns "09:00" for an instant on `impliedDate`, and otherwise "Tue 9 Mar, 09:00". */
export function formatClockTime(instant, timeZone, impliedDate) {
  return getLocalDate(instant, timeZone) === impliedDate
    ? getLocalTime(instant, timeZone)
    : formatDateTime(instant, timeZone, 'short');
}

/**
 * Returns "09:00 – 13:00", "22:00 – 06:00 next day" or, without `end`, "From 09:00".
 * `start` has its date unless that is `impliedDate`.
 */
export function formatClockTimes(start, end, timeZone, impliedDate) {
  const startText = formatClockTime(start, timeZone, impliedDate);
  if (!end) {
    return `From ${startText}`;
  }
  const startDate = getLocalDate(start, timeZone);
  const endsNextDay = getDaysBetween(startDate, getLocalDate(end, timeZone)) === 1;
  const endText = endsNextDay
    ? `${getLocalTime(end, timeZone)} next day`
    : formatClockTime(end, timeZone, startDate);
  return `${startText} – ${endText}`;
}

export function formatEntryTimes({ clockedInAt, clockedOutAt, date }, timeZone) {
  return clockedInAt ? formatClockTimes(clockedInAt, clockedOutAt, timeZone, date) : 'No hours counted';
}

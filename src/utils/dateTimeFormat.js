/** Display formats: Australian English, 24-hour times, day before month. */
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

import { getClockChangeMinutes, getLocalDate, getLocalTime, getMinutesBetween } from './dateTime';
import { getDaysBetween } from './dateTimeCalendar';

const DATE_PATTERNS = {
  weekday: 'EEE', // Tue
  weekdayLong: 'EEEE', // Tuesday
  day: 'd', // 9
  dayMonthShort: 'd MMM', // 9 Mar
  dayMonth: 'd MMMM', // 9 March
  dayMonthYearShort: 'd MMM yyyy', // 9 Mar 2027
  dayMonthYear: 'd MMMM yyyy', // 9 March 2027
  short: 'EEE d MMM', // Tue 9 Mar
  medium: 'EEE d MMMM', // Tue 9 March
  long: 'EEEE d MMMM', // Tuesday 9 March
};
const DAY_NAME_BY_OFFSET = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };
const NO_BREAK_SPACE = '\u00a0';
const WEEKDAY_ONLY_MAX_AGE_DAYS = 6;

/** @param {keyof typeof DATE_PATTERNS} [style] */
export function formatDate(localDate, style = 'medium') {
  return format(parseISO(localDate), DATE_PATTERNS[style]);
}

/** Returns "Today", "Tomorrow" or "Yesterday", or else `localDate` in `style`. */
export function formatRelativeDate(localDate, today, style = 'medium') {
  return DAY_NAME_BY_OFFSET[getDaysBetween(today, localDate)] ?? formatDate(localDate, style);
}

function isSameYear(firstDate, secondDate) {
  return firstDate.slice(0, 4) === secondDate.slice(0, 4);
}

function isSameMonth(firstDate, secondDate) {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

/** Returns "8 March", "8 – 14 March", "22 Feb – 7 Mar" or "28 Dec 2026 – 3 Jan 2027". */
export function formatDateRange(from, to) {
  if (from === to) {
    return formatDate(from, 'dayMonth');
  }
  if (isSameMonth(from, to)) {
    return `${formatDate(from, 'day')} – ${formatDate(to, 'dayMonth')}`;
  }
  const style = isSameYear(from, to) ? 'dayMonthShort' : 'dayMonthYearShort';
  return `${formatDate(from, style)} – ${formatDate(to, style)}`;
}

/** Returns "09:00 – 13:00". */
export function formatTimeRange(start, end, timeZone) {
  return `${getLocalTime(start, timeZone)} – ${getLocalTime(end, timeZone)}`;
}

/** Returns "Tue 9 March, 17:15". */
export function formatDateTime(instant, timeZone, style = 'medium') {
  return `${formatDate(getLocalDate(instant, timeZone), style)}, ${getLocalTime(instant, timeZone)}`;
}

/** Returns "Today, 09:00 – 13:00" or "Fri 12 March, 07:00 – 10:00". */
export function formatShiftTimes({ start, end }, now, timeZone) {
  const dateText = formatRelativeDate(getLocalDate(start, timeZone), getLocalDate(now, timeZone));
  return `${dateText}, ${formatTimeRange(start, end, timeZone)}`;
}

/** Returns "today 09:10", "yesterday 12:40", "Mon 12:55" (the past week), "1 Mar 12:55" or "1 Mar 2026 12:55". */
export function formatTimestamp(instant, now, timeZone) {
  const localDate = getLocalDate(instant, timeZone);
  const localTime = getLocalTime(instant, timeZone);
  const today = getLocalDate(now, timeZone);
  const dayOffset = getDaysBetween(today, localDate);
  if (dayOffset in DAY_NAME_BY_OFFSET) {
    return `${DAY_NAME_BY_OFFSET[dayOffset].toLowerCase()} ${localTime}`;
  }
  if (dayOffset < 0 && dayOffset >= -WEEKDAY_ONLY_MAX_AGE_DAYS) {
    return `${formatDate(localDate, 'weekday')} ${localTime}`;
  }
  const style = isSameYear(localDate, today) ? 'dayMonthShort' : 'dayMonthYearShort';
  return `${formatDate(localDate, style)} ${localTime}`;
}

/** Joins `value` and `unit` so that a line cannot wrap between them. */
function formatQuantity(value, unit) {
  return `${value}${NO_BREAK_SPACE}${unit}`;
}

/** Returns "4 h 30 min", "4 h" or "45 min" for a non-negative `totalMinutes`. */
export function formatDuration(totalMinutes) {
  const hours = Math.floor(totalMinutes / minutesInHour);
  const minutes = totalMinutes % minutesInHour;
  if (hours === 0) {
    return formatQuantity(minutes, 'min');
  }
  const hoursText = formatQuantity(hours, 'h');
  return minutes === 0 ? hoursText : `${hoursText} ${formatQuantity(minutes, 'min')}`;
}

/** Returns a total to one decimal place: "26 h" or "37.5 h". */
export function formatHours(totalMinutes) {
  return formatQuantity(Number((totalMinutes / minutesInHour).toFixed(1)), 'h');
}

/** Returns a duration under 24 h, and calendar days in `timeZone` from then on. */
function formatInterval(start, end, timeZone) {
  const totalMinutes = getMinutesBetween(start, end);
  if (totalMinutes < minutesInDay) {
    return formatDuration(totalMinutes);
  }
  const dayCount = getDaysBetween(getLocalDate(start, timeZone), getLocalDate(end, timeZone));
  return dayCount > 1 ? `${dayCount} days` : '1 day';
}

/** Returns "In 8 min", "In 5 h 44 min" or "In 2 days", and "Now" once `instant` is reached. */
export function formatTimeUntil(instant, now, timeZone) {
  return getMinutesBetween(now, instant) > 0 ? `In ${formatInterval(now, instant, timeZone)}` : 'Now';
}

/** Returns "just now", "8 min ago", "5 h 44 min ago" or "2 days ago". */
export function formatTimeSince(instant, now, timeZone) {
  return getMinutesBetween(instant, now) > 0 ? `${formatInterval(instant, now, timeZone)} ago` : 'just now';
}

/** Returns "Clocks go back 1 h during this shift", or null when the UTC offset does not change. */
export function formatClockChange({ start, end }, timeZone) {
  const changeMinutes = getClockChangeMinutes(start, end, timeZone);
  if (changeMinutes === 0) {
    return null;
  }
  const direction = changeMinutes > 0 ? 'forward' : 'back';
  return `Clocks go ${direction} ${formatDuration(Math.abs(changeMinutes))} during this shift`;
}

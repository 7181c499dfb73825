import { minutesInDay } from 'date-fns/constants';

import { getLocalDate, getLocalTime, getMinutesBetween, resolveEditedInstant } from './dateTime';
import { addLocalDays } from './dateTimeCalendar';
import { formatDate, formatDuration } from './dateTimeFormat';

/** Returns the wall-clock values that the shift editor shows for `shift`. */
export function getShiftTimeValues(shift, timeZone) {
  return {
    date: getLocalDate(shift.start, timeZone),
    startTime: getLocalTime(shift.start, timeZone),
    endTime: getLocalTime(shift.end, timeZone),
  };
}

function describeSkippedTime(localDate, localTime) {
  return `${localTime} doesn’t exist on ${formatDate(localDate, 'dayMonth')}, because the clocks go forward.`;
}

/**
 * Converts the editor's wall-clock values to instants. An `endTime` at or before `startTime` is on the next day.
 *
 * @param {{ date: string, startTime: string, endTime: string }} values
 * @param {string} timeZone
 * @param {object} [savedShift] The shift being edited, whose unedited instants are kept.
 * @returns {{ start: string, end: string } | { errorMessage: string }}
 */
export function resolveShiftTimes(values, timeZone, savedShift) {
  const savedValues = savedShift && getShiftTimeValues(savedShift, timeZone);
  if (savedValues && Object.keys(savedValues).every((name) => savedValues[name] === values[name])) {
    return { start: savedShift.start, end: savedShift.end };
  }

  const { date, startTime, endTime } = values;
  const start = resolveEditedInstant(date, startTime, savedShift?.start, timeZone);
  if (!start) {
    return { errorMessage: describeSkippedTime(date, startTime) };
  }

  const endDate = endTime > startTime ? date : addLocalDays(date, 1);
  const end = resolveEditedInstant(endDate, endTime, savedShift?.end, timeZone);
  if (!end) {
    return { errorMessage: describeSkippedTime(endDate, endTime) };
  }

  const durationMinutes = getMinutesBetween(start, end);
  if (durationMinutes <= 0) {
    return { errorMessage: 'The end must be after the start.' };
  }
  if (durationMinutes > minutesInDay) {
    const errorMessage = `A shift can last up to 24 h. This one is ${formatDuration(durationMinutes)}, because the clocks go back.`;
    return { errorMessage };
  }
  return { start, end };
}

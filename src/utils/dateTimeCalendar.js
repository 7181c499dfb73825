/** Calendar arithmetic on 'YYYY-MM-DD' local dates. Weeks start on Monday. */
import { addDays } from 'date-fns/addDays';
import { daysInWeek } from 'date-fns/constants';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';

export function addLocalDays(localDate, dayCount) {
  return formatISO(addDays(parseISO(localDate), dayCount), { representation: 'date' });
}

/** Returns the days from `from` to `to`: 0 for the same date, negative when `to` is earlier. */
export function getDaysBetween(from, to) {
  return differenceInCalendarDays(parseISO(to), parseISO(from));
}

/** Returns 1 for Monday through 7 for Sunday. */
export function getIsoWeekday(localDate) {
  return getISODay(parseISO(localDate));
}

export function getWeekStart(localDate) {
  return addLocalDays(localDate, 1 - getIsoWeekday(localDate));
}

/** Returns the inclusive `{ from, to }` of the week that contains `localDate`. */
export function getWeekRange(localDate) {
  const from = getWeekStart(localDate);
  return { from, to: addLocalDays(from, daysInWeek - 1) };
}

/** Returns the seven dates of the week that contains `localDate`. */
export function listWeekDates(localDate) {
  const weekStart = getWeekStart(localDate);
  return Array.from({ length: daysInWeek }, (_, dayIndex) => addLocalDays(weekStart, dayIndex));
}

import { getDaysBetween } from './dateTimeCalendar';

const MAX_RANGE_DAYS = 366;

/** Returns the message for the `to` field of a range that the API would refuse, or undefined. */
export function getRangeError({ from, to }) {
  if (to < from) {
    return 'Choose a date on or after the first one.';
  }
  return getDaysBetween(from, to) > MAX_RANGE_DAYS ? 'Choose a year or less.' : undefined;
}

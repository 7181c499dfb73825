import { addLocalDays } from './dateTimeCalendar';

const SUGGESTED_SERIES_DAYS = 12 * 7;
const MAX_SERIES_DAYS = 365;

/** Returns the recurrence of the shift editor's values, or null for a one-off shift. */
export function getRecurrence({ intervalWeeks, weekdays, untilDate }) {
  return intervalWeeks === 0 ? null : { intervalWeeks, weekdays, untilDate };
}

export function getSuggestedUntilDate(firstDate) {
  return addLocalDays(firstDate, SUGGESTED_SERIES_DAYS - 1);
}

export function getLatestUntilDate(firstDate) {
  return addLocalDays(firstDate, MAX_SERIES_DAYS);
}

/** Returns the `{ path, message }` of the first invalid recurrence field, or null. */
export function getRecurrenceIssue({ date, weekdays, untilDate }) {
  if (weekdays.length === 0) {
    return { path: ['weekdays'], message: 'Choose at least one day.' };
  }
  if (!untilDate || untilDate < date) {
    return { path: ['untilDate'], message: 'Choose a date on or after the first shift.' };
  }
  if (untilDate > getLatestUntilDate(date)) {
    return { path: ['untilDate'], message: 'Choose a date within 12 months. You can extend it later.' };
  }
  return null;
}

/** Returns the end dates that `series` can be extended to, or null when it already runs to the latest one. */
export function getExtensionDates(series, today) {
  const minimumDate = series.untilDate < today ? today : addLocalDays(series.untilDate, 1);
  const maximumDate = getLatestUntilDate(today);
  if (minimumDate > maximumDate) {
    return null;
  }
  const suggestedDate = getSuggestedUntilDate(minimumDate);
  return {
    minimumDate,
    maximumDate,
    suggestedDate: suggestedDate < maximumDate ? suggestedDate : maximumDate,
  };
}

/** The form value of an InstantField. */
import { millisecondsInMinute } from 'date-fns/constants';
import { z } from 'zod';

import { getLocalDate, getLocalTime, toEpochMs, toInstant } from './dateTime';

/**
 * @typedef {object} InstantValue
 * @property {string} date
 * @property {string} time
 * @property {string | null} instant Null when daylight saving skips `time`. It is kept beside the local
 *   values so that an unedited time in a repeated hour stays the same instant.
 */

/** @returns {InstantValue} `instant` truncated to the minute that the field shows. */
export function createInstantValue(instant, timeZone) {
  const epochMs = toEpochMs(instant);
  return {
    date: getLocalDate(instant, timeZone),
    time: getLocalTime(instant, timeZone),
    instant: new Date(epochMs - (epochMs % millisecondsInMinute)).toISOString(),
  };
}

/** @returns {InstantValue} */
export function resolveInstantValue({ date, time }, timeZone) {
  return { date, time, instant: toInstant(date, time, timeZone)?.toISOString() ?? null };
}

/** Parses an InstantValue to its instant, which may not be after `getLimit()`. */
export function createInstantSchema(getLimit, limitMessage = 'That time is in the future.') {
  return z
    .custom()
    .transform(({ instant }) => instant)
    .refine((instant) => instant !== null, {
      error: 'That time doesn’t exist, because the clocks go forward that night.',
      abort: true,
    })
    .refine((instant) => toEpochMs(instant) <= toEpochMs(getLimit()), limitMessage);
}

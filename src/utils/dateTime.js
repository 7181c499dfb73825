/**
 * Conversions between instants and wall-clock values in an IANA time zone. No result depends on the
 * phone's own time zone.
 *
 * @typedef {Date | string | number} Instant A Date, an ISO 8601 string with an offset, or epoch milliseconds.
 * @typedef {string} LocalDate 'YYYY-MM-DD'. Local dates sort and compare as strings.
 * @typedef {string} LocalTime 'HH:mm'.
 */
import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import { getTimezoneOffset } from 'date-fns-tz/getTimezoneOffset';

// Every daylight-saving transition falls on a UTC quarter hour.
const TRANSITION_RESOLUTION_MS = 15 * millisecondsInMinute;

// getTimezoneOffset is wrong for up to a day either side of a transition.
const TRANSITION_MARGIN_MS = 3 * millisecondsInDay;

// Each lookup calls Intl, which is slow on Hermes, and a roster week converts thousands of instants.
const cacheByTimeZone = new Map();

/** @param {Instant} instant */
export function toEpochMs(instant) {
  return typeof instant === 'string' ? Date.parse(instant) : Number(instant);
}

function floorToMultiple(value, step) {
  return Math.floor(value / step) * step;
}

function createWallClockFormat(timeZone) {
  return new Intl.DateTimeFormat('en-US', {
    timeZone,
    hourCycle: 'h23',
    year: 'numeric',
    month: 'numeric',
    day: '2-digit',
    hour: '2-digit',
    minute: '2-digit',
  });
}

// date-fns-tz's toZonedTime and formatInTimeZone are an hour late during the phone's own daylight-saving gap.
function computeOffsetMs(epochMs, wallClockFormat) {
  const parts = wallClockFormat.formatToParts(new Date(epochMs));
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, Number(value)]),
  );
  // Some Intl implementations report the first hour of a day as 24.
  return Date.UTC(year, month - 1, day, hour % 24, minute) - epochMs;
}

/** `epochMs` must be a whole minute. */
function getCachedOffsetMs(epochMs, timeZone) {
  if (!cacheByTimeZone.has(timeZone)) {
    cacheByTimeZone.set(timeZone, { wallClockFormat: createWallClockFormat(timeZone), offsets: new Map() });
  }
  const { wallClockFormat, offsets } = cacheByTimeZone.get(timeZone);
  if (!offsets.has(epochMs)) {
    offsets.set(epochMs, computeOffsetMs(epochMs, wallClockFormat));
  }
  return offsets.get(epochMs);
}

function getOffsetMs(epochMs, timeZone) {
  const utcDayStartMs = floorToMultiple(epochMs, millisecondsInDay);
  const dayStartOffsetMs = getCachedOffsetMs(utcDayStartMs, timeZone);
  const hasTransition = dayStartOffsetMs !== getCachedOffsetMs(utcDayStartMs + millisecondsInDay, timeZone);
  return hasTransition
    ? getCachedOffsetMs(floorToMultiple(epochMs, TRANSITION_RESOLUTION_MS), timeZone)
    : dayStartOffsetMs;
}

/** Returns a Date whose UTC fields hold the wall-clock value of `instant` in `timeZone`. */
function toWallClock(instant, timeZone) {
  const epochMs = toEpochMs(instant);
  return new Date(epochMs + getOffsetMs(epochMs, timeZone));
}

function padTwoDigits(value) {
  return value < 10 ? `0${value}` : `${value}`;
}

/** @returns {LocalDate} The date of `instant` in `timeZone`. */
export function getLocalDate(instant, timeZone) {
  const wallClock = toWallClock(instant, timeZone);
  const month = padTwoDigits(wallClock.getUTCMonth() + 1);
  return `${wallClock.getUTCFullYear()}-${month}-${padTwoDigits(wallClock.getUTCDate())}`;
}

/** @returns {LocalTime} The time of `instant` in `timeZone`, which is also its display format. */
export function getLocalTime(instant, timeZone) {
  const wallClock = toWallClock(instant, timeZone);
  return `${padTwoDigits(wallClock.getUTCHours())}:${padTwoDigits(wallClock.getUTCMinutes())}`;
}

/**
 * Converts a wall-clock value to an instant. A time that daylight saving repeats means its first occurrence.
 *
 * @param {LocalDate} localDate
 * @param {LocalTime} localTime
 * @returns {Date | null} null when daylight saving skips `localTime` on `localDate`.
 */
export function toInstant(localDate, localTime, timeZone) {
  const wallClockMs = Date.parse(`${localDate}T${localTime}:00Z`);
  // Clocks repeat when the offset decreases, so the earlier offset gives the first occurrence.
  const epochMs = [wallClockMs - TRANSITION_MARGIN_MS, wallClockMs + TRANSITION_MARGIN_MS]
    .map((sampleMs) => wallClockMs - getTimezoneOffset(timeZone, sampleMs))
    .find((candidateMs) => candidateMs + getOffsetMs(candidateMs, timeZone) === wallClockMs);
  return epochMs === undefined ? null : new Date(epochMs);
}

/**
 * Like `toInstant` for a form field that started at `initialInstant`, which is returned if it was not edited.
 * Converting it again would move the second occurrence of a repeated hour to the first.
 *
 * @returns {Instant | null} An edited value is an ISO 8601 string.
 */
export function resolveEditedInstant(localDate, localTime, initialInstant, timeZone) {
  const isUnedited =
    initialInstant &&
    getLocalDate(initialInstant, timeZone) === localDate &&
    getLocalTime(initialInstant, timeZone) === localTime;
  return isUnedited ? initialInstant : (toInstant(localDate, localTime, timeZone)?.toISOString() ?? null);
}

/** Returns the elapsed minutes. Each instant is truncated to the minute first, to match the times shown. */
export function getMinutesBetween(start, end) {
  const toEpochMinutes = (instant) => Math.floor(toEpochMs(instant) / millisecondsInMinute);
  return toEpochMinutes(end) - toEpochMinutes(start);
}

/** Returns how far clocks move between `start` and `end`: positive forward, negative back, usually 0. */
export function getClockChangeMinutes(start, end, timeZone) {
  const changeMs = getOffsetMs(toEpochMs(end), timeZone) - getOffsetMs(toEpochMs(start), timeZone);
  return changeMs / millisecondsInMinute;
}

/**
 * Conversions between instants and wall-clock values in an IANA time zone. No result depends on the
 * phone's own time zone.
 *
 * @typedef {Date | string | number} Instant A Date, an ISO 8601 string with an offset, or epoch milliseconds.
 * @typedef {string} LocalDate 'YYYY-MM-DD'. Local dates sort and compare as strings.
 * @typedef {string} LocalTime 'HH:mm'.
 */
import { millisecondsInDay, millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { formatInTimeZone } from 'date-fns-tz/formatInTimeZone';

// Every daylight-saving transition falls on a UTC quarter hour.
const TRANSITION_RESOLUTION_MS = 15 * millisecondsInMinute;

// Each lookup calls Intl, which is slow on Hermes, and a roster week converts thousands of instants.
const offsetCacheByTimeZone = new Map();

/** @param {Instant} instant */
export function toEpochMs(instant) {
  return typeof instant === 'string' ? Date.parse(instant) : Number(instant);
}

function floorToMultiple(value, step) {
  return Math.floor(value / step) * step;
}

// Only the offset token of date-fns-tz is exact. Its time tokens are an hour late during the phone's own
// daylight-saving gap, and its getTimezoneOffset is wrong near transitions.
function computeOffsetMs(epochMs, timeZone) {
  const offsetText = formatInTimeZone(epochMs, timeZone, 'xxx');
  const [hours, minutes] = offsetText.slice(1).split(':').map(Number);
  const sign = offsetText.startsWith('-') ? -1 : 1;
  return sign * (hours * minutesInHour + minutes) * millisecondsInMinute;
}

function getCachedOffsetMs(epochMs, timeZone) {
  if (!offsetCacheByTimeZone.has(timeZone)) {
    offsetCacheByTimeZone.set(timeZone, new Map());
  }
  const offsetCache = offsetCacheByTimeZone.get(timeZone);
  if (!offsetCache.has(epochMs)) {
    offsetCache.set(epochMs, computeOffsetMs(epochMs, timeZone));
  }
  return offsetCache.get(epochMs);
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
  // Clocks repeat when the offset decreases, so the previous day's offset gives the first occurrence.
  const epochMs = [wallClockMs - millisecondsInDay, wallClockMs + millisecondsInDay]
    .map((adjacentDayMs) => wallClockMs - getOffsetMs(adjacentDayMs, timeZone))
    .find((candidateMs) => candidateMs + getOffsetMs(candidateMs, timeZone) === wallClockMs);
  return epochMs === undefined ? null : new Date(epochMs);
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

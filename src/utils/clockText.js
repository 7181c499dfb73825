import { CLOCK_KIND_DISPLAY } from '../constants/labels/clockEvents';
import { getLocalDate, getLocalTime, getMinutesBetween } from './dateTime';
import { getDaysBetween } from './dateTimeCalendar';
import { formatDate, formatDuration } from './dateTimeFormat';

/** Returns when clock-in opens: `time`, `day` (null for today) and the `sentence` that joins them. */
export function describeClockInOpening({ clockInOpensAt }, now, timeZone) {
  const openingDate = getLocalDate(clockInOpensAt, timeZone);
  const dayCount = getDaysBetween(getLocalDate(now, timeZone), openingDate);
  const time = getLocalTime(clockInOpensAt, timeZone);
  if (dayCount === 0) {
    return { day: null, time, sentence: `Clock in opens at ${time}` };
  }
  const day = dayCount === 1 ? 'tomorrow' : formatDate(openingDate, 'short');
  return { day, time, sentence: `Clock in opens ${day} at ${time}` };
}

/** Returns "Clocked in 08:54" or "Clocked out 13:03 · waiting to send", or null before a clock-in. */
export function formatLatestClockEvent({ clockedInAt, clockedOutAt, isWaitingToSend }, timeZone) {
  const instant = clockedOutAt ?? clockedInAt;
  if (!instant) {
    return null;
  }
  const text = `${CLOCK_KIND_DISPLAY[clockedOutAt ? 'out' : 'in'].result} ${getLocalTime(instant, timeZone)}`;
  return isWaitingToSend ? `${text} · waiting to send` : text;
}

/** Returns the time between a completed shift's clock events, or "0 min" if the phone's clock moved back. */
export function formatClockedDuration({ clockedInAt, clockedOutAt }) {
  return formatDuration(Math.max(getMinutesBetween(clockedInAt, clockedOutAt), 0));
}

import { minutesInDay, minutesInHour } from 'date-fns/constants';

import { REPEAT_OPTIONS, WEEKDAYS } from '../constants/labels/shiftEditor';
import { getMinutesBetween } from './dateTime';
import { formatDuration } from './dateTimeFormat';
import { formatCount } from './text';

/** Returns "Weekly on Mon, Wed". */
export function formatRecurrence({ intervalWeeks, weekdays }) {
  const dayNames = WEEKDAYS.filter(({ value }) => weekdays.includes(value)).map(
    ({ shortLabel }) => shortLabel,
  );
  return `${REPEAT_OPTIONS[intervalWeeks].label} on ${dayNames.join(', ')}`;
}

/** Confirms a mutation with its past-tense `verb`: "Shift saved" or "12 shifts saved · 1 unfilled". */
export function formatShiftResult({ seriesResult }, verb) {
  if (!seriesResult) {
    return `Shift ${verb}`;
  }
  const { shiftCount, keptCount, unfilledOccurrences, movedOccurrences } = seriesResult;
  return [
    `${formatCount(shiftCount, 'shift')} ${verb}`,
    unfilledOccurrences.length > 0 && `${unfilledOccurrences.length} unfilled`,
    movedOccurrences.length > 0 && `${movedOccurrences.length} moved for daylight saving`,
    keptCount > 0 && `${keptCount} left unchanged`,
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Returns the time from `cancelledAt` to `start`: "5 h 30 min", "7 days 2 h", or "None" after the start. */
export function formatNoticeGiven(cancelledAt, start) {
  const noticeMinutes = getMinutesBetween(cancelledAt, start);
  if (noticeMinutes <= 0) {
    return 'None';
  }
  if (noticeMinutes < minutesInDay) {
    return formatDuration(noticeMinutes);
  }
  const days = formatCount(Math.floor(noticeMinutes / minutesInDay), 'day');
  const hours = Math.floor((noticeMinutes % minutesInDay) / minutesInHour);
  return hours === 0 ? days : `${days} ${formatDuration(hours * minutesInHour)}`;
}

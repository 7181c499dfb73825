/** Selects and words the NDIS Commission deadlines that the server computed. */
import { minutesInDay } from 'date-fns/constants';

import { getLocalDate, getLocalTime, getMinutesBetween } from './dateTime';
import { getDaysBetween } from './dateTimeCalendar';
import { formatDate, formatDuration, formatRelativeDate } from './dateTimeFormat';

const MAX_MINUTES_SHOWN_AS_HOURS = 2 * minutesInDay;

/**
 * Returns the first unmet deadline of `incident`, or null.
 *
 * @returns {{ kind: 'notification' | 'form', dueAt: string } | null}
 */
export function getNextDeadline(incident) {
  if (incident.notificationDueAt && !incident.notifiedAt) {
    return { kind: 'notification', dueAt: incident.notificationDueAt };
  }
  if (incident.fiveDayFormDueAt && !incident.fiveDayFormSubmittedAt) {
    return { kind: 'form', dueAt: incident.fiveDayFormDueAt };
  }
  return null;
}

export function getDeadlineTone({ dueAt }, now) {
  return getMinutesBetween(now, dueAt) <= minutesInDay ? 'danger' : 'warning';
}

function formatMinutes(totalMinutes) {
  return totalMinutes < MAX_MINUTES_SHOWN_AS_HOURS
    ? formatDuration(totalMinutes)
    : `${Math.floor(totalMinutes / minutesInDay)} days`;
}

/** Returns "8 h 16 min left to notify", "6 days left for the 5-day form" or "Notification 2 h overdue". */
export function formatCountdown({ kind, dueAt }, now) {
  const remainingMinutes = getMinutesBetween(now, dueAt);
  if (remainingMinutes > 0) {
    return `${formatMinutes(remainingMinutes)} left ${kind === 'form' ? 'for the 5-day form' : 'to notify'}`;
  }
  const name = kind === 'form' ? '5-day form' : 'Notification';
  return remainingMinutes === 0 ? `${name} overdue` : `${name} ${formatMinutes(-remainingMinutes)} overdue`;
}

function formatDueDate(localDate, today) {
  const isAdjacentDay = Math.abs(getDaysBetween(today, localDate)) <= 1;
  return isAdjacentDay ? formatRelativeDate(localDate, today).toLowerCase() : formatDate(localDate);
}

/** Says what the coordinator must do about the next deadline of `incident`, which must have one. */
export function formatDeadlineInstruction(incident, now, timeZone) {
  const { kind, dueAt } = getNextDeadline(incident);
  const today = getLocalDate(now, timeZone);
  const hasPassed = (instant) => getMinutesBetween(now, instant) <= 0;
  const formVerb = hasPassed(incident.fiveDayFormDueAt) ? 'was' : 'is';
  const formDueText = `${formVerb} due ${formatDueDate(incident.fiveDayFormDueDate, today)}`;

  if (kind === 'form') {
    return `Send it to the NDIS Commission through its portal. It ${formDueText}.`;
  }
  const dueText = `${getLocalTime(dueAt, timeZone)} ${formatDueDate(getLocalDate(dueAt, timeZone), today)}`;
  const timingText = hasPassed(dueAt) ? `now. It was due by ${dueText}` : `by ${dueText}`;
  return `Tell the NDIS Commission through its portal ${timingText}. The 5-day form ${formDueText}.`;
}

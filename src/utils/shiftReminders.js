import { subMinutes } from 'date-fns/subMinutes';

import { getLocalTime } from './dateTime';

const REMINDER_LEAD_MINUTES = 30;
// iOS keeps at most 64 scheduled notifications.
const MAX_REMINDER_COUNT = 60;

// A notification can be read on the lock screen, so its text holds no participant name or address.

function buildStartReminder(shift, timeZone) {
  return {
    id: `${shift.id}/start`,
    shiftId: shift.id,
    date: subMinutes(new Date(shift.start), REMINDER_LEAD_MINUTES),
    title: `Your shift starts at ${getLocalTime(shift.start, timeZone)}`,
    body: `You can clock in from ${getLocalTime(shift.clockInOpensAt, timeZone)}.`,
  };
}

function buildEndReminder(shift, timeZone) {
  return {
    id: `${shift.id}/end`,
    shiftId: shift.id,
    date: new Date(shift.end),
    title: `Your shift ends at ${getLocalTime(shift.end, timeZone)}`,
    body: 'Remember to clock out when you finish.',
  };
}

const REMINDER_BUILDERS_BY_STATUS = {
  scheduled: [buildStartReminder, buildEndReminder],
  in_progress: [buildEndReminder],
};

/** Returns the reminders for `shifts` that are after `now`, soonest first. */
export function buildShiftReminders(shifts, now, timeZone) {
  return shifts
    .flatMap((shift) =>
      (REMINDER_BUILDERS_BY_STATUS[shift.status] ?? []).map((buildReminder) =>
        buildReminder(shift, timeZone),
      ),
    )
    .filter(({ date }) => date > now)
    .sort((first, second) => first.date - second.date)
    .slice(0, MAX_REMINDER_COUNT);
}

import { formatClockTimes } from '../../utils/timesheetFormat';

export const timesheetErrorMessages = {
  entry_changed: 'These hours changed after you loaded them. Check them and try again.',
  entry_not_finished: 'This shift needs a clock-in and a clock-out first.',
  entry_approved: 'These hours have been approved, so the kilometres can’t be changed.',
  entry_too_long: 'That’s longer than this shift could have been. Check the dates.',
  hours_overlap: ({ participantName, start, end }, { timeZone }) =>
    `These times overlap the hours with ${participantName}: ${formatClockTimes(start, end, timeZone)}.`,
  invalid_clock_times: 'The clock-out must be after the clock-in.',
  time_in_future: 'That time hasn’t happened yet.',
  time_far_from_shift: 'That’s too far from the rostered start. Check the date.',
  no_timesheet: 'This shift hasn’t started yet.',
  correction_request_answered: 'This request has been answered or replaced since you opened it.',
  already_reviewed: 'Someone has already reviewed this clock time.',
  clock_in_missing: 'There’s no clock-in to go with this clock-out. Use “Correct times” to enter both first.',
  clock_event_has_no_position: 'This clock-in has no location.',
};

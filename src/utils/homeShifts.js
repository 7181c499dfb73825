import { getClockState } from './clockState';
import { getLocalDate, getMinutesBetween, toEpochMs } from './dateTime';
import { addLocalDays } from './dateTimeCalendar';

export const UPCOMING_DAY_COUNT = 14;
const FINISHED_SHIFT_DISPLAY_MINUTES = 60;

function isRecentlyFinished(shift, now) {
  if (shift.status !== 'completed' || !shift.clockedOutAt) {
    return false;
  }
  return shift.isWaitingToSend || getMinutesBetween(shift.clockedOutAt, now) < FINISHED_SHIFT_DISPLAY_MINUTES;
}

/**
 * Assigns a worker's `shifts`, which are in start order, to the sections of the home screen.
 *
 * - `featuredShift` has the round clock button: the running shift, else one that can be clocked into, else
 *   one that is still open after its end, else the next one.
 * - `otherClockableShifts` each get their own button, so that no shift blocks another.
 * - `finishedShift` is the latest one that was just clocked out of.
 */
export function groupHomeShifts(shifts, now, timeZone) {
  const filterByState = (state) => shifts.filter((shift) => getClockState(shift, now) === state);
  const hasEnded = (shift) => toEpochMs(shift.end) <= toEpochMs(now);
  const openShifts = filterByState('can_clock_out').reverse();
  const startableShifts = filterByState('can_clock_in');
  const clockableShifts = [...openShifts, ...startableShifts];
  const featuredShift =
    openShifts.find((shift) => !hasEnded(shift)) ??
    startableShifts[0] ??
    openShifts[0] ??
    filterByState('before_window')[0];
  const lastUpcomingDate = addLocalDays(getLocalDate(now, timeZone), UPCOMING_DAY_COUNT);

  return {
    featuredShift,
    otherClockableShifts: clockableShifts.filter((shift) => shift !== featuredShift),
    finishedShift: shifts.filter((shift) => isRecentlyFinished(shift, now)).pop(),
    unclosedShifts: filterByState('clock_out_closed'),
    upcomingShifts: shifts.filter(
      (shift) =>
        shift !== featuredShift &&
        (getClockState(shift, now) === 'before_window' ||
          (shift.status === 'cancelled' && !hasEnded(shift))) &&
        getLocalDate(shift.start, timeZone) <= lastUpcomingDate,
    ),
  };
}

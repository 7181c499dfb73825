import { toEpochMs } from './dateTime';
import { findEffectiveClockEntry } from './queueEntries';

/**
 * Returns `shift` as it will be once the server has applied the queue's clock events. An event that `shift`
 * already reflects changes nothing. `isWaitingToSend` says that one of its events is not yet acknowledged.
 */
export function applyClockEntries(shift, entries) {
  const clockIn = findEffectiveClockEntry(entries, shift.id, 'in');
  const clockOut = findEffectiveClockEntry(entries, shift.id, 'out');
  if (!clockIn && !clockOut) {
    return shift;
  }

  const result = {
    ...shift,
    isWaitingToSend: [clockIn, clockOut].some((entry) => entry?.status === 'waiting'),
  };

  if (clockIn && ['scheduled', 'missed'].includes(result.status)) {
    result.status = 'in_progress';
    result.clockedInAt = clockIn.payload.deviceTime;
  }
  if (clockOut && result.status === 'in_progress') {
    result.status = 'completed';
    result.clockedOutAt = clockOut.payload.deviceTime;
  }
  return result;
}

/**
 * @returns {'before_window' | 'can_clock_in' | 'can_clock_out' | 'clock_in_closed' | 'clock_out_closed' | 'none'}
 *   'none' for a completed or cancelled shift.
 */
export function getClockState(shift, now) {
  const nowMs = toEpochMs(now);
  switch (shift.status) {
    case 'scheduled':
      if (nowMs < toEpochMs(shift.clockInOpensAt)) {
        return 'before_window';
      }
      return nowMs < toEpochMs(shift.end) ? 'can_clock_in' : 'clock_in_closed';
    case 'missed':
      return 'clock_in_closed';
    case 'in_progress':
      return nowMs <= toEpochMs(shift.clockOutClosesAt) ? 'can_clock_out' : 'clock_out_closed';
    default:
      return 'none';
  }
}

/** Returns the status to show, which is 'missed' after the end even if the server has not been reached. */
export function getWorkerShiftStatus(shift, now) {
  return getClockState(shift, now) === 'clock_in_closed' ? 'missed' : shift.status;
}

/** Returns the kind of clock event that a tap at `now` records, or null outside the clock windows. */
export function getAvailableClockKind(shift, now) {
  return { can_clock_in: 'in', can_clock_out: 'out' }[getClockState(shift, now)] ?? null;
}

/** Whether the window for the shift's next clock event closed before `now` without that event. */
export function hasMissedClockWindow(shift, now) {
  return ['clock_in_closed', 'clock_out_closed'].includes(getClockState(shift, now));
}

/** Returns the elapsed fraction of the rostered time, from 0 to 1. */
export function getShiftProgress({ start, end }, now) {
  const fraction = (toEpochMs(now) - toEpochMs(start)) / (toEpochMs(end) - toEpochMs(start));
  return Math.min(Math.max(fraction, 0), 1);
}

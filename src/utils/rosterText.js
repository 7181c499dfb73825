import { SHIFT_STATUS_DISPLAY } from '../constants/labels/shiftStatus';
import { getLocalTime } from './dateTime';
import { NO_WORKER_NAME } from './rosterRows';
import { getDisplayStatus } from './shiftStatus';

/** Returns the name of the person on `shift` whom a row of `view` does not name. */
export function getCounterpartName(shift, view) {
  return view === 'worker' ? shift.participantName : (shift.workerName ?? NO_WORKER_NAME);
}

function describeShift(shift, { view, now, timeZone }) {
  const times = `${getLocalTime(shift.start, timeZone)} to ${getLocalTime(shift.end, timeZone)}`;
  const status = SHIFT_STATUS_DISPLAY[getDisplayStatus(shift, now)].label.toLowerCase();
  const screening = shift.screeningExpired ? ', screening expired' : '';
  return `${times} with ${getCounterpartName(shift, view)}, ${status}${screening}`;
}

/** Returns a cell's accessible name: "Mia Rossi, Monday 8 March: 09:00 to 13:00 with Oliver Tran, scheduled". */
export function describeRosterCell({ name, dayLabel, shifts, ...context }) {
  const descriptions = shifts.map((shift) => describeShift(shift, context));
  return `${name}, ${dayLabel}: ${descriptions.join('; ') || 'add a shift'}`;
}

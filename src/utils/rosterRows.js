import { getLocalDate, getMinutesBetween } from './dateTime';
import { formatHours } from './dateTimeFormat';
import { getDisplayStatus } from './shiftStatus';
import { formatCount, matchesSearch } from './text';

/**
 * @typedef {'worker' | 'participant'} RosterView
 *
 * @typedef {object} RosterRow
 * @property {string | null} personId null for the row of shifts that have no worker.
 * @property {string} name
 * @property {boolean} isActive False for a deactivated person, who is listed only for their shifts.
 * @property {object[][]} shiftsByDay Monday to Sunday, each day in start order.
 */

const PERSON_FIELDS = {
  worker: { idField: 'workerId', nameField: 'workerName' },
  participant: { idField: 'participantId', nameField: 'participantName' },
};
const STATUSES_NEEDING_ACTION = ['needs_cover', 'unfilled', 'missed'];

export const NO_WORKER_NAME = 'No worker';

/** Returns the shifts whose display status at `now` is one of `statuses`, or all when `statuses` is empty. */
export function filterShiftsByStatus(shifts, statuses, now) {
  return statuses.length === 0
    ? shifts
    : shifts.filter((shift) => statuses.includes(getDisplayStatus(shift, now)));
}

/**
 * Groups `shifts` by person and local start date. "No worker" comes first, then `people` in their
 * given order, then anyone else who has a shift.
 *
 * @param {{ shifts: object[], people: object[], view: RosterView, dates: string[], timeZone: string }} week
 * @returns {RosterRow[]}
 */
export function buildRosterRows({ shifts, people, view, dates, timeZone }) {
  const { idField, nameField } = PERSON_FIELDS[view];
  const createRow = (personId, name, isActive) => ({
    personId,
    name,
    isActive,
    shiftsByDay: dates.map(() => []),
  });
  const rowsByPersonId = new Map([
    [null, createRow(null, NO_WORKER_NAME, true)],
    ...people.map(({ id, name, active }) => [id, createRow(id, name, active)]),
  ]);

  for (const shift of shifts) {
    const dayIndex = dates.indexOf(getLocalDate(shift.start, timeZone));
    // A shift that was just moved to another week stays in this week's cache until the refetch.
    if (dayIndex === -1) {
      continue;
    }
    const personId = shift[idField];
    if (!rowsByPersonId.has(personId)) {
      rowsByPersonId.set(personId, createRow(personId, shift[nameField], false));
    }
    rowsByPersonId.get(personId).shiftsByDay[dayIndex].push(shift);
  }

  return [...rowsByPersonId.values()].filter(
    (row) => (row.isActive && row.personId !== null) || hasShifts(row),
  );
}

export function hasShifts(row) {
  return row.shiftsByDay.some((dayShifts) => dayShifts.length > 0);
}

export function searchRosterRows(rows, searchText) {
  return searchText === '' ? rows : rows.filter((row) => matchesSearch(row.name, searchText));
}

/** Returns a person's rostered hours, or the number of shifts with no worker. Cancelled shifts do not count. */
export function formatRowTotal(row) {
  const shifts = row.shiftsByDay.flat().filter(({ status }) => status !== 'cancelled');
  if (row.personId === null) {
    return formatCount(shifts.length, 'shift');
  }
  return formatHours(shifts.reduce((total, { start, end }) => total + getMinutesBetween(start, end), 0));
}

/** Returns the shift that a cell shows. A problem is never hidden behind "+1", nor work behind a cancellation. */
export function getCellShift(dayShifts) {
  return (
    dayShifts.find((shift) => STATUSES_NEEDING_ACTION.includes(shift.status) || shift.screeningExpired) ??
    dayShifts.find((shift) => shift.status !== 'cancelled') ??
    dayShifts[0]
  );
}

import { buildShift } from '../../../jest/builders/shifts';
import { toInstant, WORKER } from '../../../jest/fixtures';
import { listWeekDates } from '../dateTimeCalendar';
import { buildRosterRows, filterShiftsByStatus, formatRowTotal, getCellShift } from '../rosterRows';

function buildWorkerRows(shifts, people = [WORKER]) {
  return buildRosterRows({
    shifts,
    people,
    view: 'worker',
    dates: listWeekDates('2027-03-08'),
    timeZone: 'Australia/Sydney',
  });
}

test('an overnight shift belongs to its local start date', () => {
  const [row] = buildWorkerRows([buildShift({ start: '2027-03-09 22:00', end: '2027-03-10 06:00' })]);

  expect(row.shiftsByDay.map((shifts) => shifts.length)).toEqual([0, 1, 0, 0, 0, 0, 0]);
});

test('shifts with no worker form the first row', () => {
  const rows = buildWorkerRows([buildShift(), buildShift({ workerId: null })]);

  expect(rows.map(({ name }) => name)).toEqual(['No worker', 'Mia Rossi']);
});

test('an active worker without shifts has a row', () => {
  expect(buildWorkerRows([]).map(({ name }) => name)).toEqual(['Mia Rossi']);
});

test('a deactivated worker without shifts has no row', () => {
  expect(buildWorkerRows([], [{ ...WORKER, active: false }])).toEqual([]);
});

test('a deactivated worker keeps the row of a week that they worked', () => {
  const rows = buildWorkerRows([buildShift({ status: 'completed' })], [{ ...WORKER, active: false }]);

  expect(rows).toMatchObject([{ name: 'Mia Rossi', isActive: false }]);
});

test('a shift outside the week is ignored', () => {
  const [row] = buildWorkerRows([buildShift({ start: '2027-03-15 09:00' })]);

  expect(row.shiftsByDay.flat()).toEqual([]);
});

test('a row’s total excludes cancelled shifts', () => {
  const [row] = buildWorkerRows([
    buildShift(),
    buildShift({ start: '2027-03-09 09:00', status: 'cancelled' }),
  ]);

  expect(formatRowTotal(row)).toBe('4\u00a0h');
});

test('the unfilled filter excludes a shift that has ended', () => {
  const shifts = [buildShift({ workerId: null, end: '2027-03-08 13:00' })];

  expect(filterShiftsByStatus(shifts, ['unfilled'], new Date(toInstant('2027-03-08 13:00')))).toEqual([]);
});

test.each([
  [['completed', 'scheduled'], 'completed'],
  [['scheduled', 'needs_cover'], 'needs_cover'],
  [['cancelled', 'scheduled'], 'scheduled'],
])('a cell of %j shows the %s shift', (statuses, expectedStatus) => {
  expect(getCellShift(statuses.map((status) => buildShift({ status }))).status).toBe(expectedStatus);
});

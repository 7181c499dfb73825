import { buildEntryEvent, buildTimesheetEntry } from '../../../jest/builders/timesheets';
import { findAdoptableEvent, listEntryChecks } from '../timesheetChecks';

function buildEntryWithEvent(eventFields) {
  const clockEvent = buildEntryEvent(eventFields);
  return buildTimesheetEntry({ flags: clockEvent.flags, clockEvents: [clockEvent] });
}

test.each([
  ['13:30', '30\u00a0min longer than rostered.'],
  ['11:55', '1\u00a0h 5\u00a0min shorter than rostered.'],
])('explains the variance of a clock-out at %s', (clockOut, expectedText) => {
  const [check] = listEntryChecks(buildTimesheetEntry({ clockOut, flags: ['variance'] }));

  expect(check.text).toBe(expectedText);
});

test.each([
  [{ flags: ['off-site'], distanceMetres: 620 }, 'Clocked in 620 m from the address, accurate to 15 m.'],
  [
    { flags: ['off-site'], kind: 'out', distanceMetres: 3240, accuracyMetres: null },
    'Clocked out 3.2 km from the address.',
  ],
  [
    { flags: ['offline time'], sentAt: '09:47' },
    'The clock-in was saved on the phone and sent 47\u00a0min later.',
  ],
  [
    { flags: ['offline time'], sentAt: '08:50', source: 'online' },
    'The phone’s clock was 10\u00a0min fast at clock-in.',
  ],
  [{ flags: ['no location'], lat: null }, 'The phone gave no location at clock-in.'],
])('explains a clock event with %j', (eventFields, expectedText) => {
  const [check] = listEntryChecks(buildEntryWithEvent(eventFields));

  expect(check.text).toBe(expectedText);
});

test('says that the location was not checked when the address has no coordinates', () => {
  const [check] = listEntryChecks(buildEntryWithEvent({ distanceMetres: null }));

  expect(check.label).toBe('Location not checked');
});

test.each([
  [{ distanceMetres: null }, true],
  [{ distanceMetres: 20 }, false],
  [{ distanceMetres: null, lat: null }, false],
])('a clock-in with %j is adoptable: %s', (eventFields, expected) => {
  expect(findAdoptableEvent(buildEntryWithEvent(eventFields)) !== undefined).toBe(expected);
});

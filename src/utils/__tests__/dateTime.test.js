import * as fc from 'fast-check';

import { getLocalDate, getLocalTime, getMinutesBetween, toInstant } from '../dateTime';
import { addLocalDays } from '../dateTimeCalendar';

const SYDNEY = 'Australia/Sydney';

describe('getLocalDate and getLocalTime', () => {
  test("return the organisation's date after its midnight", () => {
    expect(getLocalDate('2027-03-08T14:30:00Z', SYDNEY)).toBe('2027-03-09');
  });

  test("return 02:30 in Brisbane during Sydney's daylight-saving gap", () => {
    expect(getLocalTime('2027-10-02T16:30:00Z', 'Australia/Brisbane')).toBe('02:30');
  });

  test.each([
    ['2027-10-02T15:59:59Z', SYDNEY, '01:59'],
    ['2027-10-02T16:00:00Z', SYDNEY, '03:00'],
    ['2027-04-03T15:59:59Z', SYDNEY, '02:59'],
    ['2027-04-03T16:00:00Z', SYDNEY, '02:00'],
    ['2027-10-02T16:30:00Z', 'Australia/Adelaide', '03:00'],
    ['2027-10-02T15:30:00Z', 'Australia/Lord_Howe', '02:30'],
  ])('convert %s at a transition in %s to %s', (instant, timeZone, expectedTime) => {
    expect(getLocalTime(instant, timeZone)).toBe(expectedTime);
  });

  test('agree with Intl for any instant', () => {
    const instants = fc.integer({ min: Date.UTC(2026, 0, 1), max: Date.UTC(2029, 0, 1) });
    const timeZones = fc.constantFrom(SYDNEY, 'Australia/Eucla', 'Australia/Lord_Howe', 'America/St_Johns');

    fc.assert(
      fc.property(instants, timeZones, (instant, timeZone) => {
        const options = { timeZone, dateStyle: 'short', timeStyle: 'short' };
        const expectedText = new Intl.DateTimeFormat('sv-SE', options).format(instant);

        expect(`${getLocalDate(instant, timeZone)} ${getLocalTime(instant, timeZone)}`).toBe(expectedText);
      }),
      { seed: 20270308, numRuns: 200 },
    );
  });
});

describe('toInstant', () => {
  test("reads the time in the organisation's time zone", () => {
    expect(toInstant('2027-03-09', '09:00', SYDNEY).toISOString()).toBe('2027-03-08T22:00:00.000Z');
  });

  test('returns null for a time that daylight saving skips', () => {
    expect(toInstant('2027-10-03', '02:30', SYDNEY)).toBeNull();
  });

  test('returns the first occurrence of a repeated time', () => {
    expect(toInstant('2027-04-04', '02:30', SYDNEY).toISOString()).toBe('2027-04-03T15:30:00.000Z');
  });

  test.each(['2027-04-04', '2027-10-03'])(
    'inverts getLocalTime for five days either side of %s',
    (transitionDate) => {
      const dates = Array.from({ length: 11 }, (_, dayIndex) => addLocalDays(transitionDate, dayIndex - 5));
      const times = ['00:00', '01:59', '03:00', '09:00', '16:00', '23:59'];

      for (const date of dates) {
        expect(times.map((time) => getLocalTime(toInstant(date, time, SYDNEY), SYDNEY))).toEqual(times);
      }
    },
  );

  test('uses the new offset after a transition', () => {
    expect(toInstant('2027-04-04', '09:00', SYDNEY).toISOString()).toBe('2027-04-03T23:00:00.000Z');
  });
});

describe('getMinutesBetween', () => {
  test.each([
    ['2027-04-03', '22:00', '2027-04-04', '06:00', 540],
    ['2027-10-02', '22:00', '2027-10-03', '06:00', 420],
    ['2027-04-04', '02:30', '2027-04-04', '07:00', 330],
  ])('counts %s %s to %s %s as %i elapsed minutes', (startDate, startTime, endDate, endTime, expected) => {
    const start = toInstant(startDate, startTime, SYDNEY);
    const end = toInstant(endDate, endTime, SYDNEY);

    expect(getMinutesBetween(start, end)).toBe(expected);
  });

  test('truncates each instant to the minute before subtracting', () => {
    expect(getMinutesBetween('2027-03-08T09:00:40+11:00', '2027-03-08T13:16:10+11:00')).toBe(256);
  });
});

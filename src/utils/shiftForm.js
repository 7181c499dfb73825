import { zCreateShiftRequest } from '../services/api/generated/schemas';
import { coordinatesTextSchema, formatCoordinates } from './coordinates';
import { addLocalDays, getIsoWeekday } from './dateTimeCalendar';
import { createFormResolver } from './formResolver';
import { getRecurrence, getRecurrenceIssue } from './shiftRecurrence';
import { getShiftTimeValues } from './shiftTimes';

const FIELD_MESSAGES = {
  participantId: 'Choose a participant.',
  address: 'Enter the address.',
};

const shiftFormSchema = zCreateShiftRequest
  .pick({ participantId: true, workerId: true, address: true, notes: true })
  .extend({ coordinates: coordinatesTextSchema })
  .loose()
  .superRefine((values, context) => {
    const issue = getRecurrence(values) && getRecurrenceIssue(values);
    if (issue) {
      context.addIssue({ code: 'custom', ...issue });
    }
  });

/** Validates everything but the times, which `resolveShiftTimes` checks as they are chosen. */
export const shiftFormResolver = createFormResolver(shiftFormSchema, FIELD_MESSAGES);

/** An `intervalWeeks` of 0 means that the shift does not repeat. */
export function buildNewShiftValues({ date, workerId = null, participant }) {
  return {
    participantId: participant?.id ?? null,
    workerId,
    date,
    startTime: '09:00',
    endTime: '13:00',
    intervalWeeks: 0,
    weekdays: [getIsoWeekday(date)],
    untilDate: null,
    address: participant?.address ?? '',
    coordinates: '',
    notes: '',
  };
}

export function buildSavedShiftValues(shift, timeZone) {
  const timeValues = getShiftTimeValues(shift, timeZone);
  return {
    ...buildNewShiftValues({ date: timeValues.date, workerId: shift.workerId }),
    ...timeValues,
    participantId: shift.participantId,
    address: shift.address,
    coordinates: formatCoordinates(shift),
    notes: shift.notes,
  };
}

/** Copies `shift` to the next day, or to `today` if that is later. Deactivated people are left out. */
export function buildDuplicateShiftValues(shift, { today, timeZone, users, participants }) {
  const values = buildSavedShiftValues(shift, timeZone);
  const date = values.date < today ? today : addLocalDays(values.date, 1);
  const worker = users.find(({ id, active }) => active && id === shift.workerId);
  const participant = participants.find(({ id, active }) => active && id === shift.participantId);

  return {
    ...values,
    date,
    weekdays: [getIsoWeekday(date)],
    workerId: worker?.id ?? null,
    participantId: participant?.id ?? null,
    // A shift at the participant's address must keep following the participant's coordinates.
    coordinates: shift.address === participant?.address ? '' : values.coordinates,
  };
}

/** Converts the resolver's output and the resolved times to the API's shift fields. */
export function buildShiftFields({ participantId, workerId, address, coordinates, notes }, { start, end }) {
  return { participantId, workerId, start, end, address, notes, ...coordinates };
}

/** Returns the `fields` that differ from `shift`. The API takes `lat` and `lng` only as a pair. */
export function getChangedShiftFields({ lat, lng, ...fields }, shift) {
  const changes = Object.fromEntries(Object.entries(fields).filter(([name, value]) => value !== shift[name]));
  const isLocationChanged =
    'address' in changes || formatCoordinates({ lat, lng }) !== formatCoordinates(shift);
  return isLocationChanged ? { ...changes, lat, lng } : changes;
}

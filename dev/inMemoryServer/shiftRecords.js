import { addHours } from 'date-fns/addHours';
import { subMinutes } from 'date-fns/subMinutes';

const CLOCK_IN_LEAD_MINUTES = 15;
const CLOCK_OUT_GRACE_HOURS = 12;

export function getClockWindow({ start, end }) {
  return {
    clockInOpensAt: subMinutes(start, CLOCK_IN_LEAD_MINUTES).toISOString(),
    clockOutClosesAt: addHours(end, CLOCK_OUT_GRACE_HOURS).toISOString(),
  };
}

/** Assigns the request's `fields` to `shift`, with the response fields that the API derives from them. */
export function assignShiftFields(shift, fields, findRecord) {
  Object.assign(shift, fields);
  Object.assign(shift, getClockWindow(shift));
  if ('participantId' in fields) {
    shift.participantName = findRecord('participants', fields.participantId).name;
  }
  if ('workerId' in fields) {
    shift.workerName = fields.workerId && findRecord('users', fields.workerId).name;
    shift.status = fields.workerId ? 'scheduled' : 'unfilled';
  }
  return shift;
}

/** Stores and returns a new shift. The second parameter is a route's request context. */
export function insertShift(fields, { user, createId, getRecords, findRecord }) {
  const shift = {
    id: createId(),
    orgId: user.orgId,
    workerId: null,
    workerName: null,
    notes: '',
    status: 'unfilled',
    createdBy: user.id,
    version: 1,
    lat: null,
    lng: null,
    seriesId: null,
    clockedInAt: null,
    clockedOutAt: null,
    screeningExpired: false,
    cancelledAt: null,
    cancellationRequestedBy: null,
    series: null,
  };
  getRecords('shifts').push(assignShiftFields(shift, fields, findRecord));
  return shift;
}

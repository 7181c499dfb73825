import { getMinutesBetween } from '../../src/utils/dateTime';
import { toInstant, WORKER } from '../fixtures';

const DEFAULT_DATE = '2027-03-01';

let recordCount = 0;

/** Builds WORKER's unflagged entry for 09:00 – 13:00. `clockIn` and `clockOut` are times on `date`, or null. */
export function buildTimesheetEntry({
  date = DEFAULT_DATE,
  clockIn = '09:00',
  clockOut = '13:00',
  ...fields
} = {}) {
  recordCount += 1;
  const [start, end, clockedInAt, clockedOutAt] = ['09:00', '13:00', clockIn, clockOut].map(
    (time) => time && toInstant(`${date} ${time}`),
  );

  return {
    shiftId: `shift-${recordCount}`,
    workerId: WORKER.id,
    workerName: WORKER.name,
    participantId: 'participant-1',
    participantName: 'Oliver Tran',
    address: '14 Banksia St, Marrickville',
    shiftStatus: 'completed',
    date,
    dayType: 'weekday',
    start,
    end,
    clockedInAt,
    clockedOutAt,
    rosteredMinutes: 240,
    clockedMinutes: clockedOutAt && getMinutesBetween(clockedInAt, clockedOutAt),
    kilometres: null,
    flags: [],
    state: 'unflagged',
    approved: false,
    approvedBy: null,
    corrected: false,
    correctionReason: null,
    missed: false,
    hasOverlap: false,
    overlappingEntry: null,
    suggestedTimes: null,
    needsReview: false,
    clockEvents: [],
    correctionRequested: false,
    correctionRequest: null,
    version: 2,
    ...fields,
  };
}

/** Builds an item of an entry's `clockEvents`. `time` and `sentAt` are times on the default date. */
export function buildEntryEvent({ time = '09:00', sentAt = time, ...fields } = {}) {
  recordCount += 1;
  return {
    id: `event-${recordCount}`,
    shiftId: 'shift-0',
    workerId: WORKER.id,
    kind: 'in',
    deviceTime: toInstant(`${DEFAULT_DATE} ${time}`),
    effectiveTime: toInstant(`${DEFAULT_DATE} ${time}`),
    serverTime: toInstant(`${DEFAULT_DATE} ${sentAt}`),
    source: 'queued',
    lat: -33.9111,
    lng: 151.1549,
    accuracyMetres: 15,
    distanceMetres: 20,
    flags: [],
    needsReview: false,
    reviewReason: null,
    isInEntry: true,
    isAwaitingReview: false,
    ...fields,
  };
}

/** Builds an entry's pending `correctionRequest` for 09:00 – 13:40. */
export function buildCorrectionRequest(fields) {
  return {
    id: 'request-1',
    clockIn: toInstant(`${DEFAULT_DATE} 09:00`),
    clockOut: toInstant(`${DEFAULT_DATE} 13:40`),
    reason: 'Waited for his mum',
    status: 'pending',
    declineReason: null,
    ...fields,
  };
}

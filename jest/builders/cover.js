import { createOfferRecord } from '../../dev/inMemoryServer/routes/offerRoutes';
import { toInstant, WORKER } from '../fixtures';
import { buildShift } from './shifts';

export function buildUncoveredShift(fields) {
  return buildShift({ workerId: null, status: 'needs_cover', ...fields });
}

/** Builds a pending offer of `shift`, by default to WORKER. */
export function buildOffer(shift, { workerId = WORKER.id, ...fields } = {}) {
  return createOfferRecord(shift, {
    id: `${shift.id}-${workerId}`,
    workerId,
    sentAt: toInstant('2027-03-08 07:00'),
    ...fields,
  });
}

export function buildUnavailability(shift, fields) {
  return {
    id: `unavailability-${shift.id}`,
    shiftId: shift.id,
    workerId: 'absent-worker',
    workerName: 'Tom Walsh',
    reason: 'illness',
    note: '',
    isTimeOff: false,
    createdAt: toInstant('2027-03-08 06:00'),
    ...fields,
  };
}

/** Builds the figures of an available worker. */
export function buildCandidate({ id, name, phone }, fields) {
  return {
    id,
    name,
    phone,
    completedShiftCount: 0,
    weekMinutes: 0,
    reasons: [],
    warnings: [],
    hasReportedUnavailable: false,
    isOfferable: true,
    ...fields,
  };
}

export function buildTimeOff({ from = '2027-03-15', to = '2027-03-19', ...fields } = {}) {
  return {
    id: `time-off-${from}`,
    workerId: WORKER.id,
    workerName: WORKER.name,
    from,
    to,
    note: '',
    createdAt: toInstant('2027-03-01 09:00'),
    ...fields,
  };
}

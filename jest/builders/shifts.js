import { getClockWindow } from '../../dev/inMemoryServer/shiftRecords';
import { COORDINATOR, ORGANISATION, toInstant, WORKER } from '../fixtures';

const DEFAULT_DURATION_MS = 4 * 60 * 60_000;

let shiftCount = 0;

/**
 * Builds a shift as the API returns it: by default WORKER's, four hours long, with Oliver Tran.
 * `start`, `end`, `clockedInAt` and `clockedOutAt` are times such as '2027-03-08 09:00'.
 */
export function buildShift({ start = '2027-03-08 09:00', end, clockedInAt, clockedOutAt, ...fields } = {}) {
  shiftCount += 1;
  const times = {
    start: toInstant(start),
    end: end ? toInstant(end) : new Date(Date.parse(toInstant(start)) + DEFAULT_DURATION_MS).toISOString(),
  };
  const hasWorker = fields.workerId !== null;

  return {
    id: `00000000-0000-4000-a000-${String(shiftCount).padStart(12, '0')}`,
    orgId: ORGANISATION.id,
    participantId: '00000000-0000-4000-b000-000000000001',
    participantName: 'Oliver Tran',
    workerId: WORKER.id,
    workerName: hasWorker ? WORKER.name : null,
    ...times,
    ...getClockWindow(times),
    address: '14 Banksia St, Marrickville',
    notes: '',
    status: hasWorker ? 'scheduled' : 'unfilled',
    createdBy: COORDINATOR.id,
    version: 1,
    lat: null,
    lng: null,
    seriesId: null,
    clockedInAt: clockedInAt ? toInstant(clockedInAt) : null,
    clockedOutAt: clockedOutAt ? toInstant(clockedOutAt) : null,
    screeningExpired: false,
    cancelledAt: null,
    cancellationRequestedBy: null,
    series: null,
    ...fields,
  };
}

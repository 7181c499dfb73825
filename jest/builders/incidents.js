import { UNREVIEWED_INCIDENT_FIELDS } from '../../dev/inMemoryServer/routes/incidentRoutes';
import { toInstant, WORKER } from '../fixtures';

/** Builds an incident detail that WORKER reported. `occurredAt` and `createdAt` are local times. */
export function buildIncident({
  occurredAt = '2027-03-08 07:15',
  createdAt = '2027-03-08 07:40',
  ...fields
} = {}) {
  return {
    ...UNREVIEWED_INCIDENT_FIELDS,
    id: 'incident-1',
    participantId: '00000000-0000-4000-b000-000000000001',
    participantName: 'Oliver Tran',
    shiftId: null,
    reporterId: WORKER.id,
    reporterName: WORKER.name,
    occurredAt: toInstant(occurredAt),
    location: 'Back steps at home',
    type: 'injury',
    severity: 'high',
    description: 'Slipped on the wet steps.',
    actionsTaken: 'Applied ice.',
    emergencyServices: false,
    witnesses: '',
    createdAt: toInstant(createdAt),
    awareAt: toInstant(createdAt),
    photos: [],
    timeline: [],
    ...fields,
  };
}

/** Builds a serious injury whose notification is due on Tuesday 2027-03-09 at 07:40. */
export function buildReportableIncident(fields) {
  return buildIncident({
    status: 'under_review',
    reportableCategory: 'serious_injury',
    notificationDueAt: toInstant('2027-03-09 07:40'),
    fiveDayFormDueDate: '2027-03-15',
    fiveDayFormDueAt: toInstant('2027-03-16 00:00'),
    ...fields,
  });
}

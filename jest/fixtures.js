import * as dateTime from '../src/utils/dateTime';

export const ORGANISATION = {
  id: '10000000-0000-4000-8000-000000000001',
  name: 'Banksia Support',
  timeZone: 'Australia/Sydney',
  state: 'NSW',
  createdAt: '2027-01-04T00:00:00Z',
};

export const WORKER = {
  id: '10000000-0000-4000-8000-000000000002',
  authId: 'auth-worker',
  orgId: ORGANISATION.id,
  role: 'worker',
  name: 'Mia Rossi',
  email: 'mia@example.org',
  phone: null,
  active: true,
  status: 'active',
  invitedAt: null,
  activationRequestedAt: null,
  payrollId: null,
  screeningExpiryDate: null,
};

export const COORDINATOR = {
  ...WORKER,
  id: '10000000-0000-4000-8000-000000000003',
  authId: 'auth-coordinator',
  role: 'coordinator',
  name: 'Hannah Brooks',
  email: 'hannah@example.org',
};

/** Converts a time in the organisation's zone, such as '2027-03-08 09:00', to an ISO instant. */
export function toInstant(localDateTime) {
  const [date, time] = localDateTime.split(' ');
  return dateTime.toInstant(date, time, ORGANISATION.timeZone).toISOString();
}

import { randomUUID } from 'node:crypto';

import { toInstant, WORKER } from '../fixtures';

/** `createdAt` is a time in the organisation's zone. */
export function buildAlert({ createdAt = '2027-03-08 07:30', ...fields } = {}) {
  return {
    id: randomUUID(),
    userId: WORKER.id,
    kind: 'shift_assigned',
    refId: randomUUID(),
    title: 'New shift',
    body: 'Tue 9 March, 09:00 – 13:00',
    read: false,
    createdAt: toInstant(createdAt),
    ...fields,
  };
}

import { randomUUID } from 'node:crypto';

import { ORGANISATION, toInstant } from '../../jest/fixtures';

/** Tests share a server, and an address that belongs to several organisations signs in differently. */
export function buildUniqueEmail() {
  return `user${randomUUID().slice(0, 8)}@example.org`;
}

/** Creates an empty organisation through the API, and returns its coordinator with functions that add records. */
export async function createOrganisation(server, { name = ORGANISATION.name } = {}) {
  const coordinator = await server.createOrganisation({
    name,
    timeZone: ORGANISATION.timeZone,
    coordinatorName: 'Hannah Brooks',
    email: buildUniqueEmail(),
  });

  async function addUser(fields) {
    const user = await coordinator.api.post('/users', { email: buildUniqueEmail(), active: true, ...fields });
    return server.signIn(user.email);
  }

  return {
    coordinator,
    addWorker: (fields) => addUser({ name: 'Mia Rossi', role: 'worker', ...fields }),
    addCoordinator: (fields) => addUser({ name: 'Priya Nair', role: 'coordinator', ...fields }),

    addParticipant: (fields) =>
      coordinator.api.post('/participants', {
        name: 'Oliver Tran',
        address: '14 Banksia St, Marrickville',
        supportSummary: 'Uses a picture board.',
        ...fields,
      }),

    addShift: ({ participant, worker, start = '2027-03-08 09:00', end = '2027-03-08 13:00', ...fields }) =>
      coordinator.api.post('/shifts', {
        participantId: participant.id,
        workerId: worker?.id,
        start: toInstant(start),
        end: toInstant(end),
        address: participant.address,
        ...fields,
      }),
  };
}

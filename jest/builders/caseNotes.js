import { addHours } from 'date-fns/addHours';

import { toInstant, WORKER } from '../fixtures';
import { buildParticipant } from './participants';

/** Builds a note by WORKER about the default participant. `createdAt` is a local time. */
export function buildCaseNote({ createdAt = '2027-03-08 07:30', ...fields } = {}) {
  return {
    id: `note-${createdAt.replace(/\D/g, '')}`,
    participantId: buildParticipant().id,
    shiftId: null,
    authorId: WORKER.id,
    authorName: WORKER.name,
    category: 'interaction',
    body: 'Walked to the library and chose two books.',
    createdAt: toInstant(createdAt),
    editedAt: null,
    editableUntil: addHours(toInstant(createdAt), 24).toISOString(),
    ...fields,
  };
}

import { addHours } from 'date-fns/addHours';

import { matchesNoteFilters } from '../../../src/utils/caseNotes';
import { buildPage } from '../responses';

const EDIT_WINDOW_HOURS = 24;

function listNotes({ query: { participantId, category, search = '' }, getRecords }) {
  return getRecords('caseNotes')
    .filter((note) => note.participantId === participantId && matchesNoteFilters(note, { category, search }))
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

export const caseNoteRoutes = [
  { method: 'GET', path: '/case-notes', handle: (context) => buildPage(listNotes(context)) },
  { method: 'GET', path: '/case-notes/recent', handle: (context) => buildPage(listNotes(context)) },
  {
    method: 'GET',
    path: '/case-notes/export',
    handle: (context) => ['Note', ...listNotes(context).map(({ body }) => body)].join('\r\n'),
  },
  {
    method: 'POST',
    path: '/case-notes',
    status: 201,
    handle({ body, user, getRecords, findRecord }) {
      const caseNotes = getRecords('caseNotes');
      if (!caseNotes.some(({ id }) => id === body.id)) {
        caseNotes.push({
          shiftId: null,
          ...body,
          authorId: user.id,
          authorName: user.name,
          editedAt: null,
          editableUntil: addHours(body.createdAt, EDIT_WINDOW_HOURS).toISOString(),
        });
      }
      return findRecord('caseNotes', body.id);
    },
  },
  {
    method: 'GET',
    path: '/case-notes/:caseNoteId',
    handle: ({ params, findRecord }) => findRecord('caseNotes', params.caseNoteId),
  },
  {
    method: 'PATCH',
    path: '/case-notes/:caseNoteId',
    handle: ({ params, body, now, findRecord }) =>
      Object.assign(findRecord('caseNotes', params.caseNoteId), body, { editedAt: now.toISOString() }),
  },
  {
    method: 'DELETE',
    path: '/case-notes/:caseNoteId',
    status: 204,
    handle({ params, getRecords, findRecord }) {
      const caseNotes = getRecords('caseNotes');
      caseNotes.splice(caseNotes.indexOf(findRecord('caseNotes', params.caseNoteId)), 1);
    },
  },
];

import { zCaseNoteListResponse, zCaseNoteResponse } from './generated/schemas';
import { downloadCsv, sendRequest } from './httpClient';

/**
 * Returns one page of a participant's notes, newest first.
 *
 * @param {{ participantId: string, category?: string, search?: string, cursor?: string }} params
 */
export function listCaseNotes(httpClient, params) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: '/case-notes',
    params,
    schema: zCaseNoteListResponse,
  });
}

export async function listRecentCaseNotes(httpClient, participantId) {
  const page = await sendRequest(httpClient, {
    method: 'GET',
    url: '/case-notes/recent',
    params: { participantId },
    schema: zCaseNoteListResponse,
  });
  return page.items;
}

export function getCaseNote(httpClient, caseNoteId) {
  const url = `/case-notes/${caseNoteId}`;
  return sendRequest(httpClient, { method: 'GET', url, schema: zCaseNoteResponse });
}

/** A repeated `data.id` returns the stored note. Screens enqueue a new note instead of calling this. */
export function createCaseNote(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/case-notes', data, schema: zCaseNoteResponse });
}

export function updateCaseNote(httpClient, caseNoteId, data) {
  const url = `/case-notes/${caseNoteId}`;
  return sendRequest(httpClient, { method: 'PATCH', url, data, schema: zCaseNoteResponse });
}

export function deleteCaseNote(httpClient, caseNoteId) {
  return sendRequest(httpClient, { method: 'DELETE', url: `/case-notes/${caseNoteId}` });
}

/** @param {{ participantId: string, from: string, to: string }} params */
export function exportCaseNotes(httpClient, params) {
  return downloadCsv(httpClient, { url: '/case-notes/export', params });
}

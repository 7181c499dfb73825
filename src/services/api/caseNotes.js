import { zCaseNoteListResponse, zCaseNoteResponse } from './generated/schemas';
import { downloadCsv, requestItems, sendRequest } from './httpClient';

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

export function listRecentCaseNotes(httpClient, participantId) {
  return requestItems(httpClient, {
    method: 'GET',
    url: '/case-notes/recent',
    params: { participantId },
    schema: zCaseNoteListResponse,
  });
}

export function getCaseNote(httpClient, caseNoteId) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: `/case-notes/${caseNoteId}`,
    schema: zCaseNoteResponse,
  });
}

/** A repeated `data.id` returns the stored note. Screens enqueue a new note instead of calling this. */
export function createCaseNote(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/case-notes', data, schema: zCaseNoteResponse });
}

export function updateCaseNote(httpClient, caseNoteId, data) {
  return sendRequest(httpClient, {
    method: 'PATCH',
    url: `/case-notes/${caseNoteId}`,
    data,
    schema: zCaseNoteResponse,
  });
}

export function deleteCaseNote(httpClient, caseNoteId) {
  return sendRequest(httpClient, { method: 'DELETE', url: `/case-notes/${caseNoteId}` });
}

/** @param {{ participantId: string, from: string, to: string }} params */
export function exportCaseNotes(httpClient, params) {
  return downloadCsv(httpClient, { url: '/case-notes/export', params });
}

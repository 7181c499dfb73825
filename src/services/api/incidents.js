import { zIncidentDetailResponse, zIncidentListResponse, zIncidentPhotoResponse } from './generated/schemas';
import { downloadCsv, sendRequest } from './httpClient';

const UPLOAD_TIMEOUT_MS = 120_000;

/**
 * Returns one page of incidents, latest `occurredAt` first.
 *
 * @param {{ status?: string, participantId?: string, cursor?: string }} params
 */
export function listIncidents(httpClient, params) {
  return sendRequest(httpClient, { method: 'GET', url: '/incidents', params, schema: zIncidentListResponse });
}

/** Returns the incidents that are new, are unassessed or have an unmet deadline, most urgent first. */
export async function listOutstandingIncidents(httpClient) {
  const url = '/incidents/outstanding';
  const page = await sendRequest(httpClient, { method: 'GET', url, schema: zIncidentListResponse });
  return page.items;
}

export function getIncident(httpClient, incidentId) {
  const url = `/incidents/${incidentId}`;
  return sendRequest(httpClient, { method: 'GET', url, schema: zIncidentDetailResponse });
}

/** A repeated `data.id` returns the stored incident unchanged. */
export function createIncident(httpClient, data) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: '/incidents',
    data,
    schema: zIncidentDetailResponse,
  });
}

export function updateIncident(httpClient, incidentId, data) {
  const url = `/incidents/${incidentId}`;
  return sendRequest(httpClient, { method: 'PATCH', url, data, schema: zIncidentDetailResponse });
}

/** Returns the incident with the update in its timeline. */
export function addIncidentUpdate(httpClient, incidentId, data) {
  const url = `/incidents/${incidentId}/updates`;
  return sendRequest(httpClient, { method: 'POST', url, data, schema: zIncidentDetailResponse });
}

/** `uploadPart` is the result of `files.createUploadPart`. A repeated `id` returns the stored photo. */
export function uploadIncidentPhoto(httpClient, incidentId, { id, uploadPart }) {
  const data = new FormData();
  data.append('id', id);
  data.append('file', uploadPart);
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/incidents/${incidentId}/photos`,
    data,
    // On a phone axios would label the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: UPLOAD_TIMEOUT_MS,
    schema: zIncidentPhotoResponse,
  });
}

/** @param {{ incidentId: string, photoId: string, size: 'full' | 'thumbnail' }} photo */
export function getIncidentPhotoPath({ incidentId, photoId, size }) {
  return `/incidents/${incidentId}/photos/${photoId}?size=${size}`;
}

/** @param {{ from: string, to: string }} params */
export function exportIncidentRegister(httpClient, params) {
  return downloadCsv(httpClient, { url: '/incidents/export', params });
}

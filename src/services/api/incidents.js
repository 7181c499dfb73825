import { zIncidentDetailResponse, zIncidentListResponse, zIncidentPhotoResponse } from './generated/schemas';
import { downloadCsv, requestItems, sendRequest, uploadForm } from './httpClient';

/**
 * Returns one page of incidents, latest `occurredAt` first.
 *
 * @param {{ status?: string, participantId?: string, cursor?: string }} params
 */
export function listIncidents(httpClient, params) {
  return sendRequest(httpClient, { method: 'GET', url: '/incidents', params, schema: zIncidentListResponse });
}

/** Returns the incidents that are new, are unassessed or have an unmet deadline, most urgent first. */
export function listOutstandingIncidents(httpClient) {
  return requestItems(httpClient, {
    method: 'GET',
    url: '/incidents/outstanding',
    schema: zIncidentListResponse,
  });
}

export function getIncident(httpClient, incidentId) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: `/incidents/${incidentId}`,
    schema: zIncidentDetailResponse,
  });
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
  return sendRequest(httpClient, {
    method: 'PATCH',
    url: `/incidents/${incidentId}`,
    data,
    schema: zIncidentDetailResponse,
  });
}

/** Returns the incident with the update in its timeline. */
export function addIncidentUpdate(httpClient, incidentId, data) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/incidents/${incidentId}/updates`,
    data,
    schema: zIncidentDetailResponse,
  });
}

/** `uploadPart` is the result of `files.createUploadPart`. A repeated `id` returns the stored photo. */
export function uploadIncidentPhoto(httpClient, incidentId, { id, uploadPart }) {
  return uploadForm(httpClient, {
    url: `/incidents/${incidentId}/photos`,
    fields: { id, file: uploadPart },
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

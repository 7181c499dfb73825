import { zCreatedTimeOffResponse, zTimeOffListResponse, zTimeOffPreviewResponse } from './generated/schemas';
import { requestItems, sendRequest } from './httpClient';

/** Returns current and future time off, soonest first. */
export function listTimeOff(httpClient, params) {
  return requestItems(httpClient, {
    method: 'GET',
    url: '/time-off',
    params,
    schema: zTimeOffListResponse,
  });
}

export function previewTimeOff(httpClient, { workerId, from, to }) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: '/time-off/preview',
    params: { workerId, from, to },
    schema: zTimeOffPreviewResponse,
  });
}

/** @param {{ workerId: string, from: string, to: string, note: string }} data */
export function createTimeOff(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/time-off', data, schema: zCreatedTimeOffResponse });
}

export function deleteTimeOff(httpClient, timeOffId) {
  return sendRequest(httpClient, { method: 'DELETE', url: `/time-off/${timeOffId}` });
}

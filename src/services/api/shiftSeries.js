import { zSeriesResultResponse } from './generated/schemas';
import { sendRequest } from './httpClient';

/** Every series route answers with the number of shifts affected and the occurrences that need attention. */
function sendSeriesRequest(httpClient, request) {
  return sendRequest(httpClient, { ...request, schema: zSeriesResultResponse });
}

export function previewShiftSeries(httpClient, data) {
  return sendSeriesRequest(httpClient, { method: 'POST', url: '/shift-series/preview', data });
}

export function createShiftSeries(httpClient, data) {
  return sendSeriesRequest(httpClient, { method: 'POST', url: '/shift-series', data });
}

/** `data` holds `fromShiftId`, that shift's `version`, and the changed fields. */
export function updateShiftSeries(httpClient, seriesId, data) {
  return sendSeriesRequest(httpClient, { method: 'PATCH', url: `/shift-series/${seriesId}`, data });
}

export function cancelShiftSeries(httpClient, seriesId, data) {
  return sendSeriesRequest(httpClient, { method: 'POST', url: `/shift-series/${seriesId}/cancel`, data });
}

export function extendShiftSeries(httpClient, seriesId, data) {
  return sendSeriesRequest(httpClient, { method: 'POST', url: `/shift-series/${seriesId}/extend`, data });
}

import { zSeriesChangeResponse, zSeriesPreviewResponse } from './generated/schemas';
import { sendRequest } from './httpClient';

function sendSeriesChange(httpClient, request) {
  return sendRequest(httpClient, { ...request, schema: zSeriesChangeResponse });
}

export function previewShiftSeries(httpClient, data) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: '/shift-series/preview',
    data,
    schema: zSeriesPreviewResponse,
  });
}

export function createShiftSeries(httpClient, data) {
  return sendSeriesChange(httpClient, { method: 'POST', url: '/shift-series', data });
}

/** `data` holds `fromShiftId`, that shift's `version`, and the changed fields. */
export function updateShiftSeries(httpClient, seriesId, data) {
  return sendSeriesChange(httpClient, { method: 'PATCH', url: `/shift-series/${seriesId}`, data });
}

export function cancelShiftSeries(httpClient, seriesId, data) {
  return sendSeriesChange(httpClient, { method: 'POST', url: `/shift-series/${seriesId}/cancel`, data });
}

export function extendShiftSeries(httpClient, seriesId, data) {
  return sendSeriesChange(httpClient, { method: 'POST', url: `/shift-series/${seriesId}/extend`, data });
}

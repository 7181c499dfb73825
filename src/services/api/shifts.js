import { zShiftDetailResponse, zShiftListResponse } from './generated/schemas';
import { sendRequest } from './httpClient';

/**
 * Returns the shifts that start on the inclusive local dates `from` to `to`, in start order.
 *
 * @param {{ from: string, to: string, workerId?: string, participantId?: string, status?: string }} params
 */
export async function listShifts(httpClient, params) {
  const page = await sendRequest(httpClient, {
    method: 'GET',
    url: '/shifts',
    params,
    schema: zShiftListResponse,
  });
  if (!page.nextCursor) {
    return page.items;
  }
  return page.items.concat(await listShifts(httpClient, { ...params, cursor: page.nextCursor }));
}

export function getShift(httpClient, shiftId) {
  return sendRequest(httpClient, { method: 'GET', url: `/shifts/${shiftId}`, schema: zShiftDetailResponse });
}

export function createShift(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/shifts', data, schema: zShiftDetailResponse });
}

/** `data` holds the `version` that was read and the changed fields. */
export function updateShift(httpClient, shiftId, data) {
  return sendRequest(httpClient, {
    method: 'PATCH',
    url: `/shifts/${shiftId}`,
    data,
    schema: zShiftDetailResponse,
  });
}

export function deleteShift(httpClient, shiftId) {
  return sendRequest(httpClient, { method: 'DELETE', url: `/shifts/${shiftId}` });
}

export function cancelShift(httpClient, shiftId, data) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/shifts/${shiftId}/cancel`,
    data,
    schema: zShiftDetailResponse,
  });
}

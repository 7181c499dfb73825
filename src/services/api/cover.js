import {
  zCandidateListResponse,
  zCoverBoardResponse,
  zCoverCountResponse,
  zCoverShiftResponse,
  zEligibilityResponse,
  zUnavailabilityResponse,
} from './generated/schemas';
import { sendRequest } from './httpClient';

/** @param {{ workerId: string, start: string, end: string, shiftId?: string }} params */
export function checkEligibility(httpClient, params) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: '/eligibility',
    params,
    schema: zEligibilityResponse,
  });
}

/** @param {{ reason: string, note: string, workerId: string }} data */
export function reportUnavailability(httpClient, shiftId, data) {
  const url = `/shifts/${shiftId}/unavailable`;
  return sendRequest(httpClient, { method: 'POST', url, data, schema: zUnavailabilityResponse });
}

export function getCoverBoard(httpClient) {
  return sendRequest(httpClient, { method: 'GET', url: '/cover', schema: zCoverBoardResponse });
}

export function getCoverCount(httpClient) {
  return sendRequest(httpClient, { method: 'GET', url: '/cover/count', schema: zCoverCountResponse });
}

export function getCoverShift(httpClient, shiftId) {
  const url = `/shifts/${shiftId}/cover`;
  return sendRequest(httpClient, { method: 'GET', url, schema: zCoverShiftResponse });
}

/** Returns every active worker, best candidate first and ineligible workers last. */
export async function listCandidates(httpClient, shiftId) {
  const url = `/shifts/${shiftId}/candidates`;
  const { items } = await sendRequest(httpClient, { method: 'GET', url, schema: zCandidateListResponse });
  return items;
}

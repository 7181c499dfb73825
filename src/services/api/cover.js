import {
  zCandidateListResponse,
  zCoverBoardResponse,
  zCoverCountResponse,
  zCoverShiftResponse,
  zEligibilityResponse,
  zUnavailabilityResponse,
} from './generated/schemas';
import { requestItems, sendRequest } from './httpClient';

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
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/shifts/${shiftId}/unavailable`,
    data,
    schema: zUnavailabilityResponse,
  });
}

export function getCoverBoard(httpClient) {
  return sendRequest(httpClient, { method: 'GET', url: '/cover', schema: zCoverBoardResponse });
}

export function getCoverCount(httpClient) {
  return sendRequest(httpClient, { method: 'GET', url: '/cover/count', schema: zCoverCountResponse });
}

export function getCoverShift(httpClient, shiftId) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: `/shifts/${shiftId}/cover`,
    schema: zCoverShiftResponse,
  });
}

/** Returns every active worker, best candidate first and ineligible workers last. */
export function listCandidates(httpClient, shiftId) {
  return requestItems(httpClient, {
    method: 'GET',
    url: `/shifts/${shiftId}/candidates`,
    schema: zCandidateListResponse,
  });
}

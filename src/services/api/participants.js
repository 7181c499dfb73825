import {
  zParticipantDetailResponse,
  zParticipantListResponse,
  zParticipantResponse,
} from './generated/schemas';
import { requestItems, sendRequest } from './httpClient';

/** Returns every participant that the user may see in name order, deactivated ones included. */
export function listParticipants(httpClient) {
  return requestItems(httpClient, { method: 'GET', url: '/participants', schema: zParticipantListResponse });
}

export function getParticipant(httpClient, participantId) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: `/participants/${participantId}`,
    schema: zParticipantDetailResponse,
  });
}

export function createParticipant(httpClient, data) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: '/participants',
    data,
    schema: zParticipantResponse,
  });
}

export function updateParticipant(httpClient, participantId, data) {
  return sendRequest(httpClient, {
    method: 'PATCH',
    url: `/participants/${participantId}`,
    data,
    schema: zParticipantResponse,
  });
}

export function setParticipantActive(httpClient, participantId, isActive) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/participants/${participantId}/${isActive ? 'activate' : 'deactivate'}`,
    schema: zParticipantResponse,
  });
}

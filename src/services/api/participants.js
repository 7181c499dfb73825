import {
  zParticipantDetailResponse,
  zParticipantListResponse,
  zParticipantResponse,
} from './generated/schemas';
import { sendRequest } from './httpClient';

/** Returns every participant that the user may see in name order, deactivated ones included. */
export async function listParticipants(httpClient) {
  const url = '/participants';
  const page = await sendRequest(httpClient, { method: 'GET', url, schema: zParticipantListResponse });
  return page.items;
}

export function getParticipant(httpClient, participantId) {
  const url = `/participants/${participantId}`;
  return sendRequest(httpClient, { method: 'GET', url, schema: zParticipantDetailResponse });
}

export function createParticipant(httpClient, data) {
  const url = '/participants';
  return sendRequest(httpClient, { method: 'POST', url, data, schema: zParticipantResponse });
}

export function updateParticipant(httpClient, participantId, data) {
  const url = `/participants/${participantId}`;
  return sendRequest(httpClient, { method: 'PATCH', url, data, schema: zParticipantResponse });
}

export function setParticipantActive(httpClient, participantId, isActive) {
  const url = `/participants/${participantId}/${isActive ? 'activate' : 'deactivate'}`;
  return sendRequest(httpClient, { method: 'POST', url, schema: zParticipantResponse });
}

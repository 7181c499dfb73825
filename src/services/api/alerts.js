import { zAlertListResponse, zUnreadCountResponse } from './generated/schemas';
import { sendRequest } from './httpClient';

export function listAlerts(httpClient, { cursor }) {
  return sendRequest(httpClient, {
    method: 'GET',
    url: '/alerts',
    params: { cursor },
    schema: zAlertListResponse,
  });
}

/** Without `ids`, marks every alert of the user. */
export function markAlertsRead(httpClient, { ids }) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: '/alerts/read',
    data: { ids },
    schema: zUnreadCountResponse,
  });
}

export function savePushToken(httpClient, pushToken) {
  return sendRequest(httpClient, { method: 'PUT', url: '/me/push-token', data: { pushToken } });
}

import { zUserDetailResponse, zUserListResponse, zUserResponse } from './generated/schemas';
import { requestItems, sendRequest } from './httpClient';

/** Returns every worker and coordinator in name order, whatever their status. */
export function listUsers(httpClient) {
  return requestItems(httpClient, { method: 'GET', url: '/users', schema: zUserListResponse });
}

export function getUser(httpClient, userId) {
  return sendRequest(httpClient, { method: 'GET', url: `/users/${userId}`, schema: zUserDetailResponse });
}

/** Creates the user and emails their invite. */
export function createUser(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/users', data, schema: zUserResponse });
}

export function updateUser(httpClient, userId, data) {
  return sendRequest(httpClient, { method: 'PATCH', url: `/users/${userId}`, data, schema: zUserResponse });
}

export function setUserActive(httpClient, userId, isActive) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: `/users/${userId}/${isActive ? 'activate' : 'deactivate'}`,
    schema: zUserResponse,
  });
}

export function inviteUser(httpClient, userId) {
  return sendRequest(httpClient, { method: 'POST', url: `/users/${userId}/invite`, schema: zUserResponse });
}

/** @param {{ userIds: string[], activate: boolean }} data */
export function inviteUsers(httpClient, data) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: '/users/invitations',
    data,
    schema: zUserListResponse,
  });
}

import { zMeResponse, zSessionResponse } from './generated/schemas';
import { sendRequest } from './httpClient';

export function requestCode(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/auth/request-code', data });
}

export function verifyCode(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/auth/verify', data, schema: zSessionResponse });
}

export function refreshSession(httpClient) {
  return sendRequest(httpClient, { method: 'POST', url: '/auth/refresh', schema: zSessionResponse });
}

/** It takes the `token`, because the phone has already ended that session. */
export function signOut(httpClient, token) {
  return sendRequest(httpClient, {
    method: 'POST',
    url: '/auth/sign-out',
    headers: { Authorization: `Bearer ${token}` },
  });
}

export function getAccount(httpClient) {
  return sendRequest(httpClient, { method: 'GET', url: '/me', schema: zMeResponse });
}

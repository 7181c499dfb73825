import { zMeResponse, zSessionResponse } from './generated/schemas';
import { sendRequest } from './httpClient';

// Signing out continues without the server, so the wait is short.
const SIGN_OUT_TIMEOUT_MS = 4000;

export function requestCode(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/auth/request-code', data });
}

export function verifyCode(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/auth/verify', data, schema: zSessionResponse });
}

export function refreshSession(httpClient) {
  return sendRequest(httpClient, { method: 'POST', url: '/auth/refresh', schema: zSessionResponse });
}

export function signOut(httpClient) {
  return sendRequest(httpClient, { method: 'POST', url: '/auth/sign-out', timeout: SIGN_OUT_TIMEOUT_MS });
}

export function getAccount(httpClient) {
  return sendRequest(httpClient, { method: 'GET', url: '/me', schema: zMeResponse });
}

import { AxiosError, create as createAxios, isAxiosError, isCancel } from 'axios';

import { ApiError } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;
const FILE_TIMEOUT_MS = 120_000;

/** Creates the signed-out axios instance. `adapter` replaces the transport. */
export function createHttpClient({ apiUrl, adapter }) {
  return createAxios({
    baseURL: apiUrl,
    adapter,
    timeout: REQUEST_TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
  });
}

/**
 * Sends an axios request and returns its body, parsed with the zod `schema`.
 * Without `schema`, the response must be 204.
 *
 * @throws {ApiError}
 */
export async function sendRequest(httpClient, { schema, ...config }) {
  const { status, data } = await getResponse(httpClient, config);
  if (!schema && status === 204) {
    return null;
  }
  const result = schema?.safeParse(data);
  if (!result?.success) {
    throw new ApiError({ kind: 'unexpected_response', status });
  }
  return result.data;
}

/** Returns the `items` of a list that arrives in one response. */
export async function requestItems(httpClient, request) {
  const page = await sendRequest(httpClient, request);
  return page.items;
}

/** Posts `fields` as a multipart form. A file field is the result of `files.createUploadPart`. */
export function uploadForm(httpClient, { fields, ...request }) {
  const data = new FormData();
  Object.entries(fields).forEach(([name, value]) => data.append(name, value));
  return sendRequest(httpClient, {
    ...request,
    method: 'POST',
    data,
    // On a phone axios would label the body as URL-encoded, which Android refuses to send.
    headers: { 'Content-Type': 'multipart/form-data' },
    timeout: FILE_TIMEOUT_MS,
  });
}

/**
 * Sends an axios request and returns the text of its CSV response.
 *
 * @throws {ApiError}
 */
export async function downloadCsv(httpClient, config) {
  const { status, headers, data } = await getResponse(httpClient, {
    timeout: FILE_TIMEOUT_MS,
    ...config,
  });
  if (!headers['content-type']?.startsWith('text/csv')) {
    throw new ApiError({ kind: 'unexpected_response', status });
  }
  return data;
}

/** Whether an axios response holds the API's error body, as opposed to a proxy's error page. */
export function isRefusal(response) {
  return typeof response?.data?.code === 'string' && typeof response.data.message === 'string';
}

async function getResponse(httpClient, config) {
  try {
    return await httpClient.request(config);
  } catch (error) {
    throw isAxiosError(error) && !isCancel(error) ? convertAxiosError(error) : error;
  }
}

function convertAxiosError({ code, response }) {
  if (!response) {
    return new ApiError({ kind: code === AxiosError.ETIMEDOUT ? 'timeout' : 'network' });
  }
  const { status, data } = response;
  if (!isRefusal(response)) {
    return new ApiError({ kind: 'unexpected_response', status });
  }
  return new ApiError({ kind: 'refusal', status, code: data.code, details: data.details });
}

import { AxiosError } from 'axios';

/**
 * Creates an axios adapter that passes each request to `handleRequest`, subject to the mutable `switches`.
 * axios leaves `timeout` and `validateStatus` to its adapter.
 */
export function createAdapter({ handleRequest, switches }) {
  return async function sendToInMemoryServer(config) {
    if (switches.isOffline) {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    const { status, body } = handleRequest(parseRequest(config));
    if (switches.losesNextResponse) {
      switches.losesNextResponse = false;
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }
    await delayResponse(switches.delayMs, config);

    const response = { status, config, ...serialiseBody(body) };
    if (!config.validateStatus(status)) {
      throw new AxiosError(
        `Request failed with status=${status}`,
        AxiosError.ERR_BAD_RESPONSE,
        config,
        null,
        response,
      );
    }
    return response;
  };
}

function parseRequest({ method, url, params = {}, data, headers }) {
  const queryEntries = Object.entries(params).filter(([, value]) => value !== undefined && value !== null);
  return {
    method: method.toUpperCase(),
    path: url,
    query: Object.fromEntries(queryEntries.map(([name, value]) => [name, String(value)])),
    body: typeof data === 'string' ? JSON.parse(data) : data,
    token: headers.Authorization?.replace('Bearer ', ''),
  };
}

/** A string body is CSV; any other body is JSON. */
function serialiseBody(body) {
  return typeof body === 'string'
    ? { data: body, headers: { 'content-type': 'text/csv; charset=utf-8' } }
    : { data: JSON.stringify(body), headers: { 'content-type': 'application/json' } };
}

async function delayResponse(delayMs, config) {
  if (delayMs > 0) {
    await new Promise((resolve) => setTimeout(resolve, Math.min(delayMs, config.timeout)));
  }
  if (delayMs >= config.timeout) {
    throw new AxiosError(`Request exceeded timeout=${config.timeout}`, AxiosError.ETIMEDOUT, config);
  }
}

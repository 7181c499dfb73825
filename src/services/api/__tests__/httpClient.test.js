import { AxiosError } from 'axios';
import * as z from 'zod';

import { createFakeDeviceServices } from '../../../../dev/standIns/fakes/createFakeDeviceServices';
import { COORDINATOR, ORGANISATION, WORKER } from '../../../../jest/fixtures';
import { createConnectionStore } from '../../../stores/connectionStore';
import { createSessionStore } from '../../../stores/sessionStore';
import { createHttpClient, downloadCsv, sendRequest } from '../httpClient';
import { createUserHttpClient } from '../userHttpClient';

const REQUEST = { url: '/things', schema: z.object({ id: z.string() }) };
const JSON_RESPONSE = { status: 200, contentType: 'application/json', data: '{"id":"1"}' };
const PORTAL_RESPONSE = { status: 200, contentType: 'text/html', data: '<html>Sign in to Wi-Fi</html>' };

function buildRefusal(status, code) {
  const data = JSON.stringify({ code, message: 'Refused', details: { version: 2 } });
  return { status, contentType: 'application/json', data };
}

function createRespondingClient({ status, contentType, data }) {
  const adapter = jest.fn(async (config) => {
    const response = { status, headers: { 'content-type': contentType }, data, config };
    if (!config.validateStatus(status)) {
      throw new AxiosError('Request failed', AxiosError.ERR_BAD_RESPONSE, config, null, response);
    }
    return response;
  });
  return createHttpClient({ apiUrl: 'https://api.example.org', adapter });
}

function createFailingClient(code) {
  const rejectRequest = (config) => Promise.reject(new AxiosError('No response', code, config));
  return createHttpClient({ apiUrl: 'https://api.example.org', adapter: rejectRequest });
}

describe('sendRequest', () => {
  test('returns the parsed body', async () => {
    expect(await sendRequest(createRespondingClient(JSON_RESPONSE), REQUEST)).toEqual({ id: '1' });
  });

  test('reports the code and details of a refusal', async () => {
    const request = sendRequest(createRespondingClient(buildRefusal(409, 'stale_version')), REQUEST);

    await expect(request).rejects.toMatchObject({
      kind: 'refusal',
      status: 409,
      code: 'stale_version',
      details: { version: 2 },
    });
  });

  test.each([
    [AxiosError.ERR_NETWORK, 'network'],
    [AxiosError.ETIMEDOUT, 'timeout'],
  ])('reports %s as kind=%s', async (code, kind) => {
    await expect(sendRequest(createFailingClient(code), REQUEST)).rejects.toMatchObject({ kind });
  });

  test.each([
    ['a captive portal page', PORTAL_RESPONSE, REQUEST],
    ['a captive portal page in place of a 204', PORTAL_RESPONSE, { url: '/things' }],
    ['a proxy 403', { ...PORTAL_RESPONSE, status: 403 }, REQUEST],
    ['a body outside the schema', { ...JSON_RESPONSE, data: '{"id":1}' }, REQUEST],
  ])('reports %s as unexpected', async (_name, response, request) => {
    await expect(sendRequest(createRespondingClient(response), request)).rejects.toMatchObject({
      kind: 'unexpected_response',
    });
  });

  test.each([
    [409, false],
    [429, true],
    [503, true],
  ])('marks status=%i as isRetryable=%s', async (status, isRetryable) => {
    const request = sendRequest(createRespondingClient(buildRefusal(status, 'any')), REQUEST);

    await expect(request).rejects.toHaveProperty('isRetryable', isRetryable);
  });
});

describe('downloadCsv', () => {
  test('returns the text', async () => {
    const httpClient = createRespondingClient({ status: 200, contentType: 'text/csv', data: 'a,b\r\n' });

    expect(await downloadCsv(httpClient, { url: '/export' })).toBe('a,b\r\n');
  });

  test('rejects a captive portal page', async () => {
    const download = downloadCsv(createRespondingClient(PORTAL_RESPONSE), { url: '/export' });

    await expect(download).rejects.toMatchObject({ kind: 'unexpected_response' });
  });
});

describe('createUserHttpClient', () => {
  async function createWorkerClient(response) {
    const sessionStore = createSessionStore({
      ...createFakeDeviceServices(),
      clock: { getCurrentTime: () => new Date(0) },
    });
    await sessionStore
      .getState()
      .startSession({ token: 'worker-token', user: WORKER, organisation: ORGANISATION });
    const stores = { sessionStore, connectionStore: createConnectionStore() };
    const httpClient = createUserHttpClient({
      httpClient: createRespondingClient(response),
      userId: WORKER.id,
      ...stores,
    });
    return { httpClient, adapter: httpClient.defaults.adapter, ...stores };
  }

  test('sends the bearer token', async () => {
    const { httpClient, adapter } = await createWorkerClient(JSON_RESPONSE);

    await sendRequest(httpClient, REQUEST);

    expect(adapter.mock.lastCall[0].headers.Authorization).toBe('Bearer worker-token');
  });

  test('sends nothing once another user is signed in', async () => {
    const { httpClient, adapter, sessionStore } = await createWorkerClient(JSON_RESPONSE);
    await sessionStore
      .getState()
      .startSession({ token: 'other-token', user: COORDINATOR, organisation: ORGANISATION });

    await expect(sendRequest(httpClient, REQUEST)).rejects.toMatchObject({ status: 401 });

    expect(adapter).not.toHaveBeenCalled();
  });

  test('keeps the session after a 401 from a proxy', async () => {
    const { httpClient, sessionStore } = await createWorkerClient({ ...PORTAL_RESPONSE, status: 401 });

    await expect(sendRequest(httpClient, REQUEST)).rejects.toThrow();

    expect(sessionStore.getState().session.token).toBe('worker-token');
  });

  test.each([
    ['an API response', true, JSON_RESPONSE],
    ['a captive portal page', false, PORTAL_RESPONSE],
  ])('after an offline report, %s gives isOnline=%s', async (_name, isOnline, response) => {
    const { httpClient, connectionStore } = await createWorkerClient(response);
    connectionStore.getState().recordNetworkReport(false);

    await httpClient.get('/things');

    expect(connectionStore.getState().isOnline).toBe(isOnline);
  });

  test('stays offline after the response to a request that was sent before the offline report', async () => {
    const { httpClient, adapter, connectionStore } = await createWorkerClient(JSON_RESPONSE);
    adapter.mockImplementationOnce((config) => {
      connectionStore.getState().recordNetworkReport(false);
      return adapter(config);
    });

    await httpClient.get('/things');

    expect(connectionStore.getState().isOnline).toBe(false);
  });
});

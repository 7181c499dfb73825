import { createHttpClient, sendRequest } from '../../../src/services/api/httpClient';
import { createFakeNetwork } from '../../standIns/fakes/fakeNetwork';
import { addFaultSwitches } from '../faultSwitches';

let adapter;
let services;

const sendTestRequest = (httpClient = services.httpClient) =>
  sendRequest(httpClient, { method: 'POST', url: '/alerts/read' });

beforeEach(() => {
  jest.useFakeTimers();
  adapter = jest.fn(async () => ({ status: 204, headers: {} }));
  services = addFaultSwitches({
    httpClient: createHttpClient({ apiUrl: 'https://rosella.test', adapter }),
    network: createFakeNetwork(),
  });
});

test('a request reaches the server with every switch off', async () => {
  await sendTestRequest();

  expect(adapter).toHaveBeenCalledTimes(1);
});

test('the slow switch delays a request by 3 s', async () => {
  services.faultStore.setState({ isSlow: true });
  sendTestRequest();

  await jest.advanceTimersByTimeAsync(2999);
  expect(adapter).not.toHaveBeenCalled();

  await jest.advanceTimersByTimeAsync(1);
  expect(adapter).toHaveBeenCalledTimes(1);
});

test('the offline switch fails a request as a network error', async () => {
  services.faultStore.setState({ isOffline: true });

  await expect(sendTestRequest()).rejects.toMatchObject({ kind: 'network' });
});

test('the offline switch is reported by the network service', () => {
  const listener = jest.fn();
  services.network.subscribe(listener);

  services.faultStore.setState({ isOffline: true });
  services.faultStore.setState({ isOffline: false });

  expect(listener.mock.calls).toEqual([[true], [false], [true]]);
});

test('the refusing switch answers with an API error', async () => {
  services.faultStore.setState({ isRefusing: true });

  await expect(sendTestRequest()).rejects.toMatchObject({ kind: 'refusal', status: 409 });
});

test("the dev menu's own requests ignore the switches", async () => {
  services.faultStore.setState({ isOffline: true });

  await sendTestRequest(services.devHttpClient);

  expect(adapter).toHaveBeenCalledTimes(1);
});

import { NativeModules } from 'react-native';

// The real NetInfo runs over a mocked native module, which must exist before the import.
NativeModules.RNCNetInfo = {
  getCurrentState: jest.fn(),
  configure: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
const { createNetwork } = require('../network');

const buildResponse = (contentType) => ({ status: 200, headers: new Map([['content-type', contentType]]) });

async function subscribeListener() {
  const listener = jest.fn();
  createNetwork({ apiUrl: 'https://rosella.test' }).subscribe(listener);
  await jest.advanceTimersByTimeAsync(0);
  return listener;
}

beforeEach(() => {
  jest.useFakeTimers();
  global.fetch = jest.fn(async () => buildResponse('application/json'));
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({
    type: 'wifi',
    isConnected: true,
    isInternetReachable: true,
  });
});

test("requests only the Rosella server's health route", async () => {
  await subscribeListener();

  const requestedUrls = new Set(global.fetch.mock.calls.map(([url]) => url));
  expect([...requestedUrls]).toEqual(['https://rosella.test/health']);
});

test('is online when the server answers', async () => {
  expect(await subscribeListener()).toHaveBeenLastCalledWith(true);
});

test('is online while the first check is pending', async () => {
  global.fetch.mockReturnValue(new Promise(() => {}));

  expect(await subscribeListener()).toHaveBeenLastCalledWith(true);
});

test('is offline on Wi-Fi that does not reach the server', async () => {
  global.fetch.mockRejectedValue(new TypeError('Network request failed'));

  expect(await subscribeListener()).toHaveBeenLastCalledWith(false);
});

test('is offline behind a captive portal', async () => {
  global.fetch.mockResolvedValue(buildResponse('text/html'));

  expect(await subscribeListener()).toHaveBeenLastCalledWith(false);
});

test('is offline without a connection', async () => {
  NativeModules.RNCNetInfo.getCurrentState.mockResolvedValue({ type: 'none', isConnected: false });

  expect(await subscribeListener()).toHaveBeenLastCalledWith(false);
});

test('is online again once the server returns', async () => {
  global.fetch.mockRejectedValueOnce(new TypeError('Network request failed'));
  const listener = await subscribeListener();

  await jest.advanceTimersByTimeAsync(5000);

  expect(listener.mock.calls.slice(-2)).toEqual([[false], [true]]);
});

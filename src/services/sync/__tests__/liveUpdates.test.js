import { QueryClient, QueryObserver } from '@tanstack/react-query';

import { createFakeSocketServer } from '../../../../dev/standIns/fakes/fakeSocketServer';
import { startLiveUpdates } from '../liveUpdates';

let queryClient;
let socketServer;
let stopLiveUpdates;

/** Returns the query function of an active query that already has data. */
function observeQuery(queryKey, { durationMs = 0 } = {}) {
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(() => resolve([]), durationMs)));
  new QueryObserver(queryClient, { queryKey, queryFn, initialData: [], staleTime: Infinity }).subscribe(
    () => {},
  );
  return queryFn;
}

async function emitEventAndWait(eventName, payload) {
  socketServer.emitEvent(eventName, payload);
  await jest.advanceTimersByTimeAsync(1000);
}

beforeEach(() => {
  jest.useFakeTimers();
  queryClient = new QueryClient();
  socketServer = createFakeSocketServer();
  stopLiveUpdates = startLiveUpdates({
    createSocket: socketServer.createSocket,
    token: 'token-1',
    queryClient,
  });
});

test('authenticates with the session token', () => {
  expect(socketServer.getOpenSockets()).toMatchObject([{ auth: { token: 'token-1' } }]);
});

test.each([
  ['alert', 'alerts'],
  ['shift', 'shifts'],
  ['shift', 'cover'],
  ['offer', 'offers'],
  ['incident', 'incidents'],
  ['timesheet', 'timesheets'],
  ['case_note', 'caseNotes'],
  ['user', 'users'],
  ['participant', 'participants'],
  ['time_off', 'timeOff'],
  ['organisation', 'me'],
])('a change of type %s refetches %s', async (type, resource) => {
  const queryFn = observeQuery([resource, 'list']);

  await emitEventAndWait('change', { type, id: 'record-1' });

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test.each(['incident', 'invoice'])('a change of type %s does not refetch shifts', async (type) => {
  const queryFn = observeQuery(['shifts']);

  await emitEventAndWait('change', { type, id: 'record-1' });

  expect(queryFn).not.toHaveBeenCalled();
});

test('a burst of 200 events causes one refetch', async () => {
  const queryFn = observeQuery(['shifts']);

  for (let index = 0; index < 200; index += 1) {
    socketServer.emitEvent('change', { type: 'shift', id: `shift-${index}` });
    jest.advanceTimersByTime(1);
  }
  await jest.advanceTimersByTimeAsync(5000);

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('events during a slow refetch cause one more refetch after it', async () => {
  const queryFn = observeQuery(['shifts'], { durationMs: 5000 });

  for (const id of ['shift-1', 'shift-2', 'shift-3']) {
    await emitEventAndWait('change', { type: 'shift', id });
  }
  await jest.advanceTimersByTimeAsync(20_000);

  expect(queryFn).toHaveBeenCalledTimes(2);
});

test('a reconnection refetches what may have been missed', async () => {
  const queryFn = observeQuery(['incidents']);

  await emitEventAndWait('disconnect', 'transport close');
  await emitEventAndWait('connect');

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a disconnection by the server checks the session', () => {
  const queryFn = observeQuery(['me']);

  socketServer.disconnectAll();

  expect(queryFn).toHaveBeenCalledTimes(1);
});

test('a network failure does not check the session', async () => {
  const queryFn = observeQuery(['me']);

  await emitEventAndWait('connect_error', new Error('websocket error'));

  expect(queryFn).not.toHaveBeenCalled();
});

test('reconnects 30 s after a disconnection by the server', async () => {
  socketServer.disconnectAll();

  await jest.advanceTimersByTimeAsync(30_000);

  expect(socketServer.getOpenSockets()).toHaveLength(1);
});

test('does not reconnect once it is stopped', async () => {
  socketServer.disconnectAll();

  stopLiveUpdates();
  await jest.advanceTimersByTimeAsync(30_000);

  expect(socketServer.getOpenSockets()).toEqual([]);
});

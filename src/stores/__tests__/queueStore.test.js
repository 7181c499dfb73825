import { buildShift } from '../../../jest/builders/shifts';
import { createQueueHarness, OTHER_WORKER } from '../../../jest/queueHarness';
import { location as phoneLocation } from '../../services/device/location';

jest.mock('expo-location', () => ({
  Accuracy: {},
  getForegroundPermissionsAsync: async () => ({ granted: true }),
  getCurrentPositionAsync: () => new Promise(() => {}),
  getLastKnownPositionAsync: () => new Promise(() => {}),
}));

const SHIFT = buildShift({ start: '2027-03-08 09:00' });
const TAP_TIME = '2027-03-07T22:00:00.000Z';
const MINUTE_MS = 60_000;

let server, services, startApp, setProxyStatus;

beforeEach(() => {
  ({ server, services, startApp, setProxyStatus } = createQueueHarness({ shifts: [SHIFT] }));
});

const advanceTime = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);
const listStoredKinds = () => server.getRecords('clockEvents').map(({ kind }) => kind);
const resolveAfter = (delayMs, value) => new Promise((resolve) => setTimeout(() => resolve(value), delayMs));

describe('a tap', () => {
  test('is sent at once as an online event with the position', async () => {
    await startApp().tapClockButton(SHIFT, 'in');
    await advanceTime(0);

    expect(server.getRecords('clockEvents')).toMatchObject([
      {
        kind: 'in',
        source: 'online',
        deviceTime: TAP_TIME,
        lat: -33.8688,
        lng: 151.2093,
        accuracyMetres: 12,
      },
    ]);
  });

  test('repeated three times stores one clock-in', async () => {
    const queue = startApp();

    await Promise.all([1, 2, 3].map(() => queue.tapClockButton(SHIFT, 'in')));
    await advanceTime(0);

    expect(listStoredKinds()).toEqual(['in']);
  });

  test('rejects and adds no entry when the local write fails', async () => {
    const queue = startApp();
    jest.spyOn(services.storage, 'setItem').mockRejectedValue(new Error('disk full'));

    await expect(queue.tapClockButton(SHIFT, 'in')).rejects.toThrow('disk full');
    expect(queue.getState().entries).toEqual([]);
  });

  test('is sent as queued when the app was suspended before the first attempt', async () => {
    services.location.setPosition(resolveAfter(3000, null));
    await startApp().tapClockButton(SHIFT, 'in');

    jest.setSystemTime(Date.now() + 240 * MINUTE_MS);
    await advanceTime(3000);

    expect(server.getRecords('clockEvents')).toMatchObject([{ source: 'queued', deviceTime: TAP_TIME }]);
  });

  test("is sent as queued when the phone's clock was set back before the first attempt", async () => {
    services.location.setPosition(resolveAfter(3000, null));
    await startApp().tapClockButton(SHIFT, 'in');

    jest.setSystemTime(Date.now() - 30 * MINUTE_MS);
    await advanceTime(3000);

    expect(server.getRecords('clockEvents')).toMatchObject([{ source: 'queued', deviceTime: TAP_TIME }]);
  });

  test('is sent without a position that the API would refuse', async () => {
    services.location.setPosition({ lat: 0, lng: 0, accuracyMetres: -1 });

    await startApp().tapClockButton(SHIFT, 'in');
    await advanceTime(0);

    expect(server.getRecords('clockEvents')).toMatchObject([{ lat: null, accuracyMetres: null }]);
  });

  test('keeps its position across a restart', async () => {
    server.setOffline(true);
    await startApp().tapClockButton(SHIFT, 'in');
    await advanceTime(0);

    server.setOffline(false);
    startApp();
    await advanceTime(0);

    expect(server.getRecords('clockEvents')).toMatchObject([{ source: 'queued', lat: -33.8688 }]);
  });
});

describe('when location never resolves', () => {
  beforeEach(() => {
    services.location = phoneLocation;
  });

  test('the tap is saved at once with its time', async () => {
    const queue = startApp();

    await queue.tapClockButton(SHIFT, 'in');

    expect(queue.listUnsentEntries()).toMatchObject([{ payload: { deviceTime: TAP_TIME } }]);
  });

  test('the event is sent after 5 s without a position', async () => {
    await startApp().tapClockButton(SHIFT, 'in');
    await advanceTime(5000);

    expect(server.getRecords('clockEvents')).toMatchObject([
      { serverTime: '2027-03-07T22:00:05.000Z', lat: null },
    ]);
  });
});

describe('a failed attempt', () => {
  test.each([
    ['a network error', () => server.setOffline(true)],
    ['a timeout', () => server.setDelay(MINUTE_MS)],
    ['429', () => server.refuse('POST /clock-events', { status: 429, code: 'rate_limited' })],
    ['503', () => server.refuse('POST /clock-events', { status: 503, code: 'service_unavailable' })],
    ["a captive portal's 200", () => setProxyStatus(200)],
    ["a proxy's 401", () => setProxyStatus(401)],
    ["a proxy's 404", () => setProxyStatus(404)],
  ])('leaves the entry waiting after %s', async (_, arrangeFailure) => {
    const queue = startApp();
    arrangeFailure();

    await queue.tapClockButton(SHIFT, 'in');
    await advanceTime(MINUTE_MS);

    expect(queue.listUnsentEntries()).toMatchObject([{ status: 'waiting' }]);
  });

  test('is retried after 2, 4, 8, 16, 32 and then every 60 s', async () => {
    server.refuse('POST /clock-events', { status: 503, code: 'service_unavailable' });

    await startApp().tapClockButton(SHIFT, 'in');
    await advanceTime((2 + 4 + 8 + 16 + 32 + 60 + 60) * 1000);

    expect(server.requests).toHaveLength(8);
  });

  test('is still retried after two hours, as queued with the time of the tap', async () => {
    server.setOffline(true);
    await startApp().tapClockButton(SHIFT, 'in');
    await advanceTime(120 * MINUTE_MS);

    server.setOffline(false);
    await advanceTime(MINUTE_MS);

    expect(server.getRecords('clockEvents')).toMatchObject([{ source: 'queued', deviceTime: TAP_TIME }]);
  });

  test('with 401 pauses the queue', async () => {
    const queue = startApp();
    server.refuse('POST /clock-events', { status: 401, code: 'unauthenticated' });

    await queue.tapClockButton(SHIFT, 'in');
    await queue.saveNote(SHIFT);
    await advanceTime(10 * MINUTE_MS);

    expect(server.requests).toHaveLength(1);
  });

  test('with a lost response and then a 401 still stores in, note and out once, in order', async () => {
    const queue = startApp();
    server.loseNextResponse();
    server.refuse('POST /case-notes', { status: 401, code: 'unauthenticated' });
    await Promise.all([
      queue.tapClockButton(SHIFT, 'in'),
      queue.saveNote(SHIFT),
      queue.tapClockButton(SHIFT, 'out'),
    ]);
    await advanceTime(MINUTE_MS);

    server.stopRefusing();
    const signedInQueue = startApp();
    await advanceTime(0);

    expect(server.requests.map(({ body }) => body.kind ?? 'note')).toEqual([
      'in',
      'in',
      'note',
      'note',
      'out',
    ]);
    expect(listStoredKinds()).toEqual(['in', 'out']);
    expect(server.getRecords('caseNotes')).toHaveLength(1);
    expect(signedInQueue.listUnsentEntries()).toEqual([]);
  });
});

describe('an entry that the API refuses', () => {
  async function startWithRejectedNote() {
    const queue = startApp();
    server.refuse('POST /case-notes', { status: 404, code: 'not_found' });
    await queue.saveNote(SHIFT);
    await advanceTime(0);
    server.stopRefusing();
    return queue;
  }

  test('is kept with the reason across a restart', async () => {
    await startWithRejectedNote();

    const queue = startApp();
    await advanceTime(MINUTE_MS);

    expect(queue.listUnsentEntries()).toMatchObject([
      { status: 'rejected', rejection: { code: 'not_found' } },
    ]);
  });

  test('does not hold back later entries', async () => {
    const queue = await startWithRejectedNote();

    await queue.tapClockButton(SHIFT, 'in');
    await advanceTime(0);

    expect(listStoredKinds()).toEqual(['in']);
  });
});

describe('storage', () => {
  test('that loads slowly keeps its clock-in ahead of a clock-out enqueued meanwhile', async () => {
    server.setOffline(true);
    await startApp().tapClockButton(SHIFT, 'in');
    const keys = await services.storage.getAllKeys();
    jest.spyOn(services.storage, 'getAllKeys').mockReturnValueOnce(resolveAfter(3000, keys));

    startApp().tapClockButton(SHIFT, 'out');
    await advanceTime(3000);
    const queue = startApp();
    await advanceTime(0);

    expect(queue.listUnsentEntries().map(({ payload }) => payload.kind)).toEqual(['in', 'out']);
  });

  test('that failed to load is read again before the next write', async () => {
    server.setOffline(true);
    await startApp().tapClockButton(SHIFT, 'in');
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database locked'));
    const queue = startApp();

    await queue.tapClockButton(SHIFT, 'out');

    expect(queue.listUnsentEntries().map(({ payload }) => payload.kind)).toEqual(['in', 'out']);
  });

  test('that failed to load is read again and sent by a flush', async () => {
    server.setOffline(true);
    await startApp().tapClockButton(SHIFT, 'in');
    jest.spyOn(services.storage, 'getAllKeys').mockRejectedValueOnce(new Error('database locked'));
    const queue = startApp();
    await advanceTime(0);
    server.setOffline(false);

    queue.flushEntries();
    await advanceTime(0);

    expect(listStoredKinds()).toEqual(['in']);
  });

  test('keeps an entry of an unknown format version without sending it', async () => {
    server.setOffline(true);
    await startApp().saveNote(SHIFT);
    const [key] = await services.storage.getAllKeys();
    await services.storage.setItem(key, '{"formatVersion":2}');

    const queue = startApp();
    await advanceTime(0);

    expect(queue.getState()).toMatchObject({ loadStatus: 'loaded', entries: [] });
    expect(await services.storage.getItem(key)).toBe('{"formatVersion":2}');
  });

  test('holds no note once it is sent', async () => {
    await startApp().saveNote(SHIFT);
    await advanceTime(0);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });

  test('holds no sent clock event after 48 hours', async () => {
    await startApp().tapClockButton(SHIFT, 'in');
    await advanceTime(49 * 60 * MINUTE_MS);

    startApp();
    await advanceTime(0);

    expect(await services.storage.getAllKeys()).toEqual([]);
  });
});

describe("one user's unsent note", () => {
  let otherQueue;

  beforeEach(async () => {
    server.setOffline(true);
    await startApp().saveNote(SHIFT);
    await advanceTime(0);
    otherQueue = startApp(OTHER_WORKER);
    server.setOffline(false);
    await advanceTime(MINUTE_MS);
  });

  test('is neither seen nor sent by the next user of the phone', () => {
    expect(otherQueue.getState().entries).toEqual([]);
    expect(server.requests).toEqual([]);
  });

  test('is sent when its author returns', async () => {
    startApp();
    await advanceTime(0);

    expect(server.getRecords('caseNotes')).toMatchObject([{ body: 'Went swimming.' }]);
  });
});

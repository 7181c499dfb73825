import { createInMemoryServer } from '../dev/inMemoryServer/createInMemoryServer';
import { buildToken } from '../dev/inMemoryServer/tokens';
import { createFakeDeviceServices } from '../dev/standIns/fakes/createFakeDeviceServices';
import { createHttpClient } from '../src/services/api/httpClient';
import { createQueueStore } from '../src/stores/queueStore';
import { ORGANISATION, toInstant, WORKER } from './fixtures';

export const OTHER_WORKER = { ...WORKER, id: '00000000-0000-4000-8000-0000000000ff', name: 'Noah Patel' };

const NEVER_SETTLED = new Promise(() => {});

/** Wraps an async function so that, once `appProcess` is killed, it neither runs nor settles. */
function bindToProcess(appProcess, operation) {
  return async (...parameters) => {
    const blockIfKilled = () => (appProcess.isKilled ? NEVER_SETTLED : undefined);
    return blockIfKilled() ?? operation(...parameters).finally(blockIfKilled);
  };
}

/**
 * Creates one phone and one in-memory server for tests of the queue without screens. It turns on fake timers
 * at 2027-03-08 09:00. `startApp` kills the previous app process, as a restart does, and returns the new queue.
 */
export function createQueueHarness({ shifts }) {
  jest.useFakeTimers({ now: Date.parse(toInstant('2027-03-08 09:00')) });
  const clock = { getCurrentTime: () => new Date() };
  const services = { ...createFakeDeviceServices(), clock };
  const participants = [{ id: shifts[0].participantId, name: shifts[0].participantName }];
  const server = createInMemoryServer({
    clock,
    records: { organisations: [ORGANISATION], users: [WORKER, OTHER_WORKER], participants, shifts },
  });
  let currentProcess = {};
  let proxyStatus = null;

  async function routeRequest(config) {
    if (proxyStatus === null) {
      return server.adapter(config);
    }
    const response = {
      status: proxyStatus,
      config,
      data: '<html></html>',
      headers: { 'content-type': 'text/html' },
    };
    return config.validateStatus(proxyStatus)
      ? response
      : Promise.reject({ isAxiosError: true, config, response });
  }

  function startApp(user = WORKER) {
    currentProcess.isKilled = true;
    currentProcess = { isKilled: false };
    const httpClient = createHttpClient({ apiUrl: '', adapter: bindToProcess(currentProcess, routeRequest) });
    httpClient.defaults.headers.Authorization = `Bearer ${buildToken(user.id)}`;
    const storage = Object.fromEntries(
      Object.keys(services.storage).map((name) => [
        name,
        bindToProcess(currentProcess, (...parameters) => services.storage[name](...parameters)),
      ]),
    );
    const store = createQueueStore({ services: { ...services, httpClient, storage }, userId: user.id });
    const { entries, loadStatus, ...actions } = store.getState();
    actions.startSending({ onClockEventSent() {}, onCaseNoteSent: async () => {} });

    return {
      ...actions,
      getState: store.getState,
      listUnsentEntries: () => store.getState().entries.filter(({ status }) => status !== 'sent'),
      tapClockButton: (shift, kind) => actions.enqueueClockEvent({ shiftId: shift.id, kind }, shift),
      saveNote(shift, body = 'Went swimming.') {
        const { id: shiftId, participantId } = shift;
        const createdAt = new Date().toISOString();
        const note = {
          id: services.createId(),
          participantId,
          shiftId,
          category: 'interaction',
          body,
          createdAt,
        };
        return actions.enqueueCaseNote(note, shift);
      },
    };
  }

  return {
    server,
    services,
    startApp,
    /** Answers every request with an HTML page of `status`, as a captive portal does. Null turns it off. */
    setProxyStatus(status) {
      proxyStatus = status;
    },
  };
}

import { createAdapter } from './createAdapter';
import { matchRoute } from './matchRoute';
import { Refusal } from './responses';
import { routes } from './routes';
import { buildToken } from './tokens';

/**
 * Creates a stand-in for the API, used through its axios `adapter`. It stores and returns records and
 * applies no business rule: a test arranges a refusal with `refuse`.
 *
 * @param {object} options
 * @param {{ getCurrentTime: () => Date }} options.clock
 * @param {Record<string, object[]>} options.records Initial records by collection name, which are copied.
 *   A request is authenticated when it carries `buildToken(id)` of an active record in `users`.
 */
export function createInMemoryServer({ clock, records }) {
  const collections = JSON.parse(JSON.stringify(records));
  const switches = { isOffline: false, delayMs: 0, losesNextResponse: false };
  const refusals = new Map();
  const requests = [];
  let idCount = 0;

  function createId() {
    idCount += 1;
    return `00000000-0000-4000-9000-${String(idCount).padStart(12, '0')}`;
  }

  function getRecords(collectionName) {
    collections[collectionName] ??= [];
    return collections[collectionName];
  }

  function findRecord(collectionName, id) {
    const record = getRecords(collectionName).find((candidate) => candidate.id === id);
    if (!record) {
      throw new Refusal({ status: 404, code: 'not_found' });
    }
    return record;
  }

  function runRoute({ token, ...request }) {
    const { route, params } = matchRoute(routes, request);
    const refusal =
      refusals.get(`${route.method} ${route.path}`) ?? refusals.get(`${route.method} ${request.path}`);
    if (refusal) {
      throw new Refusal(refusal);
    }
    const user = getRecords('users').find(({ id, active }) => active && buildToken(id) === token);
    if (!user && !route.isPublic) {
      throw new Refusal({ status: 401, code: 'unauthenticated' });
    }
    const organisation = getRecords('organisations').find(({ id }) => id === user?.orgId);
    const now = clock.getCurrentTime();
    const body = route.handle({
      ...request,
      params,
      user,
      organisation,
      now,
      createId,
      getRecords,
      findRecord,
    });
    return { status: route.status ?? 200, body };
  }

  function handleRequest(request) {
    requests.push(request);
    try {
      return runRoute(request);
    } catch (error) {
      if (!(error instanceof Refusal)) {
        // The app would otherwise hide a defect in a route behind its failed-load state.
        console.error(error);
        throw error;
      }
      const { status, code, message, details } = error;
      return { status, body: { code, message, details } };
    }
  }

  return {
    adapter: createAdapter({ handleRequest, switches }),
    /** Every request received, as `{ method, path, query, body, token }`. */
    requests,
    getRecords,
    setOffline(isOffline) {
      switches.isOffline = isOffline;
    },
    /** Requests are handled at once and answered after `delayMs`, or time out. */
    setDelay(delayMs) {
      switches.delayMs = delayMs;
    },
    /** The next request is handled, but the client sees a network error. */
    loseNextResponse() {
      switches.losesNextResponse = true;
    },
    /** Answers `routeName`, such as 'PATCH /shifts/:shiftId', with `{ status, code, details }`. */
    refuse(routeName, refusal) {
      refusals.set(routeName, refusal);
    },
    stopRefusing() {
      refusals.clear();
    },
  };
}

import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';

import { erasePersistedQueries } from '../services/cache/queryPersister';
import { addPendingSignOut, sendPendingSignOuts } from '../services/sync/pendingSignOuts';

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'account';

/**
 * Holds `session`: `{ token, tokenReceivedAt, user, organisation }`, or null while signed out.
 * The token is in secure storage. The rest is in plain storage, so a start needs no request.
 */
export function createSessionStore(services) {
  const { storage, secureStorage, files, clock, crashReporter } = services;

  function buildTokenFields(token) {
    return { token, tokenReceivedAt: clock.getCurrentTime().toISOString() };
  }

  function writeSession({ token, ...account }) {
    return Promise.all([
      secureStorage.setItem(TOKEN_KEY, token),
      storage.setItem(ACCOUNT_KEY, JSON.stringify(account)),
    ]);
  }

  function eraseSession() {
    return Promise.all([
      storage.removeItem(ACCOUNT_KEY),
      secureStorage.removeItem(TOKEN_KEY),
      erasePersistedQueries(storage),
      files.deleteTemporaryFiles(),
    ]);
  }

  return createStore((set, get) => ({
    session: null,
    wasRevoked: false,

    async loadSession() {
      const [token, account] = await Promise.all([
        secureStorage.getItem(TOKEN_KEY),
        storage.getItem(ACCOUNT_KEY),
      ]);
      if (token && account) {
        set({ session: { ...JSON.parse(account), token } });
      } else {
        // The iOS keychain keeps the token of a previous installation; plain storage does not.
        await eraseSession();
      }
    },

    async startSession({ token, user, organisation }) {
      const session = { ...buildTokenFields(token), user, organisation };
      await writeSession(session);
      set({ session, wasRevoked: false });
    },

    /** `token` is optional. A response that arrives after the session of `user` has ended is ignored. */
    async updateSession({ token, user, organisation }) {
      const previousSession = get().session;
      if (previousSession?.user.id !== user.id) {
        return;
      }
      const changes = { ...(token && buildTokenFields(token)), user, organisation };
      // An unchanged session keeps its identity, so no screen renders again.
      const session = replaceEqualDeep(previousSession, { ...previousSession, ...changes });
      if (session !== previousSession) {
        set({ session });
        await writeSession(session);
      }
    },

    /** `wasRevoked` means that the server ended the session. The user's queue and drafts are kept. */
    async endSession({ wasRevoked = false } = {}) {
      set({ session: null, wasRevoked });
      await eraseSession();
    },

    /** Ends the session on the phone at once, and on the server as soon as it can be reached. */
    async signOut() {
      await addPendingSignOut(services, get().session.token).catch((error) =>
        crashReporter.recordError(error, 'addPendingSignOut'),
      );
      await Promise.all([get().endSession(), get().sendPendingSignOuts()]);
    },

    sendPendingSignOuts: () => sendPendingSignOuts(services),
  }));
}

import { createStore } from 'zustand/vanilla';

import { erasePersistedQueries } from '../services/cache/queryPersister';

const TOKEN_KEY = 'sessionToken';
const ACCOUNT_KEY = 'account';

/**
 * Holds `session`: `{ token, tokenReceivedAt, user, organisation }`, or null while signed out.
 * The token is in secure storage. The rest is in plain storage, so a start needs no request.
 */
export function createSessionStore({ storage, secureStorage, clock }) {
  function writeAccount({ user, organisation, tokenReceivedAt }) {
    return storage.setItem(ACCOUNT_KEY, JSON.stringify({ user, organisation, tokenReceivedAt }));
  }

  function eraseSession() {
    return Promise.all([
      storage.removeItem(ACCOUNT_KEY),
      secureStorage.removeItem(TOKEN_KEY),
      erasePersistedQueries(storage),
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
      const session = { token, tokenReceivedAt: clock.getCurrentTime().toISOString(), user, organisation };
      await secureStorage.setItem(TOKEN_KEY, token);
      await writeAccount(session);
      set({ session, wasRevoked: false });
    },

    /** Ignores a response that arrives after the session of `user` has ended. */
    async updateAccount({ user, organisation }) {
      if (get().session?.user.id === user.id) {
        set({ session: { ...get().session, user, organisation } });
        await writeAccount(get().session);
      }
    },

    /** `wasRevoked` means that the server ended the session. The user's queue and drafts are kept. */
    async endSession({ wasRevoked = false } = {}) {
      set({ session: null, wasRevoked });
      await eraseSession();
    },
  }));
}

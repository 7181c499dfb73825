/** The tokens of sessions that ended on the phone. Each stays in secure storage until the server has revoked it. */
import { signOut } from '../api/auth';

const STORAGE_KEY = 'pendingSignOutTokens';

async function readTokens(secureStorage) {
  return JSON.parse((await secureStorage.getItem(STORAGE_KEY)) ?? '[]');
}

async function updateTokens(secureStorage, getNextTokens) {
  await secureStorage.setItem(STORAGE_KEY, JSON.stringify(getNextTokens(await readTokens(secureStorage))));
}

/** Returns whether the server no longer accepts `token`. */
async function revokeToken(httpClient, token) {
  try {
    await signOut(httpClient, token);
    return true;
  } catch (error) {
    return error.code === 'unauthenticated';
  }
}

export function addPendingSignOut({ secureStorage }, token) {
  return updateTokens(secureStorage, (tokens) => [...tokens, token]);
}

/** Never rejects. `httpClient` must be the signed-out client, which adds no token of its own. */
export async function sendPendingSignOuts({ httpClient, secureStorage, crashReporter }) {
  try {
    for (const token of await readTokens(secureStorage)) {
      if (await revokeToken(httpClient, token)) {
        await updateTokens(secureStorage, (tokens) => tokens.filter((otherToken) => otherToken !== token));
      }
    }
  } catch (error) {
    crashReporter.recordError(error, 'sendPendingSignOuts');
  }
}

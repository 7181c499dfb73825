import { ApiError } from './ApiError';
import { isRefusal } from './httpClient';

/**
 * Derives an axios instance that acts only as `userId`. After that user's session ends it rejects with
 * status 401, so a late request is never sent with the next user's token.
 */
export function createUserHttpClient({ httpClient, sessionStore, connectionStore, userId }) {
  const userHttpClient = httpClient.create();

  function getAuthorization() {
    const { session } = sessionStore.getState();
    return session?.user.id === userId ? `Bearer ${session.token}` : null;
  }

  function authoriseRequest(config) {
    const authorization = getAuthorization();
    if (!authorization) {
      throw new ApiError({ kind: 'refusal', status: 401, code: 'unauthenticated' });
    }
    config.headers.Authorization = authorization;
    config.wasReportedOffline = !connectionStore.getState().isReportedOnline;
    return config;
  }

  function handleResponse(response) {
    // A captive portal also answers 200, but with HTML.
    const isApiResponse = response.headers['content-type']?.startsWith('application/json');
    // A request that was sent before the offline report does not disprove it.
    if (isApiResponse && response.config.wasReportedOffline) {
      connectionStore.getState().recordApiResponse();
    }
    return response;
  }

  async function handleError(error) {
    const { response, config } = error;
    if (!isRefusal(response)) {
      connectionStore.getState().recordApiFailure();
    } else if (response.status === 401 && config.headers.Authorization === getAuthorization()) {
      await sessionStore.getState().endSession({ wasRevoked: true });
    }
    throw error;
  }

  userHttpClient.interceptors.request.use(authoriseRequest);
  userHttpClient.interceptors.response.use(handleResponse, handleError);
  return userHttpClient;
}

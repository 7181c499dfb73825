import { createUserHttpClient } from '../services/api/userHttpClient';
import { createQueryClient } from '../services/cache/queryClient';
import { createQueryPersister } from '../services/cache/queryPersister';
import { createDraftStore } from './draftStore';
import { createQueueStore } from './queueStore';

/** Extends the app's `services` and `stores` with those that belong to `user`, and creates their query cache. */
export function createUserScope({ services, stores, user: { id: userId, role } }) {
  const { httpClient, storage, crashReporter } = services;
  const { sessionStore, connectionStore } = stores;
  const userServices = {
    ...services,
    httpClient: createUserHttpClient({ httpClient, sessionStore, connectionStore, userId }),
  };

  return {
    services: userServices,
    stores: {
      ...stores,
      queueStore: createQueueStore({ services: userServices, userId }),
      draftStore: createDraftStore({ storage, userId }),
    },
    queryClient: createQueryClient({ role }),
    persister: createQueryPersister({
      storage,
      crashReporter,
      userId,
      role,
      isSessionActive: () => sessionStore.getState().session?.user.id === userId,
    }),
  };
}

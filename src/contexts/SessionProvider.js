import { QueryClientProvider, useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { createQueryClient } from '../services/cache/queryClient';
import { createUserScope } from '../stores/userScope';
import { ServicesContext, useServices } from './ServicesContext';
import { SessionContext } from './SessionContext';
import { StoresContext, useStores } from './StoresContext';

/** Provides the session and everything that belongs to its user. Another user or role remounts `children`. */
export function SessionProvider({ children }) {
  const session = useStore(useStores().sessionStore, (state) => state.session);

  if (!session) {
    return <SignedOutProvider>{children}</SignedOutProvider>;
  }
  return (
    <SessionContext value={session}>
      <UserScopeProvider key={`${session.user.id}/${session.user.role}`} user={session.user}>
        {children}
      </UserScopeProvider>
    </SessionContext>
  );
}

function SignedOutProvider({ children }) {
  const [queryClient] = useState(() => createQueryClient());
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function UserScopeProvider({ user, children }) {
  const services = useServices();
  const stores = useStores();
  const [scope] = useState(() => createUserScope({ services, stores, user }));

  return (
    <ServicesContext value={scope.services}>
      <StoresContext value={scope.stores}>
        <PersistQueryClientProvider
          client={scope.queryClient}
          persistOptions={{ persister: scope.persister }}
        >
          <StoredDataGate>{children}</StoredDataGate>
        </PersistQueryClientProvider>
      </StoresContext>
    </ServicesContext>
  );
}

/** Renders `children` once the user's drafts, queue and persisted queries are in memory. */
function StoredDataGate({ children }) {
  const { crashReporter } = useServices();
  const { draftStore, queueStore } = useStores();
  const isRestoringQueries = useIsRestoring();
  const [isLoadingStores, setIsLoadingStores] = useState(true);

  useEffect(() => {
    const draftLoad = draftStore
      .getState()
      .loadDrafts()
      .catch((error) => crashReporter.recordError(error, 'loadDrafts'));
    Promise.all([draftLoad, queueStore.getState().loadEntries()]).then(() => setIsLoadingStores(false));
  }, [crashReporter, draftStore, queueStore]);

  return isRestoringQueries || isLoadingStores ? null : children;
}

import { useQuery } from '@tanstack/react-query';
import { millisecondsInDay } from 'date-fns/constants';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { getAccount, refreshSession } from '../services/api/auth';

const TOKEN_RENEWAL_AGE_MS = millisecondsInDay;

/** Updates the stored user and organisation on start, foreground and reconnection, and renews an old token. */
export function useSessionRefresh() {
  const { httpClient, clock } = useServices();
  const { sessionStore } = useStores();

  useQuery({
    queryKey: ['me'],
    async queryFn() {
      const { session, updateSession } = sessionStore.getState();
      // The age is negative when the phone's clock was fast at the last renewal.
      const tokenAgeMs = clock.getCurrentTime() - Date.parse(session.tokenReceivedAt);
      const isRenewalDue = Math.abs(tokenAgeMs) >= TOKEN_RENEWAL_AGE_MS;
      await updateSession(await (isRenewalDue ? refreshSession(httpClient) : getAccount(httpClient)));
      // The session store holds the result, which keeps the token out of the query cache.
      return null;
    },
  });
}

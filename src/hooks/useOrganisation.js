import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { updateOrganisation } from '../services/api/organisations';
import { useSession } from './useSession';

export function useUpdateOrganisation() {
  const { httpClient } = useServices();
  const { sessionStore } = useStores();
  const { user } = useSession();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: (fields) => updateOrganisation(httpClient, fields),
    async onSuccess(organisation) {
      await sessionStore.getState().updateSession({ user, organisation });
      // Every date range depends on the time zone, and every public holiday on the state.
      queryClient.invalidateQueries();
    },
  });
}

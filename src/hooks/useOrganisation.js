import { useStores } from '../contexts/StoresContext';
import { updateOrganisation } from '../services/api/organisations';
import { useApiMutation } from './useApiMutation';
import { useSession } from './useSession';

export function useUpdateOrganisation() {
  const { sessionStore } = useStores();
  const { user } = useSession();

  return useApiMutation(updateOrganisation, {
    changeType: 'organisation',
    onSuccess: (organisation) => sessionStore.getState().updateSession({ user, organisation }),
  });
}

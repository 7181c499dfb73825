import { useMutation } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { signOut } from '../services/api/auth';

/** Returns a mutation that ends the session on the server if it answers, and on the phone in any case. */
export function useSignOut() {
  const { httpClient } = useServices();
  const { sessionStore } = useStores();

  return useMutation({
    mutationFn: () => signOut(httpClient),
    onSettled: () => sessionStore.getState().endSession(),
  });
}

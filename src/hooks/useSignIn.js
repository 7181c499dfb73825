import { useMutation } from '@tanstack/react-query';

import { useServices } from '../contexts/ServicesContext';
import { useStores } from '../contexts/StoresContext';
import { requestCode, verifyCode } from '../services/api/auth';
import { createOrganisation } from '../services/api/organisations';

/** Returns a mutation that emails a sign-in code. Its variable is the address. */
export function useRequestCode() {
  const { httpClient } = useServices();
  return useMutation({ mutationFn: (email) => requestCode(httpClient, { email }) });
}

/**
 * Returns a mutation that exchanges `{ email, code }` for a session, which replaces the sign-in screens.
 * `orgId` chooses among the user's organisations. `newOrganisation` creates one instead.
 */
export function useSignIn() {
  const { httpClient } = useServices();
  const { sessionStore } = useStores();

  return useMutation({
    async mutationFn({ email, code, orgId, newOrganisation }) {
      const session = newOrganisation
        ? await createOrganisation(httpClient, { email, code, ...newOrganisation })
        : await verifyCode(httpClient, { email, code, orgId });
      await sessionStore.getState().startSession(session);
    },
  });
}

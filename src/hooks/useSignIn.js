import { useStores } from '../contexts/StoresContext';
import { requestCode, verifyCode } from '../services/api/auth';
import { createOrganisation } from '../services/api/organisations';
import { useApiMutation } from './useApiMutation';

/** Returns a mutation that emails a sign-in code. Its variable is the address. */
export function useRequestCode() {
  return useApiMutation((httpClient, email) => requestCode(httpClient, { email }));
}

/**
 * Returns a mutation that exchanges `{ email, code }` for a session, which replaces the sign-in screens.
 * `orgId` chooses among the user's organisations. `newOrganisation` creates one instead.
 */
export function useSignIn() {
  const { sessionStore } = useStores();

  return useApiMutation(async (httpClient, { email, code, orgId, newOrganisation }) => {
    const session = newOrganisation
      ? await createOrganisation(httpClient, { email, code, ...newOrganisation })
      : await verifyCode(httpClient, { email, code, orgId });
    await sessionStore.getState().startSession(session);
  });
}

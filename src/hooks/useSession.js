import { useContext } from 'react';

import { SessionContext } from '../contexts/SessionContext';

/** Returns the signed-in `{ token, user, organisation }`, or null on the sign-in screens. */
export function useSession() {
  return useContext(SessionContext);
}

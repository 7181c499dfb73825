import { getErrorMessage } from '../utils/errorMessage';
import { useSession } from './useSession';

/** Returns the user-facing text of `error`, or null without one. It also works before sign-in. */
export function useErrorMessage(error) {
  const timeZone = useSession()?.organisation.timeZone;
  return error ? getErrorMessage(error, { timeZone }) : null;
}

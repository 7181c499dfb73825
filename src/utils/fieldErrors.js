import { getErrorMessage } from './errorMessage';

/**
 * Passes each field that a 422 response names to react-hook-form's `setError`. Other errors set nothing.
 * The server's own field messages are technical, so they are not shown.
 */
export function setFieldErrors(error, setError) {
  for (const name of Object.keys(error.details?.fields ?? {})) {
    const message = error.code === 'invalid_input' ? 'Check this and try again.' : getErrorMessage(error);
    setError(name, { type: 'server', message });
  }
}

/** Passes each field that a 422 response names to react-hook-form's `setError`. Other errors set nothing. */
export function setFieldErrors(error, setError) {
  for (const [name, message] of Object.entries(error.details?.fields ?? {})) {
    setError(name, { type: 'server', message });
  }
}

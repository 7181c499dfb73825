/**
 * A failed API request. It holds neither the request nor the response body, and its message holds
 * only `code` and `status`, so reporting it sends no user content.
 */
export class ApiError extends Error {
  /**
   * @param {object} failure
   * @param {'network' | 'timeout' | 'unexpected_response' | 'refusal'} failure.kind `refusal` is an error
   *   body from the API. `unexpected_response` is any other reply, such as a captive portal's page.
   * @param {number | null} [failure.status] The HTTP status, or null without a response.
   * @param {string} [failure.code] The API's error code. Defaults to `kind`.
   * @param {object} [failure.details]
   */
  constructor({ kind, status = null, code = kind, details = {} }) {
    super(`API request failed with code=${code} status=${status}`);
    this.name = 'ApiError';
    this.kind = kind;
    this.status = status;
    this.code = code;
    this.details = details;
  }

  /** Whether the API answered that the record is gone or outside the user's access. */
  get isAccessDenied() {
    return this.kind === 'refusal' && (this.status === 403 || this.status === 404);
  }

  /** Whether the same request can succeed later without a change. */
  get isRetryable() {
    return this.kind !== 'refusal' || this.status === 429 || this.status >= 500;
  }
}

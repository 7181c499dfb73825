import { ERROR_MESSAGES } from '../constants/errorMessages';

const DEFAULT_ERROR_MESSAGE = 'That didn’t work. Please try again.';

/**
 * Returns the user-facing text for `error.code`. It never returns `error.message`, which is technical.
 * Pass `timeZone` where the text can name a time.
 */
export function getErrorMessage(error, { timeZone } = {}) {
  const message = ERROR_MESSAGES[error.code];
  if (typeof message === 'function') {
    return message(error.details, { timeZone });
  }
  return message ?? (error.status >= 500 ? ERROR_MESSAGES.service_unavailable : DEFAULT_ERROR_MESSAGE);
}

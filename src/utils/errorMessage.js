import { errorMessages } from '../constants/errorMessages';

const SERVER_ERROR_MESSAGE = 'Rosella is having trouble right now. Try again in a moment.';
const DEFAULT_ERROR_MESSAGE = 'That didn’t work. Please try again.';

/**
 * Returns the user-facing text for `error.code`. It never returns `error.message`, which is technical.
 * Pass `timeZone` where the text can name a time.
 */
export function getErrorMessage(error, { timeZone } = {}) {
  const message = errorMessages[error.code];
  if (typeof message === 'function') {
    return message(error.details, { timeZone });
  }
  return message ?? (error.status >= 500 ? SERVER_ERROR_MESSAGE : DEFAULT_ERROR_MESSAGE);
}

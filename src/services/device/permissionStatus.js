/**
 * `blocked` means that the system shows no further prompt, so only its Settings app can grant access.
 * @typedef {'granted' | 'undetermined' | 'denied' | 'blocked'} PermissionStatus
 */

/**
 * @param {{ status: string, canAskAgain: boolean }} permission An Expo permission response.
 * @returns {PermissionStatus}
 */
export function toPermissionStatus({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain ? 'blocked' : status;
}

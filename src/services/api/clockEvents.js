import { zClockEventResponse } from './generated/schemas';
import { sendRequest } from './httpClient';

/** Returns the stored event with `needsReview` and `shift`, which is null when the worker no longer holds it. */
export function createClockEvent(httpClient, data) {
  return sendRequest(httpClient, { method: 'POST', url: '/clock-events', data, schema: zClockEventResponse });
}

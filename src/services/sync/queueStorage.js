import { listStorageKeys } from '../storageKeys';

const FORMAT_VERSION = 1;

/**
 * @typedef {object} QueueEntry
 * @property {string} id The id of the record, by which the server ignores a repeated request.
 * @property {number} sequence The position in the send order. The phone's clock can move backwards.
 * @property {'clockEvent' | 'caseNote'} type
 * @property {'waiting' | 'rejected' | 'sent'} status
 * @property {object} payload The request body.
 * @property {string} enqueuedAt
 * @property {string} [participantName] Identifies the entry to the user after its shift has left the cache.
 * @property {{ status: number, code: string, details: object }} [rejection] Set while `status` is 'rejected'.
 * @property {boolean} [needsReview] Set on a sent clock event.
 * @property {string | null} [reviewReason] Set on a sent clock event.
 */

/** Persists the queue of `userId` with one storage key for each entry, so no write can overwrite another entry. */
export function createQueueStorage({ storage, crashReporter, userId }) {
  const keyPrefix = `queue/${userId}/`;

  /** Returns null for an unreadable entry, which stays in storage and does not block the others. */
  function parseEntry(json) {
    try {
      const { formatVersion, ...entry } = JSON.parse(json);
      if (formatVersion !== FORMAT_VERSION) {
        throw new Error(`Queue entry has formatVersion=${formatVersion}, expected ${FORMAT_VERSION}`);
      }
      return entry;
    } catch (error) {
      crashReporter.recordError(error, 'parseQueueEntry');
      return null;
    }
  }

  return {
    /** @returns {Promise<QueueEntry[]>} The entries in send order. */
    async loadEntries() {
      const items = await storage.multiGet(await listStorageKeys(storage, keyPrefix));
      const entries = items.map(([, json]) => parseEntry(json)).filter(Boolean);
      return entries.sort((first, second) => first.sequence - second.sequence);
    },
    saveEntry: (entry) =>
      storage.setItem(keyPrefix + entry.id, JSON.stringify({ formatVersion: FORMAT_VERSION, ...entry })),
    deleteEntry: (entryId) => storage.removeItem(keyPrefix + entryId),
  };
}

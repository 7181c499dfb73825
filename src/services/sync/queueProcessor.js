const INITIAL_RETRY_DELAY_MS = 2000;
const MAX_RETRY_DELAY_MS = 60_000;

/**
 * Sends the entries that `getNextEntry()` returns, one at a time, between `start()` and `stop()`.
 *
 * A refusal by the API passes the entry to `rejectEntry`, except a 401, which stops the processor. Any other
 * failure holds back the later entries and is retried with exponential backoff and no count limit.
 */
export function createQueueProcessor({ getNextEntry, sendEntry, rejectEntry }) {
  let isStarted = false;
  let isSending = false;
  let retryTimer;
  let retryDelayMs = INITIAL_RETRY_DELAY_MS;

  /** Returns whether the next entry may be sent. */
  async function attemptEntry(entryId) {
    try {
      await sendEntry(entryId);
    } catch (error) {
      if (error.kind !== 'refusal' || error.isRetryable) {
        return false;
      }
      if (error.status === 401) {
        isStarted = false;
        return false;
      }
      await rejectEntry(entryId, error);
    }
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    return true;
  }

  async function sendWaitingEntries() {
    if (isSending) {
      return;
    }
    isSending = true;
    let canContinue = true;
    while (canContinue && isStarted && getNextEntry()) {
      canContinue = await attemptEntry(getNextEntry().id);
    }
    isSending = false;

    if (isStarted && getNextEntry()) {
      retryTimer = setTimeout(sendWaitingEntries, retryDelayMs);
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
    }
  }

  function flushEntries() {
    clearTimeout(retryTimer);
    retryDelayMs = INITIAL_RETRY_DELAY_MS;
    sendWaitingEntries();
  }

  return {
    /** Sends now instead of at the end of the backoff delay. */
    flush: flushEntries,
    start() {
      isStarted = true;
      flushEntries();
    },
    stop() {
      isStarted = false;
      clearTimeout(retryTimer);
    },
  };
}

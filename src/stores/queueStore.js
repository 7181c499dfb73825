import { millisecondsInHour } from 'date-fns/constants';
import { createStore } from 'zustand/vanilla';

import { createCaseNote } from '../services/api/caseNotes';
import { createClockEvent } from '../services/api/clockEvents';
import { zClockEventRequest } from '../services/api/generated/schemas';
import { createQueueProcessor } from '../services/sync/queueProcessor';
import { createQueueStorage } from '../services/sync/queueStorage';
import { findEffectiveClockEntry } from '../utils/queueEntries';

// The server times an `online` event by its own clock. A first attempt that is delayed for longer than this,
// by earlier entries or by the app's suspension, is sent as `queued` so that the time of the tap counts.
const MAX_ONLINE_DELAY_MS = 10_000;

// A sent clock event outlives its shift's clock window, so that no stale cache or late response can undo it.
const SENT_ENTRY_RETENTION_MS = 48 * millisecondsInHour;

/**
 * Holds the clock events and new case notes of `userId` from the tap until the server has stored them.
 * An entry is persisted before it appears in `entries`. Nothing is sent before `startSending`.
 */
export function createQueueStore({ services, userId }) {
  const { httpClient, storage, clock, createId, location, crashReporter } = services;
  const queueStorage = createQueueStorage({ storage, crashReporter, userId });

  return createStore((set, get) => {
    // Holds a promise for each clock event that was enqueued since the app started and not yet attempted.
    const positionUpdates = new Map();
    const positionResolvers = [];
    let lastOperation = Promise.resolve();
    let sendListeners;

    const findEntry = (entryId) => get().entries.find(({ id }) => id === entryId);
    const getAgeMs = (entry) => clock.getCurrentTime() - Date.parse(entry.enqueuedAt);
    // The stored entry is then out of date, which at worst repeats a request that the server ignores.
    const reportWriteFailure = (error) => crashReporter.recordError(error, 'updateQueueEntry');

    /** Runs `operation` after the earlier ones have settled, so entries keep the order of the taps. */
    function runSerially(operation) {
      lastOperation = lastOperation.then(operation, operation);
      return lastOperation;
    }

    async function ensureLoaded() {
      if (get().loadStatus === 'loaded') {
        return;
      }
      try {
        set({ entries: await queueStorage.loadEntries(), loadStatus: 'loaded' });
      } catch (error) {
        set({ loadStatus: 'failed' });
        throw error;
      }
      removeExpiredEntries();
      processor.flush();
    }

    function removeExpiredEntries() {
      for (const entry of get().entries) {
        if (entry.status === 'sent' && !entry.needsReview && getAgeMs(entry) > SENT_ENTRY_RETENTION_MS) {
          removeEntry(entry.id).catch(reportWriteFailure);
        }
      }
    }

    async function appendEntry(fields) {
      const sequence = Math.max(0, ...get().entries.map((entry) => entry.sequence)) + 1;
      const entry = { ...fields, id: fields.payload.id, sequence, status: 'waiting' };
      await queueStorage.saveEntry(entry);
      set(({ entries }) => ({ entries: [...entries.filter(({ id }) => id !== entry.id), entry] }));
      if (entry.type === 'clockEvent') {
        positionUpdates.set(entry.id, addPosition(entry.payload));
      }
      processor.flush();
    }

    function setEntryFields(entryId, fields) {
      set(({ entries }) => ({
        entries: entries.map((entry) => (entry.id === entryId ? { ...entry, ...fields } : entry)),
      }));
    }

    function updateEntry(entryId, fields) {
      setEntryFields(entryId, fields);
      return queueStorage.saveEntry(findEntry(entryId)).catch(reportWriteFailure);
    }

    function removeFromState(entryId) {
      set(({ entries }) => ({ entries: entries.filter(({ id }) => id !== entryId) }));
    }

    async function removeEntry(entryId) {
      await queueStorage.deleteEntry(entryId);
      removeFromState(entryId);
    }

    async function addPosition(payload) {
      const position = await new Promise((resolve) => {
        positionResolvers.push(resolve);
        location.getCurrentPosition().then(resolve);
      });
      // The server refuses the whole event, on Retry too, for a value such as iOS's accuracy of -1.
      if (position && zClockEventRequest.partial().safeParse(position).success) {
        await updateEntry(payload.id, { payload: { ...payload, ...position } });
      }
    }

    async function sendClockEvent(entryId) {
      await positionUpdates.get(entryId);
      const isFirstAttempt = positionUpdates.delete(entryId);
      const entry = findEntry(entryId);
      // A negative age means that the phone's clock was set back, so the delay is unknown.
      const isImmediate = isFirstAttempt && Math.abs(getAgeMs(entry)) <= MAX_ONLINE_DELAY_MS;
      const source = isImmediate ? 'online' : 'queued';
      const clockEvent = await createClockEvent(httpClient, { ...entry.payload, source });

      // The entry stays on the phone after sign-out, so it keeps only what the screens still show.
      const { id, shiftId, kind, deviceTime } = entry.payload;
      await updateEntry(entryId, {
        status: 'sent',
        needsReview: clockEvent.needsReview,
        reviewReason: clockEvent.reviewReason,
        payload: { id, shiftId, kind, deviceTime },
        participantName: clockEvent.needsReview ? entry.participantName : undefined,
      });
      sendListeners.onClockEventSent(clockEvent);
    }

    async function sendCaseNote(entryId) {
      const caseNote = await createCaseNote(httpClient, findEntry(entryId).payload);
      setEntryFields(entryId, { status: 'sent' });
      await queueStorage.deleteEntry(entryId).catch(reportWriteFailure);
      sendListeners.onCaseNoteSent(caseNote).then(() => removeFromState(entryId));
    }

    const processor = createQueueProcessor({
      getNextEntry: () => get().entries.find(({ status }) => status === 'waiting'),
      sendEntry: (entryId) =>
        findEntry(entryId).type === 'clockEvent' ? sendClockEvent(entryId) : sendCaseNote(entryId),
      rejectEntry: (entryId, { status, code, details }) =>
        updateEntry(entryId, { status: 'rejected', rejection: { status, code, details } }),
    });

    return {
      /** @type {import('../services/sync/queueStorage').QueueEntry[]} */
      entries: [],
      /** @type {'loading' | 'loaded' | 'failed'} */
      loadStatus: 'loading',

      /** Never rejects: a failure sets `loadStatus`. */
      loadEntries: () =>
        runSerially(ensureLoaded).catch((error) => crashReporter.recordError(error, 'loadQueue')),

      /** Resolves once the event is persisted, and rejects if it is not. A repeated tap adds nothing. */
      enqueueClockEvent({ shiftId, kind }, { participantName }) {
        const deviceTime = clock.getCurrentTime().toISOString();
        return runSerially(async () => {
          await ensureLoaded();
          if (findEffectiveClockEntry(get().entries, shiftId, kind)) {
            return;
          }
          const payload = { id: createId(), shiftId, kind, deviceTime };
          await appendEntry({ type: 'clockEvent', payload, participantName, enqueuedAt: deviceTime });
        });
      },

      /** Resolves once the note is persisted, and rejects if it is not. */
      enqueueCaseNote(payload, { participantName }) {
        const enqueuedAt = clock.getCurrentTime().toISOString();
        return runSerially(async () => {
          await ensureLoaded();
          await appendEntry({ type: 'caseNote', payload, participantName, enqueuedAt });
        });
      },

      async retryEntry(entryId) {
        if (findEntry(entryId)?.status === 'rejected') {
          await updateEntry(entryId, { status: 'waiting', rejection: undefined });
        }
        processor.flush();
      },

      /** Removes a rejected or sent entry. A waiting entry is kept, because it may be in flight. */
      async discardEntry(entryId) {
        if (findEntry(entryId)?.status !== 'waiting') {
          await removeEntry(entryId);
        }
      },

      /**
       * Each listener receives the server's record. A sent case note stays in `entries` until the promise of
       * `onCaseNoteSent` resolves, so a list can show it until its refetch has finished.
       *
       * @param {{ onClockEventSent: Function, onCaseNoteSent: (caseNote: object) => Promise<void> }} listeners
       */
      startSending(listeners) {
        sendListeners = listeners;
        processor.start();
        get().loadEntries();
      },
      stopSending: processor.stop,

      /** Lets each clock event that is waiting for its position be sent without one. */
      cancelPositionWaits() {
        positionResolvers.splice(0).forEach((resolve) => resolve(null));
      },

      /** Sends now. It also repeats a failed load, because stored entries cannot be sent without one. */
      flushEntries() {
        processor.flush();
        get().loadEntries();
      },
    };
  });
}

import * as fc from 'fast-check';

import { buildShift } from '../../../jest/builders/shifts';
import { createQueueHarness } from '../../../jest/queueHarness';

const MAX_STEP_COUNT = 24;
const SHIFTS = Array.from({ length: MAX_STEP_COUNT / 2 }, () => buildShift());
const DRAIN_TIMEOUT_MS = 120_000;

function refuseQueueRoutes(server, refusal) {
  server.refuse('POST /clock-events', refusal);
  server.refuse('POST /case-notes', refusal);
}

const NETWORK_CONDITIONS = {
  healthy() {},
  offline: ({ server }) => server.setOffline(true),
  slow: ({ server }) => server.setDelay(3000),
  timeout: ({ server }) => server.setDelay(60_000),
  lostResponse: ({ server }) => server.loseNextResponse(),
  unauthorised: ({ server }) => refuseQueueRoutes(server, { status: 401, code: 'unauthenticated' }),
  serverError: ({ server }) => refuseQueueRoutes(server, { status: 500, code: 'internal_error' }),
  captivePortal: ({ setProxyStatus }) => setProxyStatus(200),
};

function setNetworkCondition(harness, conditionName) {
  harness.server.setOffline(false);
  harness.server.setDelay(0);
  harness.server.stopRefusing();
  harness.setProxyStatus(null);
  NETWORK_CONDITIONS[conditionName](harness);
}

const stepArbitrary = fc.oneof(
  { weight: 4, arbitrary: fc.constant({ type: 'tapClockButton' }) },
  { weight: 2, arbitrary: fc.constant({ type: 'saveNote' }) },
  { weight: 2, arbitrary: fc.constant({ type: 'restart' }) },
  { weight: 1, arbitrary: fc.constant({ type: 'failNextWrite' }) },
  {
    weight: 4,
    arbitrary: fc
      .constantFrom(0, 1000, 6000, 20_000)
      .map((durationMs) => ({ type: 'advanceTime', durationMs })),
  },
  {
    weight: 4,
    arbitrary: fc
      .constantFrom(...Object.keys(NETWORK_CONDITIONS))
      .map((name) => ({ type: 'setNetwork', name })),
  },
);

/** Returns an array that receives each clock event and case note at the moment that the server stores it. */
function recordInsertions(server) {
  const insertions = [];
  for (const collectionName of ['clockEvents', 'caseNotes']) {
    const records = server.getRecords(collectionName);
    records.push = (record) => {
      insertions.push(record);
      return Array.prototype.push.call(records, record);
    };
  }
  return insertions;
}

/** Runs `steps` and returns the taps that the queue accepted. */
async function runSteps(harness, steps) {
  const { storage } = harness.services;
  const { setItem } = storage;
  const acceptedTaps = [];
  const recordIfAccepted = (promise, tap) =>
    promise.then(
      () => acceptedTaps.push(tap),
      () => {},
    );
  let queue = harness.startApp();

  for (const [stepIndex, step] of steps.entries()) {
    if (step.type === 'tapClockButton') {
      const clockTapCount = acceptedTaps.filter((tap) => tap.kind).length;
      const shift = SHIFTS[Math.floor(clockTapCount / 2)];
      const kind = clockTapCount % 2 === 0 ? 'in' : 'out';
      const tap = { shiftId: shift.id, kind, deviceTime: new Date().toISOString() };
      await recordIfAccepted(queue.tapClockButton(shift, kind), tap);
    } else if (step.type === 'saveNote') {
      const body = `Note ${stepIndex}`;
      await recordIfAccepted(queue.saveNote(SHIFTS[0], body), { body });
    } else if (step.type === 'restart') {
      queue = harness.startApp();
    } else if (step.type === 'failNextWrite') {
      storage.setItem = async () => {
        storage.setItem = setItem;
        throw new Error('disk full');
      };
    } else if (step.type === 'advanceTime') {
      await jest.advanceTimersByTimeAsync(step.durationMs);
    } else {
      setNetworkCondition(harness, step.name);
    }
  }
  return { acceptedTaps, queue };
}

test('every accepted tap reaches the server once and in order', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 1, maxLength: MAX_STEP_COUNT, size: 'max' });

  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const harness = createQueueHarness({ shifts: SHIFTS });
      const insertions = recordInsertions(harness.server);

      const { acceptedTaps, queue } = await runSteps(harness, steps);
      setNetworkCondition(harness, 'healthy');
      // Only a 401 needs the user, who signs in again. The retry timer must recover from everything else.
      const finalQueue = steps.some(({ name }) => name === 'unauthorised') ? harness.startApp() : queue;
      await jest.advanceTimersByTimeAsync(DRAIN_TIMEOUT_MS);

      expect(insertions).toMatchObject(acceptedTaps);
      expect(finalQueue.listUnsentEntries()).toEqual([]);
    }),
    { seed: 20270308, numRuns: 500 },
  );
});

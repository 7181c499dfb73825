import { randomUUID } from 'node:crypto';

import { defineScreenshots } from '../support/catalogue';
import { openTab, toInstant } from '../support/fixtures';
import { getExactButton, openFeaturedShift } from '../support/workerPages';

const LONG_PARTICIPANT = {
  name: 'Anastasia Wilhelmina Featherstonehaugh-Papadopoulos-Nguyen',
  address: 'Unit 1204, Building C, 188 Old Northern Road, Baulkham Hills North',
};

/** Rosters a week around Wednesday 10 March, with Monday's shift completed, and returns its records. */
async function arrangeWeek({ organisation, account: worker, clock }, participantFields) {
  await clock.setTime('2027-03-08 08:00');
  const oliver = await organisation.addParticipant({
    supportSummary:
      'Uses a picture board. Give ten minutes’ notice before leaving the house. Swims on Wednesdays.',
    safetyAlerts: 'Peanut allergy: EpiPen is in the kitchen’s top drawer.',
    ...participantFields,
  });
  const grace = await organisation.addParticipant({
    name: 'Grace Okafor',
    address: '8 Wattle Ave, Ashfield',
  });
  const addShift = (participant, start, end) =>
    organisation.addShift({ participant, worker, start: `2027-03-${start}`, end: `2027-03-${end}` });
  const addClockEvent = ({ id: shiftId }, kind, time) =>
    worker.api.post('/clock-events', {
      id: randomUUID(),
      shiftId,
      kind,
      source: 'queued',
      deviceTime: toInstant(`2027-03-${time}`),
    });

  const mondayShift = await addShift(oliver, '08 09:00', '08 13:00');
  const overnightShift = await addShift(grace, '09 22:00', '10 06:00');
  const shift = await addShift(oliver, '10 09:00', '10 13:00');
  await addShift(grace, '11 14:00', '11 18:00');
  await addShift(oliver, '13 09:00', '13 13:00');
  await addShift(grace, '13 15:00', '13 18:30');
  await clock.setTime('2027-03-08 13:05');
  await addClockEvent(mondayShift, 'in', '08 08:57');
  await addClockEvent(mondayShift, 'out', '08 13:04');
  await worker.api.post('/case-notes', {
    id: randomUUID(),
    participantId: oliver.id,
    category: 'milestone',
    body: 'Ordered his own lunch at the café with the picture board, without prompting.',
  });
  await clock.setTime('2027-03-10 08:52');
  await addClockEvent(overnightShift, 'in', '09 21:58');
  return { shift, overnightShift, addClockEvent };
}

async function arrangeNextShift(context, participantFields) {
  const week = await arrangeWeek(context, participantFields);
  await week.addClockEvent(week.overnightShift, 'out', '10 06:02');
  return week;
}

async function arrangeCurrentShift(context) {
  const week = await arrangeNextShift(context);
  await context.clock.setTime('2027-03-10 11:36');
  await week.addClockEvent(week.shift, 'in', '10 08:54');
}

async function arrangeBackToBackShifts(context) {
  const { organisation, account: worker } = context;
  await arrangeCurrentShift(context);
  const participant = await organisation.addParticipant({ name: 'Ruby Nguyen' });
  await organisation.addShift({ participant, worker, start: '2027-03-10 13:00', end: '2027-03-10 15:00' });
}

function waitForHome({ page }) {
  return page.getByText('Next 14 days').waitFor();
}

async function grantLocation({ page }) {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: -33.91, longitude: 151.155 });
  await page.reload();
  await waitForHome({ page });
}

async function openShift({ page }) {
  await openFeaturedShift(page);
  await page.getByText('Support summary').waitFor();
}

async function clockInOffline({ page }) {
  await waitForHome({ page });
  await page.context().setOffline(true);
  await getExactButton(page, 'Clock in').click();
  await page.getByText('waiting to send').waitFor();
}

async function clockInWithRefusal({ page }) {
  const json = { code: 'outside_clock_in_window', message: 'Refusal arranged by the catalogue', details: {} };
  await page.route('**/clock-events', (route) => route.fulfill({ status: 409, json }));
  await getExactButton(page, 'Clock in').click();
  await page.getByText('couldn’t be recorded').waitFor();
}

async function openUnsentItems({ page }) {
  await openTab(page, 'More');
  await page.getByRole('button', { name: /^Unsent items/ }).click();
}

function cancelShift({ organisation, arranged }) {
  return organisation.coordinator.api.post(`/shifts/${arranged.shift.id}/cancel`, {});
}

function deleteShift({ organisation, arranged }) {
  return organisation.coordinator.api.delete(`/shifts/${arranged.shift.id}`);
}

const pressButton =
  (name) =>
  ({ page }) =>
    page.getByRole('button', { name }).click();
const waitForText =
  (text) =>
  ({ page }) =>
    page.getByText(text).waitFor();
const setTime =
  (localDateTime) =>
  ({ clock }) =>
    clock.setTime(localDateTime);
const restoreConnection = ({ page }) => page.context().setOffline(false);

/** Builds a catalogue entry that runs `steps` in order, as the worker of a new organisation. */
function buildEntry(name, steps, options) {
  async function runSteps(context) {
    for (const runStep of steps) {
      await runStep(context);
    }
  }
  return { name, user: 'worker', isEmpty: true, arrange: arrangeNextShift, open: runSteps, ...options };
}

const arrangeLongName = (context) => arrangeNextShift(context, LONG_PARTICIPANT);

defineScreenshots([
  buildEntry('home', [grantLocation]),
  buildEntry('home-offline-on-shift', [clockInOffline, setTime('2027-03-10 11:36')]),
  buildEntry('home-before-window', [waitForHome, setTime('2027-03-10 08:30')]),
  buildEntry('home-earlier-shift-open', [grantLocation], { arrange: arrangeWeek }),
  buildEntry('home-clocked-out', [grantLocation, setTime('2027-03-10 13:03'), pressButton('Clock out')], {
    arrange: arrangeCurrentShift,
  }),
  buildEntry('home-back-to-back', [grantLocation, setTime('2027-03-10 12:58'), pressButton('Clock out')], {
    arrange: arrangeBackToBackShifts,
  }),
  buildEntry('home-no-clock-out', [grantLocation, setTime('2027-03-11 14:12')], {
    arrange: arrangeCurrentShift,
  }),
  buildEntry('home-clock-in-refused', [clockInWithRefusal]),
  buildEntry('home-sent-for-review', [
    clockInOffline,
    cancelShift,
    restoreConnection,
    waitForText('sent for review'),
  ]),
  buildEntry('home-long-name', [grantLocation], { arrange: arrangeLongName }),
  buildEntry('home-empty', [waitForText('No shifts rostered yet')], { arrange: undefined }),
  buildEntry('home-loading', [waitForText('Good morning')], { arrange: undefined, loading: '/shifts' }),
  buildEntry('home-failed', [waitForText('Retry')], { arrange: undefined, failing: '/shifts' }),
  buildEntry('shift', [openShift, setTime('2027-03-10 08:30')]),
  buildEntry('shift-offline-on-shift', [openShift], { arrange: arrangeCurrentShift, isOffline: true }),
  buildEntry('shift-completed', [pressButton('Monday 8 March'), waitForText('Support summary')]),
  buildEntry('shift-missed', [openShift, setTime('2027-03-10 13:30')]),
  buildEntry('shift-cancelled', [openShift, cancelShift, waitForText('You don’t need to attend.')]),
  buildEntry('shift-removed', [
    openShift,
    deleteShift,
    waitForText('This shift is no longer on your roster'),
  ]),
  buildEntry('shift-long-name', [openShift], { arrange: arrangeLongName }),
  buildEntry('day-with-two-shifts', [pressButton('Saturday 13 March: 2 shifts')]),
  buildEntry('unsent-waiting', [clockInOffline, openUnsentItems]),
  buildEntry('unsent-rejected', [clockInWithRefusal, openUnsentItems]),
  buildEntry('unsent-discard', [clockInWithRefusal, openUnsentItems, pressButton('Discard')]),
  buildEntry('unsent-empty', [openUnsentItems], { arrange: undefined }),
]);

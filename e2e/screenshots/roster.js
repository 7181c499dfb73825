import { defineScreenshots } from '../support/catalogue';
import { toInstant } from '../support/fixtures';
import { pickDate, pickTime, selectOption } from '../support/formActions';

const LONG_WORKER_NAME = 'Alexandria Konstantina Papadopoulos-Featherstonehaugh Junior';
const LONG_PARTICIPANT_NAME = 'Bartholomew Maximilian Wickramasinghe-Cholmondeley the Third';

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function waitForText(page, text) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

function scrollToText(page, text) {
  return page.getByText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

/** Adds a weekly Wednesday shift, and a one-off shift on the same day, for people with 60-character names. */
async function addLongNameShifts({ organisation }) {
  const worker = await organisation.addWorker({ name: LONG_WORKER_NAME });
  const participant = await organisation.addParticipant({ name: LONG_PARTICIPANT_NAME });
  await organisation.addShift({ participant, worker, start: '2027-03-10 15:00', end: '2027-03-10 18:00' });
  await organisation.coordinator.api.post('/shift-series', {
    participantId: participant.id,
    workerId: worker.id,
    address: participant.address,
    start: toInstant('2027-03-10 10:00'),
    end: toInstant('2027-03-10 13:00'),
    intervalWeeks: 1,
    weekdays: [3],
    untilDate: '2027-04-07',
  });
}

/** Lets the server handle the request, while the app sees a network error. */
async function dropResponse(route) {
  await route.fetch();
  await route.abort();
}

async function addOneShift({ organisation }) {
  const worker = await organisation.addWorker();
  const participant = await organisation.addParticipant();
  return organisation.addShift({ participant, worker, start: '2027-03-12 09:00', end: '2027-03-12 13:00' });
}

async function openDayList(page) {
  await pressButton(page, 'Wednesday 10 March: 10:00');
}

async function openSeriesShift(page) {
  await openDayList(page);
  await pressButton(page, '10:00 – 13:00');
  await waitForText(page, 'Edit shift');
}

async function saveSeriesChange(page) {
  await openSeriesShift(page);
  await pickTime(page, 'End', '14:00');
  await pressButton(page, 'Save shift');
  await pressButton(page, 'This and following');
}

function openScheduledShift(page) {
  return pressButton(page, /scheduled$/);
}

async function openClashingShift(page) {
  await pressButton(page, 'Create shift');
  await selectOption(page, 'Participant', LONG_PARTICIPANT_NAME);
  await selectOption(page, 'Worker', LONG_WORKER_NAME);
}

const demo = { user: 'coordinator' };
const oneShift = { user: 'coordinator', isEmpty: true, arrange: addOneShift };
const longNames = { user: 'coordinator', isEmpty: true, arrange: addLongNameShifts };

defineScreenshots([
  { name: 'by-worker', ...demo, open: ({ page }) => waitForText(page, 'Aisha Khan') },
  {
    name: 'by-participant',
    ...demo,
    async open({ page }) {
      await page.getByRole('radio', { name: 'By participant' }).click();
      await pressButton(page, 'Next week');
      await page.getByRole('button', { name: 'Monday 15 March' }).first().waitFor();
    },
  },
  {
    name: 'filtered',
    ...demo,
    open: ({ page }) => page.getByRole('checkbox', { name: /Needs cover \d/ }).click(),
  },
  {
    name: 'search',
    ...demo,
    async open({ page }) {
      await pressButton(page, 'Search');
      await page.getByRole('searchbox').fill('mia');
      await waitForText(page, 'Mia Rossi');
    },
  },
  { name: 'loading', ...demo, loading: '/shifts', open: ({ page }) => page.getByLabel('Loading').waitFor() },
  { name: 'failed-load', ...demo, failing: '/shifts', open: ({ page }) => waitForText(page, 'Retry') },
  { name: 'offline', ...demo, isOffline: true, open: ({ page }) => waitForText(page, 'Aisha Khan') },
  { name: 'empty', ...demo, isEmpty: true, open: ({ page }) => waitForText(page, 'No shifts rostered yet') },
  { name: 'day-list', ...longNames, open: ({ page }) => openDayList(page) },
  {
    name: 'editor-conflict',
    ...demo,
    async open({ page }) {
      await pressButton(page, 'Create shift');
      await selectOption(page, 'Participant', 'Grace Okafor');
      await selectOption(page, 'Worker', 'Mia Rossi');
      await waitForText(page, 'already has a shift');
    },
  },
  {
    name: 'editor-picker',
    ...demo,
    async open({ page }) {
      await pressButton(page, 'Create shift');
      await pressButton(page, 'Participant, ');
    },
  },
  {
    name: 'editor-invalid',
    ...demo,
    isEmpty: true,
    async open({ page }) {
      await pressButton(page, 'Create shift');
      await pressButton(page, 'Save shift');
      await scrollToText(page, 'Choose a participant.');
    },
  },
  {
    name: 'editor-overnight-offline',
    ...demo,
    isOffline: true,
    async open({ page }) {
      await pressButton(page, 'Create shift');
      await pickDate(page, 'Date', '2027-04-03');
      await pickTime(page, 'Start', '22:00');
      await pickTime(page, 'End', '06:00');
    },
  },
  {
    name: 'editor-series-preview',
    ...longNames,
    async open({ page }) {
      await openClashingShift(page);
      await page.getByRole('radio', { name: 'Weekly' }).click();
      await scrollToText(page, 'will be created');
    },
  },
  {
    name: 'editor-discard',
    ...longNames,
    async open({ page }) {
      await openClashingShift(page);
      await pressButton(page, 'Close');
    },
  },
  {
    name: 'editor-needs-cover',
    ...demo,
    async open({ page }) {
      await pressButton(page, /^No worker[^;]*needs cover$/);
      await waitForText(page, 'Find cover');
    },
  },
  {
    name: 'editor-other-address',
    ...longNames,
    async open({ page }) {
      await openSeriesShift(page);
      await page.getByLabel('Address').fill('Ashfield Aquatic Centre');
      await scrollToText(page, 'Paste them');
    },
  },
  {
    name: 'editor-series-scope',
    ...longNames,
    async open({ page }) {
      await openSeriesShift(page);
      await pickTime(page, 'End', '14:00');
      await pressButton(page, 'Save shift');
      await waitForText(page, 'Change which shifts?');
    },
  },
  {
    name: 'editor-failed-save',
    ...longNames,
    failing: '/shift-series',
    async open({ page }) {
      await saveSeriesChange(page);
      await waitForText(page, 'Not saved');
    },
  },
  {
    name: 'editor-cancel',
    ...longNames,
    async open({ page }) {
      await openSeriesShift(page);
      await pressButton(page, 'Cancel shift');
      await page.getByRole('radio', { name: 'Participant' }).click();
    },
  },
  {
    name: 'editor-delete',
    ...longNames,
    async open({ page }) {
      await openSeriesShift(page);
      await pressButton(page, 'Delete shift');
    },
  },
  {
    name: 'editor-extend',
    ...longNames,
    async open({ page }) {
      await openSeriesShift(page);
      await pressButton(page, 'Extend');
    },
  },
  {
    name: 'editor-read-only',
    ...demo,
    async open({ page }) {
      await pressButton(page, /^[^;]*completed$/);
      await waitForText(page, 'View timesheet');
    },
  },
  {
    name: 'editor-stale',
    ...oneShift,
    async open({ page, account, arranged: { id, version } }) {
      await openScheduledShift(page);
      await pickTime(page, 'End', '14:00');
      await account.api.patch(`/shifts/${id}`, { version, notes: 'Gate code 1234' });
      await waitForText(page, 'Load latest');
    },
  },
  {
    name: 'editor-cant-attend',
    ...oneShift,
    async open({ page }) {
      await openScheduledShift(page);
      await pressButton(page, 'Can’t attend');
    },
  },
  {
    name: 'editor-cancelled',
    ...oneShift,
    async open({ page, account, arranged: shift }) {
      await account.api.post(`/shifts/${shift.id}/cancel`, { requestedBy: 'participant' });
      await pressButton(page, /cancelled$/);
      await waitForText(page, 'Notice given');
    },
  },
  {
    name: 'editor-loading',
    ...oneShift,
    loading: '/shifts/',
    open: ({ page }) => openScheduledShift(page),
  },
  {
    name: 'editor-saving',
    ...longNames,
    loading: '/shift-series',
    open: ({ page }) => saveSeriesChange(page),
  },
  {
    name: 'editor-already-created',
    ...oneShift,
    async open({ page }) {
      await pressButton(page, 'Create shift');
      await selectOption(page, 'Participant', 'Oliver Tran');
      await page.route('**/shifts', dropResponse, { times: 1 });
      await pressButton(page, 'Save shift');
      await waitForText(page, 'Retry');
      await pickTime(page, 'End', '14:00');
      await pressButton(page, 'Save shift');
      await waitForText(page, 'An earlier try was saved');
    },
  },
  {
    name: 'saved',
    ...oneShift,
    async open({ page }) {
      await openScheduledShift(page);
      await pickTime(page, 'End', '14:00');
      await pressButton(page, 'Save shift');
      await waitForText(page, 'Shift saved');
    },
  },
]);

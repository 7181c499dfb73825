import { defineScreenshots } from '../support/catalogue';
import { openTab } from '../support/fixtures';
import { pickTime, selectOption } from '../support/formActions';
import { clockShift } from '../support/timesheets';

const LONG_NAME = 'Anastasia Wilhelmina Featherstonehaugh-Papadopoulos-Nguyen';

/** Returns an `open` function that selects the tab, presses each button, and waits for the data. */
function buildOpener(tabLabel, ...buttonNames) {
  return async ({ page }) => {
    await openTab(page, tabLabel);
    for (const name of buttonNames) {
      await page.getByRole('button', { name }).first().click();
    }
    await page.getByRole('progressbar', { name: 'Loading' }).first().waitFor({ state: 'hidden' });
  };
}

function describeCoordinatorState(name, ...buttonNames) {
  return { name, user: 'coordinator', open: buildOpener('Timesheets', ...buttonNames) };
}

function describeWorkerState(name, ...buttonNames) {
  return { name, user: 'Mia Rossi', open: buildOpener('Hours', ...buttonNames) };
}

async function filterByWorker({ page }) {
  await openTab(page, 'Timesheets');
  await selectOption(page, 'Worker', 'Priya Sharma');
  await page.getByText('Ready to approve').waitFor();
}

async function addOvernightEntry({ organisation, clock }) {
  const worker = await organisation.addWorker({ name: LONG_NAME });
  const participant = await organisation.addParticipant({ name: LONG_NAME });
  const shift = await organisation.addShift({
    participant,
    worker,
    start: '2027-04-03 22:00',
    end: '2027-04-04 06:00',
  });
  await clockShift(clock, worker, shift, { in: '2027-04-03 21:50', out: '2027-04-04 07:25' });
}

const LONG_NAME_OPTIONS = { isEmpty: true, arrange: addOvernightEntry };

defineScreenshots([
  describeCoordinatorState('list'),
  describeCoordinatorState('period', 'Period'),
  describeCoordinatorState('export', 'Export'),
  describeCoordinatorState('entry-off-site', 'Off-site'),
  describeCoordinatorState('entry-use-location', 'Off-site', 'Use as this'),
  describeCoordinatorState('entry-no-clock-out', 'No clock-out'),
  describeCoordinatorState('entry-overlap', 'Overlap'),
  describeCoordinatorState('entry-review', 'Clock time to review'),
  describeCoordinatorState('entry-request', 'Correction requested'),
  describeCoordinatorState('entry-decline', 'Correction requested', 'Decline'),
  describeCoordinatorState('correction', 'No clock-out', 'Correct times'),
  {
    name: 'correction-invalid',
    user: 'coordinator',
    async open({ page }) {
      await buildOpener('Timesheets', 'No clock-out', 'Correct times')({ page });
      await pickTime(page, 'Clock-out time', '08:00');
      await page.getByRole('button', { name: 'Save correction' }).click();
    },
  },
  describeWorkerState('hours'),
  describeWorkerState('hours-corrected', 'Corrected'),
  describeWorkerState('hours-kilometres', 'Not approved yet', 'Kilometres driven'),
  { name: 'list-one-worker', user: 'coordinator', open: filterByWorker },
  {
    name: 'cancellations',
    user: 'coordinator',
    async open({ page }) {
      await filterByWorker({ page });
      await page.getByRole('button', { name: 'short-notice cancellation' }).click();
      await page.getByText('Notice:').waitFor();
    },
  },
  { ...describeCoordinatorState('list-long-names'), ...LONG_NAME_OPTIONS },
  { ...describeCoordinatorState('entry-long-names', 'Variance'), ...LONG_NAME_OPTIONS },
  { ...describeCoordinatorState('list-offline'), isOffline: true },
  { ...describeCoordinatorState('entry-offline', 'Variance'), isOffline: true },
  { ...describeCoordinatorState('list-empty'), isEmpty: true },
  { ...describeCoordinatorState('list-failed'), failing: '/timesheets' },
  {
    name: 'list-loading',
    user: 'coordinator',
    loading: '/timesheets',
    open: ({ page }) => openTab(page, 'Timesheets'),
  },
  { ...describeWorkerState('hours-empty'), user: 'worker', isEmpty: true },
  { ...describeWorkerState('hours-offline'), isOffline: true },
  describeWorkerState('hours-request', 'Not approved yet', 'Ask for a correction'),
  { ...describeCoordinatorState('entry-failed', 'Variance'), failing: '/timesheets/' },
  { ...describeCoordinatorState('export-failed', 'Export', 'Payroll'), failing: '/timesheets/' },
  {
    name: 'approved',
    user: 'coordinator',
    ...LONG_NAME_OPTIONS,
    async open({ page }) {
      await buildOpener('Timesheets', 'Variance', /^Approve$/)({ page });
      await page.getByRole('button', { name: 'Undo' }).waitFor();
    },
  },
]);

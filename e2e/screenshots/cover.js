import { defineScreenshots } from '../support/catalogue';
import { openTab } from '../support/fixtures';

const LONG_WORKER_NAME = 'Anastasia Wilhelmina Featherstonehaugh-Papadopoulos-Nguyen';
const LONG_PARTICIPANT_NAME = 'Bartholomew Maximilian Wolfeschlegelstein-Ramachandran Junior';

function pressButton(page, name) {
  return page.getByRole('button', { name }).first().click();
}

async function openBoard({ page }) {
  await openTab(page, 'Cover');
  await page.getByRole('button', { name: 'See all workers' }).waitFor();
}

async function openCoverAlert({ page }) {
  await pressButton(page, 'Alerts');
  await pressButton(page, 'Cover needed');
}

async function addSickCall({ organisation }) {
  const participant = await organisation.addParticipant({ name: LONG_PARTICIPANT_NAME });
  const worker = await organisation.addWorker({ name: 'Tom Walsh' });
  const shift = await organisation.addShift({
    participant,
    worker,
    start: '2027-03-10 10:00',
    end: '2027-03-10 22:30',
  });
  await worker.api.post(`/shifts/${shift.id}/unavailable`, { reason: 'emergency' });
  return shift;
}

async function answerOffer({ organisation }, response) {
  const worker = await organisation.addWorker({ name: LONG_WORKER_NAME, phone: '0491 570 156' });
  const shift = await addSickCall({ organisation });
  const { items } = await organisation.coordinator.api.post(`/shifts/${shift.id}/offers`);
  await worker.api.post(`/offers/${items[0].id}/${response}`);
}

defineScreenshots(
  [
    { name: 'board', open: openBoard },
    {
      name: 'board-waiting',
      async open({ page }) {
        await openBoard({ page });
        await page.getByRole('button', { expanded: true }).click();
        await page.getByRole('button', { name: 'Samir Haddad', expanded: false }).click();
        await page.getByText('Waiting for').waitFor();
      },
    },
    {
      name: 'all-workers',
      async open({ page }) {
        await openBoard({ page });
        await pressButton(page, 'See all workers');
        await page.getByLabel('Search workers').fill('m');
      },
    },
    {
      name: 'assign',
      async open({ page }) {
        await openBoard({ page });
        await pressButton(page, 'See all workers');
        await page.getByLabel('Search workers').fill('Jack');
        await pressButton(page, 'Assign Jack Lee');
      },
    },
    {
      name: 'board-everyone-declined',
      isEmpty: true,
      arrange: (context) => answerOffer(context, 'decline'),
      open: openBoard,
    },
    { name: 'board-nobody-available', isEmpty: true, arrange: addSickCall, open: openBoard },
    {
      name: 'board-already-covered',
      isEmpty: true,
      arrange: (context) => answerOffer(context, 'accept'),
      async open({ page }) {
        await openCoverAlert({ page });
        await page.getByText('Covered by').waitFor();
      },
    },
    {
      name: 'board-empty',
      isEmpty: true,
      async open({ page }) {
        await openTab(page, 'Cover');
        await page.getByText('No shifts need cover').waitFor();
      },
    },
    { name: 'board-loading', loading: '/cover', open: ({ page }) => openTab(page, 'Cover') },
    {
      name: 'board-failed',
      failing: '/cover',
      async open({ page }) {
        await openTab(page, 'Cover');
        await page.getByRole('button', { name: 'Retry' }).waitFor();
      },
    },
    { name: 'board-offline', isOffline: true, open: openBoard },
    {
      name: 'offer-failed',
      async open({ page }) {
        await openBoard({ page });
        await page.route('**/shifts/*/offers', (route) => route.fulfill({ status: 500 }));
        await pressButton(page, 'Offer to available');
        await page.getByText('Offers not sent').waitFor();
      },
    },
  ].map((entry) => ({ user: 'coordinator', ...entry })),
);

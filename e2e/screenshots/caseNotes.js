import { defineScreenshots } from '../support/catalogue';
import { openParticipantList, openPerson } from '../support/peoplePages';

const NOTE_BODY = 'Chose two library books and carried them to the desk himself.';

async function openParticipant(page, name = 'Oliver Tran') {
  await openParticipantList(page);
  await openPerson(page, name);
  await page.getByText('Support summary').waitFor();
}

async function openNewNote({ page }) {
  await page.getByRole('button', { name: 'Next shift: Oliver Tran' }).click();
  await page.getByRole('button', { name: 'See all case notes' }).click();
  await page.getByText('Notes from each shift build up here.').waitFor();
  await page.getByRole('button', { name: 'Add case note' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill(NOTE_BODY);
}

const ROSTERED_WORKER = {
  user: 'worker',
  isEmpty: true,
  async arrange({ organisation, account: worker }) {
    const participant = await organisation.addParticipant();
    await organisation.addShift({ participant, worker, start: '2027-03-10 09:00', end: '2027-03-10 13:00' });
  },
};

defineScreenshots([
  { name: 'participant', user: 'coordinator', open: ({ page }) => openParticipant(page) },
  {
    name: 'timeline',
    user: 'coordinator',
    async open({ page }) {
      await openParticipant(page, 'Grace Okafor');
      await page.getByText('Planned the week').waitFor();
      await page.getByRole('searchbox', { name: 'Search notes' }).focus();
    },
  },
  {
    name: 'timeline-no-matches',
    user: 'coordinator',
    async open({ page }) {
      await openParticipant(page);
      await page.getByRole('searchbox', { name: 'Search notes' }).fill('trampoline');
      await page.getByRole('button', { name: 'Show everything' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'export',
    user: 'coordinator',
    async open({ page }) {
      await openParticipant(page);
      await page.getByRole('button', { name: 'Export case notes' }).click();
    },
  },
  {
    name: 'read-only',
    user: 'coordinator',
    async open({ page }) {
      await openParticipant(page);
      await page.getByRole('button', { name: 'Ordered his own lunch' }).click();
    },
  },
  { name: 'new', ...ROSTERED_WORKER, open: openNewNote },
  { name: 'new-offline', ...ROSTERED_WORKER, isOffline: true, open: openNewNote },
  {
    name: 'new-leaving',
    ...ROSTERED_WORKER,
    async open({ page }) {
      await openNewNote({ page });
      await page.getByRole('button', { name: 'Close' }).click();
    },
  },
  {
    name: 'edit',
    ...ROSTERED_WORKER,
    async open({ page }) {
      await openNewNote({ page });
      await page.getByRole('button', { name: 'Save note' }).click();
      await page.getByRole('button', { name: NOTE_BODY }).click();
      await page.getByRole('button', { name: 'Delete note' }).waitFor();
    },
  },
  {
    name: 'waiting-to-send',
    ...ROSTERED_WORKER,
    async open({ page }) {
      await openNewNote({ page });
      await page.context().setOffline(true);
      await page.getByRole('button', { name: 'Save note' }).click();
      await page.getByRole('button', { name: 'Waiting to send' }).waitFor();
    },
  },
]);

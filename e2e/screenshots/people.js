import { defineScreenshots } from '../support/catalogue';
import { openTab } from '../support/fixtures';
import { openParticipantList, openPerson } from '../support/peoplePages';

const LONG_NAME = 'Anastasia Wilhelmina Featherstonehaugh-Papadopoulos-Nguyen';

async function addPendingWorkers({ account }) {
  await account.api.post('/users', {
    name: LONG_NAME,
    email: 'anastasia.featherstonehaugh@example.org',
    role: 'worker',
    screeningExpiryDate: '2027-03-01',
  });
  await account.api.post('/users', {
    name: 'Ben Tuala',
    email: 'ben.tuala@example.org',
    role: 'worker',
  });
}

async function openUser(page, name) {
  await openTab(page, 'People');
  await openPerson(page, name);
  await page.getByRole('button', { name: 'Save changes' }).waitFor();
}

async function openParticipantEditor(page) {
  await openParticipantList(page);
  await openPerson(page, 'Oliver Tran');
  await page.getByRole('button', { name: 'Edit participant' }).click();
}

const entries = [
  { name: 'workers', open: ({ page }) => openTab(page, 'People') },
  { name: 'participants', open: ({ page }) => openParticipantList(page) },
  { name: 'workers-empty', isEmpty: true, open: ({ page }) => openTab(page, 'People') },
  {
    name: 'workers-long-name',
    isEmpty: true,
    arrange: addPendingWorkers,
    open: ({ page }) => openTab(page, 'People'),
  },
  { name: 'loading', loading: '/users', open: ({ page }) => openTab(page, 'People') },
  {
    name: 'failed-load',
    failing: '/users',
    async open({ page }) {
      await openTab(page, 'People');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'invite-workers',
    isEmpty: true,
    arrange: addPendingWorkers,
    async open({ page }) {
      await openTab(page, 'People');
      await page.getByRole('button', { name: 'Invite and activate' }).click();
    },
  },
  {
    name: 'invite-invalid',
    async open({ page }) {
      await openTab(page, 'People');
      await page.getByRole('button', { name: 'Invite worker' }).click();
      await page.getByRole('button', { name: 'Send invite' }).click();
    },
  },
  { name: 'worker', open: ({ page }) => openUser(page, 'Mia Rossi') },
  {
    name: 'worker-pending-offline',
    isEmpty: true,
    isOffline: true,
    arrange: addPendingWorkers,
    open: ({ page }) => openUser(page, LONG_NAME),
  },
  {
    name: 'worker-deactivation',
    async open({ page }) {
      await openUser(page, 'Mia Rossi');
      await page.getByRole('button', { name: 'Deactivate' }).click();
    },
  },
  { name: 'participant-editor', open: ({ page }) => openParticipantEditor(page) },
  {
    name: 'participant-editor-end',
    async open({ page }) {
      await openParticipantEditor(page);
      await page.getByRole('button', { name: 'Deactivate' }).scrollIntoViewIfNeeded();
    },
  },
  { name: 'participants-empty', isEmpty: true, open: ({ page }) => openParticipantList(page) },
  {
    name: 'no-matches',
    async open({ page }) {
      await openTab(page, 'People');
      await page.getByLabel('Search workers').fill('Quentin');
    },
  },
  { name: 'offline', isOffline: true, open: ({ page }) => openTab(page, 'People') },
];

defineScreenshots(entries.map((entry) => ({ user: 'coordinator', ...entry })));

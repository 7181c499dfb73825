import { defineScreenshots } from '../support/catalogue';
import { openTab } from '../support/fixtures';
import { pressButton } from '../support/formActions';
import { buildUniqueEmail, createOrganisation } from '../support/organisation';
import { enterCode, requestCodeOnScreen, signInOnScreen } from '../support/signIn';

const LONG_NAME = 'Anastasia Wilhelmina Featherstonehaugh-Papadopoulos-Nguyen';

async function inviteWorker({ organisation }, email = buildUniqueEmail()) {
  await organisation.coordinator.api.post('/users', { name: 'Mia Rossi', role: 'worker', email });
  return email;
}

function fillEmail({ page }) {
  return page.getByRole('textbox', { name: 'Email' }).fill('mia@example.org');
}

defineScreenshots([
  { name: 'sign-in', open: fillEmail },
  { name: 'sign-in-offline', isOffline: true, open: fillEmail },
  {
    name: 'sign-in-failed',
    failing: '/auth/request-code',
    async open({ page }) {
      await fillEmail({ page });
      await pressButton(page, 'Email me a code');
      await page.getByRole('button', { name: 'Retry' }).waitFor();
    },
  },
  {
    name: 'sign-in-after-deactivation',
    user: 'worker',
    isEmpty: true,
    arrange: ({ organisation, account }) =>
      organisation.coordinator.api.post(`/users/${account.id}/deactivate`),
    open: ({ page }) => page.getByText('You’ve been signed out').waitFor(),
  },
  {
    name: 'code-entry',
    async open({ page, server }) {
      await requestCodeOnScreen(page, { server, email: buildUniqueEmail() });
      await enterCode(page, '0042');
    },
  },
  {
    name: 'code-entry-wrong-code',
    async open({ page, server }) {
      const code = await requestCodeOnScreen(page, { server, email: buildUniqueEmail() });
      await enterCode(page, code === '000000' ? '000001' : '000000');
      await page.getByText('That code is wrong').waitFor();
    },
  },
  {
    name: 'waiting',
    isEmpty: true,
    arrange: inviteWorker,
    async open({ page, server, arranged: email }) {
      await signInOnScreen(page, { server, email });
      await page.getByText('Check again').waitFor();
    },
  },
  {
    name: 'waiting-expired-code',
    async open({ page, server, clock }) {
      await signInOnScreen(page, { server, email: buildUniqueEmail() });
      await page.getByText('Check again').waitFor();
      await clock.setTime('2027-03-10 09:30');
      await pressButton(page, 'Check again');
      await page.getByText('Your code has expired').waitFor();
    },
  },
  {
    name: 'choose-organisation',
    isEmpty: true,
    async arrange({ server, organisation }) {
      const name = 'Inner West Community Living and Disability Services Limited';
      const email = await inviteWorker({ organisation });
      return inviteWorker({ organisation: await createOrganisation(server, { name }) }, email);
    },
    async open({ page, server, arranged: email }) {
      await signInOnScreen(page, { server, email });
      await page.getByText('Choose your provider').waitFor();
    },
  },
  { name: 'create-organisation', open: ({ page }) => pressButton(page, 'Create organisation') },
  {
    name: 'create-organisation-invalid',
    async open({ page }) {
      await pressButton(page, 'Create organisation');
      await pressButton(page, 'Continue');
    },
  },
  {
    name: 'time-zones',
    async open({ page }) {
      await pressButton(page, 'Create organisation');
      await pressButton(page, 'Time zone');
    },
  },
  { name: 'settings', user: 'coordinator', open: ({ page }) => pressButton(page, 'Settings') },
  {
    name: 'organisation-editor',
    user: 'coordinator',
    async open({ page }) {
      await pressButton(page, 'Settings');
      await pressButton(page, 'Organisation');
      await pressButton(page, 'Time zone');
      await page.getByRole('radio', { name: 'Brisbane' }).click();
    },
  },
  { name: 'more', user: 'worker', open: ({ page }) => openTab(page, 'More') },
  {
    name: 'more-offline-long-name',
    user: 'worker',
    isEmpty: true,
    isOffline: true,
    arrange: ({ organisation, account }) =>
      organisation.coordinator.api.patch(`/users/${account.id}`, { name: LONG_NAME }),
    async open({ page }) {
      await openTab(page, 'More');
      await page.getByText(LONG_NAME).waitFor();
    },
  },
  {
    name: 'sign-out-with-unsent-items',
    user: 'Mia Rossi',
    failing: '/clock-events',
    async open({ page }) {
      await page.getByRole('button', { name: 'Clock in', exact: true }).click();
      await openTab(page, 'More');
      await pressButton(page, 'Sign out');
    },
  },
]);

import { defineScreenshots } from '../support/catalogue';
import { expect, openTab } from '../support/fixtures';

const LONG_NAME = 'Alexandria-Josephine Papadopoulos-Wickramasinghe Featherston';

async function openWorkerFeed({ page }) {
  await openTab(page, 'Alerts');
  await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();
}

async function openCoordinatorFeed({ page }) {
  await page.getByRole('button', { name: /^Alerts/ }).click();
  await expect(page.getByRole('heading', { name: 'Alerts' })).toBeVisible();
}

/** Changes the fake PushGateway's permission, which the app reads again on foreground. */
async function setNotificationPermission(page, status) {
  await expect(page.getByRole('tablist', { name: 'Main' })).toBeVisible();
  await page.evaluate((permissionStatus) => {
    window.rosellaServices.pushGateway.setPermissionStatus(permissionStatus);
    document.dispatchEvent(new Event('visibilitychange'));
  }, status);
}

defineScreenshots([
  { name: 'worker-feed', user: 'worker', open: openWorkerFeed },
  { name: 'coordinator-feed', user: 'coordinator', open: openCoordinatorFeed },
  { name: 'worker-empty', user: 'worker', isEmpty: true, open: openWorkerFeed },
  { name: 'coordinator-empty', user: 'coordinator', isEmpty: true, open: openCoordinatorFeed },
  { name: 'loading', user: 'worker', loading: '/alerts', open: openWorkerFeed },
  { name: 'offline', user: 'worker', isOffline: true, open: openWorkerFeed },
  {
    name: 'failed-load',
    user: 'worker',
    failing: '/alerts',
    async open({ page }) {
      await openWorkerFeed({ page });
      await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
    },
  },
  {
    name: 'long-name-all-read',
    user: 'coordinator',
    isEmpty: true,
    async arrange({ organisation }) {
      const worker = await organisation.addWorker({ name: LONG_NAME });
      const shift = await organisation.addShift({
        worker,
        participant: await organisation.addParticipant(),
        start: '2027-03-11 09:00',
        end: '2027-03-11 13:00',
      });
      await worker.api.post(`/shifts/${shift.id}/unavailable`, { reason: 'illness', note: '' });
    },
    async open({ page }) {
      await openCoordinatorFeed({ page });
      await page.getByRole('button', { name: 'Mark all read' }).click();
      await expect(page.getByText('You’re all caught up')).toBeVisible();
    },
  },
  {
    name: 'notifications-blocked',
    user: 'worker',
    async open({ page }) {
      await setNotificationPermission(page, 'blocked');
      await openWorkerFeed({ page });
      await expect(page.getByText('Notifications are off')).toBeVisible();
    },
  },
  {
    name: 'reminder-prompt',
    user: 'worker',
    async open({ page }) {
      await setNotificationPermission(page, 'undetermined');
      await page.getByRole('button', { name: 'Turn on shift reminders' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'render-error-recovery',
    user: 'coordinator',
    async open({ page }) {
      await page.evaluate(() => {
        window.rosellaServices.dateTimePicker.PickerDialog = () => {
          throw new Error('Render failure arranged by the catalogue');
        };
      });
      await page.getByRole('button', { name: 'Create shift' }).click();
      await page.getByRole('button', { name: /^Start, / }).click();
      await expect(page.getByRole('button', { name: 'Restart Rosella' })).toBeVisible();
    },
  },
]);

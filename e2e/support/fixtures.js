import { test as baseTest } from '@playwright/test';

import { toInstant } from '../../jest/fixtures';
import { createOrganisation } from './organisation';
import { createServerClient } from './serverClient';
import { startDevServer, startPreviewServer } from './servers';

export { expect } from '@playwright/test';
export { toInstant };

const TEST_START_TIME = '2027-03-08 08:00';
const SEED_TIME = '2027-03-10 08:52';
const APP_TICK_MS = 15_000;

export const test = baseTest.extend({
  isSeeded: [false, { scope: 'worker', option: true }],

  previewUrl: [
    async ({}, provide) => {
      const previewServer = await startPreviewServer();
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: 'worker' },
  ],

  /** One real dev server for each Playwright worker. Tests are isolated by organisation. */
  server: [
    async ({ isSeeded }, provide) => {
      const devServer = await startDevServer(isSeeded ? ['--now', toInstant(SEED_TIME)] : ['--no-seed']);
      await provide({ ...createServerClient(devServer.url), getLog: devServer.getLog });
      await devServer.stop();
    },
    { scope: 'worker' },
  ],

  /** `clock.setTime('2027-03-08 09:00')` holds the server at that time. Every open app runs on from it. */
  clock: async ({ browser, server, isSeeded }, provide) => {
    const clock = {
      async setTime(localDateTime) {
        clock.instant = toInstant(localDateTime);
        await server.api.put('/dev/clock', { now: clock.instant });
        for (const context of browser.contexts()) {
          // Fast-forwarding the last tick fires the app's timers, so its screens read the new time.
          await context.clock.setSystemTime(new Date(Date.parse(clock.instant) - APP_TICK_MS));
          await context.clock.fastForward(APP_TICK_MS);
        }
      },
    };
    await clock.setTime(isSeeded ? SEED_TIME : TEST_START_TIME);
    await provide(clock);
  },

  /** An empty organisation. It depends on `clock` so that its sessions start at the held time. */
  organisation: async ({ server, clock: _clock }, provide) => {
    await provide(await createOrganisation(server));
  },

  /**
   * `openApp(account?, options?)` returns a page in a browser context of its own, signed in as `account`.
   * `options` are Playwright's context options, and `prepareContext(context)`, which runs before the app loads.
   */
  openApp: async ({ browser, previewUrl, server, clock }, provide, testInfo) => {
    const uncaughtErrors = [];
    const logOffset = server.getLog().length;

    await provide(async (account, { prepareContext, ...contextOptions } = {}) => {
      const localStorage = account ? buildStoredSession(account.session, clock.instant) : [];
      const storageState = { cookies: [], origins: [{ origin: previewUrl, localStorage }] };
      const context = await browser.newContext({ storageState, ...contextOptions });
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      await context.clock.install({ time: new Date(clock.instant) });
      // NetInfo prefers this API to the offline event, but the headless shell never fires its change event.
      await context.addInitScript(() => delete Navigator.prototype.connection);
      await prepareContext?.(context);
      const page = await context.newPage();
      await page.goto(`${previewUrl}/?devMenu=off&api=${server.url}`);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    if (testInfo.status !== testInfo.expectedStatus) {
      console.error(server.getLog().slice(logOffset));
    }
    baseTest.expect(uncaughtErrors).toEqual([]);
  },
});

/** Presses a bottom tab. Its accessible name can end with a badge count. */
export async function openTab(page, label) {
  await page.getByRole('tablist', { name: 'Main' }).getByRole('tab', { name: label }).click();
}

export function buildStoredSession({ token, user, organisation }, tokenReceivedAt) {
  return [
    { name: 'secure:sessionToken', value: token },
    { name: 'account', value: JSON.stringify({ user, organisation, tokenReceivedAt }) },
  ];
}

import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';

import { writeContactSheet } from './contactSheet';
import { expect, test as appTest } from './fixtures';
import { allowFontScaleChanges, enlargeText, withLongNames } from './layoutStress';
import { createOrganisation } from './organisation';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const COLOUR_SCHEMES = ['light', 'dark'];
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];
const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];
const STABLE_FRAME_COUNT = 15;
const MAX_FRAME_COUNT = 120;

const test = appTest.extend({
  /** Signs in once as the first demo user with that role or name, since sign-in codes are rate limited. */
  getDemoAccount: [
    async ({ server }, provide) => {
      const { items: demoUsers } = await server.api.get('/dev/demo-users');
      const accounts = {};
      await provide(async (roleOrName) => {
        const { email } = demoUsers.find(({ role, name }) => [role, name].includes(roleOrName));
        accounts[email] ??= await server.signIn(email);
        return accounts[email];
      });
    },
    { scope: 'worker' },
  ],

  demoNames: [
    async ({ getDemoAccount }, provide) => {
      const { api } = await getDemoAccount('coordinator');
      const lists = await Promise.all([api.get('/users'), api.get('/participants')]);
      await provide(lists.flatMap(({ items }) => items.map(({ name }) => name)));
    },
    { scope: 'worker' },
  ],
});

/**
 * @typedef {object} CatalogueEntry
 * @property {string} name
 * @property {string} [user] 'worker', 'coordinator' or a demo user's name. Signed out when omitted.
 * @property {boolean} [isEmpty] Uses a new organisation instead of the demo one.
 * @property {string} [loading] Requests whose path starts with this value never finish.
 * @property {string} [failing] Requests whose path starts with this value get status 500.
 * @property {boolean} [isOffline] Disconnects after `open`.
 * @property {Function} [arrange] Runs before the app opens. Receives `{ account, organisation, server,
 *   clock, getDemoAccount }`. Entries share the demo organisation, so a change to it reaches later ones.
 * @property {Function} open Navigates to the state and waits for it. Also receives `page`, and
 *   `arranged`, the result of `arrange`.
 */

/**
 * Declares the screen states of the calling file's feature. The `screenshots` project captures each in
 * both colour schemes and viewports, with long names and with large text. The `accessibility` project runs
 * axe on each in both schemes. `npm test` runs axe on the first entry only: the feature's main screen.
 *
 * @param {CatalogueEntry[]} entries
 */
export function defineScreenshots(entries) {
  for (const [index, entry] of entries.entries()) {
    const tag = index === 0 ? [] : '@secondary';
    test(entry.name, { tag }, async ({ server, clock, openApp, getDemoAccount, demoNames }, testInfo) => {
      const page = await openEntry(entry, { server, clock, openApp, getDemoAccount });
      if (testInfo.project.name === 'screenshots') {
        await captureVariants(page, path.join(getFeatureDirectory(testInfo), entry.name), demoNames);
      } else {
        await expectNoViolations(page);
      }
    });
  }

  test.afterAll(async ({ browser }, testInfo) => {
    if (testInfo.project.name === 'screenshots') {
      const directory = getFeatureDirectory(testInfo);
      const themeVariants = VIEWPORTS.flatMap(({ width }) =>
        COLOUR_SCHEMES.map((scheme) => `${scheme}-${width}`),
      );
      const variants = [...themeVariants, 'long-names', 'large-text'];
      await writeContactSheet(browser, { directory, names: entries.map(({ name }) => name), variants });
    }
  });
}

async function openEntry(entry, { openApp, ...fixtures }) {
  const organisation = entry.isEmpty ? await createOrganisation(fixtures.server) : undefined;
  const account = entry.user && (await getAccount(entry.user, { ...fixtures, organisation }));
  const arranged = await entry.arrange?.({ ...fixtures, account, organisation });
  const page = await openApp(account, {
    reducedMotion: 'reduce',
    prepareContext: (context) => interceptRequests(context, entry, fixtures.server.url),
  });
  await entry.open({ ...fixtures, account, organisation, arranged, page });
  if (entry.isOffline) {
    await waitUntilStable(page);
    await page.context().setOffline(true);
  }
  // A phone has no pointer, so no control may be captured in its hover state.
  await page.mouse.move(0, 0);
  return page;
}

function getAccount(user, { organisation, getDemoAccount }) {
  if (!organisation) {
    return getDemoAccount(user);
  }
  return user === 'worker' ? organisation.addWorker() : organisation.coordinator;
}

async function interceptRequests(context, { loading, failing }, apiUrl) {
  await allowFontScaleChanges(context);
  if (loading) {
    await context.route(
      ({ href }) => href.startsWith(apiUrl + loading),
      () => {},
    );
  }
  if (failing) {
    const json = { code: 'internal_error', message: 'Failure arranged by the catalogue', details: {} };
    await context.route(
      ({ href }) => href.startsWith(apiUrl + failing),
      (route) => route.fulfill({ status: 500, json }),
    );
  }
}

async function captureVariants(page, pathPrefix, demoNames) {
  async function captureVariant(variant) {
    await waitUntilStable(page);
    await page.screenshot({ path: `${pathPrefix}.${variant}.png` });
  }

  for (const colorScheme of COLOUR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await captureVariant(`${colorScheme}-${viewport.width}`);
    }
  }
  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize(VIEWPORTS[0]);
  await waitUntilStable(page);
  await withLongNames(page, demoNames, () => captureVariant('long-names'));
  await enlargeText(page);
  await captureVariant('large-text');
}

async function expectNoViolations(page) {
  for (const colorScheme of COLOUR_SCHEMES) {
    await page.emulateMedia({ colorScheme });
    expect.soft(await listViolations(page), `colorScheme=${colorScheme}`).toEqual([]);
  }
}

async function listViolations(page) {
  await waitUntilStable(page);
  // Legacy mode runs in the page itself instead of opening a second one. The app has no frames.
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().withTags(WCAG_TAGS).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
  );
}

/** Waits until the DOM has not changed for `STABLE_FRAME_COUNT` frames. A spinner never stops, hence the maximum. */
function waitUntilStable(page) {
  return page.evaluate(
    async ([stableFrameCount, maxFrameCount]) => {
      let unchangedFrameCount = 0;
      const observer = new MutationObserver(() => (unchangedFrameCount = 0));
      observer.observe(document.body, {
        subtree: true,
        childList: true,
        attributes: true,
        characterData: true,
      });
      for (let index = 0; index < maxFrameCount && unchangedFrameCount < stableFrameCount; index += 1) {
        await new Promise(requestAnimationFrame);
        unchangedFrameCount += 1;
      }
      observer.disconnect();
    },
    [STABLE_FRAME_COUNT, MAX_FRAME_COUNT],
  );
}

function getFeatureDirectory({ titlePath: [fileName] }) {
  return path.join(OUTPUT_DIRECTORY, path.basename(fileName, '.js'));
}

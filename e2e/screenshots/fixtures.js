import { AxeBuilder } from '@axe-core/playwright';
import { API_KEYS, LOGINS } from '../../server/dev/seed/logins';
import { createClient } from '../../test/server/backOffice';
import { startServer } from '../../test/server/startServer';
import { test as appTest, expect } from '../support/fixtures';
import { applyExtremeData } from './extremeData';
import { captureScrolledContent } from './scrolledContent';

const DEFAULT_BROWSER_FONT_SIZE = 16;
const SERIOUS_IMPACTS = ['serious', 'critical'];

async function waitUntilStable(page) {
  let previousImage = null;
  await expect(async () => {
    const image = await page.screenshot({
      scale: 'css',
      mask: [page.getByRole('progressbar')],
      animations: 'disabled',
    });
    const isUnchanged = previousImage?.equals(image);
    previousImage = image;
    expect(isUnchanged).toBe(true);
  }).toPass({ intervals: [150], timeout: 20_000 });
}

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .analyze();
  return violations
    .filter((violation) => SERIOUS_IMPACTS.includes(violation.impact))
    .flatMap((violation) => violation.nodes.map((node) => `${violation.id}: ${node.html}`));
}

/** Returns `{ admin, email, userId, lease }` for a seeded login, as `backOffice.js` functions take. */
export async function getSeededUser(landlordName, loginName) {
  const admin = createClient(API_KEYS[landlordName]);
  const { email } = LOGINS[loginName];
  const users = await admin.get(`/admin/users?email=${email}`);
  const leases = await admin.get('/admin/leases');
  const userId = users.items[0].id;
  return {
    admin,
    email,
    userId,
    lease: leases.items.find((lease) => lease.tenantIds.includes(userId)),
  };
}

export const test = appTest.extend({
  hasExtremeData: [false, { option: true }],
  fontScale: [1, { option: true }],

  /** The preview derives its font scale from the browser's font size. */
  async page({ page, fontScale }, provide) {
    const session = await page.context().newCDPSession(page);
    await session.send('Page.setFontSizes', {
      fontSizes: { standard: DEFAULT_BROWSER_FONT_SIZE * fontScale },
    });
    await provide(page);
  },

  seededServer: [
    async ({ hasExtremeData }, provide) => {
      const template = JSON.parse(process.env.SEED_TEMPLATE);
      const { apiUrl, stopServer } = await startServer({ template });
      process.env.TEST_API_URL = apiUrl;
      if (hasExtremeData) await applyExtremeData();
      await provide();
      await stopServer();
    },
    { auto: true },
  ],

  /** `captureScreen(name, locator)` waits for `locator`, saves a screenshot and runs axe-core. */
  async captureScreen({ page, fontScale }, provide, { project }) {
    await provide(async (name, locator) => {
      await expect(locator.first()).toBeVisible();
      await waitUntilStable(page);
      const pathPrefix = `screenshots/${project.name}/${name}`;
      await page.screenshot({ path: `${pathPrefix}.png` });
      expect.soft(await listSeriousViolations(page), name).toEqual([]);
      if (fontScale > 1) await captureScrolledContent(page, pathPrefix);
    });
  },

  /**
   * `captureQueryStates(name, { path, openScreen })` captures the loading, error and offline states
   * of the screen that reads `path`, which must not be cached yet. It leaves the screen loading.
   */
  async captureQueryStates({ app, page, captureScreen }, provide) {
    await provide(async (name, { path, openScreen }) => {
      const matchesPath = (url) => new RegExp(`^${path}$`).test(url.pathname);
      const heldRoutes = [];
      let handleRoute = (route) => heldRoutes.push(route);
      await page.route(matchesPath, (route) => handleRoute(route));
      await openScreen();
      await captureScreen(`${name}-loading`, page.getByRole('progressbar'));

      handleRoute = (route) => route.fulfill({ status: 500, json: { code: 'internal_error' } });
      await Promise.all(heldRoutes.map(handleRoute));
      await captureScreen(`${name}-error`, app.getText(app.t('common.states.failed.title')));

      await page.unroute(matchesPath);
      await page.context().setOffline(true);
      await app.pressButton(app.t('common.retry'));
      await captureScreen(
        `${name}-offline-empty`,
        app.getText(app.t('common.states.offline.message')),
      );
      await page.context().setOffline(false);
    });
  },
});

import {
  test as base,
  expect,
  type Browser,
  type BrowserContext,
  type Page,
} from '@playwright/test';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import type { Change } from '@tracker/domain/schema/records';
import { LOCAL_CODE } from '@tracker/server/auth/codes';
import { startServer } from '@tracker/server/server';
import { localAccount } from '../../tools/src/local-account';

export { expect };

/** Every test begins on this Monday, at 17:00 UTC. */
export const TODAY = '2027-01-04';
export const EMAIL = 'athlete@example.com';

export async function signIn(page: Page, email = EMAIL) {
  await page.goto('/');
  await page.getByLabel('Email').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await page.getByLabel('Code').fill(LOCAL_CODE);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

export const openTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

/** Covered screens and tabs not yet visited are in the page too, but a test reads what shows. */
function findingOnlyShown(page: Page) {
  for (const by of ['getByText', 'getByLabel', 'getByTestId']) {
    const find = page[by].bind(page);
    page[by] = (...query) => find(...query).filter({ visible: true });
  }
  return page;
}

async function startWorld(server, browser: Browser, context: BrowserContext, page: Page) {
  const contexts = [context];
  const account = () => localAccount(server.url, EMAIL);

  const world = {
    server,
    /** Moves the clocks of the server and of every device. They run on from there. */
    async setTime(time: string) {
      server.clock.set(Date.parse(time));
      await Promise.all(contexts.map((device) => device.clock.setSystemTime(time)));
    },
    /** Writes to the account through the API, as another device would. */
    async seed(...records: (Change | Change[])[]) {
      await (await account()).push(records.flat(), server.clock.now());
    },
    /** Seeds the account, which needs a profile, and signs in to Today. */
    async begin(...records: (Change | Change[])[]) {
      await world.seed(...records);
      await signIn(page);
      await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
    },
    /** What the server holds for the account. */
    logbook: async () => buildLogbook(await (await account()).pull()),
    /** A page with storage of its own, not yet signed in. */
    async anotherDevice(): Promise<Page> {
      const device = await browser.newContext({ baseURL: server.url });
      contexts.push(device);
      await device.clock.setSystemTime(server.clock.now());
      return findingOnlyShown(await device.newPage());
    },
    close: () => Promise.all(contexts.slice(1).map((device) => device.close())),
  };
  await world.setTime(`${TODAY}T17:00:00Z`);
  return world;
}

/** Each test has a real server of its own, on an in-memory database, and fails on an uncaught error. */
export const test = base.extend<{ server; world: Awaited<ReturnType<typeof startWorld>> }>({
  server: async ({}, use) => {
    const server = await startServer({ access: { mode: 'local' }, webRoot: process.env.WEB_ROOT });
    await use(server);
    await server.close();
  },
  page: ({ page }, use) => use(findingOnlyShown(page)),
  baseURL: ({ server }, use) => use(server.url),
  world: [
    async ({ server, browser, context, page }, use) => {
      const errors: Error[] = [];
      page.on('pageerror', (error) => errors.push(error));
      const world = await startWorld(server, browser, context, page);
      await use(world);
      await world.close();
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
});

import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import type { Page } from '@playwright/test';
import { allSets, wasLifted } from '@tracker/domain/logbook/sets';
import { startServer } from '@tracker/server/server';
import { planned } from '../domain/test/builders';
import { writeServiceWorker } from '../tools/src/build/service-worker';
import { mondayAthlete } from './support/plans';
import { expect, openTab, test } from './support/test';
import {
  button,
  finishWorkout,
  liftEverything,
  startWorkout,
  validateSet,
} from './support/training';

const athlete = mondayAthlete('pro', [planned('back-squat'), planned('bench-press')]);

const isKeptOffline = (page: Page) =>
  expect
    .poll(() => page.evaluate(() => navigator.serviceWorker.controller?.state))
    .toBe('activated');

test.use({ serviceWorkers: 'allow' });

test('the app installs, starts offline for a whole workout, and syncs it later', async ({
  page,
  context,
  world,
}) => {
  await world.begin(athlete);
  await isKeptOffline(page);
  const devTools = await context.newCDPSession(page);
  const { errors, data } = await devTools.send('Page.getAppManifest');
  expect([errors, JSON.parse(data).display]).toEqual([[], 'standalone']);
  await devTools.send('Network.clearBrowserCache');
  await page.close();

  await context.setOffline(true);
  const basement = await context.newPage();
  await basement.goto('/nutrition');
  await button(basement, 'Add food to lunch').click();
  await expect(button(basement, /^Egg, boiled /)).toBeVisible();
  await basement.goBack();
  await openTab(basement, 'Today');
  await startWorkout(basement);
  await liftEverything(basement);
  await finishWorkout(basement);
  await basement.reload();
  await expect(button(basement, 'Done')).toBeVisible();

  const syncedSets = async () =>
    (await world.logbook()).history.sessions.flatMap(allSets).filter(wasLifted);
  expect(await syncedSets()).toHaveLength(0);
  await context.setOffline(false);
  await expect.poll(syncedSets).toHaveLength(6);
});

const withOwnBuild = test.extend({
  webRoot: async ({}, use, { outputDir }) => {
    cpSync(process.env.WEB_ROOT, outputDir, { recursive: true });
    await use(outputDir);
  },
  server: async ({ webRoot }, use) => {
    const server = await startServer({ access: { mode: 'local' }, webRoot });
    await use(server);
    await server.close();
  },
});

withOwnBuild('a new version waits for the session to end', async ({ page, world, webRoot }) => {
  await world.begin(athlete);
  await isKeptOffline(page);
  await startWorkout(page);

  appendFileSync(join(webRoot, 'index.html'), '<p hidden id="new-version"></p>');
  await writeServiceWorker(webRoot);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect
    .poll(() => page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state))
    .toBe('installed');
  await validateSet(page);
  await page.reload();
  await validateSet(page);
  await expect(button(page, 'Reload')).toBeHidden();
  await expect(page.locator('#new-version')).not.toBeAttached();

  await finishWorkout(page);
  await button(page, 'Reload').click();
  await expect(page.locator('#new-version')).toBeAttached();
  await expect(button(page, 'Done')).toBeVisible();
});

import { gzipSync } from 'node:zlib';
import { planned } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, test } from './support/test';
import { startWorkout, validateSet } from './support/training';

const MOST_GZIPPED_BYTES = 800_000;

test('Today and a session need only the page’s own scripts, which are light', async ({
  page,
  request,
  world,
}) => {
  const html = await (await request.get('/')).text();
  const paths = [...html.matchAll(/<script src="(.+?)"/g)].map(([, path]) => path);
  await page.route(
    ({ pathname }) => pathname.endsWith('.js') && !paths.includes(pathname),
    (route) => route.abort(),
  );
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await startWorkout(page);
  await validateSet(page);

  const scripts = await Promise.all(paths.map(async (path) => (await request.get(path)).body()));
  expect(gzipSync(Buffer.concat(scripts)).length).toBeLessThan(MOST_GZIPPED_BYTES);
});

test('the screen is kept awake again after each return to the page', async ({ page, world }) => {
  await page.addInitScript(() => {
    window.wakeLocks = 0;
    navigator.wakeLock.request = async () => ({
      release: () => undefined,
      count: ++window.wakeLocks,
    });
  });
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await startWorkout(page);
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect.poll(() => page.evaluate(() => window.wakeLocks)).toBe(2);
});

test('over plain HTTP the app asks for a secure address', async ({ page, server }) => {
  const insecure = 'http://gym.test';
  await page.route(`${insecure}/**`, async (route) => {
    const url = route.request().url().replace(insecure, server.url);
    await route.fulfill({ response: await page.request.get(url) });
  });
  await page.goto(insecure);
  await expect(page.getByText('Open this over HTTPS')).toBeVisible();
});

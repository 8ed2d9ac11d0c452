import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { edited, profile, session, tier } from '../domain/test/builders';
import { bench, trainingBlock } from '../domain/test/training-block';
import { expect, openTab, test } from './support/test';

const WEEK = '28 Dec to 3 Jan';

async function openReports(page: Page) {
  await openTab(page, 'Progress');
  await openTab(page, 'Reports');
}

const openWeek = (page: Page) => page.getByRole('button', { name: new RegExp(`^${WEEK}`) }).click();
const button = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

test('an action applies in one tap, shows on Today and can be undone', async ({ page, world }) => {
  await world.begin(trainingBlock());
  await openReports(page);
  await openWeek(page);
  expect(
    (await new AxeBuilder({ page }).analyze()).violations.filter(
      ({ impact }) => impact === 'critical' || impact === 'serious',
    ),
  ).toEqual([]);

  const benchWeight = async () =>
    (await world.logbook()).tables.plannedExercise.get(bench.id)?.baseKg;
  await button(page, 'Apply: Move bench press up').click();
  await expect.poll(benchWeight).toBe(105);
  await button(page, 'Undo: Move bench press up').click();
  await expect.poll(benchWeight).toBe(102.5);

  await button(page, 'Apply: Reset overhead press').click();
  await expect(page.getByText('Applied')).toBeVisible();
  await page.goBack();
  await openTab(page, 'Today');
  await expect(page.getByRole('button', { name: /Overhead press.*52\.5 kg/ })).toBeVisible();
});

test('an action that the plan has left behind cannot be applied', async ({ page, world }) => {
  await world.begin(trainingBlock());
  await openReports(page);
  await openWeek(page);
  await world.seed(edited(bench, { weightKg: 90 }));
  await page.reload();
  await expect(page.getByText('Out of date')).toBeVisible();
  await expect(button(page, 'Apply: Move bench press up')).toHaveCount(0);
  await expect(button(page, 'Apply: Move squat up')).toBeVisible();
});

test('an exercise’s name stays text, and the report can be read offline', async ({
  page,
  context,
  world,
}) => {
  const name = '[x](http://y) <b>**up**';
  const own = {
    type: 'exercise',
    id: 'own',
    name,
    muscle: 'quads',
    equipment: 'machine',
    loading: 'external',
  } as const;
  const sessions = ['21', '28'].map((day, week) =>
    session(`2026-12-${day}`, [{ of: 'own', kg: 60 + week, reps: [8] }]),
  );
  await world.begin(profile(), tier('elite'), own, ...sessions);
  await openReports(page);
  await expect(page.getByText(`${name} set a record.`)).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Saved reports can be read')).toBeVisible();
  await openWeek(page);
  await expect(page.getByText(/Best 61\skg\s×\s8/)).toBeVisible();
  await button(page, `How is ${name} going?`).click();
  await expect(page.getByRole('dialog').getByText('Latest sessions')).toBeVisible();
  await expect(page.locator('a[href*="//y"], [role=link], b')).toHaveCount(0);
});

test('the tab says why there is no report, and what the next tier adds', async ({
  page,
  world,
}) => {
  await world.begin(profile(), tier('pro'));
  await openReports(page);
  await expect(page.getByText('No report for December 2026, which had no session.')).toBeVisible();
  await page.getByRole('button', { name: /Weekly report.*Locked/ }).click();
  await expect(page).toHaveURL(/paywall/);
});

test('a failed report is written on Retry', async ({ page, world, server }) => {
  const { builtInTimeoutMs } = server.reportTiming;
  Object.assign(server.reportTiming, { builtInTimeoutMs: 0, retryPausesMs: [] });
  await world.begin(trainingBlock());
  await openReports(page);
  await expect(page.getByText('Could not be written')).toHaveCount(2);

  server.reportTiming.builtInTimeoutMs = builtInTimeoutMs;
  await button(page, `Retry ${WEEK}`).click();
  await expect(page.getByText('Could not be written')).toHaveCount(1);
  await openWeek(page);
});

import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { datesIn } from '@tracker/domain/calendar';
import { nutritionGoalOn } from '@tracker/domain/nutrition/goals';
import { display, edited, profile, session, tier, weighIn } from '../domain/test/builders';
import { bench, meal, trainingBlock } from '../domain/test/training-block';
import { expect, openTab, signIn, test, TODAY } from './support/test';

const WEEK = '28 Dec to 3 Jan';
const WEEK_ID = 'week-2026-12-28';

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
  await expect(page.getByText(`${name} set a record.`).first()).toBeVisible();

  await context.setOffline(true);
  await expect(page.getByText('Saved reports can be read')).toBeVisible();
  await openWeek(page);
  await expect(page.getByText(/Best 61\skg\s×\s8/)).toBeVisible();
  await button(page, `How is ${name} going?`).click();
  await expect(page.getByRole('dialog').getByText('Latest sessions')).toBeVisible();
  await expect(page.locator('a[href*="//y"], [role=link], b')).toHaveCount(0);
});

test('a report of the first release reads whole, in today’s unit', async ({
  page,
  world,
  server,
}) => {
  await world.seed(trainingBlock(), display({ weightUnit: 'lb' }));
  const stored = server.db.selectFrom('records').select('body').where('id', '=', WEEK_ID);
  await expect.poll(() => stored.executeTakeFirst()).toBeDefined();
  const target = { sets: 3, reps: 5, weightKg: 105, restSec: 90 };
  const aim = { plannedId: bench.id, exerciseId: 'bench-press', target };
  const lift = {
    exerciseId: 'back-squat',
    name: 'Squat',
    lines: ['100 kg × 5'],
    sparkline: [1, 2],
  };
  const content = {
    verdict: 'Squat improved.',
    sections: [
      {
        heading: 'Next week',
        actions: [{ title: 'Step up', lines: ['105 kg, 3 × 5'], aim }],
        body: '',
      },
      { heading: 'Main lifts', lifts: [lift], body: 'Squat went up to 100 kg\\.' },
    ],
    writer: 'builtIn',
    byline: 'Written by the built-in writer, from your log.',
  };
  const body = JSON.stringify({ ...JSON.parse((await stored.executeTakeFirst()).body), content });
  await server.db.updateTable('records').set({ body }).where('id', '=', WEEK_ID).execute();

  await signIn(page);
  await openReports(page);
  await openWeek(page);
  for (const words of [/230\slb, 3/, /220\.46\slb\s×\s5/, /went up to 220\.46\slb/, content.byline])
    await expect(page.getByText(words)).toBeVisible();
});

test('a change of the calorie goal applies and can be undone', async ({ page, world }) => {
  const december = datesIn({ first: '2026-12-01', last: '2027-01-03' });
  await world.begin(
    profile({ goal: 'fatLoss' }),
    tier('elite'),
    session('2026-12-28', [{ of: 'deadlift', kg: 150, reps: [5] }]),
    december.flatMap((date) => [weighIn(date, 80), meal(date, 2400, 150)]),
  );
  await openReports(page);
  await openWeek(page);
  const goal = async () => nutritionGoalOn(await world.logbook(), TODAY).kcal;
  await button(page, 'Apply: Lower your calorie goal').click();
  await expect.poll(goal).toBe(2050);
  await button(page, 'Undo: Lower your calorie goal').click();
  await expect.poll(goal).toBe(2344);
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

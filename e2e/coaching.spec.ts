import { addDays } from '@tracker/domain/calendar';
import { edited, planned, session } from '../domain/test/builders';
import { answerFitness } from './support/fitness';
import { mondayAthlete } from './support/plans';
import { expect, test, TODAY } from './support/test';
import {
  button,
  finishWorkout,
  liftEverything,
  liftSets,
  setRow,
  startWorkout,
} from './support/training';

const press = planned('overhead-press', { weightKg: 60 });
const squat = planned('back-squat');
const weeksAgo = (weeks) => addDays(TODAY, -7 * weeks);
const done = (weeks, ...liftings) => session(weeksAgo(weeks), liftings);

test('a lift goes through a stall, a reset and a rebuild to a new best', async ({
  page,
  world,
}) => {
  await world.begin(
    mondayAthlete('pro', [press], weeksAgo(2)),
    done(2, { of: press, reps: [5, 4, 3] }),
    done(1, { of: press, reps: [5, 4, 3] }),
  );
  await startWorkout(page);
  await liftSets(page, [5, 4, 3]);
  await finishWorkout(page);
  await button(page, 'Why').click();
  await expect(page.getByText('Stalled at 60 kg for 3 sessions')).toBeVisible();
  await button(page, 'Reset to 55').click();

  for (const [week, kg] of [55, 57.5, 60, 62.5].entries()) {
    await world.setTime(`${addDays(TODAY, 7 * (week + 1))}T17:00Z`);
    await page.goto('/');
    await startWorkout(page);
    await expect(setRow(page, 1)).toContainText(`${kg} kg × 5`);
    await liftEverything(page);
    await finishWorkout(page);
    if (kg === 60) await button(page, 'Accept 62.5').click();
  }
  await expect(page.getByText('Overhead press record')).toBeVisible();

  await page.getByRole('group', { name: 'Overhead press' }).getByRole('button').first().click();
  await expect(page.getByText(/^Progressing/)).toBeVisible();
  await expect(page.getByText('Made: 60 kg × 5, 5, 5')).toBeVisible();
});

test('unanswered offers wait on Today, where all are accepted and one is undone', async ({
  page,
  world,
}) => {
  await world.begin(
    mondayAthlete('pro', [squat, press]),
    done(1, { of: squat, reps: [5, 5, 5] }, { of: press, reps: [5, 5, 5] }),
  );
  await expect(page.getByText('102.5 kg suggested')).toBeVisible();
  await button(page, /^2 suggestions waiting/).click();
  await button(page, 'Accept all').click();
  await button(page, 'Undo for Overhead press').click();
  await button(page, 'Close').click();

  await expect(button(page, /^Squat 102.5 kg/)).toBeVisible();
  await expect(button(page, /^Overhead press 60 kg 62.5 kg suggested/)).toBeVisible();
});

test('a missed workout can be done the next day, trimmed to the time there is', async ({
  page,
  world,
}) => {
  const lifts = [
    squat,
    press,
    planned('barbell-row'),
    planned('dumbbell-curl', { weightKg: 12 }),
  ].map((lift) => edited(lift, { restSec: 180 }));
  await world.setTime(`${addDays(TODAY, 1)}T17:00Z`);
  await world.begin(mondayAthlete('pro', lifts));
  await expect(page.getByText('Monday was missed yesterday')).toBeVisible();

  await button(page, 'Change today').click();
  await page.getByRole('radio', { name: '20 min' }).click();
  await expect(page.getByText(/^Left out for time: .*Dumbbell curl/)).toBeVisible();
  await startWorkout(page);
  await liftEverything(page);
  await finishWorkout(page);
  await expect(page.getByText('Week complete')).toBeVisible();
});

test('a return from a break is named, and can be set aside', async ({ page, world }) => {
  await world.begin(
    mondayAthlete('pro', [squat], weeksAgo(5)),
    done(5, { of: squat, reps: [5, 5, 5] }),
  );
  await expect(page.getByText(/^Easing in after a break until/)).toBeVisible();
  await expect(button(page, /^Squat 85 kg/)).toBeVisible();
  await button(page, 'Full loads').click();
  await startWorkout(page);
  await expect(setRow(page, 3)).toContainText('100 kg × 5');
});

test('three low days bring a deload, also when they were trained as planned', async ({
  page,
  world,
}) => {
  const readiness = { sleep: 2, soreness: 4, energy: 2 };
  const low = (date) => session(date, [{ of: squat, reps: [5, 5, 4] }], { readiness });
  await world.begin(mondayAthlete('elite', [squat]), low('2026-12-28'), low('2026-12-31'));
  await answerFitness(page, { Sleep: 1, Soreness: 3, Energy: 3 });
  await button(page, 'Train as planned').click();
  await expect(setRow(page, 3)).toContainText('100 kg');
  await liftSets(page, [5, 5, 4]);
  await finishWorkout(page);

  await button(page, 'Start the deload').click();
  await button(page, 'Done').click();
  await expect(page.getByText('Deload until Mon 11 Jan')).toBeVisible();
  await expect(button(page, /^Squat 90 kg/)).toBeVisible();
});

test('a plateau shows its evidence, and the remedy for it', async ({ page, world }) => {
  const flat = [9, 8, 7, 6, 5, 4, 3, 2, 1].map((weeks) =>
    done(weeks, { of: 'back-squat', kg: 100, reps: [5, 5, 4] }),
  );
  await world.begin(mondayAthlete('pro', [squat]), ...flat);
  await page.goto(`/lift/${squat.id}`);
  await expect(page.getByText(/a usual week had 3 sets for quads/)).toBeVisible();
  await expect(page.getByLabel('Sets each week for quads: 3, 3, 3, 3, 3, 3')).toBeVisible();
  await button(page, 'Add 2 sets').click();
  await expect(page.getByText(/^2 extra sets until/)).toBeVisible();
});

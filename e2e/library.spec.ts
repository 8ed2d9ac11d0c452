import { addDays } from '@tracker/domain/calendar';
import { planned, schedule, session } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, openTab, test, TODAY } from './support/test';
import { button, finishWorkout, liftSets, setRow, startWorkout } from './support/training';

async function choose(page, days, name) {
  await openTab(page, 'Program');
  await button(page, 'Program library').click();
  await page.getByRole('radio', { name: `${days} days` }).click();
  await button(page, name).click();
}

/** Skips workouts until `name` is the one that Today shows. */
async function skipTo(page, name) {
  for (;;) {
    await button(page, 'Change today').click();
    const skip = button(page, /^Skip /);
    if ((await skip.textContent()) === `Skip ${name}`) return button(page, 'Close').click();
    await skip.click();
    await expect(skip).toBeHidden();
  }
}

async function goToWeek(page, world, week) {
  await world.setTime(`${addDays(TODAY, 7 * week)}T17:00Z`);
  await page.goto('/');
}

test('a cycle of 5/3/1 runs from the library to a new max, and the old program comes back', async ({
  page,
  world,
}) => {
  await world.begin(
    mondayAthlete('pro', [planned('back-squat')]),
    session(addDays(TODAY, -3), [{ of: 'overhead-press', kg: 60, reps: [5] }]),
  );
  await choose(page, 4, /^5\/3\/1 Boring/);
  await expect(page.getByLabel('Overhead press', { exact: true })).toHaveValue('62.5');
  await page.getByLabel('Overhead press', { exact: true }).fill('60');
  await page.getByRole('tab', { name: 'Week 3' }).click();
  await expect(page.getByRole('group', { name: 'Press' })).toContainText(
    '45 × 5, 50 × 3, 57.5 × 1+, 30 × 10',
  );
  await button(page, 'Start this program').click();

  const weeks = [
    [[5, 5, 9], '50 kg × 5'],
    [[3, 3, 7], '55 kg × 3'],
    [[5, 3, 6], '57.5 kg × 1'],
    [[5, 5, 5], '35 kg × 5'],
  ];
  for (const [week, [reps, third]] of weeks.entries()) {
    await expect(page.getByText(new RegExp(`^Week ${week + 1} of 4`))).toBeVisible();
    await startWorkout(page);
    await expect(setRow(page, 3)).toContainText(third);
    await liftSets(page, reps);
    await finishWorkout(page);
    if (week < 3) await expect(button(page, /^Accept/)).toHaveCount(0);
    else await button(page, /^Accept/).click();
    await goToWeek(page, world, week + 1);
    await skipTo(page, 'Press');
  }
  await expect(page.getByText(/^Week 1 of 4/)).toBeVisible();
  await expect(button(page, /^Overhead press/)).toContainText('40 × 5, 47.5 × 5, 52.5 × 5+');

  await openTab(page, 'Program');
  await button(page, 'Overhead press 62.5 kg').click();
  await expect(page.getByText('From 4 Jan')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Saved programs').click();
  await button(page, 'Use My program').click();
  await expect(button(page, 'Monday, Monday')).toBeVisible();
});

test('GZCLP takes the next stage after a miss, and a missed day moves the rest along', async ({
  page,
  world,
}) => {
  await world.begin(
    mondayAthlete('pro', [planned('back-squat')]),
    schedule(TODAY, { 0: 'a', 2: 'a', 4: 'a' }),
  );
  await choose(page, 3, /^GZCLP/);
  await page.getByLabel('Squat', { exact: true }).fill('100');
  await button(page, 'Start this program').click();
  await startWorkout(page);
  await liftSets(page, [3, 3, 3, 3, 2]);
  await finishWorkout(page);
  await button(page, /^Accept/).click();

  await goToWeek(page, world, 1);
  await expect(page.getByRole('heading', { name: 'Press and deadlift' })).toBeVisible();
  await skipTo(page, 'Squat and bench');
  await startWorkout(page);
  await expect(setRow(page, 6)).toContainText('100 kg × 2');
  await liftSets(page, [2, 2, 2, 2, 2, 4]);
  await finishWorkout(page);
  await expect(button(page, /^Squat/).first()).toContainText('105 kg');
});

import { planned, session } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, openTab, test } from './support/test';
import {
  button,
  finishWorkout,
  liftEverything,
  repsField,
  restTimer,
  setRow,
  startWorkout,
  validateButton,
  validateSet,
  weightField,
} from './support/training';

const squat = planned('back-squat', { sets: 2, weightKg: 90 });

async function pick(page, name) {
  await page.getByLabel('Search exercises').fill(name);
  await button(page, new RegExp(`^${name}`))
    .first()
    .click();
}

test('a session without a plan starts from history, and stands in only when asked', async ({
  page,
  world,
}) => {
  const past = session('2026-12-30', [{ of: 'bench-press', kg: 60, reps: [12, 11] }]);
  await world.begin(mondayAthlete('pro', [squat]), past);
  await button(page, 'Change today').click();
  await button(page, 'Train without a plan').click();
  await button(page, 'Add exercise').click();
  await pick(page, 'Bench press');
  await expect(setRow(page, 1)).toContainText('60 kg × 12');
  await validateSet(page);
  await finishWorkout(page);

  await button(page, 'Resume session').click();
  await expect(validateButton(page)).toHaveText('Validate set 2');
  await validateSet(page);
  await expect(button(page, 'Add exercise')).toBeVisible();
  await finishWorkout(page);
  await button(page, 'Save as a workout').click();
  await page.getByLabel('Name').fill('Push');
  await button(page, 'Create').click();
  await button(page, 'Done').click();
  await expect(button(page, 'Start')).toBeVisible();

  await openTab(page, 'Progress');
  await openTab(page, 'History');
  await button(page, /^Workout.*Today/).click();
  await page.getByRole('switch', { name: 'Count it as Monday' }).click();
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Workout done' })).toBeVisible();
  await openTab(page, 'Program');
  await expect(button(page, /^Push.*Bench press/)).toBeVisible();
});

test('a forgotten workout is logged without a timer, and its correction takes the step back', async ({
  page,
  world,
}) => {
  await world.setTime('2027-01-05T09:00:00Z');
  await world.begin(mondayAthlete('pro', [squat]));
  await button(page, 'Change today').click();
  await button(page, 'Log an earlier day').click();
  await page.getByLabel('Length').fill('45');
  await button(page, 'Enter the sets').click();
  await validateSet(page, { weight: 115 });
  await expect(restTimer(page)).toBeHidden();
  await liftEverything(page);
  await finishWorkout(page);
  await expect(page.getByText('45 min')).toBeVisible();
  await button(page, /^Accept/)
    .first()
    .click();
  await button(page, 'Done').click();

  await button(page, 'Monday: Monday, done').click();
  await button(page, /^115 kg × 5/)
    .first()
    .click();
  await weightField(page).fill('90');
  await button(page, 'Save').click();
  await expect(
    page.getByText('The step to 117.5 kg came from sets that have changed'),
  ).toBeVisible();
  await button(page, 'Use 92.5 kg').click();

  await button(page, 'Add exercise').click();
  await pick(page, 'Pull-up');
  await repsField(page).fill('9');
  await button(page, 'Save').click();
  await button(page, 'More for Monday').click();
  await button(page, /^Edit session/).click();
  await page.getByLabel('Date').fill('2027-01-03');
  await button(page, 'Save').click();

  const stored = async () => {
    const { history, tables } = await world.logbook();
    const { date, entries } = history.sessions[0]?.session ?? {};
    return [date, entries?.length, tables.plannedExercise.get(squat.id).baseKg];
  };
  await expect.poll(stored).toEqual(['2027-01-03', 2, 92.5]);
});

test('the plates shown are those the athlete has, on the exercise’s own bar', async ({
  page,
  world,
}) => {
  await world.begin(mondayAthlete('pro', [planned('trap-bar-deadlift', { weightKg: 180 })]));
  await openTab(page, 'Settings');
  await button(page, /^Bar and plates/).click();
  await button(page, 'Fewer pairs of 25 kg').click();
  await button(page, 'Save').click();
  await openTab(page, 'Today');
  await startWorkout(page);
  await button(page, 'Set the bar weight').click();
  await page.getByRole('textbox', { name: 'Empty bar' }).fill('30');
  await button(page, 'Save').click();
  await expect(button(page, '25 + 25 + 20 + 5 a side')).toBeVisible();
  await expect(button(page, /^Warm-up 30,/)).toBeVisible();
});

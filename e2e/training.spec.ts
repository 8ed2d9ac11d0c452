import { planned, profile, schedule, session, tier, workout } from '../domain/test/builders';
import { expect, test, TODAY } from './support/test';
import {
  button,
  finishWorkout,
  liftEverything,
  repsField,
  restTimer,
  setCheck,
  setRow,
  startWorkout,
  validateButton,
  validateSet,
  waitOutPause,
  weightField,
} from './support/training';

const bench = planned('bench-press');
const row = planned('barbell-row', { weightKg: 80, reps: 8 });
const athlete = (...exercises) => [
  profile(),
  tier('pro'),
  ...workout('Upper', exercises),
  schedule(TODAY, { 0: 'a' }),
];

const title = (page) => page.getByRole('heading', { level: 1 });

/** The sets that the server holds for today's session, once it has finished. */
async function syncedSets(world) {
  const today = async () =>
    (await world.logbook()).history.sessions.find(({ session }) => session.date === TODAY);
  await expect.poll(today).toBeDefined();
  return (await today()).performances.flatMap(({ sets }) => sets.filter((set) => set.validated));
}

test('the first set is two taps from launch, and each later set is one', async ({
  page,
  world,
}) => {
  await world.begin(athlete(bench, row));
  await page.reload();
  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  const taps = () => page.evaluate(() => window.taps);

  await startWorkout(page);
  await validateSet(page);
  await expect(setCheck(page, 1)).toBeChecked();
  expect(await taps()).toBe(2);

  await liftEverything(page);
  expect(await taps()).toBe(1 + 6);
  await finishWorkout(page);
  expect((await syncedSets(world)).map((set) => `${set.weightKg}×${set.reps}`).join(' ')).toBe(
    '100×5 100×5 100×5 80×8 80×8 80×8',
  );
});

test('a miss offers a lighter set, and a second miss the end', async ({ page, world }) => {
  await world.begin(athlete(bench, row));
  await startWorkout(page);
  await validateSet(page, { reps: 3 });
  await expect(page.getByText('3 of 5 reps')).toBeVisible();
  await expect(setRow(page, 2)).toContainText('100 kg × 5');

  await button(page, 'Use 90 kg').click();
  await expect(weightField(page)).toHaveValue('90');
  await expect(setRow(page, 3)).toContainText('90 kg × 5');
  await expect(page.getByText('25 + 10 a side')).toBeVisible();

  await validateSet(page, { reps: 4 });
  await button(page, 'End exercise').click();
  await expect(title(page)).toHaveText('Barbell row');
  await page.getByRole('radio', { name: '0' }).click();
  await finishWorkout(page);
  expect(await syncedSets(world)).toMatchObject([
    { weightKg: 100, reps: 3 },
    { weightKg: 90, reps: 4, targetWeightKg: 100, repsLeft: 0 },
  ]);
});

test('a swap for today leaves the plan, and one for good changes it', async ({ page, world }) => {
  const dumbbells = session('2026-12-30', [{ of: 'dumbbell-bench-press', kg: 36, reps: [5, 5] }]);
  await world.begin(athlete(bench, row), dumbbells);
  await startWorkout(page);

  await button(page, 'Swap').click();
  await page
    .getByRole('radio', { name: /^Dumbbell bench press.*36 kg.*From your history/ })
    .click();
  await button(page, 'Swap for today').click();
  await expect(title(page)).toHaveText('Dumbbell bench press');
  await expect(setRow(page, 1)).toContainText('36 kg × 5');
  await validateSet(page);

  await page.getByRole('tab', { name: 'Barbell row' }).click();
  await button(page, 'Swap').click();
  await button(page, 'All exercises').click();
  await page.getByRole('dialog', { name: 'Swap for' }).getByRole('searchbox').fill('lat pulldown');
  await button(page, /^Lat pulldown/)
    .first()
    .click();
  await button(page, 'Swap for good').click();
  await expect(title(page)).toHaveText('Lat pulldown');
  await expect(page.getByText('Estimated weight')).toBeVisible();
  await validateSet(page);
  await finishWorkout(page);

  const lifted = (await syncedSets(world)).map(({ exerciseId }) => exerciseId);
  expect(lifted).toEqual(['dumbbell-bench-press', 'lat-pulldown']);
  const plan = (await world.logbook()).tables.plannedExercise;
  expect([bench, row].map(({ id }) => plan.get(id).exerciseId)).toEqual([
    'bench-press',
    'lat-pulldown',
  ]);
});

test('a superset alternates, and rests after each round', async ({ page, world }) => {
  await world.begin(
    athlete(bench, row).filter(({ type }) => type !== 'order'),
    {
      type: 'order',
      id: 'a',
      ids: [bench.id, row.id],
      linkedIds: [bench.id],
    },
  );
  await startWorkout(page);
  await expect(page.getByText('Superset with Barbell row')).toBeVisible();

  for (const round of [1, 2]) {
    await expect(title(page)).toHaveText('Bench press');
    await button(page, `Validate set ${round}`).click();
    await waitOutPause(page);
    await expect(title(page)).toHaveText('Barbell row');
    await expect(restTimer(page)).toBeHidden();
    await button(page, `Validate set ${round}`).click();
    await waitOutPause(page);
    await expect(restTimer(page)).toBeVisible();
  }
});

test('a return after five weeks is 85% for one set fewer, and no miss', async ({ page, world }) => {
  await world.begin(athlete(bench), session('2026-11-30', [{ of: bench, reps: [5, 5, 4] }]));
  await startWorkout(page);
  await expect(page.getByText('Back from a break, planned 100 kg')).toBeVisible();
  await expect(setRow(page, 2)).toContainText('85 kg × 5');
  await expect(setRow(page, 3)).toBeHidden();
  await liftEverything(page);
  await finishWorkout(page);

  await world.setTime('2027-01-11T17:00:00Z');
  await page.goto('/');
  await startWorkout(page);
  await expect(setRow(page, 1)).toContainText('90 kg × 5');
});

test('a kill in mid-rest loses neither the time, the place nor what was typed', async ({
  page,
  world,
}) => {
  await world.begin(athlete(bench, row));
  await startWorkout(page);
  await page.getByRole('tab', { name: 'Barbell row' }).click();
  await page.clock.setFixedTime(`${TODAY}T17:10:00Z`);
  await validateSet(page);
  await button(page, '+15 s').click();
  await weightField(page).fill('82,5');
  await repsField(page).fill('8x');
  await expect(setRow(page, 3)).toContainText('82.5 kg × 8');

  await page.clock.setFixedTime(`${TODAY}T17:10:40Z`);
  await page.goto('/');
  await expect(title(page)).toHaveText('Barbell row');
  await expect(restTimer(page)).toContainText('1:05');
  await expect(weightField(page)).toHaveValue('82,5');

  await button(page, 'Validate set 2').click();
  await expect(page.getByText('Enter a whole number from 0 to 100')).toBeVisible();
  await expect(repsField(page)).toHaveValue('8x');
  await expect(setCheck(page, 2)).not.toBeChecked();

  await validateSet(page, { reps: 8 });
  await finishWorkout(page);
  expect(await syncedSets(world)).toMatchObject([
    { weightKg: 80, restTakenSec: 40 },
    { weightKg: 82.5 },
  ]);
});

test('a slip is questioned once, and can be undone or corrected', async ({ page, world }) => {
  await world.begin(athlete(bench), session('2026-12-28', [{ of: bench, reps: [5, 5, 5] }]));
  await startWorkout(page);
  await validateSet(page, { weight: 860 });
  await expect(page.getByText('Enter a weight from 0 to 500 kg')).toBeVisible();
  await validateSet(page, { weight: 125 });
  await expect(page.getByText('Your best is 100 kg')).toBeVisible();
  await button(page, 'Log 125 kg').click();
  await waitOutPause(page);
  await validateButton(page).dblclick();
  await expect(setCheck(page, 2)).toBeChecked();
  await expect(setCheck(page, 3)).not.toBeChecked();

  await waitOutPause(page);
  await setCheck(page, 2).click();
  await expect(restTimer(page)).toBeHidden();
  await setRow(page, 1).click();
  await weightField(page).fill('105');
  await button(page, 'Decrease weight').click();
  await button(page, 'Save set 1').click();
  await expect(setRow(page, 1)).toHaveAccessibleName(/102.5 kg × 5, record/);
  await expect(setRow(page, 2)).toContainText('102.5 kg × 5');
  await expect(validateButton(page)).toHaveText('Validate set 2');
});

test('a forgotten session ends at its last set, and its note returns', async ({ page, world }) => {
  await world.begin(athlete(bench));
  await startWorkout(page);
  await button(page, 'More').click();
  await button(page, 'Note').click();
  await page.getByLabel('Shown every time').fill('Rack on 7');
  // The sheet is still open, but the write has to have ended.
  await expect.poll(async () => (await world.logbook()).tables.exerciseSetting.size).toBe(1);
  await page.goto('/');
  await validateSet(page);

  await world.setTime('2027-01-11T17:30:00Z');
  await page.reload();
  await expect(page.getByText('The last set was 7 days ago')).toBeVisible();
  await button(page, 'End at the last set').click();
  const [set] = await syncedSets(world);
  expect((await world.logbook()).history.sessions[0].session.endedAt).toBe(set.validatedAt);

  await button(page, 'Done').click();
  await startWorkout(page);
  await expect(page.getByText('Rack on 7')).toBeVisible();
});

test('Full loads outlasts a restart, and a session taken up two days on is that day’s', async ({
  page,
  world,
}) => {
  await world.begin(athlete(bench), session('2026-11-30', [{ of: bench, reps: [5, 5, 4] }]));
  await button(page, 'Full loads').click();
  await page.reload();
  await startWorkout(page);
  await expect(setRow(page, 3)).toContainText('100 kg × 5');

  await world.setTime('2027-01-06T18:00:00Z');
  await page.reload();
  await button(page, 'Keep training').click();
  await expect(page.getByText('0:00', { exact: true })).toBeVisible();
  await validateSet(page);
  await finishWorkout(page);
  const newest = async () => (await world.logbook()).history.sessions.at(-1).session;
  await expect.poll(newest).toMatchObject({ date: '2027-01-06' });
  const { startedAt, endedAt } = await newest();
  expect(endedAt - startedAt).toBeLessThan(5 * 60_000);
});

test('Discard costs no free session, and Abandon keeps a partial one', async ({ page, world }) => {
  await world.begin(athlete(bench).filter(({ type }) => type !== 'entitlement'));
  await startWorkout(page);
  await button(page, 'Finish').click();
  await button(page, 'Discard').click();
  await expect(page.getByText('3 sessions left')).toBeVisible();

  await startWorkout(page);
  await validateSet(page);
  await button(page, 'Abandon').click();
  await expect(button(page, 'Discard')).toBeHidden();
  await button(page, 'Abandon session').click();
  await expect(page.getByText('2 sessions left')).toBeVisible();
  expect(await syncedSets(world)).toHaveLength(1);
  expect((await world.logbook()).history.sessions[0].session.status).toBe('partial');
});

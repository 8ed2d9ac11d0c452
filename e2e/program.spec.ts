import type { Page } from '@playwright/test';
import { fromKg } from '@tracker/domain/loads/units';
import { plannedExercisesOf, scheduleOn, workoutsOf } from '@tracker/domain/logbook/plan';
import { planned, profile, schedule, weighIn, workout } from '../domain/test/builders';
import { expect, openTab, signIn, test, TODAY } from './support/test';

const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name });
const sheet = (page: Page, name: string) => page.getByRole('dialog', { name });

async function fromMenu(page: Page, of: string, action: string) {
  await button(page, `More for ${of}`).click();
  await sheet(page, of).getByRole('button', { name: action }).click();
}

/** Drags the handle of one visible row to just past another's. */
async function drag(page: Page, from: number, to: number) {
  const handles = page.getByTestId('drag-handle').filter({ visible: true });
  // A list can be dragged once it has measured its rows, and then places them absolutely.
  const isPlaced = (handle: Element) =>
    handle.closest('[style*="position: absolute"][style*="top"]') !== null;
  await expect.poll(() => handles.nth(from).evaluate(isPlaced)).toBe(true);
  await handles.nth(from).hover();
  const target = await handles.nth(to).boundingBox();
  await page.mouse.down();
  // The row is picked up on a timer, and nothing on the page shows that it has been.
  await page.waitForTimeout(200);
  await page.mouse.move(target.x, target.y + target.height / 2 + 10 * Math.sign(to - from), {
    steps: 20,
  });
  await page.waitForTimeout(200);
  await page.mouse.up();
}

test('onboarding in pounds refuses bad answers, keeps them on the way back, and fits the equipment', async ({
  page,
  world,
}) => {
  await signIn(page);
  await page.getByLabel('Birth year').fill('95');
  await page.getByRole('radio', { name: 'lb' }).click();
  await page.getByLabel('Height').fill('5');
  await page.getByLabel('Inches').fill('5,5');
  await page.getByLabel('Weight').fill('140');
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose one')).toBeVisible();
  await expect(page.getByText('Enter a whole number from 1927 to 2014')).toBeVisible();

  await page.getByRole('radio', { name: 'Female' }).click();
  await page.getByLabel('Birth year').fill('1995');
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: /^Hypertrophy/ }).click();
  await button(page, /About you/).click();
  await expect(page.getByLabel('Inches')).toHaveValue('5,5');
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: 'Advanced' }).click();
  await page.getByRole('checkbox', { name: /^Dumbbells/ }).click();
  await button(page, 'Continue').click();
  await page.getByRole('radio', { name: '2 days' }).click();
  await button(page, 'Build my program').click();

  await openTab(page, 'Program');
  await page.getByTestId('workout').first().click();
  await expect(page.getByTestId('planned-exercise').first()).toHaveText(
    /Goblet squat.*About \d*[05]\slb/,
  );
  await expect
    .poll(async () => fromKg((await world.logbook()).tables.weighIn.get(TODAY)?.weightKg, 'lb'))
    .toBe(140);
});

test.describe('with a program', () => {
  test.beforeEach(async ({ page, world }) => {
    await world.begin(
      profile(),
      weighIn(TODAY, 80),
      workout('Legs', [planned('back-squat'), planned('leg-press'), planned('lying-leg-curl')]),
      workout('Push', [planned('bench-press', { workoutId: 'b' })]),
      workout('Pull', [planned('barbell-row', { workoutId: 'c' })]),
      schedule('2026-12-07', { 0: 'a', 2: 'b', 4: 'c' }),
    );
    await openTab(page, 'Program');
  });

  const names = async (world) => workoutsOf(await world.logbook()).map(({ name }) => name);
  const legDay = async (world) => plannedExercisesOf(await world.logbook(), 'a');

  test('workouts and exercises are reordered by drag and by menu', async ({ page, world }) => {
    await drag(page, 0, 2);
    await expect.poll(() => names(world)).toEqual(['Push', 'Pull', 'Legs']);
    await fromMenu(page, 'Legs', 'Move up');
    await expect.poll(() => names(world)).toEqual(['Push', 'Legs', 'Pull']);

    await page.getByTestId('workout').filter({ hasText: 'Legs' }).click();
    await drag(page, 2, 0);
    await expect
      .poll(async () => (await legDay(world)).map(({ exerciseId }) => exerciseId))
      .toEqual(['lying-leg-curl', 'back-squat', 'leg-press']);
  });

  test('a workout is added, renamed, given a day, deleted and restored', async ({
    page,
    world,
  }) => {
    await button(page, 'Add workout').click();
    await page.getByLabel('Name', { exact: true }).fill('Arm');
    await button(page, 'Create').click();
    await expect(page.getByText('0 exercises, on no day yet')).toBeVisible();
    await button(page, /Program/).click();
    await fromMenu(page, 'Arm', 'Rename');
    await page.getByLabel('Name', { exact: true }).fill('Arms');
    await button(page, 'Save').click();
    await button(page, 'Sunday, Rest').click();
    await sheet(page, 'Sunday').getByRole('button', { name: 'Arms' }).click();

    await fromMenu(page, 'Arms', 'Delete');
    await expect(button(page, 'Sunday, Rest')).toBeVisible();
    await button(page, 'Undo').click();
    await expect(button(page, 'Sunday, Arms')).toBeVisible();
    const days = async (date) => scheduleOn(await world.logbook(), date).filter(Boolean).length;
    await expect.poll(() => days(TODAY)).toBe(4);
    expect(await days('2027-01-03')).toBe(3);
  });

  test('targets, a range, back-off, a step, a favourite and a superset are saved', async ({
    page,
    world,
  }) => {
    await page.getByTestId('workout').first().click();
    await page.getByTestId('planned-exercise').first().click();
    await page.getByLabel('Weight').fill('600');
    await button(page, 'Save').click();
    await expect(page.getByText('Enter a weight from 0 to 500 kg')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Keep editing').click();
    await expect(page.getByLabel('Weight')).toHaveValue('600');

    const typed = {
      Sets: '4',
      Reps: '4-6',
      Weight: '122,5',
      Rest: '150',

      'Back-off': '90',
      'Own step': '5',
    };
    for (const [label, text] of Object.entries(typed))
      await page.getByLabel(label, { exact: true }).fill(text);
    await button(page, 'Save').click();
    await fromMenu(page, 'Squat', 'Add to favourites');
    await fromMenu(page, 'Squat', 'Superset with next');

    await expect(page.getByTestId('planned-exercise').first()).toContainText(
      '122.5 kg, 1 × 4–6, 3 × 4–6 at 90%, rest 2:30 Superset with Leg press',
    );
    const stored = async () => {
      const { tables } = await world.logbook();
      return [
        tables.exerciseSetting.get('back-squat')?.stepKg,
        tables.favorite.has('back-squat'),
        tables.order.get('a').supersets?.map((pair) => pair.split('/')[0]),
      ];
    };
    await expect.poll(stored).toEqual([5, true, ['plan-back-squat']]);
  });

  test('exercises are found by shorthand and filters, created, swapped and removed', async ({
    page,
  }) => {
    const found = page.getByTestId('exercise');
    await page.getByTestId('workout').first().click();
    await button(page, 'Add exercise').click();
    await page.getByLabel('Search exercises').fill('rdl');
    await page.getByRole('radio', { name: 'Barbell' }).click();
    await expect(found).toHaveText([/^Romanian deadlift/, /^Single-leg barbell/]);
    await found.first().click();

    await button(page, 'Add exercise').click();
    await page.getByLabel('Search exercises').fill('Anderson squat');
    await button(page, 'Create custom exercise').click();
    await sheet(page, 'Custom exercise').getByRole('radio', { name: 'Barbell' }).click();
    await page.getByRole('button', { name: 'Create', exact: true }).click();

    await fromMenu(page, 'Lying leg curl', 'Swap exercise');
    await found.filter({ hasText: 'Seated leg curl' }).click();
    await fromMenu(page, 'Leg press', 'Remove');
    await expect(page.getByTestId('planned-exercise')).toHaveText([
      /Squat/,
      /Seated leg curl/,
      /Romanian deadlift.*About 60\skg/,
      /Anderson squat/,
    ]);
  });

  test('the program is rebuilt for other days, and that can be undone', async ({ page }) => {
    await button(page, 'Rebuild program').click();
    await page.getByRole('radio', { name: '2 days' }).click();
    await page.getByRole('button', { name: 'Rebuild', exact: true }).click();
    await expect(page.getByTestId('workout')).toHaveText([/Full body A/, /Full body B/]);
    await button(page, 'Undo').click();
    await expect(page.getByTestId('workout')).toHaveText([/Legs/, /Push/, /Pull/]);
  });
});

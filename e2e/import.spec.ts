import type { Page } from '@playwright/test';
import { planned, profile, schedule, session, tier, workout } from '../domain/test/builders';
import { sampleLog } from '../domain/test/imports';
import { expect, openTab, signIn, test, TODAY } from './support/test';
import { button, finishWorkout, liftSets, startWorkout } from './support/training';

async function chooseFile(page: Page, text: string) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    button(page, 'Choose file').click(),
  ]);
  await chooser.setFiles({ name: 'strong.csv', mimeType: 'text/csv', buffer: Buffer.from(text) });
}

async function openImport(page: Page) {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Import history' }).click();
}

test('an imported history gives a forecast in the first session, and can be undone', async ({
  page,
  world,
}) => {
  const storedSessions = async () => (await world.logbook()).history.sessions.length;
  await world.begin(
    profile(),
    tier('pro'),
    workout('Legs', [planned('back-squat', { weightKg: 60, estimated: true })]),
    schedule(TODAY, { 0: 'a' }),
  );
  await openImport(page);
  await chooseFile(page, 'name,age\nAda,36');
  await expect(page.getByText(/^No header with a date/)).toBeVisible();

  await chooseFile(page, sampleLog('strong'));
  await button(page, 'Kilograms').click();
  await expect(page.getByText('7 Dec 2026')).toBeVisible();
  await expect(page.getByText('Heavier than 500 kg')).toBeVisible();
  await expect(page.getByText('Line 13')).toBeVisible();

  await button(page, 'Review exercises').click();
  await page.getByRole('button', { name: /Garage Sled Special/ }).click();
  await button(page, 'Choose an exercise').click();
  await page.getByLabel('Search exercises').fill('leg press');
  await page
    .getByRole('button', { name: /^Leg press/ })
    .first()
    .click();
  await expect(page.getByText('Counts as Leg press')).toBeVisible();
  expect(await storedSessions()).toBe(0);

  await button(page, 'Import 4 sessions').click();
  await expect(page.getByText('4 sessions, added 4 Jan')).toBeVisible();
  await expect.poll(storedSessions).toBe(4);
  expect((await world.logbook()).history.byExercise.has('leg-press')).toBe(true);

  await chooseFile(page, sampleLog('strong'));
  await button(page, 'Kilograms').click();
  await expect(page.getByText(/^This file has nothing new/)).toBeVisible();

  await page.goto('/');
  await startWorkout(page);
  await expect(page.getByRole('textbox', { name: 'Weight' })).toHaveValue('100');
  await liftSets(page, [5, 5, 5]);
  await finishWorkout(page);
  await expect(page.getByRole('group', { name: 'Squat' })).toContainText(
    /102\.5 kg.*Likely (4 to )?5 reps/,
  );
  await button(page, 'Done').click();

  await openImport(page);
  await button(page, 'Undo the import of strong.csv').click();
  await button(page, 'Undo import').click();
  await expect(page.getByText('Import undone')).toBeVisible();
  await expect.poll(storedSessions).toBe(1);
});

test('a backup takes the place of onboarding in a new account', async ({ page, world }) => {
  const squat = planned('back-squat');
  await world.begin(
    profile(),
    workout('Legs', [squat]),
    schedule(TODAY, { 0: 'a' }),
    session('2026-12-28', [{ of: squat, reps: [5, 5, 4] }]),
  );
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Export data' }).click();
  const [backup] = await Promise.all([
    page.waitForEvent('download'),
    button(page, 'Save a backup').click(),
  ]);

  const other = await world.anotherDevice();
  await signIn(other, 'new@example.com');
  await button(other, 'Restore a backup').click();
  const [chooser] = await Promise.all([
    other.waitForEvent('filechooser'),
    button(other, 'Choose file').click(),
  ]);
  await chooser.setFiles(await backup.path());
  await expect(other.getByText('Made on 4 Jan 2027')).toBeVisible();
  await button(other, 'Restore').click();
  await expect(other.getByRole('heading', { name: 'Legs' })).toBeVisible();
});

test('an imported exercise is renamed, and then merged with its history', async ({
  page,
  world,
}) => {
  await world.begin(profile());
  await openImport(page);
  await chooseFile(page, sampleLog('hevy-whole'));
  await button(page, 'Review exercises').click();
  await expect(page.getByText(/Its loads do not fit Overhead dumbbell extension/)).toBeVisible();
  await button(page, 'Import 3 sessions').click();
  await expect(page.getByText('3 sessions, added 4 Jan')).toBeVisible();

  await page.goto('/settings/exercises');
  await page.getByRole('button', { name: /^Seated Triceps Press/ }).click();
  await button(page, 'Edit').click();
  await page.getByLabel('Name').fill('Seated dips');
  await button(page, 'Save').click();
  await page.getByRole('button', { name: /^Seated dips/ }).click();
  await button(page, 'Merge into another exercise').click();
  await page.getByTestId('exercise').filter({ hasText: 'Machine dip' }).click();
  await button(page, 'Merge').click();
  await expect(page.getByText('None yet')).toBeVisible();
  await expect
    .poll(async () => (await world.logbook()).history.byExercise.has('machine-dip'))
    .toBe(true);
});

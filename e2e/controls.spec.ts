import { planned } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, test, TODAY } from './support/test';
import {
  button,
  repsField,
  restTimer,
  setCheck,
  setRow,
  startWorkout,
  validateButton,
} from './support/training';

test.use({ hasTouch: true });

test.beforeEach(async ({ page, world }) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat', { reps: 5, restSec: 120 })]));
  await startWorkout(page);
});

test('a control dims while it is pressed, and acts on release', async ({ page }) => {
  const more = button(page, 'Increase reps');
  await more.hover();
  await page.mouse.down();
  await expect(more).toHaveCSS('opacity', '0.6');
  await expect(repsField(page)).toHaveValue('5');
  await page.mouse.up();
  await expect(more).toHaveCSS('opacity', '1');
  await expect(repsField(page)).toHaveValue('6');
});

test('typing replaces the reps again after a touch on another row', async ({ page }) => {
  await repsField(page).tap();
  await page.keyboard.type('8');
  await setRow(page, 2).tap();
  await repsField(page).tap();
  await expect
    .poll(() => repsField(page).evaluate((field) => field.selectionEnd - field.selectionStart))
    .toBe(1);
  await page.keyboard.type('6');
  await expect(repsField(page)).toHaveValue('6');
});

test('a held Enter acts once', async ({ page }) => {
  await button(page, 'Increase reps').focus();
  for (let repeats = 0; repeats < 3; repeats++) await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');
  await expect(repsField(page)).toHaveValue('6');
});

test('two taps within a frame both lengthen the rest', async ({ page }) => {
  await page.clock.setFixedTime(`${TODAY}T17:05:00Z`);
  await validateButton(page).tap();
  await expect(restTimer(page)).toContainText('2:00');
  await button(page, '+15 s').evaluate((more) => [more.click(), more.click()]);
  await expect(restTimer(page)).toContainText('2:30');
});

test('Space ticks a check', async ({ page }) => {
  await setCheck(page, 1).press('Space');
  await expect(setCheck(page, 1)).toBeChecked();
});

test('a sheet is dragged away by its title, and a short drag leaves it open', async ({ page }) => {
  await button(page, 'More').tap();
  const drag = async (by) => {
    const title = page.getByRole('dialog').getByRole('heading');
    await title.hover();
    const { x, y } = await title.boundingBox();
    await page.mouse.down();
    await page.mouse.move(x, y + by);
    await page.mouse.up();
  };
  await drag(40);
  await expect(page.getByRole('dialog')).toBeVisible();
  await drag(200);
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a toast leaves the exercises in reach, and lies over a sheet', async ({ page }) => {
  await button(page, 'Swap').tap();
  await button(page, 'Swap for good').tap();
  await button(page, 'Undo').tap({ trial: true });
  const [toast, strip] = await Promise.all(
    [page.getByRole('status'), page.getByRole('tablist')].map((part) => part.boundingBox()),
  );
  expect(toast.y).toBeGreaterThanOrEqual(strip.y + strip.height);

  await button(page, 'More').tap();
  await button(page, 'Undo').tap();
  await expect(page.getByRole('status')).toBeHidden();
});

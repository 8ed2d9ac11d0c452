import { planned } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, test } from './support/test';
import { button, repsField, setCheck, startWorkout } from './support/training';

test.use({ hasTouch: true });

test.beforeEach(async ({ page, world }) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat', { reps: 5 })]));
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

test('a touch on a control leaves the keyboard open', async ({ page }) => {
  await repsField(page).tap();
  await button(page, 'Increase reps').tap();
  await expect(repsField(page)).toHaveValue('6');
  await expect(repsField(page)).toBeFocused();
});

test('Space ticks a check', async ({ page }) => {
  await setCheck(page, 1).press('Space');
  await expect(setCheck(page, 1)).toBeChecked();
});

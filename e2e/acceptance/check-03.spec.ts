import { planned, profile, schedule, workout } from '../../domain/test/builders';
import { expect, test, TODAY } from '../support/test';
import { button, restTimer, setCheck, startWorkout } from '../support/training';

test('check 3: validating a set starts its rest, and Skip ends it', async ({ page, world }) => {
  const squat = planned('back-squat', { restSec: 90 });
  await world.begin(profile(), workout('Legs', [squat]), schedule(TODAY, { 0: 'a' }));
  await startWorkout(page);
  await expect(restTimer(page)).toBeHidden();

  await page.clock.pauseAt(`${TODAY}T17:10:00Z`);
  await setCheck(page, 1).click();
  await expect(restTimer(page)).toContainText('1:30');
  await page.clock.runFor(1000);
  await expect(restTimer(page)).toContainText('1:29');
  await page.clock.runFor(17_000);
  await expect(restTimer(page)).toContainText('1:12');

  await button(page, 'Skip').click();
  await expect(restTimer(page)).toBeHidden();
  await expect(setCheck(page, 1)).toBeChecked();
});

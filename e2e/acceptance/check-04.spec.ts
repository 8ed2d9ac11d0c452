import { planned } from '../../domain/test/builders';
import { mondayAthlete } from '../support/plans';
import { expect, test } from '../support/test';
import { button, finishWorkout, liftSets, startWorkout } from '../support/training';

test('check 4: squat 3 × 5 at 100 kg with all reps suggests 102.5 kg', async ({ page, world }) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await startWorkout(page);
  await liftSets(page, [5, 5, 5]);
  await finishWorkout(page);

  await expect(page.getByRole('group', { name: 'Squat' })).toContainText('102.5 kg');
  const plannedKg = async () =>
    (await world.logbook()).tables.plannedExercise.get('plan-back-squat').baseKg;
  expect(await plannedKg()).toBe(100);
  await button(page, 'Accept 102.5').click();
  await expect.poll(plannedKg).toBe(102.5);

  await button(page, 'Done').click();
  await expect(button(page, /^Squat 102.5 kg/)).toBeVisible();
});

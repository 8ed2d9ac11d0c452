import { planned } from '../../domain/test/builders';
import { mondayAthlete } from '../support/plans';
import { expect, test } from '../support/test';
import { button, finishWorkout, liftSets, startWorkout } from '../support/training';

test('check 5: one set at 4 of 5 reps suggests no increase', async ({ page, world }) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await startWorkout(page);
  await liftSets(page, [5, 5, 4]);
  await finishWorkout(page);

  const squat = page.getByRole('group', { name: 'Squat' });
  await expect(squat).toContainText('100 kg');
  await expect(squat).toContainText('Stays');
  await expect(button(page, /^Accept/)).toHaveCount(0);
});

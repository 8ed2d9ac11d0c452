import { planned } from '../../domain/test/builders';
import { mondayAthlete } from '../support/plans';
import { expect, test } from '../support/test';
import { button, finishWorkout, liftSets, setRow, startWorkout } from '../support/training';
import { answerFitness } from '../support/fitness';

test('check 8: sleep 2, soreness 5 and energy 2 take 20% off and leave at most 2 sets', async ({
  page,
  world,
}) => {
  await world.begin(mondayAthlete('elite', [planned('back-squat', { sets: 4 })]));
  await answerFitness(page, { Sleep: 2, Soreness: 5, Energy: 2 });
  await expect(page.getByText(/Score 5 of 15: −20% weight/)).toBeVisible();
  await expect(page.getByRole('group').filter({ hasText: 'Squat' })).toHaveText(
    /100 kg4 × 5, rest 1:3080 kg2 × 5, rest 2:00/,
  );

  await startWorkout(page);
  await expect(setRow(page, 2)).toContainText('80 kg × 5');
  await expect(setRow(page, 3)).toHaveCount(0);

  await liftSets(page, [5, 5]);
  await finishWorkout(page);
  await expect(page.getByRole('group', { name: 'Squat' })).toContainText('100 kg');
  await expect(button(page, /^Accept/)).toHaveCount(0);
});

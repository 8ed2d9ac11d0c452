import { planned, session } from '../../domain/test/builders';
import { mondayAthlete } from '../support/plans';
import { expect, openTab, test } from '../support/test';
import { button, finishWorkout, liftSets, startWorkout } from '../support/training';

test('check 6: bench 82.5 × 5 after 80 × 5 is a new record, in the summary and in Records', async ({
  page,
  world,
}) => {
  const bench = planned('bench-press', { sets: 1, weightKg: 80 });
  await world.begin(
    mondayAthlete('pro', [bench]),
    session('2026-12-28', [{ of: bench, reps: [5] }]),
  );
  await openTab(page, 'Progress');
  await expect(button(page, /^Bench press 80 kg × 5 on .* Estimated/)).toBeVisible();

  await openTab(page, 'Today');
  await startWorkout(page);
  await liftSets(page, [5], 82.5);
  await finishWorkout(page);
  await expect(page.getByText('Bench press record')).toBeVisible();
  await expect(page.getByText('Estimated 1RM 96.3 kg, up 2.9')).toBeVisible();

  await button(page, 'Done').click();
  await openTab(page, 'Progress');
  await expect(button(page, /^Bench press 82.5 kg × 5 on .* Estimated 1RM 96.3 kg/)).toBeVisible();
});

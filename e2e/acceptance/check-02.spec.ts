import { planned, session } from '../../domain/test/builders';
import { mondayAthlete } from '../support/plans';
import { expect, openTab, test } from '../support/test';
import { button, finishWorkout, liftSets, startWorkout } from '../support/training';

test('check 2: a Free athlete with 3 sessions taps Start, and the Paywall opens', async ({
  page,
  world,
}) => {
  const squat = planned('back-squat');
  await world.begin(
    mondayAthlete('free', [squat]),
    session('2026-12-28', [{ of: squat, reps: [5] }]),
    session('2026-12-30', [{ of: squat, reps: [5] }], { status: 'partial' }),
  );
  await expect(page.getByText('1 session left')).toBeVisible();

  await startWorkout(page);
  await liftSets(page, [5]);
  await finishWorkout(page);
  await expect(button(page, /^What to lift next.*Locked$/)).toBeVisible();
  await button(page, 'Done').click();

  await expect(page.getByText('0 sessions left')).toBeVisible();
  await button(page, /^Start/).click();
  await expect(page).toHaveURL(/\/paywall/);
  await expect(page.getByRole('heading', { name: 'Unlimited sessions' })).toBeVisible();

  await page.goBack();
  await openTab(page, 'Progress');
  await openTab(page, 'History');
  await expect(button(page, /^(Monday|Workout) .* kg$/)).toHaveCount(3);
});

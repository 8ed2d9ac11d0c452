import { planned } from '../../domain/test/builders';
import { mondayAthlete } from '../support/plans';
import { expect, openTab, signIn, test } from '../support/test';
import { button, finishWorkout, liftSets, startWorkout } from '../support/training';

test('check 9: a session finished offline appears on a second device after reconnecting', async ({
  page,
  context,
  world,
}) => {
  const sessionsOnServer = async () => (await world.logbook()).history.sessions.length;
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));

  await context.setOffline(true);
  await startWorkout(page);
  await liftSets(page, [5, 5, 4]);
  await finishWorkout(page);
  await button(page, 'Done').click();
  expect(await sessionsOnServer()).toBe(0);

  await context.setOffline(false);
  await expect.poll(sessionsOnServer).toBe(1);

  const tablet = await world.anotherDevice();
  await signIn(tablet);
  await openTab(tablet, 'Progress');
  await openTab(tablet, 'History');
  await button(tablet, /^Monday .*1,400 kg/).click();
  await expect(tablet.getByText('100 kg × 4')).toBeVisible();
});

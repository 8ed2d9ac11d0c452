import { addDays } from '@tracker/domain/calendar';
import { planned, session } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, openTab, test, TODAY } from './support/test';
import { button } from './support/training';

test('a long History draws only the rows in view, also after other screens have covered it', async ({
  page,
  world,
}) => {
  const squat = planned('back-squat');
  const sessions = Array.from({ length: 300 }, (_, day) =>
    session(addDays(TODAY, -1 - day), [{ of: squat, reps: [5] }]),
  );
  await world.begin(mondayAthlete('pro', [squat]), ...sessions);
  await openTab(page, 'Progress');
  await openTab(page, 'History');
  const rows = button(page, /^Workout /);

  await rows.first().click();
  await expect(page.getByText('100 kg × 5').filter({ visible: true })).toBeVisible();
  await page.goBack();
  await openTab(page, 'Today');
  await expect(rows).toHaveCount(0);
  await openTab(page, 'Progress');
  await expect(rows.first()).toBeVisible();
  expect(await rows.count()).toBeLessThan(40);
});

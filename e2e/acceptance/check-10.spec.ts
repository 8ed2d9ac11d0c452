import { planned, profile, schedule, session, tier, workout } from '../../domain/test/builders';
import { expect, openTab, test, TODAY } from '../support/test';

test('check 10: on Monday an Elite athlete gets a weekly report on last week', async ({
  page,
  world,
}) => {
  const squat = planned('back-squat');
  await world.begin(
    profile(),
    tier('elite'),
    workout('Legs', [squat]),
    schedule(TODAY, { 0: 'a' }),
    session(TODAY, [{ of: squat, reps: [5, 5, 5] }]),
  );
  await openTab(page, 'Progress');
  await openTab(page, 'Reports');
  await expect(page.getByText('Next on Mon 11 Jan.')).toBeVisible();
  expect((await world.logbook()).tables.report.size).toBe(0);

  await world.setTime('2027-01-11T00:00:05Z');
  await expect
    .poll(async () => (await world.logbook()).tables.report.get('week-2027-01-04')?.status)
    .toBe('ready');

  await page.reload();
  await openTab(page, 'Reports');
  await page.getByRole('button', { name: /4 to 10 January/ }).click();
  await expect(page.getByRole('heading', { name: '4 to 10 January' })).toBeVisible();
  await expect(page.getByText('Best 100 kg × 5')).toBeVisible();
  await expect(page.getByText('102.5 kg, 3 × 5')).toBeVisible();
  await expect(page.getByText('Written by the built-in writer')).toBeVisible();
});

import { profile, session, weighIn } from '../../domain/test/builders';
import { expect, openTab, signIn, test, TODAY } from '../support/test';

test('check 12: after deleting the account, the same address signs in to Onboarding', async ({
  page,
  world,
}) => {
  await world.begin(
    profile(),
    weighIn(TODAY, 80),
    session('2027-01-01', [{ of: 'back-squat', reps: [5], kg: 100 }]),
  );
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Delete account' }).click();

  await page.getByLabel('Type DELETE to confirm').fill('delete');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('alert')).toHaveText('Type DELETE in capitals');
  expect((await world.logbook()).history.sessions).toHaveLength(1);

  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete everything' }).click();
  await expect(page.getByRole('heading', { name: 'Sign in' })).toBeVisible();
  await expect(page.getByText('Account deleted')).toBeVisible();
  expect(JSON.stringify(await page.context().storageState({ indexedDB: true }))).not.toMatch(
    /back-squat|athlete@/,
  );

  await signIn(page);
  await expect(page.getByLabel('Birth year')).toBeVisible();
  expect((await world.logbook()).history.sessions).toEqual([]);
});

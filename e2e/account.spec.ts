import { displayOf } from '@tracker/domain/logbook/settings';
import { profile, session } from '../domain/test/builders';
import { EMAIL, expect, openTab, signIn, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name });

test('Sign-in explains a bad address, no connection and a wrong code', async ({
  page,
  context,
  world,
}) => {
  await world.seed(profile());
  await page.goto('/settings/profile');
  await page.getByLabel('Email').fill('athlete');
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Enter an email address');

  await context.setOffline(true);
  await page.getByLabel('Email').fill(` ${EMAIL.toUpperCase()} `);
  await button(page, 'Send code').click();
  await expect(page.getByRole('alert')).toHaveText('Offline');

  await context.setOffline(false);
  await button(page, 'Send code').click();
  await page.getByLabel('Code').fill('123456');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText(/code/);

  const mailing = new Promise((resolve) => void page.route('**/auth/email', resolve));
  await button(page, 'Send again').click();
  await expect(button(page, 'Send again')).toHaveAttribute('aria-busy', 'true');
  await expect(button(page, 'Send again')).toBeDisabled();
  await expect(page.getByRole('alert')).toBeHidden();
  await (await mailing).continue();
  await expect(page.getByText('New code sent').first()).toBeVisible();
  await expect(button(page, 'Send again')).toBeEnabled();
  await page.getByLabel('Code').fill('000000');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
});

test('signing out warns of unsent changes, which are sent at the next sign-in', async ({
  page,
  context,
  world,
}) => {
  await world.begin(profile());
  await openTab(page, 'Settings');
  await context.setOffline(true);
  await expect(page.getByRole('status')).toHaveText('Offline');
  await page.getByRole('radio', { name: 'lb' }).click();
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog', { name: '1 change not sent' })).toBeVisible();
  await button(page, 'Sign out anyway').click();
  await expect(page.getByLabel('Email')).toBeVisible();

  await context.setOffline(false);
  await signIn(page);
  await expect.poll(async () => displayOf(await world.logbook()).weightUnit).toBe('lb');
});

test('another device’s unsent writes bring nothing back after a deletion', async ({
  page,
  world,
}) => {
  await world.begin(profile());
  const other = await world.anotherDevice();
  await signIn(other);
  await openTab(other, 'Settings');
  await other.context().setOffline(true);
  await other.getByRole('radio', { name: 'Night' }).click();

  await openTab(page, 'Settings');
  await button(page, 'Delete account').click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await button(page, 'Delete everything').click();
  await expect(page.getByLabel('Email')).toBeVisible();

  await other.context().setOffline(false);
  await expect(other.getByLabel('Email')).toBeVisible();
  await signIn(other);
  await expect(other.getByLabel('Birth year')).toBeVisible();
  expect((await world.logbook()).tables.display.size).toBe(0);
});

test('a server that has lost the account is offered the device’s copy', async ({ page, world }) => {
  await world.begin(profile(), session('2027-01-01', [{ of: 'back-squat', reps: [5], kg: 100 }]));
  await world.server.db.deleteFrom('users').execute();
  await page.reload();
  await expect(page.getByLabel('Email')).toBeVisible();
  await signIn(page);
  await expect(page.getByText('1 session')).toBeVisible();
  await button(page, 'Not now').click();
  await expect(page.getByLabel('Birth year')).toBeVisible();

  await world.seed(profile());
  await page.reload();
  await openTab(page, 'Settings');
  await button(page, 'Earlier training').click();
  await button(page, 'Add to my account').click();
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await expect.poll(async () => (await world.logbook()).history.sessions.length).toBe(1);
});

test('one tab owns the store, and hands it over with its unsent changes', async ({
  page,
  context,
  world,
}) => {
  await world.begin(profile());
  await context.route('**/sync*', (route) => route.abort());
  await openTab(page, 'Settings');
  await page.getByRole('radio', { name: 'Night' }).click();

  const second = await context.newPage();
  await second.goto('/settings');
  await button(second, 'Use here').click();
  await expect(second.getByRole('radio', { name: 'Night' })).toBeChecked();
  await expect(page.getByRole('heading', { name: 'Open in another tab' })).toBeVisible();

  await second.close();
  await expect(page.getByRole('radio', { name: 'Night' })).toBeChecked();
});

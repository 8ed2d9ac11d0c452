import { profileOf, rackOf } from '@tracker/domain/logbook/settings';
import { entitlementOf } from '@tracker/domain/tiers';
import { profile, tier } from '../domain/test/builders';
import { expect, openTab, signIn, test } from './support/test';

const button = (page, name) => page.getByRole('button', { name });
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('style and palette apply at once and survive a reload', async ({ page, world }) => {
  await world.begin(profile());
  await openTab(page, 'Settings');
  const isBarBlurred = () =>
    page
      .getByRole('tablist', { name: 'Main' })
      .evaluate((bar) =>
        [...bar.children].some((child) => getComputedStyle(child).backdropFilter.includes('blur')),
      );
  expect(await isBarBlurred()).toBe(false);

  await choose(page, 'Glass');
  await choose(page, 'Night');
  await expect
    .poll(async () => (await world.logbook()).tables.display.get('display')?.palette)
    .toBe('night');
  await page.reload();
  await expect(page.locator('body')).toHaveCSS('background-color', 'rgb(21, 21, 20)');
  await expect(page.locator('meta[name=theme-color]')).toHaveAttribute('content', '#151514');
  expect(await isBarBlurred()).toBe(true);
});

test('the profile, the plates and the reminder are edited, and edits are not lost unasked', async ({
  page,
  world,
}) => {
  await world.begin(profile());
  await openTab(page, 'Settings');
  await button(page, 'Profile').click();
  await page.getByLabel('Height').fill('18');
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toHaveText('Enter a number from 100 to 250');
  await button(page, 'Back to Settings').click();
  await button(page, 'Keep editing').click();
  await expect(page.getByLabel('Height')).toHaveValue('18');
  await page.getByLabel('Height').fill('182,5');
  await choose(page, 'Fat loss');
  await button(page, 'Save').click();

  await button(page, 'Bar and plates').click();
  await page.getByRole('textbox', { name: 'Bar' }).fill('15');
  await page.getByRole('checkbox', { name: '0.5 kg', exact: true }).click();
  await button(page, 'Save').click();

  await button(page, 'Reminder').click();
  await page.getByRole('switch', { name: 'Remind me to train' }).click();
  await page.getByRole('checkbox', { name: 'Sunday' }).click();
  await page.getByLabel('Time').fill('06:30');

  await expect
    .poll(async () => (await world.logbook()).tables.reminder.get('reminder'))
    .toMatchObject({ days: [0, 1, 2, 3, 4, 5], time: '06:30' });
  const logbook = await world.logbook();
  expect(profileOf(logbook)).toMatchObject({ heightCm: 182.5, goal: 'fatLoss' });
  expect(rackOf(logbook)).toMatchObject({ bar: 15, plates: [25, 20, 15, 10, 5, 2.5, 1.25, 0.5] });
});

test('the trial is offered once, ends after seven days, and can be followed by a purchase', async ({
  page,
  world,
}) => {
  await world.begin(profile());
  await openTab(page, 'Settings');
  await button(page, 'Subscription').click();
  await expect(page.getByText('This version charges nothing')).toBeVisible();
  await choose(page, 'Elite');
  await button(page, 'Try Elite free for 7 days').click();
  await expect(button(page, 'Subscription')).toContainText('Elite trial ends 11 Jan');
  await expect.poll(async () => entitlementOf(await world.logbook()).tier).toBe('elite');

  await world.setTime('2027-01-11T18:00Z');
  const other = await world.anotherDevice();
  await signIn(other);
  await openTab(other, 'Settings');
  await expect(button(other, 'Subscription')).toContainText('Elite trial ended 11 Jan');
  await button(other, 'Subscription').click();
  await button(other, 'Subscribe to Pro').click();
  await expect
    .poll(async () => entitlementOf(await world.logbook()))
    .toMatchObject({ tier: 'pro', trialUsed: true, expiresAt: null });
});

test('a failed, cancelled or offline purchase leaves the tier unchanged', async ({
  page,
  context,
  world,
}) => {
  await world.begin(profile(), tier('pro'));
  await openTab(page, 'Settings');
  await button(page, 'Subscription').click();
  const buyWhenStore = async (answer: string) => {
    await button(page, 'Simulated store').click();
    await page.getByRole('dialog').getByRole('button', { name: answer }).click();
    await expect(button(page, 'Simulated store')).toContainText(answer);
    await button(page, 'Subscribe to Elite').click();
  };
  await buyWhenStore('Fails');
  await expect(page.getByRole('alert')).toHaveText(/refused/);
  await buyWhenStore('Cancels');
  await expect(page.getByRole('alert')).toHaveText(/Cancelled/);
  await context.setOffline(true);
  await buyWhenStore('Succeeds');
  await expect(page.getByRole('alert')).toHaveText(/Offline/);
  await expect(page.getByText('You are on Pro')).toBeVisible();
});

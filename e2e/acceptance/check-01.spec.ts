import { onboard } from '../support/onboard';
import { expect, openTab, signIn, test } from '../support/test';

test('check 1: onboarding with 4 days gives 4 workouts on 4 weekdays', async ({ page }) => {
  await signIn(page);
  await onboard(page, { days: 4 });
  await openTab(page, 'Program');

  await expect(page.getByTestId('workout')).toHaveText([
    /Upper A/,
    /Lower A/,
    /Upper B/,
    /Lower B/,
  ]);
  await expect(page.getByRole('group', { name: 'Week' }).getByRole('button')).toHaveText([
    /Monday.*Upper A/,
    /Tuesday.*Lower A/,
    /Wednesday.*Rest/,
    /Thursday.*Upper B/,
    /Friday.*Lower B/,
    /Saturday.*Rest/,
    /Sunday.*Rest/,
  ]);
});

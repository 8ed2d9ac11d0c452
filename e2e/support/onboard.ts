import type { Page } from '@playwright/test';

/** Answers the three steps as a man of 80 kg who trains for strength in a gym. */
export async function onboard(
  page: Page,
  { days = 4, beforeLeaving = undefined, press = (control) => control.click() } = {},
) {
  const leave = async (step, name) => {
    await beforeLeaving?.(step);
    await press(page.getByRole('button', { name }));
  };
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByLabel('Birth year').fill('1995');
  await page.getByLabel('Height').fill('180');
  await page.getByLabel('Weight').fill('80');
  await leave('Profile', 'Continue');
  await page.getByRole('radio', { name: /^Strength/ }).click();
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await page.getByRole('checkbox', { name: /^Gym/ }).click();
  await leave('Goal', 'Continue');
  await page.getByRole('radio', { name: `${days} days` }).click();
  await leave('Days', 'Build my program');
}

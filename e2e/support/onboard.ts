import type { Page } from '@playwright/test';

/** Answers the three steps as a man of 80 kg who trains for strength in a gym. */
export async function onboard(page: Page, { days = 4 } = {}) {
  await page.getByRole('radio', { name: 'Male', exact: true }).click();
  await page.getByLabel('Birth year').fill('1995');
  await page.getByLabel('Height').fill('180');
  await page.getByLabel('Weight').fill('80');
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: /^Strength/ }).click();
  await page.getByRole('radio', { name: 'Intermediate' }).click();
  await page.getByRole('checkbox', { name: /^Gym/ }).click();
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByRole('radio', { name: `${days} days` }).click();
  await page.getByRole('button', { name: 'Build my program' }).click();
}

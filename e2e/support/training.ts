import { expect, type Page } from '@playwright/test';

interface Lifted {
  weight?: number | string;
  reps?: number | string;
}

const PAUSE_MS = 350;

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const validateButton = (page: Page) => button(page, /^Validate set \d+$/);
export const restTimer = (page: Page) => page.getByRole('timer');
export const weightField = (page: Page) =>
  page.getByRole('textbox', { name: /^(Weight|Added weight|Assistance)$/ });
export const repsField = (page: Page) => page.getByRole('textbox', { name: 'Reps', exact: true });

/** A set's row, by its number. Its text holds the weight and the reps. */
export const setRow = (page: Page, number: number) =>
  button(page, new RegExp(`^Edit set ${number},`));
export const setCheck = (page: Page, number: number) =>
  page.getByRole('checkbox', { name: `Set ${number}`, exact: true });

/** From Today into the session. */
export async function startWorkout(page: Page) {
  await button(page, /^Start( .+ today)?$/).click();
  await expect(validateButton(page)).toBeVisible();
}

/** Playwright would wait by itself for a tapped spot to take taps again, but slowly. */
export const waitOutPause = (page: Page) => page.clock.fastForward(PAUSE_MS);

/** Validates the current set, as it is prefilled unless told otherwise. */
export async function validateSet(page: Page, { weight, reps }: Lifted = {}) {
  if (weight !== undefined) await weightField(page).fill(String(weight));
  if (reps !== undefined) await repsField(page).fill(String(reps));
  await validateButton(page).click();
  await waitOutPause(page);
}

/** Validates a set for each of `reps`. A weight is typed once, and carries on. */
export async function liftSets(page: Page, reps: readonly number[], weight?: number) {
  if (weight !== undefined) await weightField(page).fill(String(weight));
  for (const count of reps) await validateSet(page, { reps: count });
}

/** Validates every set that is left, as prefilled. */
export async function liftEverything(page: Page) {
  while (await validateButton(page).isVisible()) await validateSet(page);
  await expect(button(page, 'Finish session')).toBeVisible();
}

/** Finishes, and waits for the summary. */
export async function finishWorkout(page: Page) {
  await button(page, 'Finish').click();
  await expect(page).toHaveURL(/\/summary\//);
}

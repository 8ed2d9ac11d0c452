import type { Locator } from '@playwright/test';
import { planned } from '../domain/test/builders';
import { trainingBlock } from '../domain/test/training-block';
import { answerFitness } from './support/fitness';
import { onboard } from './support/onboard';
import { mondayAthlete } from './support/plans';
import { expect, openTab, signIn, test } from './support/test';
import {
  button,
  repsField,
  restTimer,
  setCheck,
  startWorkout,
  validateButton,
} from './support/training';

test.use({ hasTouch: true });

const GAP_MS = 150;

/** Touches each control's middle in turn. The page's clock stands still, so a slow machine is no slow finger. */
async function tapQuickly(...controls: Locator[]) {
  const page = controls[0].page();
  const boxes = [];
  for (const control of controls) {
    await control.tap({ trial: true });
    boxes.push(await control.boundingBox());
  }
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 2000));
  for (const { x, y, width, height } of boxes) {
    await page.touchscreen.tap(x + width / 2, y + height / 2);
    await page.clock.runFor(GAP_MS);
  }
  await page.clock.resume();
}

const doubleTap = (control: Locator) => tapQuickly(control, control);

const squat = planned('back-squat', { sets: 4, reps: 5, restSec: 120 });

test('a double tap logs no set that was not lifted', async ({ page, world }) => {
  await world.begin(mondayAthlete('elite', [squat]));
  const expectNextSet = (number) =>
    expect(validateButton(page)).toHaveText(`Validate set ${number}`);

  await answerFitness(page, { Sleep: 1, Soreness: 3, Energy: 3 });
  await doubleTap(button(page, 'Train as planned'));
  await expectNextSet(1);

  await button(page, 'Abandon').tap();
  await doubleTap(button(page, 'Keep training'));
  await expectNextSet(1);

  await button(page, 'Rest 2:00').tap();
  await doubleTap(button(page, 'Save for the sets left'));
  await expectNextSet(1);

  await button(page, 'Swap').tap();
  await doubleTap(button(page, 'Swap for good'));
  await expectNextSet(1);

  await doubleTap(validateButton(page));
  await expectNextSet(2);

  await doubleTap(button(page, 'Skip'));
  await expect(restTimer(page)).toBeHidden();
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(1);
  await expect(page.getByRole('radio', { checked: true })).toHaveCount(0);
});

test('steppers and checks in turn take every tap, and Finish shows the Summary', async ({
  page,
  world,
}) => {
  await world.begin(mondayAthlete('pro', [squat]));
  await startWorkout(page);
  await doubleTap(button(page, 'Increase reps'));
  await expect(repsField(page)).toHaveValue('7');

  await tapQuickly(...[1, 2, 3, 4].map((number) => setCheck(page, number)));
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(4);

  await doubleTap(button(page, 'Finish session'));
  await expect(button(page, 'Done')).toBeVisible();
});

test('a report’s action stays applied, and adding a food changes no tab', async ({
  page,
  world,
}) => {
  await world.begin(trainingBlock());
  await openTab(page, 'Nutrition');
  await button(page, 'Add food to lunch').tap();
  await page.getByLabel('Search foods').fill('oats');
  await button(page, /^Oats 379 kcal/).tap();
  await page.getByLabel('Grams').fill('80');
  await doubleTap(button(page, 'Add'));
  await expect(page.getByRole('tab', { name: 'Nutrition', selected: true })).toBeVisible();

  await openTab(page, 'Progress');
  await openTab(page, 'Reports');
  await button(page, /^28 Dec to 3 Jan/).tap();
  await doubleTap(button(page, /^Apply: /).first());
  await expect(button(page, /^Undo: /)).toHaveCount(1);
});

test('Build my program ends on Today', async ({ page }) => {
  await signIn(page);
  await onboard(page, { press: doubleTap });
  await expect(page.getByRole('tab', { name: 'Today', selected: true })).toBeVisible();
});

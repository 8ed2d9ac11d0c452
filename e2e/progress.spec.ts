import { planned, session } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, openTab, test } from './support/test';
import { button } from './support/training';

const bench = planned('bench-press', { sets: 1, weightKg: 80 });
const history = [80, 130, 85].flatMap((kg, week) =>
  session(`2026-12-${14 + 7 * week}`, [{ of: bench, kg, reps: [5] }]),
);

test('correcting a set rebuilds the records, and a deleted session can be brought back', async ({
  page,
  world,
}) => {
  await world.begin(mondayAthlete('pro', [bench]), history);
  await openTab(page, 'Progress');
  await button(page, /^Bench press 130 kg/).click();
  await button(page, /^Mon 21 Dec/).click();
  await button(page, /^130 kg × 5/).click();
  const weight = page.getByRole('textbox', { name: 'Weight' });
  await weight.fill('830');
  await button(page, 'Save').click();
  await expect(page.getByText('Enter a weight from 0 to 500 kg')).toBeVisible();
  await weight.fill('82,5');
  await button(page, 'Save').click();

  await button(page, 'Delete session').click();
  await expect(button(page, /^Mon 21 Dec/)).toHaveCount(0);
  await button(page, 'Undo').click();
  await expect(button(page, /^Mon 21 Dec.* 82.5 kg × 5/)).toBeVisible();
  await expect(
    page.getByRole('img', { name: 'Estimated 1RM, from 93.3 kg on 14 Dec to 99.2 kg on 28 Dec' }),
  ).toBeVisible();
});

test('a weigh-in 2 kg away moves the nutrition goals', async ({ page, world }) => {
  await world.begin(mondayAthlete('pro', [bench], '2026-12-28'));
  await openTab(page, 'Progress');
  await openTab(page, 'Weight');
  await button(page, 'Add weigh-in').click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('82');
  await button(page, 'Save').click();
  await expect(page.getByText('Body weight, trend up 2')).toBeVisible();

  await openTab(page, 'Nutrition');
  await expect(page.getByRole('group', { name: 'Protein' })).toContainText('of 164 g');
});

test('on Free the records stay readable and the curve opens the Paywall', async ({
  page,
  world,
}) => {
  await world.begin(mondayAthlete('free', [bench]), history);
  await openTab(page, 'Progress');
  await button(page, /^Bench press 130 kg/).click();
  await expect(button(page, /^Mon 28 Dec/)).toBeVisible();
  await button(page, /^Curve over time/).click();
  await expect(page).toHaveURL(/\/paywall/);
});

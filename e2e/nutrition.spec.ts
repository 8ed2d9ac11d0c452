import { planned } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, openTab, test } from './support/test';
import { button } from './support/training';

test('a food is found, logged offline, offered again as recent, changed and removed', async ({
  page,
  context,
  world,
}) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await openTab(page, 'Nutrition');
  const calories = page.getByRole('group', { name: 'Calories' });
  await context.setOffline(true);

  await button(page, 'Previous day').click();
  await button(page, 'Add food to breakfast').click();
  await page.getByLabel('Search foods').fill('oats');
  await button(page, /^Oats 379 kcal/).click();
  await page.getByLabel('Grams').fill('80');
  await button(page, 'Add').click();
  await expect(calories).toContainText('303 of');

  await button(page, 'Today').click();
  await expect(calories).toContainText('Calories0 of');
  await button(page, 'Add food to snack').click();
  await button(page, /^Oats .* in 80 g/).click();
  await button(page, 'Add').click();

  await button(page, /^Oats 303 kcal 80 g/).click();
  await page.getByLabel('Grams').fill('100');
  await button(page, 'Save').click();
  await expect(calories).toContainText('379 of');
  await button(page, /^Oats 379 kcal/).click();
  await button(page, 'Remove').click();
  await expect(calories).toContainText('Calories0 of');

  await context.setOffline(false);
  await expect.poll(async () => [...(await world.logbook()).meals.keys()]).toEqual(['2027-01-03']);
});

test('eggs are counted out on a chosen date, against goals that change only from today', async ({
  page,
  world,
}) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await openTab(page, 'Nutrition');
  const calories = page.getByRole('group', { name: 'Calories' });
  await button(page, 'Goals').click();
  await page.getByRole('textbox', { name: 'Calories' }).fill('3100');
  await button(page, 'Save').click();
  await expect(calories).toContainText('0 of 3,100 kcal');

  await page.getByLabel('Date').fill('2026-12-10');
  await button(page, 'Add food to breakfast').click();
  await page.getByLabel('Search foods').fill('eggs');
  await button(page, /^Egg 143 kcal/).click();
  await page.getByRole('radio', { name: '1 egg, 50 g' }).click();
  await page.getByLabel('How many').fill('3');
  await button(page, 'Add').click();
  await expect(calories).toContainText('215 of 2,751 kcal');
  await button(page, /3 eggs, 150 g/).click();
  await expect(page.getByLabel('How many')).toHaveValue('3');
});

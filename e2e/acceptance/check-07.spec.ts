import { planned } from '../../domain/test/builders';
import { mondayAthlete } from '../support/plans';
import { expect, openTab, test } from '../support/test';
import { button } from '../support/training';

test('check 7: 150 g of a food with 20 g of protein in 100 g raises the total by 30', async ({
  page,
  world,
}) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await openTab(page, 'Nutrition');
  const protein = page.getByRole('group', { name: 'Protein' });
  await expect(protein).toContainText('0 of 160 g');

  await button(page, 'Add food to lunch').click();
  await button(page, 'Create food').click();
  for (const [name, text] of Object.entries({
    Name: 'Quark bowl',
    Calories: '120',
    Protein: '20',
    Carbohydrates: '5,5',
    Fat: '2',
  })) {
    await page.getByRole('textbox', { name, exact: true }).fill(text);
  }
  await button(page, 'Save food').click();
  await page.getByLabel('Grams').fill('150');
  await button(page, 'Add').click();

  await expect(protein).toContainText('30 of 160 g');
  await openTab(page, 'Today');
  await expect(button(page, /30 of 160 protein/)).toBeVisible();
});

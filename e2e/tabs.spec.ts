import { planned } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, openTab, test } from './support/test';
import { button } from './support/training';

test('tabs are drawn ahead, out of reach of the eye and the keyboard', async ({ page, world }) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await openTab(page, 'Nutrition');
  const settings = page.locator('h1', { hasText: 'Settings' });
  await expect(settings).toBeAttached();
  await expect(settings).toBeHidden();
  await expect(button(page, 'Add food to lunch')).toBeVisible();

  const covered = page.locator('button', { hasText: 'Start' });
  await covered.focus();
  await expect(covered).not.toBeFocused();
});

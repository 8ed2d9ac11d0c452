import { planned } from '../domain/test/builders';
import { mondayAthlete } from './support/plans';
import { expect, openTab, test } from './support/test';
import { button } from './support/training';

test('a covered tab is out of reach of the eye and the keyboard', async ({ page, world }) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await openTab(page, 'Settings');
  await openTab(page, 'Nutrition');
  const settings = page.locator('h1', { hasText: 'Settings' });
  await expect(settings).toBeAttached();
  await expect(settings).toBeHidden();
  await expect(button(page, 'Add food to lunch')).toBeVisible();

  const covered = page.locator('button', { hasText: 'Start' });
  await covered.focus();
  await expect(covered).not.toBeFocused();
});

test('a tab is up to date from its first frame, and the address follows', async ({
  page,
  world,
}) => {
  await world.begin(mondayAthlete('pro', [planned('back-squat')]));
  await openTab(page, 'Program');
  await button(page, 'Monday, Monday').click();
  await page.getByRole('dialog').getByText('Rest', { exact: true }).click();
  await expect(page.getByRole('dialog')).toBeHidden();

  const firstFrame = await page.getByRole('tab', { name: 'Today' }).evaluate(async (tab) => {
    tab.click();
    await new Promise(requestAnimationFrame);
    return document.body.innerText;
  });
  expect(firstFrame).toContain('Rest day');
  await expect(page).toHaveURL('/');
});

import { profileOf } from '@tracker/domain/logbook/settings';
import { LOCAL_CODE } from '@tracker/server/auth/codes';
import { EMAIL, expect, test } from './support/test';
import { button } from './support/training';

test.use({ viewport: { width: 320, height: 568 } });

/** In the window, and under neither a bar nor a button. */
const expectClear = (locator) =>
  expect
    .poll(() =>
      locator.evaluate((element) => {
        const { x, width, bottom } = element.getBoundingClientRect();
        return element.contains(document.elementFromPoint(x + width / 2, bottom - 2));
      }),
    )
    .toBe(true);

test('on a small phone, in pounds, every step outlasts a restart and shows its error', async ({
  page,
  world,
}) => {
  const choose = (name, role = 'radio') => page.getByRole(role, { name }).click();
  const restart = async () => {
    // Longer than a write to the device takes.
    await page.waitForTimeout(500);
    await page.reload();
  };
  await page.goto('/');
  await page.getByLabel('Email').fill(EMAIL);
  await button(page, 'Send code').click();
  await page.getByText(`Sent to ${EMAIL}`).waitFor();
  await restart();
  await page.getByLabel('Code').fill(LOCAL_CODE);
  await button(page, 'Sign in').click();

  await choose('Female');
  await page.getByLabel('Birth year').fill('1990');
  await choose('lb');
  await page.getByLabel('Height').fill('5');
  await page.getByLabel('Inches').fill('7');
  await restart();
  await button(page, 'Continue').click();
  await expectClear(page.getByText(/^Enter a weight from/));
  await page.getByLabel('Weight').fill('140');
  await button(page, 'Continue').click();

  await choose(/^Strength/);
  await choose(/^Advanced/);
  await restart();
  await button(page, 'Continue').click();
  await expectClear(page.getByText('Choose at least one'));
  await choose(/^Gym/, 'checkbox');
  await button(page, 'Continue').click();
  await button(page, 'Build my program').click();

  await expectClear(button(page, 'Start'));
  await expect
    .poll(async () => profileOf(await world.logbook()))
    .toMatchObject({ sex: 'female', heightCm: 170.18, level: 'advanced' });
});

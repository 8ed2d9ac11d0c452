import AxeBuilder from '@axe-core/playwright';
import { display } from '../domain/test/builders';
import { onboard } from './support/onboard';
import { expect, signIn, test } from './support/test';
import { TOUR_RECORDS, TOURS } from './support/tour';
import { button } from './support/training';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

// Colours are judged as they settle, not in the middle of a fade.
test.use({ contextOptions: { reducedMotion: 'reduce' } });

const auditOf = (page) => async (screen) => {
  const { violations } = await new AxeBuilder({ page }).withTags(WCAG_AA).setLegacyMode().analyze();
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
  expect.soft(found, screen).toEqual([]);
};

for (const palette of ['sand', 'night']) {
  for (const [name, tour] of Object.entries(TOURS)) {
    test(`the ${name} screens meet WCAG AA in ${palette}`, async ({ page, world }) => {
      await world.begin(TOUR_RECORDS, display({ palette }));
      await tour(page, auditOf(page));
    });
  }

  test(`onboarding meets WCAG AA in ${palette}`, async ({ page, world }) => {
    await world.seed(display({ palette }));
    await signIn(page);
    await onboard(page, { beforeLeaving: auditOf(page) });
  });
}

test('sign-in meets WCAG AA', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Email').fill('athlete@example.com');
  await auditOf(page)('Email');
  await button(page, 'Send code').click();
  await page.getByLabel('Code').fill('123456');
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toBeVisible();
  await auditOf(page)('Wrong code');
});

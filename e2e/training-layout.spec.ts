import type { Locator, Page } from '@playwright/test';
import { planned, profile, schedule, session, tier, workout } from '../domain/test/builders';
import { expect, test, TODAY } from './support/test';
import {
  button,
  repsField,
  restTimer,
  setCheck,
  setRow,
  startWorkout,
  validateButton,
  validateSet,
  weightField,
} from './support/training';

const SMALL_PHONE = { width: 320, height: 568 };
const ABOVE_KEYBOARD = { width: 320, height: 568 - 260 };
const TIME_TO_MOVE_MS = 300;
const LONG_NAME = 'Single-arm half-kneeling landmine press with a two-second pause at the bottom';

const custom = {
  type: 'exercise',
  id: 'long',
  name: LONG_NAME,
  muscle: 'chest',
  equipment: 'barbell',
  loading: 'external',
};

function athlete(exerciseId: string) {
  const lift = planned(exerciseId, { weightKg: 102.5, reps: 10 });
  return [
    profile(),
    tier('pro'),
    custom,
    ...workout('Upper', [lift, planned('barbell-row')]),
    schedule(TODAY, { 0: 'a' }),
    ...session('2026-12-28', [{ of: lift, kg: 97.5, reps: [10, 10, 10] }]),
  ];
}

/** Wholly on screen with nothing over it, as it stands: Playwright's own checks would scroll first. */
async function expectReachable(...controls: Locator[]) {
  for (const control of controls) {
    await expect(control).toBeInViewport({ ratio: 0.99 });
    const isOnTop = () =>
      control.evaluate((element) => {
        const { x, y, width, height } = element.getBoundingClientRect();
        return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
      });
    await expect.poll(isOnTop).toBe(true);
  }
}

const expectWells = async (page: Page) => {
  await expectReachable(weightField(page), repsField(page), validateButton(page));
  expect(await weightField(page).evaluate((field) => field.scrollWidth - field.clientWidth)).toBe(
    0,
  );
};

/** A browser has no system text size, so this scales text as a phone would, large type by less. */
const enlargeText = (page: Page) =>
  page.evaluate(() => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(':is(div, h1)[dir=auto]:not([data-large])'),
    ];
    for (const text of texts) {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const scale = parseFloat(fontSize) >= 22 ? 1.2 : 1.4;
      text.dataset.large = '';
      text.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      text.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  });

test.use({ viewport: SMALL_PHONE });

test('the frame stays put when rest starts and when the keyboard opens', async ({
  page,
  world,
}) => {
  await world.begin(athlete('bench-press'));
  await startWorkout(page);
  const boxesOf = async (...parts: Locator[]) => {
    await page.waitForTimeout(TIME_TO_MOVE_MS);
    return Promise.all(parts.map((part) => part.boundingBox()));
  };
  const stage = () =>
    boxesOf(page.getByRole('heading', { level: 1 }), setRow(page, 1), setRow(page, 2));
  const dock = () => boxesOf(weightField(page), validateButton(page));
  await expectWells(page);
  const [stageBefore, dockBefore] = [await stage(), await dock()];

  await weightField(page).fill('1');
  expect((await stage())[1]).toEqual(stageBefore[1]);

  await validateSet(page, { weight: 102.5 });
  await expectReachable(restTimer(page), button(page, 'Skip'), setCheck(page, 2));
  expect([await stage(), await dock()]).toEqual([stageBefore, dockBefore]);

  await weightField(page).focus();
  await page.setViewportSize(ABOVE_KEYBOARD);
  await expectWells(page);
  expect(await stage()).toEqual(stageBefore);

  await validateSet(page, { weight: 9000 });
  await expectReachable(page.getByText(/^Enter a weight/), weightField(page), validateButton(page));

  await page.setViewportSize(SMALL_PHONE);
  await validateSet(page, { weight: 102.5, reps: 7 });
  await expectReachable(button(page, /^Use /), setCheck(page, 3));
  await validateSet(page);
  await expectReachable(button(page, 'History of Barbell row'), setCheck(page, 1));
});

test('a long name in large text leaves every control within reach', async ({ page, world }) => {
  await world.begin(athlete('long'));
  await startWorkout(page);
  await enlargeText(page);
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(LONG_NAME);
  await expectWells(page);
  await expectReachable(button(page, 'Abandon'), button(page, 'Finish'), setCheck(page, 1));

  await validateSet(page, { reps: 7 });
  await expect(button(page, /^Use /)).toBeVisible();
  await enlargeText(page);
  await expectWells(page);
  await expectReachable(button(page, /^Use /), button(page, /^Keep /), button(page, '+15 s'));
  await expectReachable(restTimer(page), setCheck(page, 2));
});

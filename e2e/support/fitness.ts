import { expect, type Page } from '@playwright/test';
import { button } from './training';

const THUMB_RADIUS = 10;

/** Opens Fitness of the Day from Today, and sets the sliders by tapping their tracks. */
export async function answerFitness(
  page: Page,
  answers: Record<'Sleep' | 'Soreness' | 'Energy', number>,
) {
  await button(page, 'Fitness of the Day').click();
  await expect(page.getByText('Not set')).toHaveCount(3);
  for (const [name, value] of Object.entries(answers)) {
    const slider = page.getByRole('slider', { name });
    const { width, height } = await slider.boundingBox();
    await slider.click({
      position: { x: THUMB_RADIUS + ((width - 2 * THUMB_RADIUS) * (value - 1)) / 4, y: height / 2 },
    });
  }
}

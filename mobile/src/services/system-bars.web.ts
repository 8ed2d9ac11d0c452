import type { Theme } from '@/theme/theme';

export function paintSystemBars({ colors, scheme }: Theme) {
  document.documentElement.style.colorScheme = scheme;
  document.body.style.backgroundColor = colors.page;
  document.querySelector('meta[name="theme-color"]')?.setAttribute('content', colors.page);
}

/** Resolves once the screen is drawn, for work that would otherwise hold that up. */
export const afterPaint = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

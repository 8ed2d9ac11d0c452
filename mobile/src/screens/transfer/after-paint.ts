/** Reading or writing a long history holds the thread, so the screen that says so is drawn first. */
export const afterPaint = () =>
  new Promise<void>((resolve) => requestAnimationFrame(() => setTimeout(resolve)));

import type { Clock } from './environment';

/** Lets the screen draw and answer taps in the middle of long work. */
export const nextTurn = (clock: Clock, delayMs = 0) =>
  new Promise<void>((resolve) => clock.after(delayMs, resolve));

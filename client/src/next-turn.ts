import type { Clock } from './environment';

/** Lets the screen draw and answer taps in the middle of long work. */
export const nextTurn = (clock: Clock) => new Promise<void>((resolve) => clock.after(0, resolve));

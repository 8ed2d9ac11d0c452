import type { Clock } from './environment';

/** Lets the screen draw and answer taps in the middle of long work. */
export const nextTurn = (clock: Clock, delayMs = 0) =>
  new Promise<void>((resolve) => clock.after(delayMs, resolve));

/** Less than a frame, whatever the speed of the phone. */
const TURN_MS = 12;

/** Works through `items` in the background, from the next turn on. */
export async function inTurns<Item>(
  clock: Clock,
  items: readonly Item[],
  work: (item: Item) => void,
) {
  let turnBegan = -Infinity;
  for (const item of items) {
    if (Math.abs(clock.now() - turnBegan) >= TURN_MS) {
      await nextTurn(clock);
      turnBegan = clock.now();
    }
    work(item);
  }
}

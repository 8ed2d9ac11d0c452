/** The taper and the week of the test are kept, whatever was missed. */
export const KEPT_WEEKS = 2;

/**
 * The week of a program of `count` to train when `weeksLeft` more follow before its test, and week
 * `done` was the last one trained. After a missed week it goes on from where it stopped, and the
 * weeks that no longer fit are left out evenly further on.
 */
export function weekTowardTest(count: number, weeksLeft: number, done = -1) {
  const byDate = Math.max(0, count - 1 - weeksLeft);
  if (weeksLeft < KEPT_WEEKS) return byDate;
  const stride = Math.floor((count - KEPT_WEEKS - done) / weeksLeft);
  return Math.min(byDate, done + Math.max(1, stride));
}

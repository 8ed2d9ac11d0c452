import { lastOf } from '../collections';
import { strengthOf } from '../prescription/difficulty';
import { leastRepsOf } from '../prescription/scheme';
import type { LiftSetup } from '../prescription/setup';
import { topWeightOf } from '../prescription/weights';
import type { Prescription } from '../schema/prescription';
import { isMiss, repsLeftIn, weakestReps } from './judged-day';
import { gaveOut, isTypical, type JudgedDay } from './lift-day';
/** In log odds. `npm run backtest -- DIR --fit` derives them from real logs. */
export const EVERY_SET_MODEL = {
  /** Of making the same work again after a clean run. */
  clean: 2.5,
  /** Off for each percent that the work is harder. */
  step: 0.19,
  /** Off for each miss among the last three days. */
  miss: 1.9,
};

const DAYS_READ = 3;
/** The logs hold no larger step, and beyond it the odds fall as they do for an athlete at their limit. */
const LARGEST_KNOWN_PERCENT = 10;
/** Off for each percent beyond the limit, where a day's strength scatters by about 4%. */
const AT_LIMIT = 0.4;
/** The part of a rep that an answer rounds off, and what a week's training adds. */
const UNSEEN_REPS = 1;

const chanceAt = (logOdds: number) => 1 / (1 + Math.exp(-logOdds));

/**
 * The chance of missing no set of `next`, after a plan entry's `days`. Most lifters go up when they
 * can, so how the last days went says more than any formula. A word on effort says more still.
 */
export function chanceOfEverySet(
  days: readonly JudgedDay[],
  next: Prescription,
  setup: LiftSetup,
  model = EVERY_SET_MODEL,
) {
  const recent = days.filter(isTypical).slice(-DAYS_READ);
  const last = lastOf(recent);
  if (!last) return undefined;
  const asked = strengthOf({ weightKg: topWeightOf(next, setup), reps: leastRepsOf(next) }, setup);
  const percentOver = (reps: number) =>
    100 * (asked / strengthOf({ weightKg: last.loadKg, reps: Math.max(1, reps) }, setup) - 1);

  const step = percentOver(weakestReps(last));
  const byHabit =
    model.clean -
    model.step * step -
    AT_LIMIT * Math.max(0, step - LARGEST_KNOWN_PERCENT) -
    model.miss * recent.filter(isMiss).length;
  // A set that gave out had nothing left.
  const left = repsLeftIn(last) ?? (last.sets.some(gaveOut) ? 0 : undefined);
  if (left === undefined) return chanceAt(byHabit);
  const byEffort = -AT_LIMIT * percentOver(weakestReps(last) + left + UNSEEN_REPS);
  return chanceAt(left > UNSEEN_REPS ? (byHabit + byEffort) / 2 : Math.min(byHabit, byEffort));
}

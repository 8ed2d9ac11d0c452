import { clamp, roundTo } from '../arithmetic';
import type { Measure } from '../schema/exercise';
import { MAX_REPS, MAX_SET_METERS, MAX_SET_SEC } from '../schema/fields';
import type { SetTarget } from '../schema/prescription';
import { targetWithReps } from './scheme';

// A set's amount is its reps, or for a hold or a carry its seconds or metres.

type Amounts = Pick<SetTarget, Measure>;

/** The least that is worth adding. */
const STEPS: Record<Measure, number> = { reps: 1, seconds: 5, meters: 5 };
const MOST = { reps: MAX_REPS, seconds: MAX_SET_SEC, meters: MAX_SET_METERS };

export const measureOf = ({ seconds, meters }: Amounts): Measure =>
  meters !== undefined ? 'meters' : seconds !== undefined ? 'seconds' : 'reps';

export const amountOf = (set: Amounts, measure = measureOf(set)) => set[measure] ?? 0;

export function withAmount(target: SetTarget, amount: number): SetTarget {
  const measure = measureOf(target);
  if (measure === 'reps') return targetWithReps(target, amount);
  return { ...target, [measure]: clamp(amount, 1, MOST[measure]) };
}

export const withAmountSteps = (target: SetTarget, steps: number) =>
  withAmount(target, amountOf(target) + steps * STEPS[measureOf(target)]);

/** A set's amount one step up or down. */
export const steppedAmount = (set: Amounts, steps: number, measure = measureOf(set)) =>
  clamp(roundTo(amountOf(set) + steps * STEPS[measure], 2), 0, MOST[measure]);

import { clamp, roundTo } from '../arithmetic';
import type { Measure } from '../schema/exercise';
import { MAX_REPS, MAX_SET_METERS, MAX_SET_SEC } from '../schema/fields';
import type { SetTarget } from '../schema/prescription';
import { targetWithReps } from './scheme';

// A set's amount is its reps, or for a hold or a carry its seconds or metres.

type Amounts = Pick<SetTarget, Measure>;

/** The least that is worth adding. */
const STEPS: Record<Measure, number> = { reps: 1, seconds: 5, meters: 5 };
/** On a run or a row, five seconds or metres are nothing. */
const LONG = { seconds: { from: 300, step: 30 }, meters: { from: 400, step: 100 } };
const MOST = { reps: MAX_REPS, seconds: MAX_SET_SEC, meters: MAX_SET_METERS };

export const measureOf = ({ seconds, meters }: Amounts): Measure =>
  meters !== undefined ? 'meters' : seconds !== undefined ? 'seconds' : 'reps';

export const amountOf = (set: Amounts, measure = measureOf(set)) => set[measure] ?? 0;

export function withAmount(target: SetTarget, amount: number): SetTarget {
  const measure = measureOf(target);
  if (measure === 'reps') return targetWithReps(target, amount);
  return { ...target, [measure]: clamp(amount, 1, MOST[measure]) };
}

function afterSteps(set: Amounts, steps: number) {
  const [measure, amount] = [measureOf(set), amountOf(set)];
  const long = measure === 'reps' ? undefined : LONG[measure];
  const isLong = long && (steps > 0 ? amount >= long.from : amount > long.from);
  return amount + steps * (isLong ? long.step : STEPS[measure]);
}

export const withAmountSteps = (target: SetTarget, steps: number) =>
  withAmount(target, afterSteps(target, steps));

/** To the nearest step, as nobody holds for 54 seconds. */
export function withAmountShare(target: SetTarget, share: number) {
  const [amount, step] = [amountOf(target), STEPS[measureOf(target)]];
  return withAmount(
    target,
    clamp(step * Math.round((amount * share) / step), Math.min(step, amount), amount),
  );
}

/** A set's amount one step up or down. */
export const steppedAmount = (set: Amounts, steps: number) =>
  clamp(roundTo(afterSteps(set, steps), 2), 0, MOST[measureOf(set)]);

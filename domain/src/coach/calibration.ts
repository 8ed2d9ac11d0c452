import { lastOf } from '../collections';
import { isHarderLoad } from '../history/bests';
import { directionOf, easedByAtLeastAStep, easierOf, weightForReps } from './difficulty';
import type { Proposal } from './offers';
import { isMiss, isReduced, repsLeftIn, wasAdjusted, type Outing } from './outing';
import type { PlannedLift } from './planned-lift';
import { floorOf, withReps } from './prescription';

/** Epley's formula flatters long sets. */
const MOST_REPS_TRUSTED = 8;
const AFTER_FAILURE_PERCENT = 20;
/** A working weight leaves a rep in hand, so that the next sessions have somewhere to go. */
const REPS_IN_HAND = 1;

const hasFullOuting = ({ outings }: PlannedLift) => outings.some((outing) => !isReduced(outing));

/** An estimate stands until one full session has tested it, whatever the athlete answered then. */
export const isUntested = (lift: PlannedLift) =>
  lift.planned.estimated === true && !hasFullOuting(lift);

/** A variation has ended, and no full session of the lift itself has followed. */
export function isBackFromVariation({ outings }: PlannedLift) {
  const last = lastOf(outings.filter((outing) => !isReduced(outing)));
  return last !== undefined && wasAdjusted(last, 'variation');
}

/** The plan that the last set of `outing` supports, from its reps and the effort given. */
export function calibrated({ gear }: PlannedLift, outing: Outing): Proposal | undefined {
  const { plan, sets, loadKg } = outing;
  const set = plan.backoffPercent === undefined ? lastOf(sets) : sets[0];
  if (!set) return undefined;
  const floor = floorOf(plan);
  const left = set === lastOf(sets) ? (repsLeftIn(outing) ?? 0) : 0;
  const inHand = Math.min(set.reps + left, plan.reps + MOST_REPS_TRUSTED);

  const fitted = () => {
    const lifted = { ...plan, weightKg: set.weightKg };
    if (inHand === 0) return easedByAtLeastAStep(lifted, AFTER_FAILURE_PERCENT, gear);
    if (inHand >= floor && inHand <= plan.reps + REPS_IN_HAND) return lifted;
    if (set.weightKg === 0 && gear.loading !== 'assisted')
      return withReps(lifted, inHand < floor ? plan.reps - floor + inHand : inHand - REPS_IN_HAND);
    const reps = (inHand < floor ? floor : plan.reps) + REPS_IN_HAND;
    return { ...plan, weightKg: weightForReps({ ...set, reps: inHand }, reps, gear) };
  };
  const fit = fitted();
  // Nothing harder follows a miss, however the last set went.
  const settled = isMiss(outing)
    ? withReps(
        { ...fit, weightKg: easierOf(loadKg, fit.weightKg, gear.loading) },
        Math.min(fit.reps, plan.reps),
      )
    : fit;
  if (isMiss(outing) && isHarderLoad(settled.weightKg, plan.weightKg, gear.loading))
    return undefined;
  if (directionOf(plan, settled, gear.loading) === 'same') return undefined;
  return {
    terms: { kind: 'calibrate', plan: settled },
    reason: { kind: 'calibrated', set: { weightKg: set.weightKg, reps: set.reps } },
  };
}

import { lastOf } from '../../collections';
import { estimateStartWeight } from '../../program/start-weight';
import { closeVariationOf } from '../../program/swaps';
import type { Exercise } from '../../schema/exercise';
import type { Prescription } from '../../schema/plan';
import { easierOf, nextHarder, percentHarder, stepDown, weightForReps } from '../difficulty';
import { gearOf, type Gear } from '../gear';
import type { Terms } from '../offers';
import { asLifted, isMiss, type Outing } from '../outing';
import type { PlannedLift } from '../planned-lift';
import { floorOf, withReps } from '../prescription';
import { progressesByReps } from '../progression';
import type { CourseRules } from './course';

// Step 5: four weeks of something close to the lift, with the plan waiting as it was.

export const VARIATION_DAYS = 28;
const REPS_IN_HAND = 2;
const SHORT_SETS = 5;
const LARGEST_STEP_PERCENT = 8;

/** Low reps go higher, and high reps lower. With no load to change, the sets get shorter. */
function otherRepRange(made: Prescription, gear: Gear): Prescription {
  const { sets, restSec } = made;
  const floor = floorOf(made);
  if (made.weightKg === 0 && gear.loading !== 'assisted')
    return {
      sets: Math.max(sets, SHORT_SETS),
      reps: Math.ceil(made.reps / 2),
      weightKg: 0,
      restSec,
    };
  const reps = floor < 8 ? floor + 4 : Math.round(floor * 0.6);
  const weightKg = weightForReps({ ...made, reps: floor }, reps + REPS_IN_HAND, gear);
  return { sets, reps, weightKg, restSec };
}

/** From the variation's own history, or else in the usual proportion to the lift. */
function startWeightOf({ logbook, date, gear }: PlannedLift, other: Exercise, made: Prescription) {
  const estimate = estimateStartWeight(logbook, other, made.reps + REPS_IN_HAND);
  const { relativeMax, equipment } = gear.exercise;
  if (estimate.source === 'own' || !relativeMax || !other.relativeMax) return estimate.weightKg;
  if (other.equipment !== equipment || other.loading !== 'external') return estimate.weightKg;
  const alike = {
    weightKg: (made.weightKg * other.relativeMax) / relativeMax,
    reps: floorOf(made),
  };
  return weightForReps(alike, alike.reps + REPS_IN_HAND, gearOf(logbook, other.id, date));
}

/** `made` is work that the athlete can complete on the lift itself. */
export function proposeVariation(lift: PlannedLift, plan: Prescription, made: Prescription): Terms {
  const { logbook, gear } = lift;
  const other = closeVariationOf(logbook, gear.exercise);
  // Without a load to set, nothing says how hard another exercise would be.
  const isOther = other !== undefined && made.weightKg > 0;
  const start = isOther
    ? { ...plan, weightKg: startWeightOf(lift, other, made) }
    : otherRepRange(made, gear);
  const last = lastOf(lift.outings);
  const { grid } = isOther ? gearOf(logbook, other.id, lift.date) : gear;
  // Not even fewer reps or another exercise make a heavier weight right after a miss.
  const madeKg = easierOf(made.weightKg, grid.nearest(made.weightKg), gear.loading);
  const mostKg = last && isMiss(last) ? madeKg : start.weightKg;
  const next = { ...start, weightKg: easierOf(start.weightKg, mostKg, gear.loading) };
  return { kind: 'variation', plan, next, ...(isOther && { otherExerciseId: other.id }) };
}

/** The plan is not in play, so the load moves by itself. */
function after(outing: Outing, gear: Gear): Prescription {
  const lifted = asLifted(outing);
  if (isMiss(outing)) return stepDown(lifted, gear);
  if (outing.verdict !== 'success') return lifted;
  const weightKg = nextHarder(lifted.weightKg, gear);
  const isBigStep = percentHarder(lifted.weightKg, weightKg, gear) > LARGEST_STEP_PERCENT;
  return isBigStep || progressesByReps(lifted.weightKg, gear)
    ? withReps(lifted, lifted.reps + 1)
    : { ...lifted, weightKg };
}

export const variation: CourseRules = {
  days: VARIATION_DAYS,
  follow({ lift, offer, outings, lastDay }) {
    const gear = gearOf(lift.logbook, offer.otherExerciseId ?? offer.exerciseId, lift.date);
    const last = lastOf(outings);
    return {
      next: last ? after(last, gear) : offer.next,
      reason: { kind: 'variation', until: lastDay },
    };
  },
};

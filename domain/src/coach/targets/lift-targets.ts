import { sum } from '../../arithmetic';
import { lastOf } from '../../collections';
import { isLinkedToNext } from '../../logbook/plan';
import { liftedSets } from '../../logbook/sets';
import type { Exercise, Loading } from '../../schema/exercise';
import type { PlannedExercise, Prescription } from '../../schema/plan';
import type { Adjustment } from '../../schema/session';
import { runningAim } from '../remedies/current';
import { directionOf, percentHarder, repsAt, type Direction } from '../../prescription/difficulty';
import { goalsAfter, plainGoals, sameGoals, type Goals } from './goals';
import type { LiftDay } from './lift-day';
import { isSetAside, openingKgOf, type Outing } from '../../analysis/outing';
import { outlookOf } from '../rules/outlook';
import type { PlannedLift } from '../planned-lift';
import { floorOf } from '../../prescription/prescription';
import type { Reason } from '../reason';
import { setWeights } from '../../prescription/set-targets';

export interface PrescribedSet {
  weightKg: number;
  /** What earns an increase. */
  targetReps: number;
  /** What to aim for today. */
  goalReps: number;
}

export interface LiftTargets {
  planned: PlannedExercise;
  /** Today's, which during a variation is not the planned one. */
  exercise: Exercise;
  prescription: Prescription;
  adjustments: Adjustment[];
  sets: PrescribedSet[];
  linkedToNext: boolean;
  /** Since the last full session. */
  change: Direction;
  reason: Reason;
}

const LIGHTENED: readonly Adjustment[] = ['readiness', 'deload', 'light'];
const GENTLE_STEP_PERCENT = 10;

const lastFullOuting = ({ outings }: PlannedLift, { setup }: LiftDay) =>
  lastOf(
    outings.filter(
      (outing) => !isSetAside(outing) && outing.performance.entry.exerciseId === setup.exercise.id,
    ),
  );

/** A range starts at its bottom, unless earlier training makes more than that likely. */
function firstGoalOf(lift: PlannedLift, { prescription, setup }: LiftDay) {
  if (setup !== lift.setup || floorOf(prescription) === prescription.reps) return undefined;
  const lastSet = lastOf(lift.performances.slice(-1).flatMap(liftedSets));
  const carried = lastSet && Math.floor(repsAt(lastSet, prescription.weightKg, setup));
  return outlookOf(lift, prescription)?.low ?? carried;
}

function goalsOf(lift: PlannedLift, day: LiftDay, last: Outing | undefined): Goals {
  const { prescription, adjustments, setup } = day;
  const isTest = adjustments.includes('calibration');
  if (!last) return plainGoals(prescription, isTest ? prescription.reps : firstGoalOf(lift, day));
  const isLightened = adjustments.some((adjustment) => LIGHTENED.includes(adjustment));
  const isGentleReturn =
    adjustments.includes('return') &&
    percentHarder(last.loadKg, prescription.weightKg, setup) <= GENTLE_STEP_PERCENT;
  if (isLightened || isGentleReturn) return sameGoals(last, prescription, setup);
  const aimReps = isTest ? undefined : runningAim(lift)?.decision.offer.aimReps;
  return goalsAfter(last, prescription, setup, aimReps);
}

/** Fewer reps in more sets are another way to do the same, and get no arrow. */
export function changeFrom(before: Prescription, next: Prescription, loading: Loading) {
  const reps = before.sets === next.sets ? next.reps : before.reps;
  return directionOf(before, { ...next, reps }, loading);
}

function lastTimeOf({ performances }: PlannedLift, last: Outing | undefined): Reason {
  const performance = last?.performance ?? lastOf(performances);
  if (!performance) return { kind: 'firstTime' };
  return { kind: 'lastTime', sets: last?.sets ?? liftedSets(performance) };
}

export function targetsForLift(lift: PlannedLift, day: LiftDay, coaching: boolean) {
  const { logbook, planned } = lift;
  const { prescription, adjustments, setup } = day;
  const last = lastFullOuting(lift, day);
  const goals = coaching ? goalsOf(lift, day, last) : undefined;
  const change = last
    ? changeFrom({ ...last.target, weightKg: openingKgOf(last) }, prescription, setup.loading)
    : 'same';

  const ownReason = (): Reason => {
    const [slip] = lastOf(lift.outings)?.slips ?? [];
    if (slip) return { kind: 'slip', set: slip };
    if (goals?.gain) return goals.gain;
    if (change === 'up' && last?.verdict === 'success')
      return { kind: 'earned', total: sum(last.sets.map(({ reps }) => reps)) };
    return lastTimeOf(lift, last);
  };
  return {
    planned,
    exercise: setup.exercise,
    prescription,
    adjustments,
    sets: setWeights(prescription, setup).map((weightKg, index) => ({
      weightKg,
      targetReps: prescription.reps,
      goalReps: goals?.reps[index] ?? prescription.reps,
    })),
    linkedToNext: isLinkedToNext(logbook, planned.workoutId, planned.id),
    change,
    reason: day.reason ?? ownReason(),
  } satisfies LiftTargets;
}

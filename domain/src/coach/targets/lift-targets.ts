import { openingKgOf } from '../../analysis/judged-day';
import { isSetAside, kindAsPlanned, type JudgedDay } from '../../analysis/lift-day';
import { lastDayOf } from '../../analysis/lift-log';
import { sum } from '../../arithmetic';
import { lastOf } from '../../collections';
import { isLinkedToNext } from '../../logbook/plan';
import { baseDirection } from '../../prescription/adjust';
import { amountOf } from '../../prescription/amount';
import { directionOf, percentHarder, type Direction } from '../../prescription/difficulty';
import { countsReps, setCountOf, targetAt, topTargetOf } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { variesByWeek } from '../../prescription/weeks';
import { setWeights, topWeightOf, withTopWeight } from '../../prescription/weights';
import type { Exercise } from '../../schema/exercise';
import { MAX_REPS } from '../../schema/fields';
import type { PlannedExercise } from '../../schema/plan';
import type { Prescription, SetTarget } from '../../schema/prescription';
import type { Adjustment } from '../../schema/session';
import { followsPain, type PlannedLift } from '../planned-lift';
import type { Reason } from '../reason';
import { runningAim } from '../remedies/current';
import { hasOwnRule } from '../rules/progression';
import { firstGoals, loggedAtPlan } from './first-goals';
import { goalsAfter, plainGoals, sameGoals, type Goals } from './goals';
import type { PlannedDay } from './planned-day';

export interface PrescribedSet {
  target: SetTarget;
  weightKg: number;
  restSec: number;
  /** What to aim for today. */
  goalReps: number;
}

export interface LiftTargets {
  planned: PlannedExercise;
  /** What the plan asks in this week of the program. */
  plan: Prescription;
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

const GENTLE_STEP_PERCENT = 10;

const lastFullDay = ({ days }: PlannedLift, { setup }: PlannedDay) =>
  lastOf(
    days.filter(
      (each) => !isSetAside(each) && each.performance.entry.exerciseId === setup.exercise.id,
    ),
  );

function goalsOf(lift: PlannedLift, day: PlannedDay, last: JudgedDay | undefined): Goals {
  const { prescription, adjustments, setup } = day;
  if (!countsReps(prescription)) return plainGoals(prescription);
  const isTest = adjustments.includes('calibration');
  if (!last) return isTest ? plainGoals(prescription, MAX_REPS) : firstGoals(lift, day);
  const isLightened = kindAsPlanned(day) === 'reduced';
  const isGentleReturn =
    adjustments.includes('return') &&
    percentHarder(last.baseKg, prescription.baseKg, setup) <= GENTLE_STEP_PERCENT;
  if (isLightened || isGentleReturn) return sameGoals(last, prescription, setup);
  const aimReps = isTest ? undefined : runningAim(lift)?.decision.offer.aimReps;
  const goals = goalsAfter(last, prescription, setup, aimReps);
  if (!followsPain(lift)) return goals;
  const same = sameGoals(last, prescription, setup).reps;
  return { reps: goals.reps.map((reps, index) => Math.min(reps, same[index] ?? reps)) };
}

/** Fewer reps in more sets are another way to do the same, and get no arrow. */
export function changeFrom(before: Prescription, next: Prescription, setup: LiftSetup) {
  const isComparable = setCountOf(before) === setCountOf(next);
  const top = (own: Prescription) => ({
    weightKg: topWeightOf(own, setup),
    reps: isComparable ? amountOf(topTargetOf(own)) : 0,
  });
  return directionOf(top(before), top(next), setup.loading);
}

function changeSince(
  { planned }: PlannedLift,
  last: JudgedDay,
  { prescription, setup }: PlannedDay,
) {
  if (variesByWeek(planned)) return baseDirection(last.plan, prescription, setup.loading);
  return changeFrom(withTopWeight(last.target, openingKgOf(last), setup), prescription, setup);
}

function lastTimeOf(lift: PlannedLift, last: JudgedDay | undefined): Reason {
  const sets = last?.sets ?? (loggedAtPlan(lift) ?? lastDayOf(lift))?.work;
  return sets?.length ? { kind: 'lastTime', sets } : { kind: 'firstTime' };
}

/** Without goals, every set aims for its target. */
export const prescribedSets = (prescription: Prescription, setup: LiftSetup, goals?: Goals) =>
  setWeights(prescription, setup).map((weightKg, index): PrescribedSet => {
    const target = targetAt(prescription, index);
    const { restSec = prescription.restSec } = target;
    return { target, weightKg, restSec, goalReps: goals?.reps[index] ?? target.reps };
  });

export function targetsForLift(lift: PlannedLift, day: PlannedDay, coaching: boolean) {
  const { logbook, planned } = lift;
  const { prescription, adjustments, setup } = day;
  const last = lastFullDay(lift, day);
  const goals = coaching ? goalsOf(lift, day, last) : undefined;
  const change = last ? changeSince(lift, last, day) : 'same';

  const ownReason = (): Reason => {
    const [slip] = lastOf(lift.days)?.slips ?? [];
    if (slip) return { kind: 'slip', set: slip };
    if (followsPain(lift) && change !== 'up') return { kind: 'afterPain' };
    if (goals?.gain) return goals.gain;
    if (change === 'up' && last?.verdict === 'success' && !hasOwnRule(planned))
      return {
        kind: 'earned',
        total: countsReps(prescription) ? sum(last.sets.map(({ reps }) => reps)) : 1,
      };
    return lastTimeOf(lift, last);
  };
  return {
    planned,
    plan: lift.plan,
    exercise: setup.exercise,
    prescription,
    adjustments,
    sets: prescribedSets(prescription, setup, goals),
    linkedToNext: isLinkedToNext(logbook, planned.workoutId, planned.id),
    change,
    reason: day.reason ?? ownReason(),
  } satisfies LiftTargets;
}

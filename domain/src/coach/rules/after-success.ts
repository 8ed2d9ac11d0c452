import { repsInHand, wasMade, weakestReps } from '../../analysis/judged-day';
import { isTypical, type JudgedDay } from '../../analysis/lift-day';
import { daysIn, readLift } from '../../analysis/lift-log';
import { addDays } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { planOf } from '../../logbook/plan';
import { percentHarder, repsAt } from '../../prescription/difficulty';
import {
  countsReps,
  leastRepsOf,
  liftsItsBase,
  mapTargets,
  topRepsOf,
  withReps,
} from '../../prescription/scheme';
import { topWeightOf } from '../../prescription/weights';
import { provenRepsOf } from '../../program/generate/start-reps';
import { MAX_REPS } from '../../schema/fields';
import type { Prescription } from '../../schema/prescription';
import type { Proposal, Terms } from '../offers/offers';
import type { PlannedLift } from '../planned-lift';
import { outlookOf, type Outlook } from './outlook';
import { earnedBase, hasOwnRule, loadableStep, steppedWeight, suggestionFor } from './progression';

/** A session that earned a step, and what that step would be. */
export interface Success {
  lift: PlannedLift;
  day: JudgedDay;
  /** The plan at the weight just lifted. */
  current: Prescription;
  suggestion: Terms;
  /** The suggestion at a weight that can be loaded. */
  step: Prescription;
  outlook?: Outlook;
}

/** About even odds or worse. With less, modelled lifters who take the advice miss too often. */
export const LOW_CHANCE = 0.6;
const BIG_STEP_PERCENT = 5;
const MOST_AT_ONCE_PERCENT = 10;
/** Beyond this, reps say little about a heavier weight. */
const MOST_AIM = { reps: 25, overTarget: 5 };
const PLENTY_TO_SPARE = 4;
const OUTGROWN = {
  sets: 3,
  reps: 15,
  pullUpReps: 12,
  sessions: 2,
  restartShare: 0.5,
  roomToGrow: 3,
  historyDays: 112,
};

/** Nothing unless the lift's latest session earned a step. */
export function successOf(lift: PlannedLift): Success | undefined {
  const { setup } = lift;
  const day = hasOwnRule(lift.planned) ? undefined : lastOf(lift.days);
  const currentKg = day && earnedBase(day, setup);
  if (!day || currentKg === undefined) return undefined;
  const current = { ...day.plan, baseKg: currentKg };
  const suggestion = suggestionFor(current, setup);
  if (!suggestion) return undefined;
  const { kind, plan } = suggestion;
  const isLifted = kind === 'increase' && liftsItsBase(plan);
  const loadableKg = isLifted ? loadableStep(currentKg, plan.baseKg, setup) : undefined;
  const step = { ...plan, baseKg: loadableKg ?? plan.baseKg };
  return { lift, day, current, suggestion, step, outlook: outlookOf(lift, step) };
}

/** The next harder exercise that the program does not hold already. */
function nextRung({ logbook, setup }: PlannedLift) {
  const planned = planOf(logbook).map(({ exerciseId }) => exerciseId);
  let id = setup.exercise.harderId;
  while (id !== undefined && planned.includes(id)) id = exerciseOf(logbook, id).harderId;
  return id;
}

/** What every set of the harder exercise reached lately, or else a guess from the easier one. */
function startRepsOf({ logbook, date }: PlannedLift, exerciseId: string, easier: JudgedDay) {
  const lately = { first: addDays(date, -OUTGROWN.historyDays), last: date };
  const proven = provenRepsOf(daysIn(readLift(logbook, exerciseId, date), lately));
  if (proven) return proven;
  const guess = Math.round(weakestReps(easier) * OUTGROWN.restartShare);
  return Math.min(guess, OUTGROWN.reps - OUTGROWN.roomToGrow);
}

export function harderVariation(lift: PlannedLift, day: JudgedDay): Proposal | undefined {
  if (day.loadKg > 0 || !wasMade(day) || !isTypical(day)) return undefined;
  const isPullUp = lift.setup.exercise.pattern === 'verticalPull';
  const enough = isPullUp ? OUTGROWN.pullUpReps : OUTGROWN.reps;
  const easy = lift.days
    .filter(isTypical)
    .slice(-OUTGROWN.sessions)
    .filter((each) => each.sets.length >= OUTGROWN.sets && weakestReps(each) >= enough);
  const otherExerciseId = easy.length === OUTGROWN.sessions ? nextRung(lift) : undefined;
  if (otherExerciseId === undefined) return undefined;

  const reps = startRepsOf(lift, otherExerciseId, day);
  const plan = mapTargets({ ...lift.plan, baseKg: 0 }, (target) => ({
    ...target,
    reps,
    ...(target.minReps !== undefined && { minReps: Math.ceil(reps / 2) }),
  }));
  return {
    terms: { kind: 'harder', plan, otherExerciseId },
    reason: { kind: 'outgrown', sets: OUTGROWN.sets, reps: Math.min(...easy.map(weakestReps)) },
  };
}

export function twoSteps({ lift: { setup }, day, current, step }: Success): Proposal | undefined {
  const spare = repsInHand(day) - topRepsOf(current);
  if (spare < PLENTY_TO_SPARE || !countsReps(current)) return undefined;
  const reason = { kind: 'repsToSpare', reps: PLENTY_TO_SPARE } as const;
  if (topRepsOf(step) > topRepsOf(current)) {
    const plan = withReps(current, topRepsOf(current) + spare - 1);
    return topRepsOf(plan) > topRepsOf(step)
      ? { terms: { kind: 'twoSteps', plan }, reason }
      : undefined;
  }
  const baseKg = loadableStep(step.baseKg, steppedWeight(step.baseKg, setup), setup);
  if (baseKg === undefined) return undefined;
  if (Math.round(percentHarder(current.baseKg, baseKg, setup)) > MOST_AT_ONCE_PERCENT)
    return undefined;
  return {
    terms: { kind: 'twoSteps', plan: { ...current, baseKg } },
    reason,
  };
}

/** The reps at the current weight that are worth the target reps at the next. */
const repsWorthTheStep = ({ lift, current, step }: Success) =>
  Math.round(
    repsAt({ weightKg: step.baseKg, reps: leastRepsOf(step) }, current.baseKg, lift.setup),
  );

/** A set of that very session made its reps at the next weight. */
const hasTriedTheStep = ({ lift, day, step }: Success) =>
  day.sets.some(
    ({ weightKg }) => !isHarderLoad(topWeightOf(step, lift.setup), weightKg, lift.setup.loading),
  );

export function proposeBuildReps(success: Success): Proposal | undefined {
  const { lift, day, current, step } = success;
  if (!countsReps(current)) return undefined;
  const percent = percentHarder(current.baseKg, step.baseKg, lift.setup);
  const aimReps = Math.min(
    repsWorthTheStep(success),
    Math.max(MOST_AIM.reps, topRepsOf(current) + MOST_AIM.overTarget),
  );
  if (Math.round(percent * 10) <= BIG_STEP_PERCENT * 10) return undefined;
  if (aimReps <= repsInHand(day) || aimReps > MAX_REPS || hasTriedTheStep(success))
    return undefined;
  return {
    terms: { kind: 'buildReps', plan: current, aimReps },
    reason: {
      kind: 'bigStep',
      weightKg: topWeightOf(step, lift.setup),
      percent: Math.round(percent),
    },
  };
}

export function proposeStay({ day, current, step, outlook }: Success): Proposal | undefined {
  if (!outlook || outlook.chance >= LOW_CHANCE) return undefined;
  return {
    terms: { kind: 'stay', plan: current, aimReps: Math.min(MAX_REPS, weakestReps(day) + 1) },
    reason: { kind: 'lowChance', chance: outlook.chance, step },
  };
}

export function nearestLoadable({ suggestion, step }: Success): Proposal | undefined {
  const { baseKg: weightKg } = suggestion.plan;
  if (isSameWeight(weightKg, step.baseKg)) return undefined;
  return {
    terms: { kind: 'nearestLoadable', plan: step },
    reason: { kind: 'notLoadable', weightKg },
  };
}

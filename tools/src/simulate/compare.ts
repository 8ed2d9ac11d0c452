import { isMiss } from '@tracker/domain/analysis/judged-day';
import { hasTargets, wasAdjusted, type JudgedDay } from '@tracker/domain/analysis/lift-day';
import { dayOf } from '@tracker/domain/analysis/lift-log';
import { mean, sum } from '@tracker/domain/arithmetic';
import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { groupBy } from '@tracker/domain/collections';
import { judgeSet } from '@tracker/domain/prescription/judge';
import { targetAt } from '@tracker/domain/prescription/scheme';
import { simulateAthlete } from './athlete';
import type { Policy } from './day';
import type { Lifter } from './lifters';

export const YEAR = { first: '2026-01-05', last: '2027-01-03' };
export const TARGETS = { missRatio: 0.5, bestSetChange: -0.025 };

export interface Outcome {
  /** The share of a lift's sessions with a set under its target. */
  liftsMissed: number;
  /** The share of whole workouts with such a set in any lift. */
  workoutsMissed: number;
  /** Each planned exercise's best completed set, as a share of the true strength at the start. */
  bestSet: number;
}

export type Comparison = Record<Policy, Outcome>;

function yearOf(lifter: Lifter, seed: number, policy: Policy): Outcome {
  const { logbook, body } = simulateAthlete({ ...YEAR, lifter, seed, policy });
  const exerciseIn = ({ entry }: JudgedDay['performance']) => exerciseOf(logbook, entry.exerciseId);
  const workouts = logbook.history.sessions.map(({ performances }) =>
    performances.flatMap((each) => dayOf(logbook, each) ?? []).filter(hasTargets),
  );
  const days = workouts.flat();
  const completedSets = ({ performance, sets, target }: JudgedDay) =>
    sets
      .filter((set) => judgeSet(set, targetAt(target, set.index)) !== 'miss')
      .map(({ weightKg, reps }) => body.shownBy(exerciseIn(performance), weightKg, reps));
  const byPlanned = groupBy(
    days.filter((day) => !wasAdjusted(day, 'variation')),
    ({ performance }) => performance.entry.plannedId,
  );
  const bests = [...byPlanned.values()].map((own) => Math.max(0, ...own.flatMap(completedSets)));
  return {
    liftsMissed: days.filter(isMiss).length / days.length,
    workoutsMissed: workouts.filter((own) => own.some(isMiss)).length / workouts.length,
    bestSet: mean(bests) ?? 0,
  };
}

export function averageOf(comparisons: readonly Comparison[]): Comparison {
  const of = (policy: Policy, figure: keyof Outcome) =>
    sum(comparisons.map((each) => each[policy][figure])) / comparisons.length;
  const outcome = (policy: Policy) => ({
    liftsMissed: of(policy, 'liftsMissed'),
    workoutsMissed: of(policy, 'workoutsMissed'),
    bestSet: of(policy, 'bestSet'),
  });
  return { bare: outcome('bare'), coach: outcome('coach') };
}

/** The same body and the same luck under each policy. */
export const compare = (lifter: Lifter, seed: number): Comparison => ({
  bare: yearOf(lifter, seed, 'bare'),
  coach: yearOf(lifter, seed, 'coach'),
});

export const missRatioOf = ({ bare, coach }: Comparison) => coach.liftsMissed / bare.liftsMissed;
export const bestSetChangeOf = ({ bare, coach }: Comparison) => coach.bestSet / bare.bestSet - 1;

export const meetsTargets = (comparison: Comparison) =>
  missRatioOf(comparison) <= TARGETS.missRatio &&
  bestSetChangeOf(comparison) >= TARGETS.bestSetChange;

import { hasTargets, wasAdjusted, type JudgedDay, type LiftDay } from '../../analysis/lift-day';
import { sum } from '../../arithmetic';
import { mondayOf, type LocalDate } from '../../calendar';
import { compact, groupBy, maxBy } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { Performance } from '../../logbook/logbook';
import type { SetLog } from '../../schema/session';

/** One performance as a report reads it, with or without targets. */
export interface Showing {
  performance: Performance;
  date: LocalDate;
  /** Every set but the warm-ups, with back-off and added sets. */
  work: readonly SetLog[];
  /** The sets that it is judged by: those planned, or without a plan the heaviest and the strongest. */
  sets: readonly SetLog[];
  heaviest: SetLog;
  strongest: SetLog;
  /** The estimated 1RM of the strongest set, of the whole load moved. */
  strength: number;
  /** It was meant to be lighter. */
  isEased: boolean;
  /** A set that the coach takes for a typing slip. */
  slip?: SetLog;
  outing?: JudgedDay;
}

export const showingOf = (day: LiftDay): Showing => ({
  performance: day.performance,
  date: day.date,
  work: day.work,
  sets: hasTargets(day)
    ? day.sets
    : day.work.filter((set) => set === day.best || isSameWeight(set.weightKg, day.top.weightKg)),
  heaviest: day.top,
  strongest: day.best,
  strength: day.strength,
  isEased: day.kind === 'reduced' || wasAdjusted(day, 'return', 'rebuild'),
  slip: day.slips[0],
  outing: hasTargets(day) ? day : undefined,
});

/** It says something about strength. */
export const isFull = ({ isEased, slip }: Showing) => !isEased && !slip;

export const fullOutings = (showings: readonly Showing[]) =>
  compact(showings.filter(isFull).map(({ outing }) => outing));

/** Its entry in the plan, where it had one. */
export const placeOf = ({ performance }: Pick<Showing, 'performance'>) =>
  performance.entry.plannedId;

/** The strongest full day, or failing that the strongest other. Of equals, the latest. */
export function bestShowing(showings: readonly Showing[]) {
  const full = showings.filter(isFull);
  return maxBy([...(full.length > 0 ? full : showings)].reverse(), ({ strength }) => strength);
}

/** The best full day of each week that had one, oldest first. */
export function weeklyBests(showings: readonly Showing[]) {
  const weeks = groupBy(showings.filter(isFull), ({ date }) => mondayOf(date));
  return compact([...weeks.values()].map(bestShowing));
}

export const repsIn = ({ sets }: Showing) => sum(sets.map(({ reps }) => reps));

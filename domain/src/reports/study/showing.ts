import { sum } from '../../arithmetic';
import { mondayOf, type LocalDate } from '../../calendar';
import { strengthOf } from '../../prescription/difficulty';
import type { LiftSetup } from '../../prescription/setup';
import { outingOf, type Outing } from '../../analysis/outing';
import { slipsAt } from '../../analysis/slips';
import { compact, groupBy, maxBy } from '../../collections';
import { bestsOf } from '../../analysis/bests';
import { isSameWeight } from '../../loads/units';
import type { Performance } from '../../logbook/logbook';
import { wasHeldBack } from '../../logbook/reduced';
import { liftedSets } from '../../logbook/sets';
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
  outing?: Outing;
}

/** Imported logs leave warm-ups unmarked. On the way up, a set this near the day's best is work. */
const WORKING_SHARE = 0.9;

export function showingAt(
  history: readonly Performance[],
  place: number,
  setup: LiftSetup,
): Showing | undefined {
  const performance = history[place];
  const lifted = performance ? liftedSets(performance) : [];
  const strongest = maxBy(lifted, (set) => strengthOf(set, setup));
  if (!performance || !strongest) return undefined;

  const outing = outingOf(performance, setup.loading);
  const heaviest = bestsOf(outing?.sets ?? lifted, setup)?.top ?? strongest;
  const strength = strengthOf(strongest, setup);
  const standsOut = (set: SetLog) =>
    set === strongest || isSameWeight(set.weightKg, heaviest.weightKg);
  const isWork = (set: SetLog) =>
    outing !== undefined || standsOut(set) || strengthOf(set, setup) >= WORKING_SHARE * strength;
  return {
    performance,
    date: performance.session.date,
    work: lifted.slice(lifted.findIndex(isWork)),
    sets: outing?.sets ?? lifted.filter(standsOut),
    heaviest,
    strongest,
    strength,
    isEased: wasHeldBack(performance) || !!performance.entry.adjustments?.includes('rebuild'),
    slip: slipsAt(history, place, setup)[0],
    outing,
  };
}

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

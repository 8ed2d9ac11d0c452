import { sum } from '../arithmetic';
import { mondayOf, type LocalDate } from '../calendar';
import { strengthOf } from '../coach/difficulty';
import type { Gear } from '../coach/gear';
import { outingOf, type Outing } from '../coach/outing';
import { groupBy, maxBy } from '../collections';
import { bestsOf } from '../history/bests';
import { REDUCED_DAYS } from '../logbook/reduced';
import { isSameWeight } from '../loads/units';
import type { Performance } from '../logbook/logbook';
import { liftedSets } from '../logbook/sets';
import type { Adjustment, SetLog } from '../schema/session';

/** One performance as a report reads it, with or without targets. */
export interface Showing {
  performance: Performance;
  date: LocalDate;
  /** The planned sets. Without a plan, the heaviest and the strongest, since logs leave warm-ups unmarked. */
  sets: readonly SetLog[];
  top: SetLog;
  /** The best estimated 1RM, of the whole load moved. */
  strength: number;
  /** It was meant to be lighter, so it says nothing about strength. */
  isEased: boolean;
  outing?: Outing;
}

const EASED: readonly Adjustment[] = [...REDUCED_DAYS, 'return', 'rebuild'];

export function showingOf(performance: Performance, gear: Gear): Showing | undefined {
  const lifted = liftedSets(performance);
  const outing = outingOf(performance, gear.loading);
  const bests = bestsOf(outing?.sets ?? lifted, gear.loading);
  const top = bests?.top ?? lifted[0];
  const standsOut = (set: SetLog) =>
    set === bests?.strongest || isSameWeight(set.weightKg, top?.weightKg ?? 0);
  return (
    top && {
      performance,
      date: performance.session.date,
      sets: outing?.sets ?? lifted.filter(standsOut),
      top,
      strength: Math.max(...lifted.map((set) => strengthOf(set, gear))),
      isEased: performance.entry.adjustments?.some((kind) => EASED.includes(kind)) ?? false,
      outing,
    }
  );
}

/** The strongest full day, or failing that the strongest eased one. Of equals, the latest. */
export function bestShowing(showings: readonly Showing[]) {
  const full = showings.filter(({ isEased }) => !isEased);
  return maxBy([...(full.length > 0 ? full : showings)].reverse(), ({ strength }) => strength);
}

/** The best full day of each week that had one, oldest first. */
export const weeklyBests = (showings: readonly Showing[]) =>
  [
    ...groupBy(
      showings.filter(({ isEased }) => !isEased),
      ({ date }) => mondayOf(date),
    ).values(),
  ].flatMap((week) => bestShowing(week) ?? []);

export const repsIn = ({ sets }: Pick<Showing, 'sets'>) => sum(sets.map(({ reps }) => reps));

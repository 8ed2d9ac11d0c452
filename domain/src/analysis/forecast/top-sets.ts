import type { LocalDate } from '../../calendar';
import { groupBy, maxBy } from '../../collections';
import { loadOf, type Lift } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { isCountedInReps, liftedSets } from '../../logbook/sets';
import type { SetLog } from '../../schema/session';
import { isTypical, type LiftDay } from '../lift-day';
import { lastDays, type LiftLog } from '../lift-log';

/** The sets at one day's heaviest load, in the order done. The first is the top set. */
export interface TopSets {
  day: number;
  load: number;
  first: SetLog;
  later: readonly SetLog[];
}

const DAYS_READ = 12;
/** Enough for twelve days to remain once reduced ones are left out. */
const DAYS_SEARCHED = 18;

/** A heavy single added after the planned sets is not what the next session will repeat. */
function topSetsIn(day: number, lifted: readonly SetLog[], lift: Lift): TopSets | undefined {
  const planned = lifted.filter(({ kind }) => kind === 'work');
  const sets = (planned.length ? planned : lifted).filter(isCountedInReps);
  const top = maxBy(sets, (set) => loadOf(set.weightKg, lift));
  const [first, ...later] = sets.filter((set) => top && isSameWeight(set.weightKg, top.weightKg));
  return first && { day, load: loadOf(first.weightKg, lift), first, later };
}

/** Of the last days of the plan's own work before `date`, newest first. Slips count only if asked for. */
export function topSetsBefore(log: LiftLog, date: LocalDate, withSlips: boolean) {
  const byDay = groupBy(
    lastDays(log, DAYS_SEARCHED).filter(
      (day) => day.date < date && (isTypical(day) || (withSlips && day.kind === 'slip')),
    ),
    ({ day }) => day,
  );
  const setsOf = ({ work, performance }: LiftDay) => (withSlips ? liftedSets(performance) : work);
  return [...byDay]
    .slice(-DAYS_READ)
    .flatMap(([day, own]) => topSetsIn(day, own.flatMap(setsOf), log.setup) ?? [])
    .reverse();
}

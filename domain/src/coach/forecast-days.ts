import { dayNumber, type LocalDate } from '../calendar';
import { firstIndexWhere, memoize } from '../collections';
import type { Performance } from '../logbook/logbook';
import { liftedSets } from '../logbook/sets';
import type { Loading } from '../schema/exercise';
import type { Adjustment, SetLog } from '../schema/session';

/** What a set's weight means for this lift. */
export interface Lift {
  loading: Loading;
  /** Counts as load on bodyweight and assisted lifts. */
  bodyWeightKg?: number;
}

/** Everything lifted of one exercise on one date. */
export interface LiftDay {
  date: LocalDate;
  day: number;
  sets: readonly SetLog[];
}

const TYPICAL_BODY_KG = 80;
const LEAST_LOAD_KG = 0.5;
const REDUCTIONS: readonly Adjustment[] = ['readiness', 'deload', 'light', 'return'];

/** The load that is moved, which rises with the difficulty of a set on every kind of lift. */
export function loadOf(weightKg: number, { loading, bodyWeightKg = TYPICAL_BODY_KG }: Lift) {
  if (loading === 'bodyweight') return bodyWeightKg + weightKg;
  return Math.max(LEAST_LOAD_KG, loading === 'assisted' ? bodyWeightKg - weightKg : weightKg);
}

/** A day that was light on purpose says nothing about what the athlete can do. */
const tellingSets = memoize((performance: Performance) =>
  performance.entry.adjustments?.some((adjustment) => REDUCTIONS.includes(adjustment))
    ? []
    : liftedSets(performance),
);

/** The last `limit` full days before `date`, oldest first. Nothing earlier is read. */
export function daysBefore(history: readonly Performance[], date: LocalDate, limit: number) {
  const days: LiftDay[] = [];
  for (let index = firstIndexWhere(history, ({ session }) => session.date >= date); index--;) {
    const performance = history[index] as Performance;
    const sets = tellingSets(performance);
    if (!sets.length) continue;
    const { date } = performance.session;
    const later = days[days.length - 1];
    if (later?.date === date) later.sets = [...sets, ...later.sets];
    else if (days.length < limit) days.push({ date, day: dayNumber(date), sets });
    else break;
  }
  return days.reverse();
}

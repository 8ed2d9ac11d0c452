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
/** A day that was light on purpose says nothing about what the athlete can do. */
const HELD_BACK: readonly Adjustment[] = ['readiness', 'deload', 'light', 'return', 'calibration'];

/** The load that is moved, which rises with the difficulty of a set on every kind of lift. */
export function loadOf(weightKg: number, { loading, bodyWeightKg = TYPICAL_BODY_KG }: Lift) {
  if (loading === 'bodyweight') return bodyWeightKg + weightKg;
  return Math.max(LEAST_LOAD_KG, loading === 'assisted' ? bodyWeightKg - weightKg : weightKg);
}

/** Whether the set ended below what the athlete was going for, and so at their limit. */
export const fellShort = ({ reps, goalReps, targetReps }: SetLog) =>
  reps < (goalReps ?? targetReps ?? 0);

const fullDayOf = memoize((performance: Performance): LiftDay | undefined => {
  const { session, entry } = performance;
  const sets = liftedSets(performance);
  if (!sets.length || entry.adjustments?.some((kind) => HELD_BACK.includes(kind))) return undefined;
  return { date: session.date, day: dayNumber(session.date), sets };
});

/** The last `limit` full days before `date`, oldest first. Nothing earlier is read. */
export function daysBefore(history: readonly Performance[], date: LocalDate, limit: number) {
  const days: LiftDay[] = [];
  let index = firstIndexWhere(history, ({ session }) => session.date >= date);
  while (index > 0) {
    const earlier = fullDayOf(history[--index] as Performance);
    if (!earlier) continue;
    const later = days[days.length - 1];
    if (later?.day === earlier.day)
      days[days.length - 1] = { ...later, sets: [...earlier.sets, ...later.sets] };
    else if (days.length < limit) days.push(earlier);
    else break;
  }
  return days.reverse();
}

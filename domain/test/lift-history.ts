import { readLift } from '../src/analysis/lift-log';
import { addDays } from '../src/calendar';
import { toKg } from '../src/loads/units';
import type { Unit } from '../src/schema/athlete';
import { logbookOf, planned, profile, session } from './builders';

export const FIRST_DAY = '2026-01-05';
export const weekNumber = (week: number) => addDays(FIRST_DAY, 7 * week);

export interface LiftedDay {
  kg: number | number[];
  reps: number[];
  /** Without one, the day is as an import stores it. */
  target?: number;
  plannedId?: string;
  repsLeft?: number;
  adjustments?: string[];
  /** A week after the day before, unless told. */
  week?: number;
}

/** One lift's log, a day a week from `FIRST_DAY`, as of the week after the last. */
export function liftLog(
  days: LiftedDay[],
  { date = weekNumber(days.length), loading = 'external', level = 'intermediate' } = {},
) {
  const sessions = days.map(
    ({ kg, reps, target, plannedId = 'plan', repsLeft, adjustments, week }, place) =>
      session(weekNumber(week ?? place), [
        {
          of: target ? planned('lift', { id: plannedId, reps: target }) : 'lift',
          kg,
          reps,
          entry: { adjustments },
          set: { repsLeft },
        },
      ]),
  );
  const lift = {
    type: 'exercise',
    id: 'lift',
    name: 'Lift',
    muscle: 'chest',
    equipment: 'other',
    loading,
  };
  return readLift(logbookOf(lift, profile({ level }), ...sessions), 'lift', date);
}

/** As `100x5 100x5 90x8@9`: the weight, the reps and perhaps the RPE of each set. */
function setsFrom(text: string, unit: Unit) {
  return text.split(' ').map((set) => {
    const [weight = 0, reps = 0, rpe] = set.split(/[x@]/).map(Number);
    return { kg: toKg(weight, unit), reps, repsLeft: rpe && 10 - rpe };
  });
}

/** Sessions as an import stores them, from each date's sets of one exercise. */
export const imported = (exerciseId: string, days: Record<string, string>, unit: Unit = 'kg') =>
  Object.entries(days).flatMap(([date, text]) => {
    const sets = setsFrom(text, unit);
    const lifting = {
      of: exerciseId,
      kg: sets.map(({ kg }) => kg),
      reps: sets.map(({ reps }) => reps),
    };
    return session(date, [lifting], { id: `${exerciseId}-${date}` }).map((record) =>
      record.type === 'set' ? { ...record, repsLeft: sets[record.index].repsLeft } : record,
    );
  });

/** A day a week from `FIRST_DAY`. */
export const weekly = (...days: string[]) =>
  Object.fromEntries(days.map((sets, week) => [weekNumber(week), sets]));

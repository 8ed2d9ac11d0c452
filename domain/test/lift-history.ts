import { addDays } from '../src/calendar';
import { logbookOf, planned, session } from './builders';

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

/** One lift's performances, a day a week from `FIRST_DAY`. */
export function liftHistory(days: LiftedDay[]) {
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
  return logbookOf(...sessions).history.byExercise.get('lift') ?? [];
}

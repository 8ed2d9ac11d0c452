import { sum } from '../arithmetic';
import { addDays, weekOf, type LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { liftedSets } from '../logbook/sets';
import { previousOfWorkout, sessionsIn } from './sessions';

/** Weight × reps in kilograms. Assistance is not weight that was lifted. */
export const volumeOf = (logbook: Logbook, { performances }: LoggedSession) =>
  sum(
    performances
      .filter(({ entry }) => exerciseOf(logbook, entry.exerciseId).loading !== 'assisted')
      .flatMap(liftedSets)
      .map(({ weightKg, reps }) => weightKg * reps),
  );

/** The change in volume since the same workout was last completed, as a share of it. */
export function volumeChangeOf(logbook: Logbook, logged: LoggedSession) {
  const previous = previousOfWorkout(logbook.history, logged.session);
  const before = previous && volumeOf(logbook, previous);
  return before ? volumeOf(logbook, logged) / before - 1 : undefined;
}

/** The last `weeks` weeks, oldest first, ending with the week of `today`. */
export const weeklyVolumes = (logbook: Logbook, today: LocalDate, weeks: number) =>
  Array.from({ length: weeks }, (_, index) => {
    const week = weekOf(addDays(today, 7 * (index + 1 - weeks)));
    const volumeKg = sum(
      sessionsIn(logbook.history, week).map((logged) => volumeOf(logbook, logged)),
    );
    return { monday: week.first, volumeKg };
  });

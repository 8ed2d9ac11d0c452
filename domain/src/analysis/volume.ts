import { sum } from '../arithmetic';
import { addDays, weekOf, type LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import { liftedSets } from '../logbook/sets';
import { isFullSession, previousOfWorkout, sessionsIn } from '../logbook/sessions';

/** Weight × reps in kilograms. Assistance is not weight that was lifted. */
export const volumeOf = (logbook: Logbook, { performances }: LoggedSession) =>
  sum(
    performances
      .filter(({ entry }) => exerciseOf(logbook, entry.exerciseId).loading !== 'assisted')
      .flatMap(liftedSets)
      .map(({ weightKg, reps }) => weightKg * reps),
  );

export const repsOf = ({ performances }: LoggedSession) =>
  sum(performances.flatMap(liftedSets).map(({ reps }) => reps));

/** The change in volume between two full sessions of a workout, as a share of the earlier. */
export function volumeChangeOf(logbook: Logbook, logged: LoggedSession) {
  const previous = isFullSession(logged)
    ? previousOfWorkout(logbook.history, logged.session)
    : undefined;
  const before = previous && volumeOf(logbook, previous);
  return before ? volumeOf(logbook, logged) / before - 1 : undefined;
}

/** The last `weeks` weeks, oldest first, ending with the week of `today`. */
export const weeklyVolumes = (logbook: Logbook, today: LocalDate, weeks: number) =>
  Array.from({ length: weeks }, (_, index) => {
    const week = weekOf(addDays(today, 7 * (index + 1 - weeks)));
    const sessions = sessionsIn(logbook.history, week);
    const volumeKg = sum(sessions.map((logged) => volumeOf(logbook, logged)));
    return { monday: week.first, volumeKg, reps: sum(sessions.map(repsOf)) };
  });

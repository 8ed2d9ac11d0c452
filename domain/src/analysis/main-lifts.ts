import { sum } from '../arithmetic';
import { weeksUpTo, type LocalDate } from '../calendar';
import { exerciseOf } from '../catalog/lookup';
import { compareText, groupBy } from '../collections';
import type { Logbook, WithTables } from '../logbook/logbook';
import { plannedExercisesOf } from '../logbook/plan';
import { sessionsIn } from '../logbook/sessions';
import { wasLifted } from '../logbook/sets';
import type { Exercise } from '../schema/exercise';
import type { PlannedExercise } from '../schema/plan';

/** The first two exercises of a workout carry it. */
export const LEADING_PLACES = 2;
const WEEKS_READ = 12;
/** As much as opening two sessions, which settles near ties for the classic lifts. */
const BARBELL_POINTS = 4;

/** A main lift is a compound exercise among the first two of a workout, planned or done. */
export const isMainAt = ({ isCompound }: Exercise, place: number) =>
  isCompound && place < LEADING_PLACES;

export const isMainLift = (logbook: WithTables, planned: PlannedExercise) =>
  isMainAt(
    exerciseOf(logbook, planned.exerciseId),
    plannedExercisesOf(logbook, planned.workoutId).findIndex(({ id }) => id === planned.id),
  );

/** The lifts that led sessions in the twelve weeks up to `date`, those that did so most first. */
export function mainLiftsOn(logbook: Logbook, date: LocalDate): Exercise[] {
  const sessions = sessionsIn(logbook.history, weeksUpTo(date, WEEKS_READ));
  const places = sessions.flatMap(({ performances }) =>
    performances.flatMap(({ entry, sets }, place) =>
      sets.some(wasLifted) ? { id: entry.exerciseId, place } : [],
    ),
  );
  return [...groupBy(places, ({ id }) => id)]
    .flatMap(([id, own]) => {
      const exercise = exerciseOf(logbook, id);
      const led = own.filter(({ place }) => isMainAt(exercise, place));
      const leadsAsARule = 2 * led.length >= own.length;
      const points =
        sum(led.map(({ place }) => LEADING_PLACES - place)) * (leadsAsARule ? 2 : 1) +
        (exercise.equipment === 'barbell' ? BARBELL_POINTS : 0);
      return led.length ? { exercise, points } : [];
    })
    .sort((a, b) => b.points - a.points || compareText(a.exercise.id, b.exercise.id))
    .map(({ exercise }) => exercise);
}

import { weekdayOf, type LocalDate } from '../calendar';
import { compareText, firstIndexWhere, memoize } from '../collections';
import { WORKOUT_ORDER_ID, type Order, type Prescription } from '../schema/plan';
import type { Logbook, Tables } from './logbook';

type WithTables = Pick<Logbook, 'tables'>;

const ALL_REST: readonly null[] = Array.from({ length: 7 }, () => null);

/** What the order does not name, because another device added it, comes last. */
function arrange<Item extends { id: string }>(items: Item[], order: Order | undefined) {
  const ids = order?.ids ?? [];
  const placeOf = ({ id }: Item) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return items.sort((a, b) => placeOf(a) - placeOf(b) || compareText(a.id, b.id));
}

export const workoutsOf = ({ tables }: WithTables) =>
  arrange([...tables.workout.values()], tables.order.get(WORKOUT_ORDER_ID));

export const plannedExercisesOf = ({ tables }: WithTables, workoutId: string) =>
  arrange(
    [...tables.plannedExercise.values()].filter((planned) => planned.workoutId === workoutId),
    tables.order.get(workoutId),
  );

export const isLinkedToNext = ({ tables }: WithTables, workoutId: string, plannedId: string) =>
  tables.order.get(workoutId)?.linkedIds?.includes(plannedId) ?? false;

const byDate = memoize((schedules: Tables['schedule']) =>
  [...schedules.values()].sort((a, b) => compareText(a.id, b.id)),
);

/** The week as it was planned on `date`: a workout's id or rest for each day, Monday first. */
export function scheduleOn({ tables }: WithTables, date: LocalDate): readonly (string | null)[] {
  const schedules = byDate(tables.schedule);
  return schedules[firstIndexWhere(schedules, ({ id }) => id > date) - 1]?.days ?? ALL_REST;
}

/** The id of the workout that was planned for `date`, which may since have been deleted. */
export const workoutIdOn = (logbook: WithTables, date: LocalDate) =>
  scheduleOn(logbook, date)[weekdayOf(date)] ?? undefined;

export function workoutOn(logbook: WithTables, date: LocalDate) {
  const id = workoutIdOn(logbook, date);
  return id === undefined ? undefined : logbook.tables.workout.get(id);
}

/** The targets alone, without the record around them. */
export const prescriptionOf = ({
  sets,
  reps,
  minReps,
  weightKg,
  backoffPercent,
  restSec,
}: Prescription): Prescription => ({
  sets,
  reps,
  weightKg,
  restSec,
  ...(minReps !== undefined && { minReps }),
  ...(backoffPercent !== undefined && { backoffPercent }),
});

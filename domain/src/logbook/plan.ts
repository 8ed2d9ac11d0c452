import { weekdayOf, type LocalDate } from '../calendar';
import { compareText } from '../collections';
import { parentIdOf } from '../schema/fields';
import { WORKOUT_ORDER_ID, type Order } from '../schema/plan';
import type { Logbook } from './logbook';
import { plannedWeekOn } from './weeks';

type WithTables = Pick<Logbook, 'tables'>;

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

/** Each id with the one after it, as `first/second`. */
export const neighboursIn = (ids: readonly string[]) =>
  ids.slice(1).map((second, place) => `${ids[place]}/${second}`);

/** The pairs of a workout's exercises that are done as supersets. */
export function supersetsOf(logbook: WithTables, workoutId: string) {
  const { supersets, linkedIds } = logbook.tables.order.get(workoutId) ?? {};
  if (!supersets?.length && !linkedIds?.length) return [];
  return neighboursIn(plannedExercisesOf(logbook, workoutId).map(({ id }) => id)).filter(
    (pair) => supersets?.includes(pair) || linkedIds?.includes(parentIdOf(pair)),
  );
}

export const isLinkedToNext = (logbook: WithTables, workoutId: string, plannedId: string) =>
  supersetsOf(logbook, workoutId).some((pair) => parentIdOf(pair) === plannedId);

/** The week as it was planned on `date`: a workout's id or rest for each day, Monday first. */
export const scheduleOn = (logbook: WithTables, date: LocalDate): readonly (string | null)[] =>
  plannedWeekOn(logbook, date).days;

/** The id of the workout that was planned for `date`, which may since have been deleted. */
export const workoutIdOn = (logbook: WithTables, date: LocalDate) =>
  scheduleOn(logbook, date)[weekdayOf(date)] ?? undefined;

export function workoutOn(logbook: WithTables, date: LocalDate) {
  const id = workoutIdOn(logbook, date);
  return id === undefined ? undefined : logbook.tables.workout.get(id);
}

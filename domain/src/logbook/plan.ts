import { END_OF_TIME, weekdayOf, type LocalDate } from '../calendar';
import { compareText, groupBy, memoize } from '../collections';
import { parentIdOf } from '../schema/fields';
import type { Order, PlannedExercise } from '../schema/plan';
import { FIRST_PROGRAM_ID, type Program } from '../schema/program';
import type { Tables, WithTables } from './logbook';
import { plannedWeekOn } from './weeks';

/** What the order does not name, because another device added it, comes last. */
function arrange<Item extends { id: string }>(items: Item[], order: Order | undefined) {
  const ids = order?.ids ?? [];
  const placeOf = ({ id }: Item) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
  return items.sort((a, b) => placeOf(a) - placeOf(b) || compareText(a.id, b.id));
}

export const programIdOf = ({ programId = FIRST_PROGRAM_ID }: { programId?: string }) => programId;

/** A program that was never given a name, weeks or a cadence has no record. */
export const programOf = ({ tables }: WithTables, id: string): Program =>
  tables.program.get(id) ?? {
    type: 'program',
    id,
    name: 'My program',
    cadence: 'weekdays',
    weeks: [{}],
  };

/** The program that was being followed on `date`, by default the one that is now. */
export const activeProgramOf = (logbook: WithTables, date = END_OF_TIME) =>
  programOf(logbook, programIdOf(plannedWeekOn(logbook, date)));

export const workoutsOf = (logbook: WithTables, programId = activeProgramOf(logbook).id) =>
  arrange(
    [...logbook.tables.workout.values()].filter(
      (workout) => programIdOf(workout) === programId && !workout.removedOn,
    ),
    logbook.tables.order.get(programId),
  );

/** Each workout's entries. Those that share a training max all read it from the first of them. */
const entriesByWorkout = memoize((entries: Tables['plannedExercise']) =>
  memoize((workouts: Tables['workout']) => {
    const maxes = new Map<string, PlannedExercise>();
    const withMax = (planned: PlannedExercise) => {
      const workout = workouts.get(planned.workoutId);
      if (!planned.sharesMax || !workout || workout.removedOn) return planned;
      const key = `${programIdOf(workout)}/${planned.exerciseId}`;
      const first = maxes.get(key) ?? planned;
      maxes.set(key, first);
      return first.baseKg === planned.baseKg ? planned : { ...planned, baseKg: first.baseKg };
    };
    const kept = [...entries.values()].filter(({ removedOn }) => !removedOn);
    return groupBy(
      kept.sort((a, b) => compareText(a.id, b.id)).map(withMax),
      ({ workoutId }) => workoutId,
    );
  }),
);

export const plannedExercisesOf = ({ tables }: WithTables, workoutId: string) =>
  arrange(
    [...(entriesByWorkout(tables.plannedExercise)(tables.workout).get(workoutId) ?? [])],
    tables.order.get(workoutId),
  );

const activeEntries = memoize(
  (tables: Tables): ReadonlyMap<string, PlannedExercise> =>
    new Map(
      workoutsOf({ tables })
        .flatMap(({ id }) => plannedExercisesOf({ tables }, id))
        .map((planned) => [planned.id, planned]),
    ),
);

/** Every entry of the active program, in its order. */
export const planOf = ({ tables }: WithTables) => [...activeEntries(tables).values()];

/** Nothing for an entry that was removed, or whose program is put away. */
export const plannedOf = ({ tables }: WithTables, id = '') => activeEntries(tables).get(id);

/** The entries whose base moves with that of `planned`. */
export const sharersOf = (logbook: WithTables, planned: PlannedExercise) =>
  planOf(logbook).filter(
    ({ id, exerciseId, sharesMax }) =>
      planned.sharesMax && sharesMax && exerciseId === planned.exerciseId && id !== planned.id,
  );

/** The entry to write, and those that take its training max. */
export const withSharers = (logbook: WithTables, planned: PlannedExercise): PlannedExercise[] => [
  planned,
  ...sharersOf(logbook, planned).flatMap((other) =>
    other.baseKg === planned.baseKg && !other.estimated === !planned.estimated
      ? []
      : { ...other, baseKg: planned.baseKg, estimated: planned.estimated },
  ),
];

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
  const workout = id === undefined ? undefined : logbook.tables.workout.get(id);
  return workout?.removedOn ? undefined : workout;
}

/** Most recently removed first. */
export const newestRemoved = <Item extends { removedOn?: LocalDate }>(items: readonly Item[]) =>
  items
    .filter(({ removedOn }) => removedOn)
    .sort((a, b) => compareText(b.removedOn ?? '', a.removedOn ?? ''));

import { z } from 'zod';
import { allExercises } from '../../catalog/lookup';
import { measureOfExercise } from '../../catalog/traits';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { allSets } from '../../logbook/sets';
import {
  EQUIPMENT,
  LOADINGS,
  MEASURES,
  MUSCLES,
  type CustomExercise,
  type Exercise,
} from '../../schema/exercise';
import { name } from '../../schema/fields';
import { removalOf, type AnyRecord, type Change } from '../../schema/records';
import { CHOOSE_ONE } from './forms';

const hasName = (text: string) => (exercise: { name: string }) =>
  exercise.name.toLowerCase() === text.toLowerCase();

const plannedWith = ({ tables }: Logbook, id: string) =>
  [...tables.plannedExercise.values()].filter(({ exerciseId }) => exerciseId === id);

const sessionsWith = ({ history, openSessions }: Logbook, id: string): LoggedSession[] =>
  [...history.sessions, ...openSessions.values()].filter(({ performances }) =>
    performances.some(({ entry }) => entry.exerciseId === id),
  );

/** Where an exercise is used. */
export const usesOf = (logbook: Logbook, id: string) => ({
  sessions: sessionsWith(logbook, id).length,
  workouts: new Set(plannedWith(logbook, id).map(({ workoutId }) => workoutId)).size,
});

/** For a new exercise, or for `edited`. Reps that were logged cannot become seconds. */
export function customExerciseForm(logbook: Logbook, edited?: Exercise) {
  const isFree = (text: string) =>
    (edited && hasName(text)(edited)) || !allExercises(logbook).some(hasName(text));
  const mayMeasure = (measure: string) =>
    !edited ||
    measure === measureOfExercise(edited) ||
    !Object.values(usesOf(logbook, edited.id)).some(Boolean);
  return z.object({
    name: name.refine(isFree, 'This exercise exists already'),
    muscle: z.enum(MUSCLES, CHOOSE_ONE),
    equipment: z.enum(EQUIPMENT, CHOOSE_ONE),
    loading: z.enum(LOADINGS),
    measure: z.enum(MEASURES).refine(mayMeasure, 'It is in use. Create another exercise for this'),
  });
}

type CustomFields = z.output<ReturnType<typeof customExerciseForm>>;

export function editedExercise(
  { tables }: Logbook,
  id: string,
  fields: CustomFields,
): CustomExercise {
  const { retired: _retired, ...held } = tables.exercise.get(id) ?? {};
  return { ...held, type: 'exercise', id, ...fields };
}

/** One that was deleted comes back under its name, and with it its history. */
export function createdExercise(logbook: Logbook, newId: string, fields: CustomFields) {
  const deleted = [...logbook.tables.exercise.values()].find(
    (one) =>
      !one.mergedInto && hasName(fields.name)(one) && measureOfExercise(one) === fields.measure,
  );
  return editedExercise(logbook, deleted?.id ?? newId, fields);
}

/** Takes it out of the program and the search. The sets that were logged stay in the history. */
export function deleteExercise(logbook: Logbook, id: string): Change[] {
  const held = logbook.tables.exercise.get(id);
  return held ? [...plannedWith(logbook, id).map(removalOf), { ...held, retired: true }] : [];
}

/** Seconds are not reps, and more assistance is not more weight. */
export const canMerge = (source: Exercise, target: Exercise) =>
  source.id !== target.id &&
  measureOfExercise(source) === measureOfExercise(target) &&
  (source.loading === 'assisted') === (target.loading === 'assisted');

/** The records that name the exercise `from` in any field, at any depth, naming `to` instead. */
function renamed(records: readonly AnyRecord[], from: string, to: string) {
  return records.flatMap((record) => {
    let isChanged = false;
    const text = JSON.stringify(record, (field, value: unknown) => {
      if (value !== from || !/exerciseId$/i.test(field)) return value;
      isChanged = true;
      return to;
    });
    return isChanged ? (JSON.parse(text) as AnyRecord) : [];
  });
}

/** Moves a custom exercise's history, plan entries, heart, settings and goal to another exercise. */
export function mergeExercise(logbook: Logbook, id: string, targetId: string): Change[] {
  const { tables, decisions } = logbook;
  const held = tables.exercise.get(id);
  if (!held) return [];
  const inUse = plannedWith(logbook, targetId).filter(({ removedOn }) => !removedOn);
  const taken = new Set(inUse.map(({ workoutId }) => workoutId));
  const planned = plannedWith(logbook, id);
  const logged = sessionsWith(logbook, id).flatMap((one) => [one.session, ...allSets(one)]);
  const records = [
    ...logged,
    ...planned.filter(({ workoutId }) => !taken.has(workoutId)),
    ...[...decisions.values()].flat(),
  ];
  const marks = [tables.favorite, tables.exerciseSetting, tables.liftGoal].flatMap(
    (table): Change[] => {
      const own = table.get(id);
      return own ? [{ ...own, ...table.get(targetId), id: targetId }, removalOf(own)] : [];
    },
  );
  return [
    ...renamed(records, id, targetId),
    ...planned.filter(({ workoutId }) => taken.has(workoutId)).map(removalOf),
    ...marks,
    { ...held, retired: true, mergedInto: targetId },
  ];
}

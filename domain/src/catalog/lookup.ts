import { memoize } from '../collections';
import type { WithTables } from '../logbook/logbook';
import type { CustomExercise, Exercise } from '../schema/exercise';
import { CATALOG, CATALOG_BY_ID } from './exercises';
import { guessPattern } from './guess';
import { incrementKgOf, isCompoundPattern } from './traits';

/** The name tells the movement, and the catalogue which other muscles that movement works. */
const readCustom = memoize(
  ({ id, name, muscle, equipment, loading, measure }: CustomExercise): Exercise => {
    const pattern = guessPattern(name) ?? 'other';
    const sibling = CATALOG.find((entry) => entry.pattern === pattern && entry.muscle === muscle);
    return {
      id,
      name,
      muscle,
      secondaryMuscles: sibling?.secondaryMuscles ?? [],
      equipment,
      pattern,
      isCompound: isCompoundPattern(pattern),
      loading,
      ...(measure && { measure }),
      incrementKg: incrementKgOf(equipment),
      aliases: [],
      isCustom: true,
    };
  },
);

const unknown = (id: string): CustomExercise => ({
  type: 'exercise',
  id,
  name: 'Unknown exercise',
  muscle: 'other',
  equipment: 'other',
  loading: 'external',
});

/** Always answers: a set can arrive before its custom exercise, or come from a newer catalogue. */
export const exerciseOf = ({ tables }: WithTables, id: string): Exercise =>
  CATALOG_BY_ID.get(id) ?? readCustom(tables.exercise.get(id) ?? unknown(id));

export const customExercises = ({ tables }: WithTables) =>
  [...tables.exercise.values()].filter(({ retired }) => !retired).map(readCustom);

/** The athlete's own exercises, then the catalogue. */
export const allExercises = (logbook: WithTables): Exercise[] => [
  ...customExercises(logbook),
  ...CATALOG,
];

/** The exercise that now holds what was logged under `id`, if that id is known at all. */
export function currentExerciseOf(logbook: WithTables, id: string) {
  // Two devices may each have merged one into the other.
  const passed = new Set<string>();
  let current = id;
  for (let next: string | undefined = id; next && !passed.has(next);) {
    passed.add((current = next));
    next = logbook.tables.exercise.get(current)?.mergedInto;
  }
  const isKnown = CATALOG_BY_ID.has(current) || logbook.tables.exercise.has(current);
  return isKnown ? exerciseOf(logbook, current) : undefined;
}

export const isFavorite = ({ tables }: WithTables, exerciseId: string) =>
  tables.favorite.has(exerciseId);

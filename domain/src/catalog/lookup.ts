import { memoize } from '../collections';
import type { Logbook } from '../logbook/logbook';
import type { CustomExercise, Exercise } from '../schema/exercise';
import { CATALOG, CATALOG_BY_ID } from './exercises';
import { guessPattern } from './guess';
import { incrementKgOf, isCompoundPattern } from './traits';

type WithTables = Pick<Logbook, 'tables'>;

/** The name tells the movement, and the catalogue which other muscles that movement works. */
const readCustom = memoize(({ id, name, muscle, equipment, loading }: CustomExercise): Exercise => {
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
    incrementKg: incrementKgOf(equipment),
    aliases: [],
    isCustom: true,
  };
});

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

/** The athlete's own exercises, then the catalogue. */
export const allExercises = ({ tables }: WithTables): Exercise[] => [
  ...[...tables.exercise.values()].map(readCustom),
  ...CATALOG,
];

export const isFavorite = ({ tables }: WithTables, exerciseId: string) =>
  tables.favorite.has(exerciseId);

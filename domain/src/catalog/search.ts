import { memoize } from '../collections';
import type { Logbook } from '../logbook/logbook';
import type { Equipment, Exercise, Muscle } from '../schema/exercise';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from './labels';
import { allExercises, isFavorite } from './lookup';
import { rankBy } from './rank';
import { plainWordsOf, wordsOf } from './words';

export interface ExerciseQuery {
  text: string;
  muscle?: Muscle;
  equipment?: Equipment;
}

/** A half-typed word finds the plain spelling, and shorthand finds the standard one. */
const bothSpellings = (text: string) => [plainWordsOf(text), wordsOf(text)];

const vocabularyOf = memoize(({ name, aliases, muscle, equipment }: Exercise) => {
  const titles = [name, ...aliases].flatMap(bothSpellings);
  const labels = bothSpellings(`${MUSCLE_LABELS[muscle]} ${EQUIPMENT_LABELS[equipment]}`).flat();
  return {
    titles: titles.map((words) => words.join(' ')),
    name: bothSpellings(name).flat(),
    all: [...titles.flat(), ...labels],
  };
});

/** 3 for a whole name or alias, 2 for words of the name, 1 for any known words, else 0. */
function fitOf(exercise: Exercise, typed: readonly string[][]) {
  const { titles, name, all } = vocabularyOf(exercise);
  const isAmong = (known: readonly string[]) =>
    typed.some((words) => words.every((word) => known.some((entry) => entry.startsWith(word))));
  if (typed.some((words) => titles.includes(words.join(' ')))) return 3;
  return isAmong(name) ? 2 : isAmong(all) ? 1 : 0;
}

/**
 * Favourites first, then the closest names, then what the athlete has trained before. Until
 * something is typed, `suggested` exercises lead in their own order.
 */
export function searchExercises(
  logbook: Logbook,
  { text, muscle, equipment }: ExerciseQuery,
  suggested: readonly Exercise[] = [],
) {
  const typed = bothSpellings(text);
  const ranked = rankBy(
    allExercises(logbook).filter((exercise) => fitOf(exercise, typed) > 0),
    (exercise) =>
      10 * Number(isFavorite(logbook, exercise.id)) +
      2 * fitOf(exercise, typed) +
      Number(logbook.history.byExercise.has(exercise.id)),
  );
  return [...new Set(text.trim() ? ranked : [...suggested, ...ranked])].filter(
    (exercise) =>
      exercise.muscle === (muscle ?? exercise.muscle) &&
      exercise.equipment === (equipment ?? exercise.equipment),
  );
}

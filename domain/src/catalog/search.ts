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

/** With a space before each, so that one `includes` finds how any of them begins. */
const spaced = (words: readonly string[]) => words.map((word) => ` ${word}`);
const phraseOf = (words: readonly string[]) => spaced(words).join('');

const vocabularyOf = memoize(({ name, aliases, muscle, equipment }: Exercise) => {
  const titles = [name, ...aliases].flatMap(bothSpellings).map(phraseOf);
  const labels = bothSpellings(`${MUSCLE_LABELS[muscle]} ${EQUIPMENT_LABELS[equipment]}`).flat();
  return { titles, name: titles.slice(0, 2).join(''), all: titles.join('') + phraseOf(labels) };
});

/** 3 for a whole name or alias, 2 for words of the name, 1 for any known words, else 0. */
function fitTo(text: string) {
  const typed = bothSpellings(text);
  const [phrases, beginnings] = [typed.map(phraseOf), typed.map(spaced)];
  const isAmong = (known: string) =>
    beginnings.some((words) => words.every((word) => known.includes(word)));
  return (exercise: Exercise) => {
    const { titles, name, all } = vocabularyOf(exercise);
    if (!isAmong(all)) return 0;
    return phrases.some((phrase) => titles.includes(phrase)) ? 3 : isAmong(name) ? 2 : 1;
  };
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
  const fitOf = fitTo(text);
  const ranked = rankBy(
    allExercises(logbook).filter((exercise) => fitOf(exercise) > 0),
    (exercise) =>
      10 * Number(isFavorite(logbook, exercise.id)) +
      2 * fitOf(exercise) +
      Number(logbook.history.byExercise.has(exercise.id)),
  );
  return [...new Set(text.trim() ? ranked : [...suggested, ...ranked])].filter(
    (exercise) =>
      exercise.muscle === (muscle ?? exercise.muscle) &&
      exercise.equipment === (equipment ?? exercise.equipment),
  );
}

import { memoize, rankBy } from '../collections';
import type { Logbook } from '../logbook/logbook';
import type { Equipment, Exercise, Muscle } from '../schema/exercise';
import { COMMONNESS } from './common';
import { CATALOG } from './exercises';
import { EQUIPMENT_LABELS, MUSCLE_LABELS } from './labels';
import { allExercises, isFavorite } from './lookup';
import { incidentalWordsOf, matchExercise } from './match';
import { respelled } from './names/typos';
import { plainWordsOf, wordsOf } from './names/words';

export interface ExerciseQuery {
  text: string;
  muscle?: Muscle;
  equipment?: Equipment;
}

const MUSCLE_NICKNAMES: Partial<Record<Muscle, string>> = {
  chest: 'pecs',
  back: 'lats',
  shoulders: 'delts',
  biceps: 'arms bis',
  triceps: 'arms tris',
  forearms: 'grip',
  quads: 'legs quadriceps thighs',
  hamstrings: 'legs hams hammies',
  glutes: 'legs butt',
  adductors: 'inner thighs',
  calves: 'legs',
  core: 'abs abdominals obliques',
};

/** What a typed word is worth: as a word of the name or of its kind, or the beginning of one. */
const WORTH = { name: 1, kind: 0.9, nameBeginning: 0.75, kindBeginning: 0.6, incidental: 0.55 };
/** What else lifts an exercise or lowers it, on the same scale. */
const WEIGHT = {
  match: 1.2,
  favorite: 0.6,
  trained: 0.3,
  common: 0.25,
  inOrder: 0.05,
  untypedWord: -0.06,
};

/** A half-typed word finds the plain spelling, and shorthand finds the standard one. */
const bothSpellings = (text: string) => [plainWordsOf(text), wordsOf(text)];

/** With a space around each, so that one `includes` finds a word or how it begins. */
const phraseOf = (words: readonly string[]) => ` ${words.join(' ')} `;

const labelPhrases = new Map<string, string>();

/** A few dozen labels describe all the exercises, so each is read once. */
function labelPhraseOf(label = '') {
  const phrase = labelPhrases.get(label) ?? phraseOf(bothSpellings(label).flat());
  labelPhrases.set(label, phrase);
  return phrase;
}

const vocabularyOf = memoize((exercise: Exercise) => {
  const { name, aliases, muscle, equipment, pattern } = exercise;
  const spellings = [name, ...aliases].flatMap(bothSpellings);
  const titles = new Map(spellings.map((words) => [phraseOf(words), words.length]));
  const labels = [MUSCLE_LABELS[muscle], MUSCLE_NICKNAMES[muscle], EQUIPMENT_LABELS[equipment]];
  const kind = [...labels, pattern === 'cardio' ? pattern : ''].map(labelPhraseOf).join('');
  const incidental = phraseOf(incidentalWordsOf(exercise));
  return {
    titles: [...titles],
    kind,
    incidental,
    all: [...titles.keys(), kind, incidental].join(''),
  };
});

const knownWordsIn = memoize((exercises: readonly Exercise[]) => [
  ...new Set(exercises.flatMap((exercise) => vocabularyOf(exercise).all.split(' '))),
]);

/** How well the words describe an exercise by its best title, and how many of them do not. */
function fitOf(exercise: Exercise, words: readonly string[]) {
  const { titles, kind, incidental } = vocabularyOf(exercise);
  let best = { strays: Infinity, score: 0 };
  for (const [title, length] of titles) {
    let [worth, named, strays, unnamed] = [0, 0, 0, 0];
    for (const word of words) {
      const [whole, beginning] = [` ${word} `, ` ${word}`];
      if (title.includes(beginning)) named++;
      if (title.includes(whole)) worth += WORTH.name;
      else if (kind.includes(whole)) worth += WORTH.kind;
      else if (title.includes(beginning)) worth += WORTH.nameBeginning;
      else if (kind.includes(beginning)) worth += WORTH.kindBeginning;
      else if (incidental.includes(beginning)) unnamed++;
      else strays++;
    }
    if (!worth) continue;
    const score =
      (worth + unnamed * WORTH.incidental) / words.length +
      WEIGHT.inOrder * Number(title.includes(` ${words.join(' ')}`)) +
      // Typing only a muscle says nothing for or against a long name.
      WEIGHT.untypedWord * (named ? Math.max(0, length - named) : 0);
    if (strays < best.strays || (strays === best.strays && score > best.score))
      best = { strays, score };
  }
  return best;
}

/** The exercises that the text describes, or failing those the ones that fit half its words or more. */
function scoresFor(text: string, exercises: readonly Exercise[]) {
  const known = [
    ...knownWordsIn(CATALOG),
    ...knownWordsIn(exercises.filter((one) => one.isCustom)),
  ];
  const [plain = [], standard = []] = bothSpellings(text);
  const mended = plain.map((word) => respelled(word, known)).join(' ');
  const readings = [
    ...new Map(
      [plain, standard, wordsOf(mended)].map((words) => [phraseOf(words), words]),
    ).values(),
  ];
  const match = matchExercise(text) ?? matchExercise(mended);

  const fits = readings.flatMap((words) => {
    const beginnings = words.map((word) => ` ${word}`);
    const mayFit = (exercise: Exercise) => {
      const { all } = vocabularyOf(exercise);
      return beginnings.some((beginning) => all.includes(beginning));
    };
    return exercises
      .filter(mayFit)
      .map((exercise) => ({ exercise, ...fitOf(exercise, words) }))
      .filter(({ strays }) => strays <= words.length / 2);
  });
  if (match) fits.push({ exercise: match, strays: 0, score: 1 + WEIGHT.match });
  const fewest = Math.min(...fits.map(({ strays }) => strays));
  const scores = new Map<Exercise, number>();
  for (const { exercise, strays, score } of fits)
    if (strays === fewest) scores.set(exercise, Math.max(score, scores.get(exercise) ?? 0));
  return scores;
}

/** Reads the catalogue's names, which the first key would otherwise wait for. */
export const prepareSearch = () => void scoresFor('squat', CATALOG);

/**
 * First the exercise that an import would take the text for. The rest follow by how well they fit,
 * and as favourites, trained or common. Until something is typed, `suggested` ones lead in their order.
 */
export function searchExercises(
  logbook: Logbook,
  { text, muscle, equipment }: ExerciseQuery,
  suggested: readonly Exercise[] = [],
) {
  const passes = (exercise: Exercise) =>
    exercise.muscle === (muscle ?? exercise.muscle) &&
    exercise.equipment === (equipment ?? exercise.equipment);
  const exercises = allExercises(logbook);
  const scores = plainWordsOf(text).length ? scoresFor(text, exercises) : undefined;
  const ranked = rankBy(
    exercises.filter((exercise) => scores?.has(exercise) ?? true),
    (exercise) =>
      WEIGHT.favorite * Number(isFavorite(logbook, exercise.id)) +
      (scores?.get(exercise) ?? 0) +
      WEIGHT.trained * Number(logbook.history.byExercise.has(exercise.id)) +
      WEIGHT.common * (exercise.isCustom ? 1 : (COMMONNESS.get(exercise.id) ?? 0)),
  );
  // A suggestion may have been edited or deleted since it was made.
  const leading = scores
    ? []
    : suggested.flatMap(({ id }) => exercises.find((one) => one.id === id) ?? []);
  return [...new Set([...leading, ...ranked])].filter(passes);
}

import { OTHER_FOODS, STAPLE_FOODS, type FoodFacts } from '../catalog/foods';
import { memoize } from '../collections';
import { OTHER_NAMES } from './other-names';

const MOST_RESULTS = 100;
/** With fewer letters, a word that is being typed could be too many things. */
const LEAST_BEGINNING = 4;

/** Lower case and without accents, with a space before and after each word. */
const spaced = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/[À-ɏ]/g, (letter) => letter.normalize('NFD').charAt(0))
    .replace(/[\s!-$&-/:-@]+/g, ' ')
    .trim()} `;

/** Short of the plural, so that `berries` finds `berry` and `eggs` finds `egg`. */
const stemOf = (word: string) => (word.length > 3 ? word.replace(/(ies|es|s)$/, '') : word);

const indexOf = memoize((foods: readonly FoodFacts[]) => foods.map(({ name }) => spaced(name)));

/** The phrase in the catalogue's words, also where its last word is still being typed. */
function inCatalogWords(phrase: string) {
  const last = phrase.slice(phrase.trimEnd().lastIndexOf(' '), -1);
  const begun = OTHER_NAMES.find(([other]) => !other.includes(' ') && ` ${other}`.startsWith(last));
  const whole =
    begun && last.length > LEAST_BEGINNING
      ? `${phrase.slice(0, -last.length)}${begun[0]} `
      : phrase;
  return OTHER_NAMES.reduce(
    (text, [other, own]) =>
      text.replace(` ${other} `, ` ${own} `).replace(` ${other}s `, ` ${own} `),
    whole,
  );
}

/** Foods with a word for each one typed: those named exactly so, those that begin so, then the rest. */
function matchesIn(foods: readonly FoodFacts[], phrase: string) {
  const stems = phrase
    .trim()
    .split(' ')
    .map((word) => ` ${stemOf(word)}`);
  const [named, begun, rest]: [FoodFacts[], FoodFacts[], FoodFacts[]] = [[], [], []];
  const names = indexOf(foods);
  const [first = ''] = stems;
  foods.forEach((food, place) => {
    const name = names[place] ?? '';
    if (!name.includes(first) || !stems.every((stem) => name.includes(stem))) return;
    (name.startsWith(phrase) ? named : name.startsWith(first) ? begun : rest).push(food);
  });
  return named.concat(begun, rest);
}

/** The athlete's own foods first, then the staples, then the rest of the catalogue. */
export function searchFoods(text: string, own: readonly FoodFacts[]) {
  const phrase = spaced(text);
  if (!phrase.trim()) return [];
  const phrases = [...new Set([phrase, inCatalogWords(phrase)])];
  const found = [own, STAPLE_FOODS, OTHER_FOODS].flatMap((foods) =>
    phrases.flatMap((each) => matchesIn(foods, each).slice(0, MOST_RESULTS)),
  );
  return [...new Set(found)].slice(0, MOST_RESULTS);
}

/** Indexes the catalogue and compiles the search, which the first keystroke would wait for. */
export const prepareFoodSearch = () => void searchFoods('a', []);

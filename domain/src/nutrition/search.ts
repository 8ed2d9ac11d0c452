import { STAPLE_FOODS, type FoodFacts } from '../catalog/foods';
import { OTHER_FOODS } from '../catalog/other-foods';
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

const ENDINGS = [' ', 's ', 'es ', 'y ', 'ies ', 'ed '];

/**
 * Foods with a word for each one typed. Those named exactly so lead, and whole words come before
 * the beginnings of longer ones. Within each, a name that starts with the first word is ahead.
 */
function matchesIn(foods: readonly FoodFacts[], phrase: string) {
  const stems = phrase
    .trim()
    .split(' ')
    .map((word) => ` ${stemOf(word)}`);
  const wholeWords = stems.map((stem) => ENDINGS.map((ending) => stem + ending));
  const ranks: FoodFacts[][] = [[], [], [], [], []];
  const names = indexOf(foods);
  const [first = ''] = stems;
  foods.forEach((food, place) => {
    const name = names[place] ?? '';
    if (!name.includes(first) || !stems.every((stem) => name.includes(stem))) return;
    const isWhole =
      phrase.length > LEAST_BEGINNING &&
      wholeWords.every((forms) => forms.some((form) => name.includes(form)));
    const starts = (isWhole && wholeWords[0]) || [first];
    const isLeading = starts.some((start) => name.startsWith(start));
    const rank = name.startsWith(phrase) ? 0 : (isWhole ? 1 : 3) + (isLeading ? 0 : 1);
    ranks[rank]?.push(food);
  });
  return ranks.flatMap((rank) => rank.slice(0, MOST_RESULTS));
}

/** The athlete's own foods first, then the staples, then the rest of the catalogue. */
export function searchFoods(text: string, own: readonly FoodFacts[]) {
  const phrase = spaced(text);
  if (!phrase.trim()) return [];
  const phrases = [...new Set([phrase, inCatalogWords(phrase)])];
  const found = [own, STAPLE_FOODS, OTHER_FOODS].flatMap((foods) =>
    phrases.flatMap((each) => matchesIn(foods, each)),
  );
  return [...new Set(found)].slice(0, MOST_RESULTS);
}

/** Indexes the catalogue and compiles the search, which the first keystroke would wait for. */
export const prepareFoodSearch = () => void searchFoods('a', []);

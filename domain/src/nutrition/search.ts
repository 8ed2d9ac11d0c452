import { OTHER_FOODS, STAPLE_FOODS, type FoodFacts } from '../catalog/foods';
import { memoize } from '../collections';

const MOST_RESULTS = 100;

/** Lower case, with a space before and after each word. */
const spaced = (text: string) =>
  ` ${text
    .toLowerCase()
    .replace(/[\s!-$&-/:-@]+/g, ' ')
    .trim()} `;

/** Short of the plural, so that `berries` finds `berry` and `eggs` finds `egg`. */
const stemOf = (word: string) => (word.length > 3 ? word.replace(/(ies|es|s)$/, '') : word);

const indexOf = memoize((foods: readonly FoodFacts[]) => foods.map(({ name }) => spaced(name)));

/** Foods with a word for each one typed: those named exactly so, those that begin so, then the rest. */
function matchesIn(foods: readonly FoodFacts[], phrase: string, stems: readonly string[]) {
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
  const stems = phrase
    .split(' ')
    .filter(Boolean)
    .map((word) => ` ${stemOf(word)}`);
  if (!stems.length) return [];
  return [own, STAPLE_FOODS, OTHER_FOODS]
    .flatMap((foods) => matchesIn(foods, phrase, stems).slice(0, MOST_RESULTS))
    .slice(0, MOST_RESULTS);
}

/** Indexes the catalogue and compiles the search, which the first keystroke would wait for. */
export const prepareFoodSearch = () => void searchFoods('a', []);

export const sentenceCase = (text: string) => text.charAt(0).toUpperCase() + text.slice(1);

const PROPER_NOUN =
  /^(Arnold|Bulgarian|Cossack|Meadows|Nordic|Pallof|Pendlay|Romanian|Russian|Smith|Spoto|Zercher|Zottman|[A-Z][A-Z-])/;
const TITLE_CASE = / (?!Romanian|Smith)[A-Z][a-z]/;

/** A name inside a sentence. `Romanian deadlift`, `EZ-bar curl` and `Chest Fly` stay as they are. */
export const inSentence = (name: string) =>
  PROPER_NOUN.test(name) || TITLE_CASE.test(name)
    ? name
    : name.charAt(0).toLowerCase() + name.slice(1);

/** `a, b and c`. */
export const listOf = (items: readonly string[]) =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;

/** `Oats and 2 more`, for names that are too long for a list, or hold commas of their own. */
export const firstAndMore = ([first, ...others]: readonly string[]) =>
  others.length ? `${first} and ${others.length} more` : first;

/** Joins with no-break spaces what a line must not split, such as `102.5 kg × 5` and `± 6%`. */
export const unbroken = (text: string) =>
  text.replace(/\d (?:kg|lb|g|kcal|s|m|min)\b| × |± /g, (joint) => joint.replace(/ /g, '\u00a0'));

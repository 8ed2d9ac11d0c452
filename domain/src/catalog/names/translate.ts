import { FRENCH } from './languages/french';
import { GERMAN } from './languages/german';
import { ITALIAN } from './languages/italian';
import { PORTUGUESE } from './languages/portuguese';
import { SPANISH } from './languages/spanish';
import { TURKISH } from './languages/turkish';

/**
 * Each gives, for an English term, its phrases without accents or linking words, in any one gender
 * and number. A word that two languages share stands in one of them.
 */
const LANGUAGES = [TURKISH, SPANISH, ITALIAN, GERMAN, FRENCH, PORTUGUESE];
const LONGEST_PHRASE = 4;

const LINKING_WORDS = new Set(
  'a ai al alla am an au auf aux avec c com con d da das de dei del della dem der des di do du el em en im in l la le les mit na nas no nos o os para por su sur vers von zur'.split(
    ' ',
  ),
);

/** Alone these mean something else: `Halter` is a barbell in Turkish, and `Rowing` is a sport. */
const IN_FOREIGN_COMPANY = new Map([
  ['halter', 'dumbbell'],
  ['rowing', 'row'],
]);

/** Without the endings of gender, number and case: `inclinadas`, `sitzendes`, `manubri`. */
const stemOf = (word: string) => word.replace(/^(.{3,}?)(e[nr]|[aeio]*s?)$/, '$1');
const keyOf = (words: readonly string[]) => words.map(stemOf).join(' ');

let dictionary: ReadonlyMap<string, { english: string; isTurkish: boolean }> | undefined;

function lookUp(words: readonly string[]) {
  dictionary ??= new Map(
    LANGUAGES.flatMap((language) =>
      Object.entries(language).flatMap(([english, phrases]) =>
        phrases
          .split(', ')
          .map(
            (phrase) =>
              [keyOf(phrase.split(' ')), { english, isTurkish: language === TURKISH }] as const,
          ),
      ),
    ),
  );
  const [only = '', second] = words;
  return !second && IN_FOREIGN_COMPANY.has(only) ? undefined : dictionary.get(keyOf(words));
}

/** The words of a name in English, taking the longest known phrase each time. The rest stay. */
export function toEnglish(written: readonly string[]) {
  const words = written.filter((word) => !LINKING_WORDS.has(word));
  const parts: string[] = [];
  let [isForeign, isTurkish] = [false, false];
  for (let at = 0; at < words.length;) {
    let length = Math.min(LONGEST_PHRASE, words.length - at);
    while (length > 1 && !lookUp(words.slice(at, at + length))) length--;
    const phrase = words.slice(at, (at += length));
    const found = lookUp(phrase);
    isForeign ||= found !== undefined;
    isTurkish ||= found?.isTurkish === true;
    parts.push(found?.english ?? phrase.join(' '));
  }
  if (!isForeign) return written;
  return parts.flatMap((part) =>
    ((!isTurkish && IN_FOREIGN_COMPANY.get(part)) || part).split(/[ -]/),
  );
}

import { lastOf } from '../../collections';
import type { Brief } from '../prose/placeholders';
import type { Stance } from './lexicon';
import { phrasesOf, type Phrase } from './phrases';

/** What a stretch of words asserts, and of what. */
export interface Clause {
  stances: readonly Stance[];
  /** All whom the stances are about: in "A rose by 5 kg and B by 2 kg", both. */
  subjects: readonly string[];
  figures: readonly string[];
  /** Whom the figures belong to. */
  holders: readonly string[];
  /** Nobody is named here, and the subjects are a neighbour's. */
  isInherited: boolean;
}

const OPENS_WITH_PRONOUN = /^(?:it|its|that|this|they|both)\b/;

export const sentencesOf = (text: string) =>
  text
    .toLowerCase()
    .split('.')
    .map((sentence) => sentence.trim())
    .filter(Boolean);

const lacksVerb = (list: readonly Phrase[]) => list.every(({ isElliptical }) => isElliptical);

function belongsTo(
  list: readonly Phrase[],
  phrase: Phrase,
  isLast: boolean,
  hasEarlierVerb: boolean,
) {
  if (lacksVerb(list) && !hasEarlierVerb) return true;
  if (!phrase.isElliptical) return false;
  return (
    isLast || phrase.figures.length > 0 || (phrase.continuesList && (list[0]?.isVerbFirst ?? false))
  );
}

/** The phrases that name someone, in lists that share a verb: "A and B rose", "records on A and B". */
function listsIn(phrases: readonly Phrase[]) {
  const named = phrases.filter(({ names }) => names.length > 0);
  const lists: Phrase[][] = [];
  for (const phrase of named) {
    const list = lastOf(lists);
    // In "on A you missed and B rose", A has had its verb.
    const between = list
      ? phrases.slice(phrases.indexOf(list[0] ?? phrase), phrases.indexOf(phrase))
      : [];
    const hasVerb = between.some(({ stances }) => stances.length > 0);
    if (list && belongsTo(list, phrase, phrase === lastOf(phrases), hasVerb)) list.push(phrase);
    else lists.push([phrase]);
  }
  return lists;
}

/** A phrase that names nobody speaks of the one before it, unless it starts afresh. */
export function clausesOf(text: string, brief: Brief) {
  let about: Pick<Clause, 'subjects' | 'holders'> = { subjects: [], holders: [] };
  return sentencesOf(text).flatMap((sentence) => {
    const phrases = phrasesOf(sentence, brief);
    const lists = listsIn(phrases);
    const focusOn = (phrase: Phrase | undefined) => ({
      subjects:
        lists.find((list) => phrase && list.includes(phrase))?.flatMap(({ names }) => names) ?? [],
      holders: phrase?.names ?? [],
    });
    if (!OPENS_WITH_PRONOUN.test(sentence) || lists.length > 0) about = focusOn(lists[0]?.[0]);
    return phrases.map((phrase, place): Clause => {
      const { names, figures, stances, startsAfresh } = phrase;
      const named = phrases.slice(place).find((later) => later.names.length > 0);
      const isNear =
        named &&
        !phrases
          .slice(place + 1, phrases.indexOf(named) + 1)
          .some(({ followsBreak }) => followsBreak);
      if (names.length > 0 || (startsAfresh && isNear)) about = focusOn(named);
      return { ...about, figures, stances, isInherited: names.length === 0 };
    });
  });
}

import { PLACEHOLDER, type Brief } from '../prose/placeholders';
import { clausesOf, sentencesOf, type Clause } from './clauses';
import { GUARDED_WORDS, wordsIn } from './lexicon';
import {
  dropsDirection,
  inventsDirection,
  misplacesFigure,
  namesStranger,
  type Comparison,
} from './meaning';
import { hasStrangeWord } from './vocabulary';

type GuardedKind = keyof typeof GUARDED_WORDS;

type Rejection =
  | GuardedKind
  /** It names a lift, muscle or topic that its facts do not. */
  | 'lift'
  /** It has a word that could carry praise, advice, a diagnosis or any other addition. */
  | 'invention'
  /** It asserts a rise, fall, record, stall or miss that its facts do not, or drops theirs. */
  | 'direction'
  /** It uses some of a fact's placeholders without the others, or uses none. */
  | 'incomplete'
  /** It repeats itself, runs on or says things that rest on no fact. */
  | 'padding'
  /** It is not whole, plain sentences. */
  | 'format';

/** A passage that is kept says which of the brief's lines it cites. */
export type Ruling = { isKept: true; cited: number[] } | { isKept: false; reason: Rejection };

const PLAIN_SENTENCES = /^[a-z][a-z ,;:'().-]*\.$/i;
const BROKEN_OFF =
  /\s\s|\s[,;:.]|[,;:]{2}|[,;:]\.|\b(?:a|an|the|of|and|but|with|at|to|on|by|while)[,;:.]|\b(\w+) \1\b/i;
/** "Beating your best, while 120 kg": a figure left with no verb. */
const STRANDED_FIGURE = /\b(?:while|but|you) \{(?!lift|muscle|workout)\w+\}[,.]/;
/** "But you, squat and 100 kg": a clause that is opened and never begun. */
const STRANDED_SUBJECT = /\b(?:but|and|while) you(?:,| \{)/;
const GLUED_PLACEHOLDER = /[^ (]\{|\}[^ ,;:.)']/;
const LONGEST_RETELLING = 1.5;
const SPARE_CHARACTERS = 40;

const wordsOf = (text: string) => text.replace(PLACEHOLDER, '#').toLowerCase();

const isWellFormed = (passage: string) =>
  PLAIN_SENTENCES.test(passage.replace(PLACEHOLDER, 'x')) &&
  !BROKEN_OFF.test(wordsOf(passage)) &&
  !GLUED_PLACEHOLDER.test(passage) &&
  !STRANDED_FIGURE.test(passage) &&
  !STRANDED_SUBJECT.test(passage);

function guardedWordIn(passage: string, given: string) {
  return (Object.keys(GUARDED_WORDS) as GuardedKind[]).find((kind) => {
    const allowed = wordsIn(wordsOf(given), GUARDED_WORDS[kind]);
    return wordsIn(wordsOf(passage), GUARDED_WORDS[kind]).some((word) => !allowed.includes(word));
  });
}

const marksOf = (clauses: readonly Clause[]) =>
  clauses.flatMap(({ subjects, figures }) => [...subjects, ...figures]);

/** A sentence with no placeholder, topic or claim in it rests on nothing. */
function isIdle(sentence: string, brief: Brief) {
  const clauses = clausesOf(sentence, brief);
  return marksOf(clauses).length === 0 && clauses.every(({ stances }) => stances.length === 0);
}

function isPadded(passage: string, given: string, brief: Brief) {
  const figures = clausesOf(passage, brief).flatMap((clause) => clause.figures);
  const sentences = sentencesOf(passage);
  return (
    passage.length > LONGEST_RETELLING * given.length + SPARE_CHARACTERS ||
    new Set(figures).size < figures.length ||
    new Set(sentences).size < sentences.length ||
    sentences.some((sentence) => isIdle(sentence, brief))
  );
}

function changeOfMeaning(comparison: Comparison): Rejection | undefined {
  if (namesStranger(comparison)) return 'lift';
  if (misplacesFigure(comparison)) return 'figure';
  return inventsDirection(comparison) || dropsDirection(comparison) ? 'direction' : undefined;
}

const hasMarksOf = (clauses: readonly Clause[], other: readonly Clause[]) =>
  marksOf(other).every((mark) => marksOf(clauses).includes(mark));

/**
 * A passage cites a fact by using all its placeholders and topics. Where those are another fact's
 * too, as with two facts about one lift, it must also make the fact's claim.
 */
function citedBy(said: readonly Clause[], brief: Brief) {
  const named = brief.lines
    .map((line, index) => ({ line, index, clauses: clausesOf(line, brief) }))
    .filter(({ clauses }) => hasMarksOf(said, clauses));
  return named.filter(
    ({ clauses }) =>
      !named.some((other) => other.clauses !== clauses && hasMarksOf(other.clauses, clauses)) ||
      !dropsDirection({ said, facts: [clauses] }),
  );
}

/** Whether a passage, written with the brief's placeholders, says only what the brief does. */
export function checkPassage(passage: string, brief: Brief): Ruling {
  const reject = (reason: Rejection): Ruling => ({ isKept: false, reason });
  const placeholders = wordsIn(passage, PLACEHOLDER);
  if (/\d/.test(wordsOf(passage)) || placeholders.some((each) => !brief.slots.has(each)))
    return reject('figure');
  if (!isWellFormed(passage)) return reject('format');

  const said = clausesOf(passage, brief);
  const cited = citedBy(said, brief);
  const given = cited.map(({ line }) => line).join(' ');
  if (given === '' || !placeholders.every((each) => given.includes(each)))
    return reject('incomplete');

  const flaw =
    guardedWordIn(passage, given) ??
    changeOfMeaning({ said, facts: cited.map(({ clauses }) => clauses) });
  if (flaw) return reject(flaw);
  if (hasStrangeWord(wordsOf(passage), wordsOf(given))) return reject('invention');
  return isPadded(passage, given, brief)
    ? reject('padding')
    : { isKept: true, cited: cited.map(({ index }) => index) };
}

import { isSubject } from '../prose/fact';
import { PLACEHOLDER, type Brief } from '../prose/placeholders';
import {
  CLAIM_WORDS,
  IDIOMS,
  NEGATION,
  TOPIC_WORDS,
  wordsIn,
  type Claim,
  type Stance,
} from './lexicon';

/** The words between two commas or conjunctions, read for what they name and assert. */
export interface Phrase {
  /** Placeholders of lifts, muscles and workouts, and topics such as protein. */
  names: string[];
  figures: string[];
  stances: Stance[];
  /** "B at 100 kg", which leaves its verb to a neighbour. */
  isElliptical: boolean;
  /** "Records on A", whose verb can reach the next name too. */
  isVerbFirst: boolean;
  /** It follows a lone comma, "and" or "or". */
  continuesList: boolean;
  /** It follows ", and", "while" or the like. */
  followsBreak: boolean;
  /** ", while you followed the advice", which starts on a new subject though it names none yet. */
  startsAfresh: boolean;
}

const JOINTS =
  /((?:[,;:()]|\b(?:and|or|but|while|whereas|although|though|alongside|after|then|which|when|despite)\b)(?:\s*\b(?:and|or|but|yet|while|whereas|although|though)\b)*)/;
const LIST_JOINT = /^\)?\s*(?:,|and|or)$/;
const STRONG_JOINT = /;|, (?:and|but|yet)|while|whereas|though/;
const OPENING = /^\s*(?:you|over|across|since|at|with|as)\b/;
const ONLY_LINKS =
  /^(?:\s|\b(?:on|with|at|by|for|since|from|to|so|as|did|is|are|has|have|was|were|also|too|both|came)\b)*$/;
const TIME_OF_REPORT = /\b(?:this|last) (?:week|month)\b|\b(?:meanwhile|overall|only)\b/g;

const blank = (text: string) => ' '.repeat(text.length);

/** In the order in which they are made. */
function stancesIn(words: string) {
  const found: { at: number; stance: Stance }[] = [];
  let unread = words.replace(PLACEHOLDER, blank).replace(IDIOMS, blank);
  for (const claim of Object.keys(CLAIM_WORDS) as Claim[]) {
    unread = unread.replace(CLAIM_WORDS[claim], (match: string, at: number) => {
      found.push({ at, stance: NEGATION.test(unread.slice(0, at)) ? `not ${claim}` : claim });
      return blank(match);
    });
  }
  return found.sort((a, b) => a.at - b.at);
}

function topicsIn(words: string) {
  let unread = words;
  return Object.entries(TOPIC_WORDS).flatMap(([topic, pattern]) => {
    const before = unread;
    unread = unread.replace(pattern, '');
    return unread === before ? [] : [topic];
  });
}

function readPhrase(words: string, joint: string, { slots }: Brief): Phrase {
  const placeholders = wordsIn(words, PLACEHOLDER);
  const named = placeholders.filter((placeholder) => {
    const slot = slots.get(placeholder);
    return slot && isSubject(slot);
  });
  const stances = stancesIn(words);
  return {
    names: [...named, ...topicsIn(words)],
    figures: placeholders.filter((placeholder) => !named.includes(placeholder)),
    stances: stances.map(({ stance }) => stance),
    isElliptical: ONLY_LINKS.test(words.replace(PLACEHOLDER, '').replace(TIME_OF_REPORT, '')),
    isVerbFirst: stances.some(({ at }) => at < words.indexOf(named[0] ?? '')),
    continuesList: LIST_JOINT.test(joint.trim()),
    followsBreak: STRONG_JOINT.test(joint),
    startsAfresh: STRONG_JOINT.test(joint) && OPENING.test(words),
  };
}

export function phrasesOf(sentence: string, brief: Brief) {
  const pieces = sentence.split(JOINTS);
  return pieces.flatMap((words, place) =>
    place % 2 === 0 && words.trim() ? [readPhrase(words, pieces[place - 1] ?? '', brief)] : [],
  );
}

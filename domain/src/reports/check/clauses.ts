import { lastOf } from '../../collections';
import { isSubject } from '../fact';
import { PLACEHOLDER, type Brief } from '../placeholders';
import { CLAIM_WORDS, NEGATION, TOPIC_WORDS, wordsIn, type Claim, type Stance } from './lexicon';

/** What a stretch of words asserts, and of what. */
export interface Clause {
  /** Placeholders of lifts, muscles and workouts, and topics such as protein. */
  subjects: string[];
  /** The subjects are not named here but carried over from a neighbour. */
  isInherited: boolean;
  figures: string[];
  stances: Stance[];
  /** "And B at 100 kg", which leaves its verb to the clause before. */
  isElliptical?: boolean;
}

const BETWEEN_CLAUSES = /[,;:()]|\b(?:and|but|while|whereas|although|though|after|then)\b/;
const ONLY_LINKS = /^(?:\s|\b(?:on|with|at|by|for|since|to|so|as|did|was|also|too)\b)*$/;
const OPENS_WITH_PRONOUN = /^(?:it|its|that|this|they|both)\b/;

export const sentencesOf = (text: string) =>
  text
    .toLowerCase()
    .split('.')
    .map((sentence) => sentence.trim())
    .filter(Boolean);

/** In the order in which they are made. */
function stancesIn(words: string) {
  const found: { at: number; stance: Stance }[] = [];
  let unread = words.replace(PLACEHOLDER, (placeholder) => ' '.repeat(placeholder.length));
  for (const claim of Object.keys(CLAIM_WORDS) as Claim[]) {
    unread = unread.replace(CLAIM_WORDS[claim], (match: string, at: number) => {
      found.push({ at, stance: NEGATION.test(unread.slice(0, at)) ? `not ${claim}` : claim });
      return ' '.repeat(match.length);
    });
  }
  return found.sort((a, b) => a.at - b.at).map(({ stance }) => stance);
}

function readClause(words: string, { slots }: Brief): Clause {
  const placeholders = wordsIn(words, PLACEHOLDER);
  const named = placeholders.filter((placeholder) => {
    const slot = slots.get(placeholder);
    return slot && isSubject(slot);
  });
  const topics = Object.entries(TOPIC_WORDS)
    .filter(([, pattern]) => words.search(pattern) >= 0)
    .map(([topic]) => topic);
  return {
    subjects: [...named, ...topics],
    isInherited: false,
    figures: placeholders.filter((placeholder) => !named.includes(placeholder)),
    stances: stancesIn(words),
    isElliptical: named.length > 0 && ONLY_LINKS.test(words.replace(PLACEHOLDER, '')),
  };
}

const assertsNothing = ({ figures, stances }: Clause) => figures.length + stances.length === 0;

/** "A and B rose" and "records came on A and B" both say one thing of two subjects. */
function joinLists(clauses: readonly Clause[]) {
  const joined: Clause[] = [];
  let waiting: string[] = [];
  for (const clause of clauses) {
    waiting = [...waiting, ...clause.subjects];
    if (assertsNothing(clause)) continue;
    const verb = clause.isElliptical
      ? lastOf(joined.filter(({ subjects }) => subjects.length > 0))
      : undefined;
    joined.push({ ...clause, subjects: waiting, stances: verb?.stances ?? clause.stances });
    waiting = [];
  }
  const last = lastOf(joined);
  if (last) last.subjects.push(...waiting);
  else joined.push({ subjects: waiting, isInherited: false, figures: [], stances: [] });
  return joined;
}

/** A clause that names no subject speaks of the one before it, or else of its sentence's first. */
export function clausesOf(text: string, brief: Brief) {
  let current: string[] = [];
  return sentencesOf(text).flatMap((sentence) => {
    const clauses = joinLists(
      sentence.split(BETWEEN_CLAUSES).map((words) => readClause(words, brief)),
    );
    const firstNamed = clauses.find(({ subjects }) => subjects.length > 0)?.subjects;
    if (!OPENS_WITH_PRONOUN.test(sentence)) current = firstNamed ?? [];
    return clauses.map((clause): Clause => {
      if (clause.subjects.length === 0) return { ...clause, subjects: current, isInherited: true };
      current = clause.subjects;
      return clause;
    });
  });
}

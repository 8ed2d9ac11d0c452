import { PLACEHOLDER, type Brief } from '../placeholders';
import { clausesOf, sentencesOf, type Clause } from './clauses';
import { CONSEQUENCES, GUARDED_WORDS, PARAPHRASES, wordsIn, type Stance } from './lexicon';

export type Rejection =
  | keyof typeof GUARDED_WORDS
  /** It asserts a rise, fall, record, stall or miss that its facts do not, or drops theirs. */
  | 'direction'
  /** It uses some of a fact's placeholders without the others, or uses none. */
  | 'incomplete'
  /** It repeats itself, runs on or says things that rest on no fact. */
  | 'padding'
  /** It is not plain sentences. */
  | 'format';

/** A passage that is kept says which of the brief's lines it cites. */
export type Ruling = { isKept: true; cited: number[] } | { isKept: false; reason: Rejection };

interface Evidence {
  passage: string;
  clauses: readonly Clause[];
  /** The cited lines, and what they assert. */
  lines: readonly string[];
  support: readonly (readonly Clause[])[];
}

const PLAIN_SENTENCES = /^[a-z][a-z\d ,;:'().-]*\.$/i;
const LONGEST_RETELLING = 1.5;
const SPARE_CHARACTERS = 40;

const withoutPlaceholders = (text: string) => text.replace(PLACEHOLDER, 'x');

function guardedWord({ passage, lines }: Evidence) {
  const [said, given] = [passage, lines.join(' ')].map((text) =>
    withoutPlaceholders(text).toLowerCase(),
  ) as [string, string];
  return (Object.keys(GUARDED_WORDS) as (keyof typeof GUARDED_WORDS)[]).find((reason) => {
    const allowed = wordsIn(given, GUARDED_WORDS[reason]);
    return wordsIn(said, GUARDED_WORDS[reason]).some((word) => !allowed.includes(word));
  });
}

const subjectsOf = (clauses: readonly Clause[]) => clauses.flatMap(({ subjects }) => subjects);

function namesStranger({ clauses, support }: Evidence) {
  const known = subjectsOf(support.flat());
  return subjectsOf(clauses).some((subject) => !known.includes(subject));
}

const ownersOf = (figure: string, { support }: Evidence) =>
  subjectsOf(support.flat().filter(({ figures }) => figures.includes(figure)));

function misplacesFigure(evidence: Evidence) {
  return evidence.clauses.some(({ subjects, figures, isInherited }) =>
    figures.some((figure) => {
      const owners = ownersOf(figure, evidence);
      if (owners.length === 0) return !isInherited && !sharesFact(figure, subjects, evidence);
      return subjects.length === 0
        ? new Set(subjectsOf(evidence.support.flat())).size > owners.length
        : subjects.some((subject) => !owners.includes(subject));
    }),
  );
}

function sharesFact(figure: string, subjects: readonly string[], { support }: Evidence) {
  const fact = support.find((clauses) => clauses.some(({ figures }) => figures.includes(figure)));
  return subjects.every((subject) => subjectsOf(fact ?? []).includes(subject));
}

const waysToSay = (stance: Stance) => [stance, ...(PARAPHRASES[stance] ?? [])];
const allThatFollows = (stance: Stance) => [...waysToSay(stance), ...(CONSEQUENCES[stance] ?? [])];

/** The stances that `clauses` take on `subject`, or on the training at large without one. */
const stancesOn = (subject: string | undefined, clauses: readonly Clause[]) =>
  clauses
    .filter(({ subjects }) => (subject ? subjects.includes(subject) : subjects.length === 0))
    .flatMap(({ stances }) => stances);

const eachSubject = ({ subjects }: Clause) => (subjects.length > 0 ? subjects : [undefined]);

/** A clause that names nobody speaks of whatever its figures belong to. */
function attributed(evidence: Evidence) {
  const given = evidence.support.flat();
  const everyone = stancesOn(undefined, given).length > 0 ? [] : [...new Set(subjectsOf(given))];
  return evidence.clauses.map((clause) => {
    if (!clause.isInherited) return clause;
    const { figures, subjects } = clause;
    if (figures.length > 0)
      return { ...clause, subjects: figures.flatMap((figure) => ownersOf(figure, evidence)) };
    return subjects.length === 0 && everyone.length === 1
      ? { ...clause, subjects: everyone }
      : clause;
  });
}

function inventsDirection(evidence: Evidence) {
  const given = evidence.support.flat();
  return attributed(evidence).some((clause) =>
    eachSubject(clause).some((subject) => {
      const supported = stancesOn(subject, given).flatMap(allThatFollows);
      return clause.stances.some((stance) => !supported.includes(stance));
    }),
  );
}

/** Without this, a verb that the lexicon lacks could stand in for its opposite. */
function dropsDirection(evidence: Evidence) {
  const said = attributed(evidence);
  return evidence.support.some((fact) => {
    const main = fact.find(({ stances }) => stances.length > 0);
    const wanted = main?.stances.slice(0, 1).flatMap(waysToSay) ?? [];
    const isEchoed = (subject?: string) =>
      stancesOn(subject, said).some((stance) => wanted.includes(stance));
    return main !== undefined && !eachSubject(main).every(isEchoed);
  });
}

function isPadded({ passage, clauses, lines }: Evidence) {
  const figures = clauses.flatMap((clause) => clause.figures);
  const sentences = sentencesOf(passage);
  return (
    passage.length > LONGEST_RETELLING * lines.join(' ').length + SPARE_CHARACTERS ||
    new Set(figures).size < figures.length ||
    new Set(sentences).size < sentences.length ||
    clauses.some(
      ({ subjects, isInherited, ...said }) =>
        (isInherited || subjects.length === 0) && said.figures.length + said.stances.length === 0,
    )
  );
}

function flawIn(evidence: Evidence): Rejection | undefined {
  const word = guardedWord(evidence);
  if (word) return word;
  if (namesStranger(evidence)) return 'lift';
  if (misplacesFigure(evidence)) return 'figure';
  if (inventsDirection(evidence) || dropsDirection(evidence)) return 'direction';
  return isPadded(evidence) ? 'padding' : undefined;
}

/** A passage cites a fact by using all its placeholders and topics. */
function citedLines(clauses: readonly Clause[], brief: Brief) {
  const marksOf = (some: readonly Clause[]) =>
    some.flatMap(({ subjects, figures }) => [...subjects, ...figures]);
  const used = marksOf(clauses);
  return brief.lines.flatMap((line, index) => {
    const support = clausesOf(line, brief);
    return marksOf(support).every((mark) => used.includes(mark)) ? [{ index, line, support }] : [];
  });
}

/** Whether a passage, written with the brief's placeholders, says only what the brief does. */
export function checkPassage(passage: string, brief: Brief): Ruling {
  const reject = (reason: Rejection): Ruling => ({ isKept: false, reason });
  const placeholders = wordsIn(passage, PLACEHOLDER);
  if (placeholders.some((placeholder) => !brief.slots.has(placeholder))) return reject('figure');
  if (!PLAIN_SENTENCES.test(withoutPlaceholders(passage))) return reject('format');

  const clauses = clausesOf(passage, brief);
  const cited = citedLines(clauses, brief);
  const lines = cited.map(({ line }) => line);
  const isCited = (placeholder: string) => lines.some((line) => line.includes(placeholder));
  if (cited.length === 0 || !placeholders.every(isCited)) return reject('incomplete');

  const flaw = flawIn({ passage, clauses, lines, support: cited.map(({ support }) => support) });
  return flaw ? reject(flaw) : { isKept: true, cited: cited.map(({ index }) => index) };
}

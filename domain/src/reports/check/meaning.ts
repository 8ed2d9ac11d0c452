import type { Clause } from './clauses';
import { CONSEQUENCES, LOOSE_PARAPHRASES, PARAPHRASES, type Stance } from './lexicon';

/** What a passage asserts, beside what each fact that it cites asserts. */
export interface Comparison {
  said: readonly Clause[];
  facts: readonly (readonly Clause[])[];
}

const subjectsOf = (clauses: readonly Clause[]) => [
  ...new Set(clauses.flatMap(({ subjects }) => subjects)),
];

const ownersOf = (figure: string, { facts }: Comparison) =>
  facts.flat().flatMap(({ figures, holders }) => (figures.includes(figure) ? holders : []));

export function namesStranger({ said, facts }: Comparison) {
  const known = subjectsOf(facts.flat());
  return subjectsOf(said).some((subject) => !known.includes(subject));
}

function isMisplaced(figure: string, { holders, isInherited }: Clause, comparison: Comparison) {
  const owners = ownersOf(figure, comparison);
  // A figure about the training at large may stand beside any lift, but not be given to one.
  if (owners.length === 0) return !isInherited;
  if (holders.length === 0) return subjectsOf(comparison.facts.flat()).length > owners.length;
  return holders.some((holder) => !owners.includes(holder));
}

export const misplacesFigure = (comparison: Comparison) =>
  comparison.said.some((clause) =>
    clause.figures.some((figure) => isMisplaced(figure, clause, comparison)),
  );

function waysToSay(stance: Stance, subject?: string) {
  const isLift = subject?.startsWith('{lift');
  return [
    stance,
    ...(PARAPHRASES[stance] ?? []),
    ...((!isLift && LOOSE_PARAPHRASES[stance]) || []),
  ];
}

/** All that may be said of `subject`. Sessions that were trained may always be called completed. */
const supportedOn = (subject: string | undefined, clauses: readonly Clause[]): Stance[] => [
  ...stancesOn(subject, clauses).flatMap((stance) => [
    ...waysToSay(stance, subject),
    ...(CONSEQUENCES[stance] ?? []),
  ]),
  ...(subject ? [] : (['completed'] as const)),
];

/** The stances that `clauses` take on `subject`, or without one on the training at large. */
const stancesOn = (subject: string | undefined, clauses: readonly Clause[]) =>
  clauses
    .filter(({ subjects }) => (subject ? subjects.includes(subject) : subjects.length === 0))
    .flatMap(({ stances }) => stances);

const eachSubject = ({ subjects }: Clause) => (subjects.length > 0 ? subjects : [undefined]);

/** "A stalled, then rose" is about A, whatever else has risen. */
const hasDirection = (stance: Stance) => /(?:up|down)$/.test(stance);

/** A clause that names nobody is about the training at large where its figures or its stances are. */
function attributed(comparison: Comparison) {
  const given = comparison.facts.flat();
  const general = stancesOn(undefined, given).flatMap((stance) => waysToSay(stance));
  const everyone = subjectsOf(given);
  return comparison.said.map((clause) => {
    const { isInherited, figures, stances, subjects } = clause;
    if (!isInherited) return clause;
    const fits = (stance: Stance) =>
      subjects.some((subject) => supportedOn(subject, given).includes(stance));
    const isGeneral =
      figures.length > 0
        ? figures.every((figure) => ownersOf(figure, comparison).length === 0)
        : stances.every(
            (stance) => general.includes(stance) && !fits(stance) && !hasDirection(stance),
          );
    if (isGeneral) return { ...clause, subjects: [] };
    return subjects.length === 0 && everyone.length === 1
      ? { ...clause, subjects: everyone }
      : clause;
  });
}

/** Beside a figure, only that figure's own fact counts as support. */
function supportFor({ figures }: Clause, { facts }: Comparison) {
  const own = facts.filter((fact) =>
    fact.some((clause) => clause.figures.some((figure) => figures.includes(figure))),
  );
  return (own.length > 0 ? own : facts).flat();
}

export function inventsDirection(comparison: Comparison) {
  return attributed(comparison).some((clause) =>
    eachSubject(clause).some((subject) => {
      const supported = supportedOn(subject, supportFor(clause, comparison));
      return clause.stances.some((stance) => !supported.includes(stance));
    }),
  );
}

/** Each fact's main stance must be said again, or a verb that the lexicon lacks could replace it. */
export function dropsDirection(comparison: Comparison) {
  const said = attributed(comparison);
  return comparison.facts.some((fact) => {
    const claims = fact.flatMap((clause) => clause.stances.map((stance) => ({ clause, stance })));
    // That advice was followed matters less than what came of it.
    const { clause: main, stance } =
      claims.find((claim) => claim.stance !== 'followed') ?? claims[0] ?? {};
    const isEchoed = (subject?: string) =>
      stance && stancesOn(subject, said).some((each) => waysToSay(stance, subject).includes(each));
    return main !== undefined && !eachSubject(main).every(isEchoed);
  });
}

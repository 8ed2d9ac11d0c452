import { compact, groupBy } from '../../collections';
import { ranked, say, sayAll, type Fact } from '../prose/fact';
import { liftName } from '../prose/figures';
import type { LiftStudy } from '../study/study';

export type NewsKind =
  | 'stall'
  | 'miss'
  | 'record'
  | 'gain'
  | 'dip'
  | 'plateau'
  | 'return'
  | 'rebuild'
  | 'comeback'
  | 'baseline'
  | 'met'
  | 'inRange'
  | 'repeat'
  | 'offBest';

/** A sentence about a lift, in pieces, so that like news of several lifts can share one. */
export interface Reading {
  kind: NewsKind;
  weight: number;
  verb: Fact;
  detail: Fact;
  /** Said only where the lift has the sentence to itself. */
  context?: Fact | false;
}

export type Reader = (lift: LiftStudy) => Reading | undefined;

export interface LiftNews extends Reading {
  lift: LiftStudy;
}

/** The first of `readers` that has something to say about a lift. */
export const firstOf =
  (...readers: Reader[]): Reader =>
  (lift) =>
    readers.reduce<Reading | undefined>((found, read) => found ?? read(lift), undefined);

/** Weightiest first. */
export const newsOn = (lifts: readonly LiftStudy[], read: Reader): LiftNews[] =>
  ranked(
    lifts.map((lift) => {
      const reading = read(lift);
      return reading && { ...reading, lift };
    }),
  );

const tell = ({ lift, verb, detail, context }: LiftNews) =>
  say`${liftName(lift.exercise)} ${verb} ${detail}${context && say`, ${context}`}`;

const MOST_IN_A_SENTENCE = 5;

/** `Squat went up from 100 kg to 105 kg and deadlift by 2 reps at 140 kg`. */
function tellTogether([first, ...others]: readonly LiftNews[]) {
  if (!first || others.length === 0) return first && tell(first);
  const rest = others
    .slice(0, MOST_IN_A_SENTENCE - 1)
    .map(({ lift, detail }) => say`${liftName(lift.exercise)} ${detail}`);
  return sayAll([tell({ ...first, context: false }), ...rest]);
}

/** One sentence for the lifts that share a verb, in the order given. */
export const tellByVerb = (news: readonly LiftNews[]) =>
  compact([...groupBy(news, ({ verb }) => verb.parts.join()).values()].map(tellTogether));

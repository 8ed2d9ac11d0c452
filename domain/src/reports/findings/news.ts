import { groupBy } from '../../collections';
import { say, sayAll, type Fact } from '../fact';
import { liftName } from '../figures';
import type { LiftStudy, Study } from '../study';

/** A sentence about a lift, in pieces, so that like news of several lifts can share one. */
export interface Reading {
  weight: number;
  verb: Fact;
  detail: Fact;
  /** Said only where the lift has the sentence to itself. */
  context?: Fact | false;
}

export type Reader = (study: Study, lift: LiftStudy) => Reading | undefined;

export interface LiftNews extends Reading {
  lift: LiftStudy;
  kind:
    | 'stall'
    | 'record'
    | 'miss'
    | 'leap'
    | 'gain'
    | 'dip'
    | 'plateau'
    | 'comeback'
    | 'baseline'
    | 'steady'
    | 'eased'
    | 'return'
    | 'rebuild';
}

const tellOf = ({ exercise }: LiftStudy, { verb, detail, context }: Reading) =>
  say`${liftName(exercise)} ${verb} ${detail}${context && say`, ${context}`}`;

const MOST_IN_A_SENTENCE = 3;

/** `Squat went up from 100 kg to 105 kg, and deadlift by 2 reps at 140 kg`. */
export function tellTogether([first, ...others]: readonly (Reading & { lift: LiftStudy })[]) {
  if (!first || others.length === 0) return first && tellOf(first.lift, first);
  const rest = others
    .slice(0, MOST_IN_A_SENTENCE - 1)
    .map(({ lift, detail }) => say`${liftName(lift.exercise)} ${detail}`);
  return sayAll([tellOf(first.lift, { ...first, context: false }), ...rest]);
}

/** One sentence for each kind of news, in the order given. */
export const tellByKind = (news: readonly LiftNews[]) =>
  [...groupBy(news, ({ kind }) => kind).values()].flatMap((alike) => tellTogether(alike) ?? []);

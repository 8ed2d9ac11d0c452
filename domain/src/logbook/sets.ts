import type { SetLog } from '../schema/session';
import type { LoggedSession, Performance } from './logbook';

/** Warm-ups and rows that were never validated stay outside volume, records and trends. */
export const wasLifted = (set: SetLog) => set.validated && set.kind !== 'warmup';

export const liftedSets = ({ sets }: Performance) => sets.filter(wasLifted);

export const allSets = ({ performances }: LoggedSession) =>
  performances.flatMap(({ sets }) => sets);

type Amounts = Pick<SetLog, 'reps' | 'seconds' | 'meters'>;

/** A hold or a carry is not, and stays out of estimated 1RMs and tonnage. */
export const isCountedInReps = ({ seconds, meters }: Amounts) =>
  seconds === undefined && meters === undefined;

/** Its seconds, metres or reps. */
export const amountOf = ({ reps, seconds, meters }: Amounts) => seconds ?? meters ?? reps;

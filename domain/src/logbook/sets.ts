import type { SetLog } from '../schema/session';
import type { LoggedSession, Performance } from './logbook';

/** Warm-ups and rows that were never validated stay outside volume, records and trends. */
export const wasLifted = (set: SetLog) => set.validated && set.kind !== 'warmup';

export const liftedSets = ({ sets }: Performance) => sets.filter(wasLifted);

export const allSets = ({ performances }: LoggedSession) =>
  performances.flatMap(({ sets }) => sets);

export const wasPerformed = ({ sets }: Performance) => sets.some(wasLifted);

export const liftedIn = ({ performances }: LoggedSession) => performances.filter(wasPerformed);

/** Without one, a session was no training. */
export const hasLiftedSet = ({ performances }: LoggedSession) => performances.some(wasPerformed);

/** A hold or a carry is not, and stays out of estimated 1RMs and tonnage. */
export const isCountedInReps = ({ seconds, meters }: Pick<SetLog, 'seconds' | 'meters'>) =>
  seconds === undefined && meters === undefined;

import type { SetLog } from '../schema/session';
import type { LoggedSession, Performance } from './logbook';

/** Warm-ups and rows that were never validated stay outside volume, records and trends. */
export const wasLifted = (set: SetLog) => set.validated && set.kind !== 'warmup';

export const liftedSets = ({ sets }: Performance) => sets.filter(wasLifted);

export const allSets = ({ performances }: LoggedSession) =>
  performances.flatMap(({ sets }) => sets);

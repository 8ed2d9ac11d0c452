import { HOUR_MS, type Moment } from '../calendar';
import type { LoggedSession } from '../logbook/logbook';
import { allSets, hasLiftedSet } from '../logbook/sets';
import { removalsOfSession } from '../schema/deletion';
import type { Change } from '../schema/records';
import { latestSetOf } from './sets/rows';
import { isUntimed } from './times';

const IDLE_MS = 6 * HOUR_MS;

export const lastActivityOf = (logged: LoggedSession) =>
  Math.max(latestSetOf(logged)?.validatedAt ?? 0, logged.session.startedAt);

/** Left open for so long that it was probably forgotten. */
export const isIdle = (logged: LoggedSession, at: number) =>
  !isUntimed(logged.session) && at - lastActivityOf(logged) >= IDLE_MS;

/** Lifting again in a forgotten session moves it to now, with the time that was trained before. */
export function carryOn(logged: LoggedSession, { at, date }: Moment): Change[] {
  const { session } = logged;
  const startedAt = at - (lastActivityOf(logged) - session.startedAt);
  return isIdle(logged, at) ? [{ ...session, date, startedAt }] : [];
}

/** A forgotten session ends at its last set, so that the night does not count as training. */
function end(logged: LoggedSession, status: 'completed' | 'partial', at: number): Change[] {
  const lastActivity = lastActivityOf(logged);
  const endedAt = isIdle(logged, at) ? lastActivity : Math.max(at, lastActivity);
  return [{ ...logged.session, status, endedAt: logged.session.endedAt ?? endedAt }];
}

export const finishSession = (logged: LoggedSession, at: number) =>
  hasLiftedSet(logged) ? end(logged, 'completed', at) : [];

export const abandonSession = (logged: LoggedSession, at: number) => end(logged, 'partial', at);

/**
 * Puts away a session in which nothing was lifted. It does not count toward the free limit. Nothing
 * is deleted, because another device may be training it without a connection. One that was
 * finished before has counted already, and goes as a finished one does.
 */
export function discardSession(logged: LoggedSession): Change[] {
  const { deviceId, ...session } = logged.session;
  if (hasLiftedSet(logged)) return [];
  return session.reopenings ? deleteSession(logged) : [{ ...session, discarded: true }];
}

export const isDiscarded = (logged: LoggedSession) =>
  logged.session.discarded === true && !hasLiftedSet(logged);

/** Removes a finished session. It still counts toward the free limit. */
export const deleteSession = (logged: LoggedSession): Change[] =>
  removalsOfSession(logged.session, allSets(logged));

import { HOUR_MS } from '../calendar';
import type { LoggedSession } from '../logbook/logbook';
import { allSets, wasLifted } from '../logbook/sets';
import { removalsOfSession } from '../schema/deletion';
import type { Change } from '../schema/records';
import { latestSetOf } from './rows';

const IDLE_MS = 6 * HOUR_MS;

/** Without a lifted set there is nothing to finish, and the session may be discarded. */
export const hasLiftedSet = (logged: LoggedSession) => allSets(logged).some(wasLifted);

export const lastActivityOf = (logged: LoggedSession) =>
  latestSetOf(logged)?.validatedAt ?? logged.session.startedAt;

/** Left open for so long that it was probably forgotten. */
export const isIdle = (logged: LoggedSession, at: number) => at - lastActivityOf(logged) >= IDLE_MS;

/** A forgotten session ends at its last set, so that the night does not count as training. */
function end(logged: LoggedSession, status: 'completed' | 'partial', at: number): Change[] {
  const lastActivity = lastActivityOf(logged);
  const endedAt = isIdle(logged, at) ? lastActivity : Math.max(at, lastActivity);
  return [{ ...logged.session, status, endedAt }];
}

export const finishSession = (logged: LoggedSession, at: number) =>
  hasLiftedSet(logged) ? end(logged, 'completed', at) : [];

export const abandonSession = (logged: LoggedSession, at: number) => end(logged, 'partial', at);

/**
 * Puts away a session in which nothing was lifted. It does not count toward the free limit. Nothing
 * is deleted, because another device may be training it without a connection.
 */
export function discardSession(logged: LoggedSession): Change[] {
  const { deviceId, ...session } = logged.session;
  return hasLiftedSet(logged) ? [] : [{ ...session, discarded: true }];
}

export const isDiscarded = (logged: LoggedSession) =>
  logged.session.discarded === true && !hasLiftedSet(logged);

/** Removes a finished session. It still counts toward the free limit. */
export const deleteSession = (logged: LoggedSession): Change[] =>
  removalsOfSession(logged.session, allSets(logged));

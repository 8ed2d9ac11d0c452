import { maxBy } from '../collections';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import type { Change } from '../schema/records';
import { isDiscarded } from './ending';

type WithOpenSessions = Pick<Logbook, 'openSessions'>;

const newestOpen = ({ openSessions }: WithOpenSessions, isOf: (deviceId?: string) => boolean) =>
  maxBy(
    [...openSessions.values()].filter((open) => isOf(open.session.deviceId) && !isDiscarded(open)),
    ({ session }) => session.startedAt,
  );

/** The open session that this device resumes unasked: its own. */
export const resumableSession = (logbook: WithOpenSessions, deviceId: string) =>
  newestOpen(logbook, (id) => id === deviceId);

/** A session that is open on another device, where it may still be going on without a connection. */
export const sessionElsewhere = (logbook: WithOpenSessions, deviceId: string) =>
  newestOpen(logbook, (id) => id !== deviceId);

export function takeOverSession(logged: LoggedSession, deviceId: string): Change[] {
  const { discarded, ...session } = logged.session;
  return [{ ...session, deviceId }];
}

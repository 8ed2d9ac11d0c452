import { maxBy } from '../collections';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import type { Change } from '../schema/records';

type WithOpenSessions = Pick<Logbook, 'openSessions'>;

const newestOpen = ({ openSessions }: WithOpenSessions, isOf: (deviceId?: string) => boolean) =>
  maxBy(
    [...openSessions.values()].filter(({ session }) => isOf(session.deviceId)),
    ({ session }) => session.startedAt,
  );

/** The open session that this device resumes unasked: its own. */
export const resumableSession = (logbook: WithOpenSessions, deviceId: string) =>
  newestOpen(logbook, (id) => id === deviceId);

/** A session that is open on another device, where it may still be going on without a connection. */
export const sessionElsewhere = (logbook: WithOpenSessions, deviceId: string) =>
  newestOpen(logbook, (id) => id !== deviceId);

export const takeOverSession = ({ session }: LoggedSession, deviceId: string): Change[] => [
  { ...session, deviceId },
];

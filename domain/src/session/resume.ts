import { DAY_MS, MINUTE_MS } from '../calendar';
import { maxBy } from '../collections';
import type { Logbook, LoggedSession } from '../logbook/logbook';
import type { Change } from '../schema/records';
import { isDiscarded, lastActivityOf } from './ending';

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

/** Any later the athlete has left the gym, and the time between was no training. */
const STILL_TRAINING_MS = 30 * MINUTE_MS;

/** For a day after it ended or was last added to. An older one is put right where it stands. */
export function canReopen(logged: LoggedSession, at: number) {
  const { importId, endedAt } = logged.session;
  return importId === undefined && at - Math.max(endedAt ?? 0, lastActivityOf(logged)) < DAY_MS;
}

/** Takes back a Finish or an Abandon. The clock runs on if it had only just stopped. */
export function reopenSession(logged: LoggedSession, deviceId: string, at: number): Change[] {
  const { discarded, reopenings = 0, ...session } = logged.session;
  const endedAt = session.endedAt ?? lastActivityOf(logged);
  const runsOn = lastActivityOf(logged) <= endedAt && at - endedAt < STILL_TRAINING_MS;
  return [
    {
      ...session,
      deviceId,
      status: 'active',
      endedAt: runsOn ? null : endedAt,
      reopenings: reopenings + 1,
    },
  ];
}

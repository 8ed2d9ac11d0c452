import { selectDeviceId } from '@tracker/client/selectors';
import type { Logbook, LoggedSession } from '@tracker/domain/logbook/logbook';
import type { Change } from '@tracker/domain/schema/records';
import {
  canReopen,
  reopenSession,
  resumableSession,
  takeOverSession,
} from '@tracker/domain/session/resume';
import {
  startSession,
  startUnplanned,
  type DayChoices,
  type Start,
} from '@tracker/domain/session/start';
import type { Times } from '@tracker/domain/session/times';
import { sessionsLeft } from '@tracker/domain/tiers';
import { router } from 'expo-router';
import { now, useNow } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useFeature } from '@/state/feature';
import { dismissAnnouncement } from '@/services/announce';
import { newId } from '@/services/ids';
import { useLogbookSelector, useReadLogbook } from '@/state/logbook';
import { useAppSelector } from '@/state/store';

interface StartOptions extends DayChoices {
  /** The session takes the place of the screen that starts it. */
  replace?: boolean;
  /** Of a session that is written down afterwards. */
  times?: Times;
}

function openSession(replace = false) {
  // An Undo from before would act on the plan that the session has just copied.
  dismissAnnouncement();
  if (replace) router.replace('/session');
  else router.navigate('/session');
}

/** The session that is open on this device. */
export function useOpenSession() {
  const deviceId = useAppSelector(selectDeviceId);
  return useLogbookSelector((logbook) => resumableSession(logbook, deviceId));
}

/** Starts a session. An open one is resumed instead, and past the free limit the Paywall opens. */
function useStart() {
  const deviceId = useAppSelector(selectDeviceId);
  const readLogbook = useReadLogbook();
  const commit = useCommit();
  const { openPaywall } = useFeature('unlimitedSessions');
  return (
    { replace, times, ...choices }: StartOptions,
    command: (logbook: Logbook, start: Start) => Change[],
  ) => {
    const logbook = readLogbook();
    if (resumableSession(logbook, deviceId)) return openSession(replace);
    if (sessionsLeft(logbook, now().at) === 0) return openPaywall();
    const moment = times ? { date: times.date, at: times.startedAt } : now();
    const start = { ...choices, id: newId(), deviceId, moment, endedAt: times?.endedAt };
    if (commit(command(logbook, start))) openSession(replace);
  };
}

export function useStartWorkout() {
  const begin = useStart();
  return (workoutId: string, options: StartOptions = {}) =>
    begin(options, (logbook, start) => startSession(logbook, workoutId, start));
}

/** With a `model`, the session repeats that one. */
export function useStartUnplanned() {
  const begin = useStart();
  return ({ model, ...options }: StartOptions & { model?: LoggedSession } = {}) =>
    begin(options, (logbook, start) => startUnplanned(logbook, start, model));
}

/** Goes back into a session that has ended. Nothing once that is too late, or while another is open. */
export function useReopen(logged: LoggedSession | undefined) {
  const deviceId = useAppSelector(selectDeviceId);
  const commit = useCommit();
  const open = useOpenSession();
  const { at } = useNow();
  if (open || !logged || !canReopen(logged, at)) return undefined;
  return ({ replace }: Pick<StartOptions, 'replace'> = {}) => {
    if (commit(reopenSession(logged, deviceId, now().at))) openSession(replace);
  };
}

/** Goes on with an open session, taking it over if it was begun on another device. */
export function useResumeSession() {
  const deviceId = useAppSelector(selectDeviceId);
  const commit = useCommit();
  return (logged: LoggedSession) => {
    if (logged.session.deviceId !== deviceId) commit(takeOverSession(logged, deviceId));
    openSession();
  };
}

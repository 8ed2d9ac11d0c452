import { selectDeviceId } from '@tracker/client/selectors';
import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import { resumableSession, takeOverSession } from '@tracker/domain/session/resume';
import { startSession, type DayChoices } from '@tracker/domain/session/start';
import { sessionsLeft } from '@tracker/domain/tiers';
import { router } from 'expo-router';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useFeature } from '@/state/feature';
import { newId } from '@/services/ids';
import { useLogbookSelector, useReadLogbook } from '@/state/logbook';
import { useAppSelector } from '@/state/store';

interface StartOptions extends DayChoices {
  /** The session takes the place of the screen that starts it. */
  replace?: boolean;
}

const openSession = (replace = false) =>
  replace ? router.replace('/session') : router.navigate('/session');

/** The session that is open on this device. */
export function useOpenSession() {
  const deviceId = useAppSelector(selectDeviceId);
  return useLogbookSelector((logbook) => resumableSession(logbook, deviceId));
}

/** Starts a workout. An open session is resumed instead, and past the free limit the Paywall opens. */
export function useStartWorkout() {
  const deviceId = useAppSelector(selectDeviceId);
  const readLogbook = useReadLogbook();
  const commit = useCommit();
  const { openPaywall } = useFeature('unlimitedSessions');
  return (workoutId: string, { replace, ...choices }: StartOptions = {}) => {
    const [logbook, moment] = [readLogbook(), now()];
    if (resumableSession(logbook, deviceId)) return openSession(replace);
    if (sessionsLeft(logbook, moment.at) === 0) return openPaywall();
    const start = { ...choices, id: newId(), deviceId, moment };
    if (commit(startSession(logbook, workoutId, start))) openSession(replace);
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

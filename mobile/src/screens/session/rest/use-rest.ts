import { MAX_REST_SEC } from '@tracker/domain/schema/fields';
import { restNotification } from '@/services/rest-notification';
import { now } from '@/state/clock';
import { useReadLogbook } from '@/state/logbook';
import { wordNextSet } from '@tracker/domain/session/wording/lock-screen';
import { useSetScreenState, useReadScreenState, type Countdown } from '../screen-state';

/** The stored deadline and its notification always change together. */
export function useRest(sessionId: string) {
  const setScreenState = useSetScreenState(sessionId);
  const readScreenState = useReadScreenState(sessionId);
  const readLogbook = useReadLogbook();

  const set = (next: Countdown | undefined) => {
    setScreenState({ rest: next, hold: undefined });
    if (next) restNotification.schedule(next.endsAt, wordNextSet(readLogbook(), sessionId));
    else restNotification.cancel();
  };
  const start = (setId: string, seconds: number, startedAt: number) =>
    set(seconds > 0 ? { setId, startedAt, endsAt: startedAt + seconds * 1000 } : undefined);

  /** A rest that is over, or was skipped, runs again from now. */
  const extend = (setId: string, seconds: number) => {
    const { rest } = readScreenState();
    const { at } = now();
    if (!rest || rest.endsAt <= at) return start(setId, seconds, at);
    const latest = rest.startedAt + MAX_REST_SEC * 1000;
    set({ ...rest, endsAt: Math.min(latest, rest.endsAt + seconds * 1000) });
  };
  return { start, extend, stop: () => set(undefined) };
}

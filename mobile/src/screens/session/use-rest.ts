import { exerciseOf } from '@tracker/domain/catalog/lookup';
import { unitOf } from '@tracker/domain/logbook/settings';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { MAX_REST_SEC } from '@tracker/domain/schema/fields';
import { nextExercise } from '@tracker/domain/session/order';
import { isOpen, prefilledRows } from '@tracker/domain/session/rows';
import { formatSet } from '@tracker/domain/wording/loads';
import { restNotification } from '@/services/rest-notification';
import { now } from '@/state/clock';
import { useReadLogbook } from '@/state/logbook';
import { useMove, type Place, type Rest } from './place';

/** `Squat, 100 kg × 5`, for the lock screen. */
function wordNextSet(logbook: Logbook, sessionId: string) {
  const logged = logbook.openSessions.get(sessionId);
  const next = logged && nextExercise(logged);
  const row = next && prefilledRows(logbook, next).find(isOpen);
  if (!row) return '';
  const { name, loading } = exerciseOf(logbook, row.exerciseId);
  return `${name}, ${formatSet(row, unitOf(logbook), loading)}`;
}

/** The stored deadline and its notification always change together. */
export function useRest({ sessionId, rest }: Place) {
  const move = useMove(sessionId);
  const readLogbook = useReadLogbook();

  const set = (next: Rest | undefined) => {
    move({ rest: next });
    if (next) restNotification.schedule(next.endsAt, wordNextSet(readLogbook(), sessionId));
    else restNotification.cancel();
  };
  const start = (setId: string, seconds: number, startedAt = now().at) =>
    set(seconds > 0 ? { setId, startedAt, endsAt: startedAt + seconds * 1000 } : undefined);

  /** A rest that is over, or was skipped, runs again from now. */
  const extend = (setId: string, seconds: number) => {
    if (!rest || rest.endsAt <= now().at) return start(setId, seconds);
    const latest = rest.startedAt + MAX_REST_SEC * 1000;
    set({ ...rest, endsAt: Math.min(latest, rest.endsAt + seconds * 1000) });
  };
  return { start, extend, stop: () => set(undefined) };
}

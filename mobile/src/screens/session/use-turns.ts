import { nextExercise } from '@tracker/domain/session/order';
import { useReadLogbook } from '@/state/logbook';
import { useMove, type Place } from './place';
import { useRest } from './use-rest';

/** Going from one exercise to another. */
export function useTurns(place: Place) {
  const move = useMove(place.sessionId);
  const rest = useRest(place);
  const readLogbook = useReadLogbook();

  /** The session with what was committed in this tap. */
  const readSession = () => readLogbook().openSessions.get(place.sessionId);
  const show = (entryKey: string, setId?: string) => move({ entryKey, setId });

  /** Shows what follows an exercise, which is that exercise while it has sets left. */
  const goOnFrom = (entryKey: string) => {
    const logged = readSession();
    const next = logged && nextExercise(logged, entryKey);
    show(next?.entry.key ?? entryKey);
    if (!next) rest.stop();
  };
  return { readSession, show, goOnFrom };
}

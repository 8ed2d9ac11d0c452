import { nextExercise } from '@tracker/domain/session/exercises/order';
import { useReadLogbook } from '@/state/logbook';
import { useSetScreenState } from '../screen-state';
import { useRest } from '../rest/use-rest';

/** Going from one exercise to another. */
export function useTurns(sessionId: string) {
  const setScreenState = useSetScreenState(sessionId);
  const rest = useRest(sessionId);
  const readLogbook = useReadLogbook();

  /** The session with what was committed in this tap. */
  const readSession = () => readLogbook().openSessions.get(sessionId);
  const show = (entryKey: string, setId?: string) => setScreenState({ entryKey, setId });

  /** Shows what follows an exercise, which is that exercise while it has sets left. */
  const goOnFrom = (entryKey: string) => {
    const logged = readSession();
    const next = logged && nextExercise(logged, entryKey);
    show(next?.entry.key ?? entryKey);
    if (!next) rest.stop();
  };
  return { readSession, show, goOnFrom };
}

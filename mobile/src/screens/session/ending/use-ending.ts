import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import type { Change } from '@tracker/domain/schema/records';
import { abandonSession, discardSession, finishSession } from '@tracker/domain/session/ending';
import { router } from 'expo-router';
import { haptics } from '@/services/haptics';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useUnit } from '@/state/logbook';
import type { ScreenState } from '../screen-state';
import { correctionsIn } from '../exercise/exercise-view';
import { useRest } from '../rest/use-rest';

/** The three ways out of a session. `onEnd` is told before the screen is left. */
export function useEnding(logged: LoggedSession, screenState: ScreenState, onEnd: () => void) {
  const commit = useCommit();
  const unit = useUnit();
  const rest = useRest(screenState.sessionId);
  const end = (changes: Change[], leave: () => void) => {
    if (!commit([...correctionsIn(logged, screenState, unit), ...changes])) return;
    rest.stop();
    onEnd();
    leave();
  };
  const toToday = () => router.dismissTo('/');
  const toSummary = () => {
    haptics.success();
    router.replace(`/summary/${logged.session.id}`);
  };
  return {
    finish: () => end(finishSession(logged, now().at), toSummary),
    abandon: () => end(abandonSession(logged, now().at), toToday),
    discard: () => end(discardSession(logged), toToday),
  };
}

export type Ending = ReturnType<typeof useEnding>;

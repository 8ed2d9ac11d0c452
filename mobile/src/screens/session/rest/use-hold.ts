import type { SetLog } from '@tracker/domain/schema/session';
import { restNotification } from '@/services/rest-notification';
import { now } from '@/state/clock';
import { useReadScreenState, useSetScreenState } from '../screen-state';

/** Time to put the phone down and get into position. */
const LEAD_IN_MS = 5000;

/** The countdown of a timed set. It takes the place of any rest. */
export function useHold(sessionId: string) {
  const setScreenState = useSetScreenState(sessionId);
  const readScreenState = useReadScreenState(sessionId);

  const start = ({ id: setId, seconds = 0 }: SetLog, exerciseName: string) => {
    const startedAt = now().at + LEAD_IN_MS;
    const endsAt = startedAt + seconds * 1000;
    setScreenState({ rest: undefined, hold: { setId, startedAt, endsAt } });
    restNotification.schedule(endsAt, exerciseName, 'Time is up');
  };

  /** Stopping early puts the time that was held into the set's field. */
  const stop = () => {
    const { hold, drafts } = readScreenState();
    if (!hold) return;
    const { at } = now();
    const seconds = String(Math.floor((at - hold.startedAt) / 1000));
    const isCutShort = at >= hold.startedAt && at < hold.endsAt;
    const typed = isCutShort && { [hold.setId]: { ...drafts[hold.setId], seconds } };
    setScreenState({ hold: undefined, drafts: { ...drafts, ...typed } });
    restNotification.cancel();
  };
  return { start, stop };
}

import { findSession } from '@tracker/domain/logbook/find';
import type { Change } from '@tracker/domain/schema/records';
import { revise } from '@tracker/domain/session/revise';
import { useCommit } from '@/state/commit';
import { useReadLogbook } from '@/state/logbook';
import { useReadScreenState, useSetScreenState } from './screen-state';

/** Commits a change to the session with all that follows from it, and tells whether it was valid. */
export function useRevise(sessionId: string) {
  const commit = useCommit();
  const readLogbook = useReadLogbook();
  const readScreenState = useReadScreenState(sessionId);
  const setScreenState = useSetScreenState(sessionId);
  return (wanted: readonly Change[], undo?: string) => {
    const logbook = readLogbook();
    const logged = findSession(logbook, sessionId);
    if (!logged) return false;
    const { changes, drafts } = revise(logbook, logged, readScreenState().drafts, wanted);
    if (!commit(changes, { undo })) return false;
    setScreenState({ drafts });
    return true;
  };
}

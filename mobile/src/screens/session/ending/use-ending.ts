import type { LoggedSession } from '@tracker/domain/logbook/logbook';
import type { SetLog } from '@tracker/domain/schema/session';
import { abandonSession, discardSession, finishSession } from '@tracker/domain/session/ending';
import { correctionsIn, needsAnswer, type TypedSet } from '@tracker/domain/session/sets/drafts';
import { router } from 'expo-router';
import { useState } from 'react';
import { haptics } from '@/services/haptics';
import { now } from '@/state/clock';
import { useReadLogbook } from '@/state/logbook';
import { useRest } from '../rest/use-rest';
import { useReadScreenState } from '../screen-state';
import { useRevise } from '../use-revise';

const WAYS_OUT = { finish: finishSession, abandon: abandonSession, discard: discardSession };

type WayOut = keyof typeof WAYS_OUT;

/** The three ways out of a session, each after any open correction. `onEnd` is told before it is left. */
export function useEnding(sessionId: string, onEnd: (logged: LoggedSession) => void) {
  const revise = useRevise(sessionId);
  const readLogbook = useReadLogbook();
  const readScreenState = useReadScreenState(sessionId);
  const rest = useRest(sessionId);
  const [held, setHeld] = useState<{ way: WayOut; question: TypedSet }>();

  const end = (way: WayOut) => {
    const logbook = readLogbook();
    const logged = logbook.openSessions.get(sessionId);
    if (!logged) return;
    const corrections = correctionsIn(logbook, logged, readScreenState().drafts);
    const question = corrections.find(needsAnswer);
    setHeld(question && { way, question });
    if (question) return;
    if (!revise([...corrections.map(({ set }) => set), ...WAYS_OUT[way](logged, now().at)])) return;
    rest.stop();
    onEnd(logged);
    if (way !== 'finish') return router.dismissTo('/');
    haptics.success();
    router.replace(`/summary/${sessionId}`);
  };
  return {
    finish: () => end('finish'),
    abandon: () => end('abandon'),
    discard: () => end('discard'),
    question: held?.question,
    answer: (set: SetLog) => held && revise([set]) && end(held.way),
    stay: () => setHeld(undefined),
  };
}

export type Ending = ReturnType<typeof useEnding>;

import type { SetLog } from '@tracker/domain/schema/session';
import { restSecAfter } from '@tracker/domain/session/exercises/order';
import { storeSet } from '@tracker/domain/session/revise';
import {
  correctionsIn,
  needsAnswer,
  typedSet,
  type TypedSet,
} from '@tracker/domain/session/sets/drafts';
import { recordRowIds } from '@tracker/domain/session/sets/hints';
import { undoValidation } from '@tracker/domain/session/sets/sets';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { haptics } from '@/services/haptics';
import { now } from '@/state/clock';
import type { ExerciseView } from '../exercise/exercise-view';
import { useTurns } from '../exercise/use-turns';
import { useHold } from '../rest/use-hold';
import { useRest } from '../rest/use-rest';
import { useReadScreenState } from '../screen-state';
import { useRevise } from '../use-revise';
import type { Pause } from './use-pause';

/** Saves a correction once the athlete has left its row, or gives it back if it needs an answer. */
function useLeftCorrection({ logbook, logged, screenState, current }: ExerciseView) {
  const revise = useRevise(screenState.sessionId);
  const left = correctionsIn(logbook, logged, screenState.drafts).find(
    ({ set }) => set.id !== current?.id,
  );
  useEffect(() => {
    if (left && !needsAnswer(left)) revise([left.set]);
  });
  return left && needsAnswer(left) ? left : undefined;
}

/** Validating, correcting and undoing the rows in view. */
export function useLogging(view: ExerciseView, pause: Pause) {
  const { logbook, logged, performance, screenState, rows, current } = view;
  const { sessionId } = screenState;
  const revise = useRevise(sessionId);
  const readScreenState = useReadScreenState(sessionId);
  const rest = useRest(sessionId);
  const hold = useHold(sessionId);
  const turns = useTurns(sessionId);
  const [doubted, setDoubted] = useState<TypedSet>();
  const [refusedId, setRefusedId] = useState<string>();
  const leftCorrection = useLeftCorrection(view);

  const store = (set: SetLog) => {
    setDoubted(undefined);
    const moment = now();
    if (!revise(storeSet(logged, set, moment))) return;
    pause.begin(set);
    if (set.validated) {
      if (set.id === current?.id) turns.show(set.entryKey);
      return;
    }
    turns.goOnFrom(set.entryKey);
    const after = turns.readSession();
    rest.start(set.id, after ? restSecAfter(after, set) : 0, moment.at);
    if (recordRowIds(logbook, logged, rows).has(set.id)) haptics.success();
    else haptics.tap();
  };

  /** Validates an open row as it stands, or saves the correction of a validated one. */
  const submit = (row: SetLog) => {
    if (!row.validated) hold.stop();
    const typed = typedSet(logbook, logged, readScreenState().drafts, row);
    setRefusedId(typed.error ? row.id : undefined);
    if (typed.error) return turns.show(row.entryKey, row.id);
    Keyboard.dismiss();
    if (typed.doubt) setDoubted(typed);
    else store(typed.set);
  };

  const undo = (set: SetLog) => {
    revise(undoValidation(logbook, performance, set));
    turns.show(set.entryKey, set.id);
    if (screenState.rest?.setId === set.id) rest.stop();
  };

  return {
    submit,
    undo,
    store,
    refusedId,
    question: doubted ?? leftCorrection,
    dismissQuestion: () => setDoubted(undefined),
  };
}

export type Logging = ReturnType<typeof useLogging>;

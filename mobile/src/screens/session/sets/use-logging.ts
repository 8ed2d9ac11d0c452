import type { SetLog } from '@tracker/domain/schema/session';
import { doubtAbout, type Doubt } from '@tracker/domain/session/doubts';
import { recordRowIds } from '@tracker/domain/session/hints';
import { restSecAfter } from '@tracker/domain/session/order';
import { undoValidation, validateSet } from '@tracker/domain/session/sets';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';
import { haptics } from '@/services/haptics';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useSetScreenState, withoutDrafts } from '../screen-state';
import { correctionsIn, readDraft, type ExerciseView } from '../exercise/exercise-view';
import type { Pause } from './use-pause';
import { useRest } from '../rest/use-rest';
import { useTurns } from '../exercise/use-turns';

/** Saves a correction once the athlete has left its row. One that is in doubt waits for an answer. */
function useLeftCorrection({ logbook, logged, screenState, unit, current }: ExerciseView) {
  const commit = useCommit();
  const setScreenState = useSetScreenState(screenState.sessionId);
  const set = correctionsIn(logged, screenState, unit).find(({ id }) => id !== current?.id);
  const doubt = set && doubtAbout(logbook, logged, set);
  useEffect(() => {
    if (!set || doubt) return;
    setScreenState({ drafts: withoutDrafts(screenState, [set]) });
    commit([set]);
  });
  return doubt;
}

/** Validating, correcting and undoing the rows in view. */
export function useLogging(view: ExerciseView, pause: Pause) {
  const { logbook, logged, performance, screenState, rows, current, unit } = view;
  const commit = useCommit();
  const setScreenState = useSetScreenState(screenState.sessionId);
  const rest = useRest(screenState.sessionId);
  const turns = useTurns(screenState.sessionId);
  const [doubt, setDoubt] = useState<Doubt>();
  const [refusedId, setRefusedId] = useState<string>();
  const leftDoubt = useLeftCorrection(view);

  const restAfter = (set: SetLog, at: number) => {
    const after = turns.readSession();
    rest.start(set.id, after ? restSecAfter(after, set) : 0, at);
  };

  const write = (set: SetLog) => {
    setDoubt(undefined);
    const { at } = now();
    if (!commit(set.validated ? [set] : validateSet(logged, set, at))) return;
    setScreenState({ drafts: withoutDrafts(screenState, [set]) });
    pause.begin(set);
    if (set.validated) {
      if (set.id === current?.id) turns.show(set.entryKey);
      return;
    }
    turns.goOnFrom(set.entryKey);
    restAfter(set, at);
    if (recordRowIds(logbook, logged, rows).has(set.id)) haptics.success();
    else haptics.tap();
  };

  /** Validates an open row as it stands, or saves the correction of a validated one. */
  const submit = (row: SetLog) => {
    const { values, isValid } = readDraft(screenState.drafts[row.id], unit);
    setRefusedId(isValid ? undefined : row.id);
    if (!isValid) return turns.show(row.entryKey, row.id);
    Keyboard.dismiss();
    const set = { ...row, ...values };
    const found = doubtAbout(logbook, logged, set);
    if (found) setDoubt(found);
    else write(set);
  };

  const undo = (set: SetLog) => {
    commit(undoValidation(logbook, performance, set));
    turns.show(set.entryKey, set.id);
    if (screenState.rest?.setId === set.id) rest.stop();
  };

  const reconsider = ({ set }: Doubt) => {
    setDoubt(undefined);
    turns.show(set.entryKey, set.id);
  };

  return {
    submit,
    undo,
    refusedId,
    doubt: doubt ?? leftDoubt,
    confirm: write,
    reconsider,
  };
}

export type Logging = ReturnType<typeof useLogging>;

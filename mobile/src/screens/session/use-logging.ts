import type { SetLog } from '@tracker/domain/schema/session';
import { bestFarBelow, recordRowIds } from '@tracker/domain/session/hints';
import { restSecAfter } from '@tracker/domain/session/order';
import { editSet, undoValidation, validateSet } from '@tracker/domain/session/sets';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { haptics } from '@/services/haptics';
import { now } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useMove, withoutDrafts } from './place';
import { readDraft, type Stage } from './stage';
import { useRest } from './use-rest';
import { useTurns } from './use-turns';

/** A weight far above the athlete's best, waiting to be confirmed. */
interface Doubt {
  set: SetLog;
  bestKg: number;
}

/** Validating, correcting and undoing the rows on stage. */
export function useLogging(stage: Stage) {
  const { logbook, logged, performance, place, rows, unit } = stage;
  const commit = useCommit();
  const move = useMove(place.sessionId);
  const rest = useRest(place);
  const turns = useTurns(place);
  const [doubt, setDoubt] = useState<Doubt>();
  const [refusedId, setRefusedId] = useState<string>();

  const restAfter = (set: SetLog, at: number) => {
    const after = turns.readSession();
    rest.start(set.id, after ? restSecAfter(after, set) : 0, at);
  };

  const write = (set: SetLog) => {
    setDoubt(undefined);
    const { at } = now();
    const { weightKg, reps } = set;
    const changes = set.validated ? editSet(set, { weightKg, reps }) : validateSet(logged, set, at);
    if (!commit(changes)) return;
    move({ drafts: withoutDrafts(place, [set]) });
    if (set.validated) return turns.show(set.entryKey);
    turns.goOnFrom(set.entryKey);
    restAfter(set, at);
    if (recordRowIds(logbook, logged, rows).has(set.id)) haptics.success();
    else haptics.tap();
  };

  /** Validates an open row as it stands, or saves the correction of a validated one. */
  const submit = (row: SetLog) => {
    const { values, isValid } = readDraft(place.drafts[row.id], unit);
    setRefusedId(isValid ? undefined : row.id);
    if (!isValid) return turns.show(row.entryKey, row.id);
    Keyboard.dismiss();
    const set = { ...row, ...values };
    const bestKg = bestFarBelow(logbook, logged, set);
    if (bestKg === undefined) write(set);
    else setDoubt({ set, bestKg });
  };

  const undo = (set: SetLog) => {
    commit(undoValidation(logbook, performance, set));
    turns.show(set.entryKey, set.id);
    if (place.rest?.setId === set.id) rest.stop();
  };

  const reconsider = ({ set }: Doubt) => {
    setDoubt(undefined);
    turns.show(set.entryKey, set.id);
  };

  return { submit, undo, refusedId, doubt, confirm: write, reconsider };
}

export type Logging = ReturnType<typeof useLogging>;

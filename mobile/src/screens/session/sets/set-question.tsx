import { exerciseOf } from '@tracker/domain/catalog/lookup';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { unitOf } from '@tracker/domain/logbook/settings';
import { parentIdOf } from '@tracker/domain/schema/fields';
import type { SetLog } from '@tracker/domain/schema/session';
import type { TypedSet } from '@tracker/domain/session/sets/drafts';
import { wordDoubt } from '@tracker/domain/session/wording/wording';
import { formatSet } from '@tracker/domain/wording/loads';
import { ConfirmDialog } from '@/components/overlays/confirm-dialog';
import { useTurns } from '../exercise/use-turns';
import { useReadScreenState, useSetScreenState } from '../screen-state';

interface SetQuestionProps {
  logbook: Logbook;
  typed: TypedSet;
  /** With the set that the athlete stands by. */
  onAnswer: (set: SetLog) => void;
  onCancel: () => void;
}

/** Asks about what was typed and cannot simply be stored: a likely slip, or a correction that is no number. */
export function SetQuestion({ logbook, typed, onAnswer, onCancel }: SetQuestionProps) {
  const { set, doubt, error } = typed;
  const sessionId = parentIdOf(set.id);
  const { show } = useTurns(sessionId);
  const readScreenState = useReadScreenState(sessionId);
  const setScreenState = useSetScreenState(sessionId);
  const unit = unitOf(logbook);
  const { name, loading } = exerciseOf(logbook, set.exerciseId);
  const words = doubt
    ? wordDoubt(doubt, unit, loading)
    : {
        question: 'The correction is not saved',
        reason: `${name}. ${error}.`,
        confirm: `Keep ${formatSet(set, unit, loading)}`,
      };

  const confirm = () => {
    if (doubt) return onAnswer({ ...set, confirmed: true });
    const { [set.id]: _unreadable, ...drafts } = readScreenState().drafts;
    setScreenState({ drafts });
    onAnswer(set);
  };
  const change = () => {
    onCancel();
    show(set.entryKey, set.id);
  };
  return (
    <ConfirmDialog
      title={words.question}
      message={words.reason}
      confirmLabel={words.confirm}
      cancelLabel="Change it"
      onConfirm={confirm}
      onCancel={change}
    />
  );
}

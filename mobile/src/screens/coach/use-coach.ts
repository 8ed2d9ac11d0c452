import type { Advice } from '@tracker/domain/coach/offers/advice';
import {
  acceptAll,
  acceptOffer,
  declineOffer,
  undoDecision,
} from '@tracker/domain/coach/offers/decide';
import { wordingContextOf } from '@tracker/domain/coach/wording/phrases';
import type { Decision, Offer } from '@tracker/domain/schema/decision';
import type { Exercise } from '@tracker/domain/schema/exercise';
import { now, useToday } from '@/state/clock';
import { useCommit } from '@/state/commit';
import { useLogbook, useReadLogbook } from '@/state/logbook';

/** What the coach's wording needs to know to speak of an exercise. */
export const useWordingContext = ({ id }: Exercise) =>
  wordingContextOf(useLogbook(), id, useToday());

/** The athlete's answers. Each is checked against the logbook as it is at the tap. */
export function useAnswers() {
  const commit = useCommit();
  const read = useReadLogbook();
  return {
    accept: (offer: Offer) => commit(acceptOffer(read(), offer, now())),
    decline: (offer: Offer) => commit(declineOffer(read(), offer, now())),
    undo: (decision: Decision) => commit(undoDecision(read(), decision)),
    undoAll: (decisions: readonly Decision[]) =>
      commit(decisions.flatMap((decision) => undoDecision(read(), decision))),
    acceptAll: (advices: readonly Advice[], undo?: string) =>
      commit(acceptAll(read(), advices, now()), { undo }),
  };
}

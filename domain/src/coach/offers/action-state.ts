import { addDays, type LocalDate } from '../../calendar';
import { decisionOn, awaitsAnswer } from './answers';
import { canUndo, offerState } from './decide';
import { DELOAD_DAYS } from '../remedies/deload';
import { within } from '../../logbook/sessions';
import type { Logbook } from '../../logbook/logbook';
import type { Decision, Offer } from '../../schema/decision';
import type { ReportAction } from '../../schema/report';

export type ActionState =
  /** It asks for no change to the plan. */
  | { kind: 'guidance' }
  | { kind: 'open'; offer: Offer; alternative?: ReportAction['alternative'] }
  | { kind: 'answered'; decision: Decision; isUndoable: boolean }
  /** The plan or the log has moved on, and the coach no longer offers it. */
  | { kind: 'outdated' };

/** Taking advice back after training on it would only rewrite the past. */
function isSpent(logbook: Logbook, { offer, date, decidedAt }: Decision, today: LocalDate) {
  if (offer.kind === 'deload') return today > addDays(date, DELOAD_DAYS);
  const performances =
    logbook.history.byExercise.get(offer.otherExerciseId ?? offer.exerciseId) ?? [];
  return within(performances, { first: date, last: today }).some(
    ({ session, entry }) => entry.plannedId === offer.plannedId && session.startedAt > decidedAt,
  );
}

/** Where a report's action stands against today's plan, on whichever screen it was answered. */
export function actionStateOf(
  logbook: Logbook,
  { offer, alternative }: ReportAction,
  today: LocalDate,
): ActionState {
  if (!offer) return { kind: 'guidance' };
  const decision = decisionOn(logbook, offer);
  if (decision)
    return {
      kind: 'answered',
      decision,
      isUndoable: canUndo(logbook, decision) && !isSpent(logbook, decision, today),
    };
  const isOffered = (each: Offer | undefined) =>
    each && awaitsAnswer(offerState(logbook, each, today));
  if (!isOffered(offer)) return { kind: 'outdated' };
  return {
    kind: 'open',
    offer,
    alternative: isOffered(alternative?.offer) ? alternative : undefined,
  };
}

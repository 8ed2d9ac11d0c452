import { END_OF_TIME } from '../../calendar';
import { undoDecision } from '../../coach/offers/decide';
import { trailing } from '../../collections';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import { plannedOf, withSharers } from '../../logbook/plan';
import { sessionsIn } from '../../logbook/sessions';
import { withPrescriptionIn } from '../../prescription/weeks';
import type { Session } from '../../schema/session';

// A plan keeps no versions, but each session holds a copy of it, and each decision what it replaced.

const asCopiedBy = (logbook: Logbook, { entries, round }: Session) =>
  entries.flatMap(({ plannedId, exerciseId, plan }) => {
    const planned = plannedOf(logbook, plannedId);
    return plan && planned?.exerciseId === exerciseId
      ? withSharers(logbook, withPrescriptionIn(planned, round?.week ?? 0, plan))
      : [];
  });

/** The logbook with its plan as it stood when `session` began. */
export function withPlanThen(logbook: Logbook, { workoutId, date, startedAt }: Session) {
  const next = sessionsIn(logbook.history, { first: date, last: END_OF_TIME })
    .map(({ session }) => session)
    .find(
      (other) => other.workoutId === workoutId && !other.unplanned && other.startedAt > startedAt,
    );
  return [...logbook.decisions.values()]
    .flatMap((own) => trailing(own, ({ decidedAt }) => decidedAt > startedAt))
    .filter(({ decidedAt }) => decidedAt <= (next?.startedAt ?? Infinity))
    .sort((a, b) => b.decidedAt - a.decidedAt)
    .reduce(
      (later, decision) => applyChanges(later, undoDecision(later, decision)),
      next ? applyChanges(logbook, asCopiedBy(logbook, next)) : logbook,
    );
}

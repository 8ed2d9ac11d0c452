import { addDays, daysBetween, isWithin, type DateRange, type LocalDate } from '../../calendar';
import { lastOf } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { sessionsIn } from '../../logbook/sessions';
import type { Decision, DeloadOffer } from '../../schema/decision';
import { fatigueOn, type Fatigue } from '../fatigue';
import { DELOAD_KEY, SLEEP_SESSIONS } from '../offers/answers';
import { isAfterDecision } from '../planned-lift';

export interface DeloadAdvice {
  offer: DeloadOffer;
  state: 'waiting' | 'accepted' | 'declined';
  /** The signs that are still there. */
  fatigue?: Fatigue;
  decision?: Decision;
}

export const DELOAD_DAYS = 7;
/** Long enough for the signs that led to a deload to have left every window. */
const DAYS_BETWEEN_DELOADS = 21;

const deloadDecisions = ({ decisions }: Logbook) => decisions.get(DELOAD_KEY) ?? [];

export const acceptedDeloads = (logbook: Logbook) =>
  deloadDecisions(logbook).filter(({ answer }) => answer === 'accepted');

/** Accepted after training, it starts the next day. */
function deloadDays({ history }: Logbook, decision: Decision): DateRange {
  const { date } = decision;
  const hadTrained = sessionsIn(history, { first: date, last: date }).some(
    ({ session }) => !isAfterDecision(session, decision),
  );
  const first = hadTrained ? addDays(date, 1) : date;
  return { first, last: addDays(first, DELOAD_DAYS - 1) };
}

function latestDeload(logbook: Logbook, date: LocalDate) {
  const decision = lastOf(acceptedDeloads(logbook).filter((each) => each.date <= date));
  return decision && { decision, days: deloadDays(logbook, decision) };
}

/** The days of the deload that `date` is in. */
export function deloadOn(logbook: Logbook, date: LocalDate) {
  const days = latestDeload(logbook, date)?.days;
  return days && isWithin(date, days) ? days : undefined;
}

const sessionsSince = ({ history }: Logbook, decision: Decision) =>
  history.sessions
    .slice(-SLEEP_SESSIONS)
    .filter(({ session }) => isAfterDecision(session, decision)).length;

/** The one offer that spans all lifts: waiting, just declined, or accepted and not yet over. */
export function deloadAdvice(logbook: Logbook, today: LocalDate): DeloadAdvice | undefined {
  const offerOf = (id: string): DeloadOffer => ({
    kind: 'deload',
    source: { type: 'session', id },
  });
  const answered = (decision: Decision): DeloadAdvice => ({
    offer: offerOf(decision.offer.source.id),
    state: decision.answer,
    fatigue: fatigueOn(logbook, today),
    decision,
  });

  const latest = latestDeload(logbook, today);
  if (latest && today <= latest.days.last) return answered(latest.decision);
  if (latest && daysBetween(latest.days.last, today) <= DAYS_BETWEEN_DELOADS) return undefined;

  const lastAnswer = lastOf(deloadDecisions(logbook));
  if (lastAnswer?.answer === 'declined') {
    const sessions = sessionsSince(logbook, lastAnswer);
    if (sessions === 0 && lastAnswer.date === today) return answered(lastAnswer);
    if (sessions < SLEEP_SESSIONS) return undefined;
  }

  const newest = lastOf(logbook.history.sessions)?.session;
  // A week without training has been rest enough.
  if (!newest || daysBetween(newest.date, today) >= DELOAD_DAYS) return undefined;
  const fatigue = fatigueOn(logbook, today);
  return fatigue && { offer: offerOf(newest.id), state: 'waiting', fatigue };
}

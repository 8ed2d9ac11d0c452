import { isMiss } from '../../analysis/judged-day';
import { isSetAside, wasAdjusted } from '../../analysis/lift-day';
import type { LocalDate } from '../../calendar';
import { compareText, firstIndexWhere } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { isIntervention, type LiftDecision } from '../../schema/decision';
import type { PlannedExercise } from '../../schema/plan';
import type { SetLog } from '../../schema/session';
import { daysSince, isAfterDecision, isLiftDecision, liftOn } from '../planned-lift';
import { isRunning, type Exit } from '../remedies/course';
import { courseOf } from '../remedies/current';

export type Outcome = 'declined' | 'untried' | 'running' | Exit;

export interface PastDecision {
  decision: LiftDecision;
  outcome: Outcome;
  /** The sets that settled it, and their day. */
  sets?: readonly SetLog[];
  on?: LocalDate;
}

const DECISIONS_SHOWN = 20;
/** More than any course takes, and few enough that its start is still read. */
const PERFORMANCES_AHEAD = 20;

const recentDecisions = ({ decisions }: Logbook, { id }: PlannedExercise) =>
  (decisions.get(id) ?? []).slice(-DECISIONS_SHOWN).filter(isLiftDecision);

/** The lift as it stood a while after the decision, so that old ones are judged as well as new. */
function liftLater(
  logbook: Logbook,
  planned: PlannedExercise,
  made: LiftDecision,
  today: LocalDate,
) {
  const { kind, exerciseId: ownId, otherExerciseId = ownId } = made.offer;
  const performances = logbook.history.byExercise.get(otherExerciseId) ?? [];
  const first = firstIndexWhere(performances, ({ session }) => isAfterDecision(session, made));
  const successor = recentDecisions(logbook, planned).find(
    ({ decidedAt, answer, offer }) =>
      decidedAt > made.decidedAt && answer === 'accepted' && isIntervention(offer.kind),
  );
  const [date = today] = [
    today,
    successor?.date ?? today,
    performances[first + PERFORMANCES_AHEAD]?.session.date ?? today,
  ].sort(compareText);
  const exerciseId = kind === 'harder' ? otherExerciseId : ownId;
  return liftOn(logbook, { ...planned, exerciseId }, date);
}

export function outcomeOf(
  logbook: Logbook,
  planned: PlannedExercise,
  decision: LiftDecision,
  today: LocalDate,
): PastDecision {
  if (decision.answer === 'declined') return { decision, outcome: 'declined' };
  const lift = liftLater(logbook, planned, decision, today);
  const course = courseOf(lift, decision);
  if (isRunning(course)) return { decision, outcome: 'running' };
  if (course) return { decision, outcome: course.exit, sets: course.day?.sets, on: course.on };
  const tried = daysSince(lift, decision).find(
    (day) => !isSetAside(day) && day.verdict !== 'unfinished' && !wasAdjusted(day, 'return'),
  );
  if (!tried) return { decision, outcome: 'untried' };
  // An added rep that was not done leaves the lift where it was.
  const isShort = decision.offer.kind === 'moreReps' && tried.verdict !== 'success';
  const outcome = isMiss(tried) ? 'missed' : isShort ? 'shortOfAim' : 'completed';
  return { decision, outcome, sets: tried.sets, on: tried.date };
}

/** The latest answers for a planned exercise and what came of each, newest first. */
export const pastDecisions = (logbook: Logbook, planned: PlannedExercise, today: LocalDate) =>
  recentDecisions(logbook, planned)
    .filter(({ date }) => date <= today)
    .map((decision) => outcomeOf(logbook, planned, decision, today))
    .reverse();

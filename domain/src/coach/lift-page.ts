import type { LocalDate } from '../calendar';
import type { Logbook, Performance } from '../logbook/logbook';
import type { LiftDecision } from '../schema/decision';
import type { PlannedExercise } from '../schema/plan';
import { adviceOn, type Advice } from './advice';
import { isOpen } from './answers';
import { circumstancesOf, type Circumstances } from './circumstances';
import { runningAim, runningIntervention } from './courses/current';
import { pastDecisions, type PastDecision } from './past-decisions';
import { dated, offerPath, returnPath, type PathStep } from './path';
import { liftOn, type PlannedLift } from './planned-lift';
import { recentTrendOf } from './status';
import type { Trend } from './trend';

export interface LiftPage {
  advice: Advice;
  /** The sessions that the status rests on, newest first. */
  evidence: Performance[];
  /** Over the last twelve weeks. */
  trend?: Trend;
  /** What else could explain a stall. */
  circumstances?: Circumstances;
  /** Of the waiting offer, or else of what is under way. */
  path: PathStep[];
  /** The accepted offer that is still running. Undoing it stops it. */
  course?: LiftDecision;
  past: PastDecision[];
}

const SESSIONS_SHOWN = { usually: 3, ofPlateau: 6 };

function evidenceFor({ outings, performances }: PlannedLift, { status }: Advice) {
  if (status.kind === 'stalled') return status.misses.map(({ performance }) => performance);
  if (status.kind === 'plateau') return performances.slice(-SESSIONS_SHOWN.ofPlateau);
  const own =
    outings.length >= SESSIONS_SHOWN.usually
      ? outings.map(({ performance }) => performance)
      : performances;
  return own.slice(-SESSIONS_SHOWN.usually);
}

function pathOf(lift: PlannedLift, { state, alternative, suggestion, next }: Advice) {
  const offer = isOpen(state) ? (suggestion ?? alternative) : undefined;
  if (offer) return offerPath(lift, state === 'waiting' ? (alternative ?? offer) : offer);
  const wayBack = returnPath(lift);
  if (wayBack.length) return wayBack;
  const course = runningIntervention(lift);
  if (course) {
    const { decision, reason } = course;
    const successesLeft = reason.kind === 'moreSets' ? reason.successesLeft : undefined;
    return offerPath(lift, decision.offer, {
      since: decision.date,
      next: course.next,
      successesLeft,
    });
  }
  return dated(lift, [next]);
}

export function liftPage(logbook: Logbook, planned: PlannedExercise, today: LocalDate): LiftPage {
  const lift = liftOn(logbook, planned, today);
  const advice = adviceOn(lift);
  const { status } = advice;
  return {
    advice,
    evidence: [...evidenceFor(lift, advice)].reverse(),
    trend: recentTrendOf(lift),
    circumstances: status.kind === 'stalled' ? circumstancesOf(lift, status) : undefined,
    path: pathOf(lift, advice),
    course: (runningIntervention(lift) ?? runningAim(lift))?.decision,
    past: pastDecisions(logbook, planned, today),
  };
}

import { daysBetween, type LocalDate } from '../../calendar';
import type { Logbook, Performance } from '../../logbook/logbook';
import type { LiftDecision } from '../../schema/decision';
import type { PlannedExercise } from '../../schema/plan';
import type { SetLog } from '../../schema/session';
import { adviceOn, type Advice } from './advice';
import { awaitsAnswer } from './answers';
import { circumstancesOf, type Circumstances } from '../remedies/circumstances';
import { runningAim, runningIntervention } from '../remedies/current';
import { fullDayOf } from '../targets/lift-day';
import { targetsForLift } from '../targets/lift-targets';
import { pastDecisions, type PastDecision } from './past-decisions';
import { dated, offerPath, returnPath, type PathStep } from './path';
import { liftOn, type PlannedLift } from '../planned-lift';
import { slipsAt } from '../../analysis/slips';
import { recentTrendOf } from '../status';
import type { Trend } from '../../analysis/trend';

export interface LiftPage {
  advice: Advice;
  /** The sessions that the status rests on, newest first. */
  evidence: Performance[];
  /** Recent sessions with a set that looks mistyped, newest first. */
  slips: { performance: Performance; set: SetLog }[];
  /** Over the last twelve weeks. */
  trend?: Trend;
  /** What else could explain a stall. */
  circumstances?: Circumstances;
  /** Of the waiting offer, or else of what is under way. */
  path: PathStep[];
  /** The next session's reps, set by set, where they are not simply its target. */
  goals?: number[];
  /** The accepted offer that is still running. Undoing it stops it. */
  course?: LiftDecision;
  past: PastDecision[];
}

const SESSIONS_SHOWN = { usually: 3, ofPlateau: 6 };
const SLIP_DAYS_SHOWN = 84;

function evidenceFor({ outings, performances }: PlannedLift, { status }: Advice) {
  if (status.kind === 'stalled') return status.misses.map(({ performance }) => performance);
  if (status.kind === 'plateau') return performances.slice(-SESSIONS_SHOWN.ofPlateau);
  const own =
    outings.length >= SESSIONS_SHOWN.usually
      ? outings.map(({ performance }) => performance)
      : performances;
  return own.slice(-SESSIONS_SHOWN.usually);
}

const slipsOf = ({ performances, setup, date }: PlannedLift) =>
  performances.flatMap((performance, place) => {
    if (daysBetween(performance.session.date, date) > SLIP_DAYS_SHOWN) return [];
    const [set] = slipsAt(performances, place, setup);
    return set ? { performance, set } : [];
  });

function pathOf(lift: PlannedLift, { state, alternative, suggestion, next }: Advice) {
  const offer = awaitsAnswer(state) ? (suggestion ?? alternative) : undefined;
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

function goalsOf(lift: PlannedLift) {
  const { sets } = targetsForLift(lift, fullDayOf(lift), true);
  const isTarget = sets.every(({ goalReps, target }) => goalReps === target.reps);
  return isTarget ? undefined : sets.map(({ goalReps }) => goalReps);
}

export function liftPage(logbook: Logbook, planned: PlannedExercise, today: LocalDate): LiftPage {
  const lift = liftOn(logbook, planned, today);
  const advice = adviceOn(lift);
  const { status } = advice;
  return {
    advice,
    evidence: [...evidenceFor(lift, advice)].reverse(),
    slips: slipsOf(lift).reverse(),
    trend: recentTrendOf(lift),
    circumstances: status.kind === 'stalled' ? circumstancesOf(lift, status) : undefined,
    path: pathOf(lift, advice),
    goals: awaitsAnswer(advice.state) ? undefined : goalsOf(lift),
    course: (runningIntervention(lift) ?? runningAim(lift))?.decision,
    past: pastDecisions(logbook, planned, today),
  };
}

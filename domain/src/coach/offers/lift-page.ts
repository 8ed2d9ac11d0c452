import type { LiftFinding } from '../../analysis/diagnosis';
import { plannedIdOf, type LiftDay } from '../../analysis/lift-day';
import { daysIn, lastDays } from '../../analysis/lift-log';
import type { Trend } from '../../analysis/progress/trend';
import { statusOf } from '../../analysis/status';
import { addDays, type LocalDate } from '../../calendar';
import type { Logbook } from '../../logbook/logbook';
import { sharersOf } from '../../logbook/plan';
import { isAttempts } from '../../prescription/scheme';
import type { LiftDecision } from '../../schema/decision';
import type { PlannedExercise } from '../../schema/plan';
import { followsPain, liftOn, waitsOutTest, type PlannedLift } from '../planned-lift';
import { circumstancesOf, type Circumstances } from '../remedies/circumstances';
import { runningAim, runningIntervention, runningWatch } from '../remedies/current';
import { findingFor } from '../status';
import { targetsForLift } from '../targets/lift-targets';
import { adviceOn, type Advice } from './advice';
import { awaitsAnswer, sleepingOf } from './answers';
import { nextSessionOf, type Wishes } from './next-session';
import { pastDecisions, type PastDecision } from './past-decisions';
import { offerPath, onPlannedDays, returnPath, type PathStep } from './path';

export interface LiftPage {
  advice: Advice;
  /** The sessions that the status rests on, newest first. */
  evidence: LiftDay[];
  /** Recent sessions with a set that looks mistyped, newest first. */
  slips: LiftDay[];
  followsPain: boolean;
  /** Over the last twelve weeks. */
  trend?: Trend;
  /** What the log shows beside a lift that has stopped. */
  finding?: LiftFinding;
  /** What else could explain a stall. */
  circumstances?: Circumstances;
  /** Of the waiting offer, or else of what is under way. */
  path: PathStep[];
  /** The next session's reps, set by set, where they are not simply its target. */
  goals?: number[];
  /** The accepted offer that is still running. Undoing it stops it. */
  course?: LiftDecision;
  /** A declined offer that will be made again, if it still fits by then. */
  sleeping?: ReturnType<typeof sleepingOf>;
  past: PastDecision[];
}

const SESSIONS_SHOWN = { usually: 3, ofPlateau: 6 };
const SLIP_DAYS_SHOWN = 84;

function evidenceFor(lift: PlannedLift, { status }: Advice) {
  if (status.kind === 'stalled') return status.misses;
  if (status.kind === 'plateau') return lastDays(lift, SESSIONS_SHOWN.ofPlateau);
  const offPlan = lastDays(lift, SESSIONS_SHOWN.usually).filter((day) => !plannedIdOf(day));
  const own = [...lift.days, ...offPlan]
    .sort((a, b) => a.day - b.day)
    .slice(-SESSIONS_SHOWN.usually);
  return own.length === SESSIONS_SHOWN.usually ? own : lastDays(lift, SESSIONS_SHOWN.usually);
}

const slipsOf = (lift: PlannedLift) =>
  daysIn(lift, { first: addDays(lift.date, -SLIP_DAYS_SHOWN), last: lift.date }).filter(
    ({ slips }) => slips.length,
  );

function pathOf(
  lift: PlannedLift,
  { state, alternative, suggestion, next, isDeloadNext, exercise }: Advice,
) {
  if (isDeloadNext) return onPlannedDays(lift, [next]).map((step) => ({ ...step, exercise }));
  const offer = state === 'waiting' ? (alternative ?? suggestion) : undefined;
  if (offer && offer !== suggestion) return offerPath(lift, offer);
  if (suggestion && awaitsAnswer(state)) return onPlannedDays(lift, [next]);
  const wayBack = returnPath(lift);
  if (wayBack.length) return wayBack;
  const course = runningIntervention(lift);
  if (course) {
    const { decision, reason } = course;
    const successesLeft = reason.kind === 'moreSets' ? reason.successesLeft : undefined;
    return offerPath(lift, decision.offer, { since: decision.date, next, successesLeft });
  }
  return onPlannedDays(lift, [next]);
}

function goalsOf({ lift, day }: ReturnType<typeof nextSessionOf>) {
  const { sets } = targetsForLift(lift, day, true);
  const isTarget = sets.every(({ goalReps, target }) => goalReps === target.reps);
  return isTarget ? undefined : sets.map(({ goalReps }) => goalReps);
}

export function liftPage(
  logbook: Logbook,
  planned: PlannedExercise,
  today: LocalDate,
  wishes: Wishes = {},
): LiftPage {
  const lift = { ...liftOn(logbook, planned, today), skipReturn: wishes.skipReturn };
  const test =
    !isAttempts(planned) && waitsOutTest(lift) && sharersOf(logbook, planned).find(isAttempts);
  if (test) return liftPage(logbook, test, today);
  const advice = adviceOn(lift, wishes);
  const coming = nextSessionOf(lift, wishes);
  const { status, alternativeReason: why } = advice;
  return {
    advice,
    evidence: [...evidenceFor(lift, advice)].reverse(),
    slips: slipsOf(lift).reverse(),
    followsPain: followsPain(lift),
    trend: statusOf(lift, planned.id).trend,
    finding: why?.kind === 'finding' ? why.finding : findingFor(lift, status),
    circumstances: status.kind === 'stalled' ? circumstancesOf(lift, status) : undefined,
    path: pathOf(coming.lift, advice),
    goals: awaitsAnswer(advice.state) ? undefined : goalsOf(coming),
    sleeping: sleepingOf(lift),
    course: (runningIntervention(lift) ?? runningAim(lift) ?? runningWatch(lift))?.decision,
    past: pastDecisions(logbook, planned, today),
  };
}

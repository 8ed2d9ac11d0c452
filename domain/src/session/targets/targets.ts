import { dayTargets } from '../../coach/targets/day-targets';
import type { LiftTargets } from '../../coach/targets/lift-targets';
import { readinessScore } from '../../coach/targets/readiness';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import { plannedOf } from '../../logbook/plan';
import { isSamePrescription } from '../../prescription/compare';
import { floorOf, stopsAtEffort } from '../../prescription/scheme';
import { swapPlannedExercise } from '../../program/edit/edit-exercises';
import type { Adjustment, Session, SessionEntry, SetLog } from '../../schema/session';
import { mayUse } from '../../tiers';
import { rowAt } from '../sets/sets';
import { isUntimed } from '../times';
import { withPlanThen } from './plan-then';
import { usualTargets } from './usual-targets';

/** The plan entry whose place an exercise holds today. */
export const slotOf = (entry: SessionEntry) => entry.plannedId ?? entry.standsInFor;

/** The plan entry that a swap for good would change. */
export const plannedFor = (logbook: Logbook, entry: SessionEntry) =>
  plannedOf(logbook, slotOf(entry));

export function withAdjustment(
  { adjustments = [], ...entry }: SessionEntry,
  mark: Adjustment,
  is: boolean,
): SessionEntry {
  const marks = [...adjustments.filter((own) => own !== mark), ...(is ? [mark] : [])];
  return marks.length ? { ...entry, adjustments: marks } : entry;
}

type Easing = Pick<Session, 'lightDay'>;

const readinessOf = ({ asPlanned, readiness }: Session) => (asPlanned ? undefined : readiness);

/** The coach's targets for a session's workout, given what the athlete said before it began. */
export function targetsOf(logbook: Logbook, session: Session, { lightDay }: Easing = {}) {
  const { workoutId = '', date, startedAt, skipReturn } = session;
  const coaching = mayUse(logbook, 'progression', startedAt);
  return dayTargets(
    isUntimed(session) ? withPlanThen(logbook, session) : logbook,
    workoutId,
    date,
    {
      week: session.round?.week,
      coaching,
      readiness: readinessOf(session),
      skipReturn,
      lightDay,
    },
  );
}

/** The logbook as if a stand-in were in the plan, so that the day's reductions reach it too. */
function withStandIn(logbook: Logbook, { standsInFor = '', exerciseId }: SessionEntry): Logbook {
  const planned = plannedOf(logbook, standsInFor);
  if (!planned) return logbook;
  const decisions = new Map(logbook.decisions);
  decisions.delete(planned.id);
  return { ...applyChanges(logbook, swapPlannedExercise(logbook, planned, exerciseId)), decisions };
}

export function unplannedTargets(
  logbook: Logbook,
  session: Session,
  entry: SessionEntry,
  { lightDay }: Easing = {},
) {
  const readiness = readinessOf(session);
  const reductions = { isLight: lightDay, readinessScore: readiness && readinessScore(readiness) };
  return usualTargets(logbook, session, entry, reductions);
}

/** Nothing for an exercise whose place has left the plan. */
export const entryTargets = (
  logbook: Logbook,
  session: Session,
  entry: SessionEntry,
  easing?: Easing,
) =>
  slotOf(entry) === undefined
    ? unplannedTargets(logbook, session, entry, easing)
    : targetsOf(withStandIn(logbook, entry), session, easing).exercises.find(
        ({ planned, exercise }) => planned.id === slotOf(entry) && exercise.id === entry.exerciseId,
      );

/** A stand-in gets the day's targets and no plan, which it must not move. */
export function withTargets(
  entry: SessionEntry,
  targets: Pick<LiftTargets, 'plan' | 'prescription' | 'adjustments'>,
): SessionEntry {
  const { prescription, adjustments } = targets;
  const plan = entry.plannedId === undefined ? undefined : targets.plan;
  return {
    ...entry,
    ...(plan && { plan }),
    ...(!(plan && isSamePrescription(plan, prescription)) && { target: prescription }),
    ...(adjustments.length > 0 && { adjustments }),
  };
}

export const rowsFor = (
  session: Session,
  entry: SessionEntry,
  { sets }: Pick<LiftTargets, 'sets'>,
) =>
  sets.map(({ weightKg, target, goalReps, restSec }, index): SetLog => ({
    ...rowAt(session, entry, index),
    kind: slotOf(entry) === undefined ? 'added' : 'work',
    targetReps: target.reps,
    targetWeightKg: weightKg,
    ...(goalReps !== target.reps && { goalReps }),
    ...(stopsAtEffort(target) && { leastReps: floorOf(target) }),
    reps: goalReps,
    ...(target.seconds !== undefined && { seconds: target.seconds }),
    ...(target.meters !== undefined && { meters: target.meters }),
    weightKg,
    restSec,
  }));

import { daysBetween } from '../calendar';
import { lastOf } from '../collections';
import { isHarderLoad } from '../history/bests';
import { profileOf } from '../logbook/settings';
import type { Prescription } from '../schema/plan';
import { isRunning } from './courses/course';
import { interventionOf } from './courses/current';
import { proposeExtraVolume } from './courses/extra-volume';
import { proposeMoreSets } from './courses/more-sets';
import { proposeRebuild } from './courses/rebuild';
import { proposeVariation } from './courses/variation';
import { directionOf, easedByAtLeastAStep } from './difficulty';
import type { Proposal, Terms } from './offers';
import { asLifted, isTypical, planAsLifted, wasAdjusted, wasMade } from './outing';
import type { PlannedLift } from './planned-lift';
import { floorOf, withReps } from './prescription';
import { stallReason } from './result';
import type { Stall } from './stall';
import type { LiftStatus } from './status';

// Which step a stalled or flat lift is on. Each step's terms and exits are in courses/.

const MEMORY_DAYS = 84;
const STEP_BACK_PERCENT = 3;
const EXTRA_VOLUME_PERCENT = 7;
/** After an intervention the plan gets this many tries before the lift is called flat again. */
const TRIES = 2;

/** The last intervention, if it ran its course within twelve weeks. */
function recentStep(lift: PlannedLift) {
  const course = interventionOf(lift);
  if (!course || isRunning(course) || daysBetween(course.on, lift.date) > MEMORY_DAYS)
    return undefined;
  const { exit, on, decision } = course;
  const saysNothing = exit === 'layoff' || exit === 'planEdited' || exit === 'newBest';
  return saysNothing ? undefined : { kind: decision.offer.kind, exit, on };
}

const isCutting = ({ logbook }: PlannedLift) => profileOf(logbook)?.goal === 'fatLoss';

/** Work just under `stalled` that the athlete can complete: the last such, or a step down. */
function withinReach({ outings, gear }: PlannedLift, stalled: Prescription): Prescription {
  const stepped = easedByAtLeastAStep(stalled, STEP_BACK_PERCENT, gear);
  const made = lastOf(
    outings.filter((each) => wasMade(each) && isTypical(each) && !wasAdjusted(each, 'moreSets')),
  );
  if (!made || floorOf(made.target) > floorOf(stalled)) return stepped;
  const easier = withReps({ ...stalled, weightKg: made.loadKg }, made.target.reps);
  return directionOf(stalled, asLifted(made), gear.loading) === 'down' ? easier : stepped;
}

/** More sets of a load that is not being completed would only be more misses. */
function moreWork(lift: PlannedLift, plan: Prescription, made: Prescription) {
  const start = made === plan ? plan : easedByAtLeastAStep(plan, EXTRA_VOLUME_PERCENT, lift.gear);
  return proposeExtraVolume(lift, plan, start) ?? proposeVariation(lift, plan, made);
}

function afterStall(lift: PlannedLift, stall: Stall): Terms {
  const recent = recentStep(lift);
  const { gear } = lift;
  if (!recent) return proposeMoreSets(stall, gear) ?? proposeRebuild(stall, gear);
  if (recent.kind === 'moreSets' && recent.exit === 'missed') return proposeRebuild(stall, gear);

  const plan = planAsLifted(stall.last);
  const made = withinReach(lift, plan);
  // In a deficit, or with the ladder spent, holding a load is the success.
  if (isCutting(lift) || recent.kind === 'variation') return { kind: 'stepBack', plan: made };
  if (recent.kind === 'extraVolume') return proposeVariation(lift, plan, made);
  return moreWork(lift, plan, made);
}

function afterPlateau(lift: PlannedLift, weeks: number): Proposal | undefined {
  const recent = recentStep(lift);
  if (isCutting(lift) || recent?.kind === 'variation') return undefined;
  const full = lift.outings.filter(isTypical);
  if (recent && full.filter(({ date }) => date > recent.on).length < TRIES) return undefined;
  const { plan } = lift;
  const isCompleted = (lastOf(full)?.verdict ?? 'success') === 'success';
  const made = isCompleted ? plan : withinReach(lift, plan);
  return recent?.kind === 'extraVolume'
    ? { terms: proposeVariation(lift, plan, made), reason: { kind: 'stillFlat' } }
    : { terms: moreWork(lift, plan, made), reason: { kind: 'plateau', weeks } };
}

export function ladderStep(lift: PlannedLift, status: LiftStatus): Proposal | undefined {
  if (status.kind === 'plateau') return afterPlateau(lift, status.weeks);
  if (status.kind !== 'stalled') return undefined;
  // Whoever keeps missing above the plan has the plan to go back to.
  if (isHarderLoad(status.last.loadKg, lift.plan.weightKg, lift.gear.loading)) return undefined;
  return { terms: afterStall(lift, status), reason: stallReason(status, lift.gear) };
}

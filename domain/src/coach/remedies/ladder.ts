import { untriedFinding } from '../../analysis/diagnosis';
import { asLifted, openingShortfall, planAsLifted, wasMade } from '../../analysis/judged-day';
import { hasTargets, isSetAside, isTypical } from '../../analysis/lift-day';
import { lastDays } from '../../analysis/lift-log';
import type { Untried } from '../../analysis/progress/untried';
import type { Stall } from '../../analysis/stall';
import { daysBetween } from '../../calendar';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { directionBetween, easedByAtLeastAStep, stepDown } from '../../prescription/adjust';
import { percentHarder } from '../../prescription/difficulty';
import { countsReps, leastRepsOf, topRepsOf, withReps } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { topWeightOf } from '../../prescription/weights';
import { MAX_REPS } from '../../schema/fields';
import type { Prescription } from '../../schema/prescription';
import type { Proposal, Terms } from '../offers/offers';
import { stallReason } from '../offers/result';
import type { PlannedLift } from '../planned-lift';
import { loadableStep, suggestionFor } from '../rules/progression';
import type { LiftStatus } from '../status';
import { isRunning } from './course';
import { interventionOf } from './current';
import { proposeMoreSets } from './more-sets';
import { proposeRebuild } from './rebuild';
import { remedyFor } from './remedy';

// Which step a stalled or flat lift is on. Each step's terms and exits are in a file of its own.

const MEMORY_DAYS = 84;
const STEP_BACK_PERCENT = 3;
const COARSE_PERCENT = 10;
export const FAR_SHORT_REPS = 2;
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

/** Work just under `stalled` that the athlete can complete: the last such, or a step down. */
function withinReach({ days, setup }: PlannedLift, stalled: Prescription): Prescription {
  const stepped = easedByAtLeastAStep(stalled, STEP_BACK_PERCENT, setup);
  const made = lastOf(days.filter((each) => wasMade(each) && isTypical(each)));
  if (!made || !countsReps(stalled) || leastRepsOf(made.target) > leastRepsOf(stalled))
    return stepped;
  const easier = withReps({ ...stalled, baseKg: made.baseKg }, topRepsOf(made.target));
  return directionBetween(stalled, asLifted(made), setup.loading) === 'down' ? easier : stepped;
}

const lastVerdict = ({ days }: PlannedLift) => lastOf(days.filter(isTypical))?.verdict ?? 'success';

/** A coarse rack has no weights to climb through, so the way up is by reps at the lighter one. */
function reset(stall: Stall, setup: LiftSetup): Terms {
  const plan = planAsLifted(stall.last);
  const below = stepDown(plan, setup);
  const isCoarse = percentHarder(below.baseKg, plan.baseKg, setup) > COARSE_PERCENT;
  return isCoarse ? { kind: 'stepBack', plan: below } : proposeRebuild(stall, setup);
}

/** A big step that was missed by far needs no three sessions to show that it came too soon. */
export function afterTooBigAStep({ days, setup, plan }: PlannedLift): Proposal | undefined {
  const last = lastOf(days);
  const made = lastOf(days.filter((each) => wasMade(each) && !isSetAside(each)));
  if (!last || !made || !isTypical(last) || !isSameWeight(last.baseKg, last.target.baseKg))
    return undefined;
  const percent = percentHarder(made.loadKg, last.loadKg, setup);
  if (percent <= COARSE_PERCENT || openingShortfall(last) < FAR_SHORT_REPS) return undefined;
  return {
    terms: { kind: 'stepBack', plan: { ...plan, baseKg: made.baseKg } },
    reason: { kind: 'bigStep', weightKg: last.loadKg, percent: Math.round(percent) },
  };
}

function afterStall(lift: PlannedLift, stall: Stall): Proposal {
  const recent = recentStep(lift);
  const { setup } = lift;
  const reason = stallReason(stall, setup);
  if (!recent) return { terms: proposeMoreSets(stall, setup) ?? reset(stall, setup), reason };
  if (recent.kind === 'moreSets' && recent.exit === 'missed')
    return { terms: reset(stall, setup), reason };

  const plan = planAsLifted(stall.last);
  const made = withinReach(lift, plan);
  // With no remedy to try for now, holding a load is the success.
  return remedyFor(lift, plan, made) ?? { terms: { kind: 'stepBack', plan: made }, reason };
}

/** The plan unless its last try missed, and then something that can be completed. */
const completable = (lift: PlannedLift) =>
  lastVerdict(lift) === 'miss' ? withinReach(lift, lift.plan) : lift.plan;

/** Another workout has taken the exercise up, so the imported weeks no longer speak for this one. */
const awaitsFirstTry = (lift: PlannedLift) =>
  !lift.days.length && lastDays(lift, 1).some(hasTargets);

/** The plan has had no session to earn a step, but the log before it has. */
function afterUntried(lift: PlannedLift, untried: Untried): Proposal | undefined {
  const { plan, setup, days } = lift;
  const top = lastOf(untried.days)?.top;
  const isPlanned =
    top && isSameWeight(top.weightKg, topWeightOf(plan, setup)) && top.reps >= topRepsOf(plan);
  const step = isPlanned && !days.length ? suggestionFor(plan, setup) : undefined;
  if (!step) return undefined;
  const baseKg = loadableStep(plan.baseKg, step.plan.baseKg, setup) ?? plan.baseKg;
  const reason = { kind: 'finding', finding: untriedFinding(untried) } as const;
  if (step.kind !== 'increase') return { terms: step, reason };
  return percentHarder(plan.baseKg, baseKg, setup) > COARSE_PERCENT
    ? { terms: { kind: 'stay', plan, aimReps: Math.min(MAX_REPS, topRepsOf(plan) + 1) }, reason }
    : { terms: { kind: 'increase', plan: { ...plan, baseKg } }, reason };
}

/** More or other work is no answer to a fall. Too much of it, or too little practice, has one. */
function afterFall(lift: PlannedLift) {
  const remedy = remedyFor(lift, lift.plan, completable(lift));
  return ['fewerSets', 'secondDay'].includes(remedy?.terms.kind ?? '') ? remedy : undefined;
}

function afterNoGain(lift: PlannedLift, status: LiftStatus): Proposal | undefined {
  if (awaitsFirstTry(lift)) return undefined;
  if (status.kind === 'holding' && status.untried) return afterUntried(lift, status.untried);
  if (status.kind === 'falling') return afterFall(lift);
  const recent = recentStep(lift);
  const tries = recent && lift.days.filter((day) => isTypical(day) && day.date > recent.on).length;
  // One session at the plan shows whether six weeks of extra sets did anything.
  const hasFailed = recent?.kind === 'extraVolume' && recent.exit === 'expired' && tries === 1;
  const isFlat = status.kind === 'plateau' && (tries ?? TRIES) >= TRIES;
  const isDue = isFlat || (hasFailed && (status.kind === 'holding' || status.kind === 'plateau'));
  return isDue ? remedyFor(lift, lift.plan, completable(lift)) : undefined;
}

export function ladderStep(lift: PlannedLift, status: LiftStatus): Proposal | undefined {
  if (status.kind !== 'stalled') return afterNoGain(lift, status);
  // Whoever keeps missing above the plan has the plan to go back to.
  if (isHarderLoad(status.last.baseKg, status.last.target.baseKg, lift.setup.loading))
    return undefined;
  return afterStall(lift, status);
}

import { asLifted, openingShortfall, planAsLifted, wasMade } from '../../analysis/judged-day';
import { hasTargets, isSetAside, isTypical } from '../../analysis/lift-day';
import { lastDays } from '../../analysis/lift-log';
import type { Stall } from '../../analysis/stall';
import { daysBetween } from '../../calendar';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { profileOf } from '../../logbook/settings';
import { directionBetween, easedByAtLeastAStep, stepDown } from '../../prescription/adjust';
import { percentHarder } from '../../prescription/difficulty';
import { leastRepsOf, topRepsOf, withReps } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import type { Prescription } from '../../schema/prescription';
import type { Proposal, Terms } from '../offers/offers';
import { stallReason } from '../offers/result';
import type { PlannedLift } from '../planned-lift';
import type { LiftStatus } from '../status';
import { isRunning } from './course';
import { interventionOf } from './current';
import { proposeExtraVolume } from './extra-volume';
import { proposeMoreSets } from './more-sets';
import { proposeRebuild } from './rebuild';
import { proposeVariation } from './variation';

// Which step a stalled or flat lift is on. Each step's terms and exits are in courses/.

const MEMORY_DAYS = 84;
const STEP_BACK_PERCENT = 3;
const COARSE_PERCENT = 10;
export const FAR_SHORT_REPS = 2;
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
function withinReach({ days, setup }: PlannedLift, stalled: Prescription): Prescription {
  const stepped = easedByAtLeastAStep(stalled, STEP_BACK_PERCENT, setup);
  const made = lastOf(days.filter((each) => wasMade(each) && isTypical(each)));
  if (!made || leastRepsOf(made.target) > leastRepsOf(stalled)) return stepped;
  const easier = withReps({ ...stalled, baseKg: made.baseKg }, topRepsOf(made.target));
  return directionBetween(stalled, asLifted(made), setup.loading) === 'down' ? easier : stepped;
}

const lastVerdict = ({ days }: PlannedLift) => lastOf(days.filter(isTypical))?.verdict ?? 'success';

/** More sets of a load that is not being completed would only be more misses. */
function moreWork(lift: PlannedLift, plan: Prescription, made: Prescription) {
  const start =
    lastVerdict(lift) === 'success'
      ? plan
      : easedByAtLeastAStep(plan, EXTRA_VOLUME_PERCENT, lift.setup);
  return proposeExtraVolume(lift, plan, start) ?? proposeVariation(lift, plan, made);
}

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

function afterStall(lift: PlannedLift, stall: Stall): Terms {
  const recent = recentStep(lift);
  const { setup } = lift;
  if (!recent) return proposeMoreSets(stall, setup) ?? reset(stall, setup);
  if (recent.kind === 'moreSets' && recent.exit === 'missed') return reset(stall, setup);

  const plan = planAsLifted(stall.last);
  const made = withinReach(lift, plan);
  // In a deficit, or with the ladder spent, holding a load is the success.
  if (isCutting(lift) || recent.kind === 'variation') return { kind: 'stepBack', plan: made };
  if (recent.kind === 'extraVolume') return proposeVariation(lift, plan, made);
  return moreWork(lift, plan, made);
}

/** The plan unless its last try missed, and then something that can be completed. */
const completable = (lift: PlannedLift) =>
  lastVerdict(lift) === 'miss' ? withinReach(lift, lift.plan) : lift.plan;

/** Another workout has taken the exercise up, so the imported weeks no longer speak for this one. */
const awaitsFirstTry = (lift: PlannedLift) =>
  !lift.days.length && lastDays(lift, 1).some(hasTargets);

function afterNoGain(lift: PlannedLift, status: LiftStatus): Proposal | undefined {
  const recent = recentStep(lift);
  if (isCutting(lift) || awaitsFirstTry(lift) || recent?.kind === 'variation') return undefined;
  const { plan, days } = lift;
  const tries = recent && days.filter((each) => isTypical(each) && each.date > recent.on).length;
  if (recent?.kind === 'extraVolume') {
    // One session at the plan shows whether six weeks of extra sets did anything.
    const hasFailed = status.kind === 'holding' && recent.exit === 'expired' && tries === 1;
    if (!hasFailed && !(status.kind === 'plateau' && tries)) return undefined;
    return {
      terms: proposeVariation(lift, plan, completable(lift)),
      reason: { kind: 'stillFlat' },
    };
  }
  if (status.kind !== 'plateau' || (tries ?? TRIES) < TRIES) return undefined;
  const reason = { kind: 'plateau', weeks: status.weeks } as const;
  return { terms: moreWork(lift, plan, completable(lift)), reason };
}

export function ladderStep(lift: PlannedLift, status: LiftStatus): Proposal | undefined {
  if (status.kind !== 'stalled') return afterNoGain(lift, status);
  // Whoever keeps missing above the plan has the plan to go back to.
  if (isHarderLoad(status.last.baseKg, status.last.target.baseKg, lift.setup.loading))
    return undefined;
  return { terms: afterStall(lift, status), reason: stallReason(status, lift.setup) };
}

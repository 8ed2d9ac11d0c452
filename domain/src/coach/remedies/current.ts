import { memoize } from '../../collections';
import {
  INTERVENTIONS,
  REARRANGEMENTS,
  type LiftDecision,
  type LiftOffer,
} from '../../schema/decision';
import { lastAccepted, type PlannedLift } from '../planned-lift';
import { comebackTo } from '../targets/returning';
import { buildReps, stay } from './add-reps';
import { isRunning, replay, type CourseRules } from './course';
import { extraVolume } from './extra-volume';
import { moreRest } from './more-rest';
import { moreSets } from './more-sets';
import { watched } from './rearrange';
import { rebuild } from './rebuild';
import { variation } from './variation';

const COURSE_RULES: Partial<Record<LiftOffer['kind'], CourseRules>> = {
  stay,
  buildReps,
  moreRest,
  moreSets,
  rebuild,
  extraVolume,
  variation,
  fewerSets: watched,
  secondDay: watched,
  firstPlace: watched,
};

/** Nothing for a decision that only edited the plan. */
export function courseOf(lift: PlannedLift, decision: LiftDecision | undefined) {
  const rules = decision && COURSE_RULES[decision.offer.kind];
  return rules && replay(lift, decision, rules);
}

/** The latest step of the ladder, running or ended. A lift has one at a time. */
export const interventionOf = memoize((lift: PlannedLift) =>
  courseOf(lift, lastAccepted(lift, INTERVENTIONS)),
);

function running(lift: PlannedLift, kinds: readonly LiftOffer['kind'][]) {
  // Any later answer has replaced it.
  const decision = lastAccepted(lift, [...kinds, ...INTERVENTIONS]);
  const course = decision && kinds.includes(decision.offer.kind) && courseOf(lift, decision);
  return course && isRunning(course) ? course : undefined;
}

export const runningAim = (lift: PlannedLift) => running(lift, ['stay', 'buildReps']);
export const runningWatch = (lift: PlannedLift) => running(lift, REARRANGEMENTS);
export const runningRest = (lift: PlannedLift) => running(lift, ['moreRest']);

export function runningIntervention(lift: PlannedLift) {
  const course = interventionOf(lift);
  return isRunning(course) ? course : undefined;
}

/** The step that a rebuild has reached, also while it is stalled there. */
export function rebuildStepOf(lift: PlannedLift) {
  if (lastAccepted(lift, INTERVENTIONS)?.offer.kind !== 'rebuild') return undefined;
  const course = interventionOf(lift);
  return isRunning(course) ? course.next : course?.holds;
}

/** The return from a break. During a rebuild it leads to the step reached, and not to the old load. */
export const comebackOf = memoize((lift: PlannedLift) =>
  lift.skipReturn ? undefined : comebackTo({ ...lift, plan: rebuildStepOf(lift) ?? lift.plan }),
);

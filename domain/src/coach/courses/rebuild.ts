import { defaultStep } from '../../loads/loadable';
import { toKg } from '../../loads/units';
import type { LiftOffer } from '../../schema/decision';
import type { Prescription } from '../../schema/plan';
import { easedByAtLeastAStep, gentlestOf, stepToward } from '../difficulty';
import { inOwnUnit, type Gear } from '../gear';
import type { Terms } from '../offers';
import { asLifted, completes, planAsLifted, wasMade, type Outing } from '../outing';
import { isSameWork } from '../prescription';
import { stallIn, type Stall } from '../stall';
import { endedBy, type CourseRules } from './course';

// Step 3: back off, and climb to the old load with a run-up.

const RESET_PERCENT = 10;
/** Half steps from 10% under a heavy deadlift would take a season. */
const MOST_STEPS = 8;

export function proposeRebuild({ last }: Stall, gear: Gear): Terms {
  const plan = planAsLifted(last);
  return { kind: 'rebuild', plan, next: easedByAtLeastAStep(plan, RESET_PERCENT, gear) };
}

/** Half a step up where the plates allow it, and otherwise the next weight. */
export function rebuiltFrom(from: Prescription, { plan, next }: LiftOffer, gear: Gear) {
  const stepKg = gear.ownStepKg ?? toKg(defaultStep(gear.exercise, gear.rack), gear.rack.id);
  const dropKg = Math.abs(plan.weightKg - next.weightKg);
  return stepToward(from, plan, gear, Math.max(stepKg / 2, dropKg / MOST_STEPS));
}

export const rebuild: CourseRules = {
  days: 112,
  survivesBreaks: true,
  follow({ lift: { gear }, offer, outings }) {
    let { next } = offer;
    let stalledBy: Outing | undefined;
    for (const [index, outing] of outings.entries()) {
      if (completes(outing, inOwnUnit(offer.plan, gear), gear.loading))
        return endedBy(outing, 'completed');
      if (wasMade(outing)) {
        next = rebuiltFrom(gentlestOf(offer.plan, asLifted(outing), gear.loading), offer, gear);
        // Whoever stayed on and got through a stall goes on climbing.
        stalledBy = undefined;
      } else if (stallIn(outings.slice(0, index + 1), gear)) stalledBy ??= outing;
    }
    if (stalledBy) return { ...endedBy(stalledBy, 'stalled'), holds: next };
    return {
      next,
      reason: { kind: 'rebuilding', to: offer.plan, isRetry: isSameWork(next, offer.plan) },
    };
  },
};

import { asLifted, completes, planAsLifted, wasMade } from '../../analysis/judged-day';
import type { JudgedDay } from '../../analysis/lift-day';
import { stallIn, type Stall } from '../../analysis/stall';
import { defaultStep } from '../../loads/loadable';
import { toKg } from '../../loads/units';
import { easedByAtLeastAStep, gentlestOf, stepToward } from '../../prescription/adjust';
import { isSameWork } from '../../prescription/compare';
import type { LiftSetup } from '../../prescription/setup';
import { inOwnUnit } from '../../prescription/weights';
import type { LiftOffer } from '../../schema/decision';
import type { Prescription } from '../../schema/prescription';
import type { Terms } from '../offers/offers';
import { endedBy, type CourseRules } from './course';

// Step 3: back off, and climb to the old load with a run-up.

const RESET_PERCENT = 10;
/** Half steps from 10% under a heavy deadlift would take a season. */
const MOST_STEPS = 8;

export function proposeRebuild({ last }: Stall, setup: LiftSetup): Terms {
  const plan = planAsLifted(last);
  return { kind: 'rebuild', plan, next: easedByAtLeastAStep(plan, RESET_PERCENT, setup) };
}

/** Half a step up where the plates allow it, and otherwise the next weight. */
export function rebuiltFrom(from: Prescription, { plan, next }: LiftOffer, setup: LiftSetup) {
  const stepKg = setup.ownStepKg ?? toKg(defaultStep(setup.exercise, setup.rack), setup.rack.id);
  const dropKg = Math.abs(plan.baseKg - next.baseKg);
  return stepToward(from, plan, setup, Math.max(stepKg / 2, dropKg / MOST_STEPS));
}

export const rebuild: CourseRules = {
  days: 112,
  survivesBreaks: true,
  follow({ lift: { setup }, offer, days }) {
    const goal = inOwnUnit(offer.plan, setup);
    let made: JudgedDay | undefined;
    let stalledBy: JudgedDay | undefined;
    for (const [index, day] of days.entries()) {
      if (completes(day, goal, setup.loading)) return endedBy(day, 'completed');
      if (wasMade(day)) {
        made = day;
        // Whoever stayed on and got through a stall goes on climbing.
        stalledBy = undefined;
      } else if (!stalledBy && stallIn(days.slice(0, index + 1), setup)) stalledBy = day;
    }
    const next = made
      ? rebuiltFrom(gentlestOf(offer.plan, asLifted(made), setup.loading), offer, setup)
      : offer.next;
    if (stalledBy) return { ...endedBy(stalledBy, 'stalled'), holds: next };
    return {
      next,
      reason: { kind: 'rebuilding', to: offer.plan, isRetry: isSameWork(next, offer.plan) },
    };
  },
};

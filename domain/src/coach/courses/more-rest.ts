import { MAX_REST_SEC } from '../../schema/fields';
import type { Proposal } from '../offers';
import { isMiss, isTypical, wasMade, type Outing } from '../outing';
import { floorOf } from '../prescription';
import { stallIn } from '../stall';
import { endedBy, type CourseRules } from './course';

// Step 1 of the ladder: a first set that held shows the strength is there, and the rest is not.

const EXTRA_SEC = 60;

export function proposeMoreRest(outing: Outing): Proposal | undefined {
  const { plan, target, sets } = outing;
  const hasFirstHeld = (sets[0]?.reps ?? 0) >= floorOf(target);
  if (!isTypical(outing) || !isMiss(outing) || !hasFirstHeld) return undefined;
  if (plan.restSec >= MAX_REST_SEC || target.restSec > plan.restSec) return undefined;
  const restSec = Math.min(MAX_REST_SEC, plan.restSec + EXTRA_SEC);
  return {
    terms: { kind: 'moreRest', plan, next: { ...plan, restSec } },
    reason: { kind: 'laterSetsFailed', restSec: plan.restSec },
  };
}

export const moreRest: CourseRules = {
  days: 42,
  follow({ lift, offer, outings }) {
    for (const outing of outings) {
      if (wasMade(outing)) return endedBy(outing, 'completed');
      const soFar = lift.outings.slice(0, lift.outings.indexOf(outing) + 1);
      if (stallIn(soFar, lift.gear)) return endedBy(outing, 'stalled');
    }
    return { next: offer.next, reason: { kind: 'moreRest', restSec: offer.next.restSec } };
  },
};

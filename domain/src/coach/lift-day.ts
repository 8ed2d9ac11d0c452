import { isIntervention } from '../schema/decision';
import type { Prescription } from '../schema/plan';
import type { Adjustment } from '../schema/session';
import { isBackFromVariation, isUntested } from './calibration';
import { comebackOf, rebuildStepOf, runningIntervention, runningRest } from './courses/current';
import { DELOAD, forDeload } from './deload';
import { directionOf, eased, easedForADay, gentlestOf } from './difficulty';
import { gearOf, inOwnUnit, type Gear } from './gear';
import type { PlannedLift } from './planned-lift';
import { isSameWork } from './prescription';
import { forReadiness, percentOffFor } from './readiness';
import type { Reason } from './reason';
import { hasJustCaughtUp } from './returning';

/** One lift on one day: the plan under every overlay. */
export interface LiftDay {
  gear: Gear;
  prescription: Prescription;
  adjustments: Adjustment[];
  /** The overlay that explains the day best, if there is one. */
  reason?: Reason;
}

/** What holds for every lift of a day alike. */
export interface DayReductions {
  skipReturn?: boolean;
  isDeload?: boolean;
  isLight?: boolean;
  readinessScore?: number;
}

const LIGHT_DAY_PERCENT = 20;
const AFTER_VARIATION_PERCENT = 5;

function underOverlays(lift: PlannedLift, skipReturn: boolean): LiftDay {
  const { logbook, date, plan, gear } = lift;
  const comeback = skipReturn ? undefined : comebackOf(lift);
  if (comeback) {
    const { next, to, layoffDays: days, recalibrates } = comeback;
    return {
      gear,
      prescription: next,
      adjustments: recalibrates || isUntested(lift) ? ['return', 'calibration'] : ['return'],
      reason:
        days === undefined ? { kind: 'catchingUp', from: next, to } : { kind: 'layoff', days },
    };
  }

  const course = runningIntervention(lift);
  if (course) {
    const { kind, otherExerciseId } = course.decision.offer;
    return {
      gear: otherExerciseId === undefined ? gear : gearOf(logbook, otherExerciseId, date),
      prescription: { ...course.next, restSec: plan.restSec },
      adjustments: [kind].filter(isIntervention),
      reason: course.reason,
    };
  }

  const held = rebuildStepOf(lift);
  if (held && !isSameWork(held, plan)) {
    const prescription = { ...held, restSec: plan.restSec };
    return { gear, prescription, adjustments: ['rebuild'], reason: { kind: 'heldAfterStall' } };
  }
  if (isUntested(lift))
    return { gear, prescription: plan, adjustments: ['calibration'], reason: { kind: 'estimate' } };
  if (isBackFromVariation(lift)) {
    const prescription = eased(plan, AFTER_VARIATION_PERCENT, gear);
    return { gear, prescription, adjustments: ['calibration'], reason: { kind: 'recalibrating' } };
  }
  const restSec = Math.max(plan.restSec, runningRest(lift)?.next.restSec ?? 0);
  const reason = hasJustCaughtUp(lift) ? ({ kind: 'caughtUp' } as const) : undefined;
  return { gear, prescription: { ...plan, restSec }, adjustments: [], reason };
}

/** The lift's next session if the day is a full one. */
export function fullDayOf(lift: PlannedLift, skipReturn = false): LiftDay {
  const day = underOverlays(lift, skipReturn);
  return { ...day, prescription: inOwnUnit(day.prescription, day.gear) };
}

interface Reduction {
  adjustment: Adjustment;
  percent: number;
  of(base: Prescription): Prescription;
}

function reductionsOf({ isDeload, isLight, readinessScore: score }: DayReductions, gear: Gear) {
  const all: (Reduction | false | undefined)[] = [
    isDeload && {
      adjustment: 'deload',
      percent: DELOAD.percentOff,
      of: (base) => forDeload(base, gear),
    },
    score !== undefined && {
      adjustment: 'readiness',
      percent: percentOffFor(score),
      of: (base) => forReadiness(base, score, gear),
    },
    isLight && {
      adjustment: 'light',
      percent: LIGHT_DAY_PERCENT,
      of: (base) => easedForADay(base, LIGHT_DAY_PERCENT, gear),
    },
  ];
  return all.filter((each): each is Reduction => Boolean(each && each.percent > 0));
}

/** Each reduction is taken from the plan and not from the last, so the largest wins. */
export function liftDayOf(lift: PlannedLift, day: DayReductions): LiftDay {
  const full = fullDayOf(lift, day.skipReturn);
  const { gear, adjustments } = full;
  const reductions = reductionsOf(day, gear);
  if (!reductions.length) return full;

  const isOtherWork = adjustments.includes('variation') || adjustments.includes('moreSets');
  const sets = Math.max(lift.plan.sets, full.prescription.sets);
  const base = isOtherWork ? full.prescription : { ...inOwnUnit(lift.plan, gear), sets };
  const lightest = reductions.reduce(
    (soFar, reduction) => gentlestOf(soFar, reduction.of(base), gear.loading),
    base,
  );
  const hasWon = directionOf(full.prescription, lightest, gear.loading) !== 'up';
  const percent = Math.max(...reductions.map((reduction) => reduction.percent));
  return {
    gear,
    prescription: gentlestOf(full.prescription, lightest, gear.loading),
    adjustments: [...adjustments, ...reductions.map(({ adjustment }) => adjustment)],
    reason: hasWon ? { kind: 'eased', percent, from: base } : full.reason,
  };
}

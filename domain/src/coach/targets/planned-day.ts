import { compact } from '../../collections';
import { activeProgramOf } from '../../logbook/plan';
import {
  DELOAD_PERCENT,
  directionBetween,
  eased,
  easedForADay,
  forDeload,
  gentlestOf,
} from '../../prescription/adjust';
import { isSameWork } from '../../prescription/compare';
import { setCountOf, withRest, withSetCount } from '../../prescription/scheme';
import { setupOf, type LiftSetup } from '../../prescription/setup';
import { asLoaded, hasOwnWeek } from '../../prescription/weeks';
import { isDeloadWeek, withoutAddedSets } from '../../program/cycle';
import { isIntervention } from '../../schema/decision';
import type { Prescription } from '../../schema/prescription';
import type { Adjustment } from '../../schema/session';
import type { PlannedLift } from '../planned-lift';
import type { Reason } from '../reason';
import { comebackOf, rebuildStepOf, runningIntervention, runningRest } from '../remedies/current';
import { deloadOn } from '../remedies/deload';
import { isBackFromVariation, isUntested } from '../rules/calibration';
import { attemptsOf } from './attempts';
import { forReadiness, percentOffFor } from './readiness';
import { hasJustCaughtUp } from './returning';

/** One lift on one day: the plan under every overlay. */
export interface PlannedDay {
  setup: LiftSetup;
  prescription: Prescription;
  adjustments: Adjustment[];
  /** The overlay that explains the day best, if there is one. */
  reason?: Reason;
}

/** What holds for every lift of a day alike. */
export interface DayReductions {
  isLight?: boolean;
  readinessScore?: number;
}

export const LIGHT_DAY_PERCENT = 20;
const AFTER_VARIATION_PERCENT = 5;

function underOverlays(lift: PlannedLift): PlannedDay {
  const { logbook, date, plan, setup } = lift;
  const comeback = comebackOf(lift);
  if (comeback) {
    const { next, to, layoff, recalibrates } = comeback;
    return {
      setup,
      prescription: next,
      adjustments: recalibrates || isUntested(lift) ? ['return', 'calibration'] : ['return'],
      reason: layoff
        ? { kind: layoff.isLiftAlone ? 'longLeft' : 'layoff', days: layoff.days }
        : { kind: 'catchingUp', from: next, to },
    };
  }

  const attempts = attemptsOf(lift);
  if (attempts) return { setup, adjustments: [], ...attempts };
  const course = runningIntervention(lift);
  if (course) {
    const { kind, otherExerciseId } = course.decision.offer;
    return {
      setup: otherExerciseId === undefined ? setup : setupOf(logbook, otherExerciseId, date),
      prescription: withRest(course.next, plan.restSec),
      adjustments: [kind].filter(isIntervention),
      reason: course.reason,
    };
  }

  const held = rebuildStepOf(lift);
  if (held && !isSameWork(held, plan)) {
    const prescription = withRest(held, plan.restSec);
    return { setup, prescription, adjustments: ['rebuild'], reason: { kind: 'heldAfterStall' } };
  }
  if (isUntested(lift))
    return {
      setup,
      prescription: plan,
      adjustments: ['calibration'],
      reason: { kind: 'estimate', of: plan },
    };
  if (isBackFromVariation(lift)) {
    const prescription = eased(plan, AFTER_VARIATION_PERCENT, setup);
    return { setup, prescription, adjustments: ['calibration'], reason: { kind: 'recalibrating' } };
  }
  const restSec = Math.max(plan.restSec, runningRest(lift)?.next.restSec ?? 0);
  const reason = hasJustCaughtUp(lift) ? ({ kind: 'caughtUp' } as const) : undefined;
  return { setup, prescription: withRest(plan, restSec), adjustments: [], reason };
}

/** The lift's next session if the day is a full one. */
function fullDayOf(lift: PlannedLift): PlannedDay {
  const day = underOverlays(lift);
  return { ...day, prescription: asLoaded(lift.planned, day.prescription, day.setup) };
}

interface Reduction {
  adjustment: Adjustment;
  percent: number;
  of(base: Prescription): Prescription;
}

function reductionsOf(
  { isDeload, isLight, readinessScore: score }: DayReductions & { isDeload: boolean },
  setup: LiftSetup,
) {
  return compact<Reduction>([
    isDeload && {
      adjustment: 'deload',
      percent: DELOAD_PERCENT,
      of: (base) => forDeload(base, setup),
    },
    score !== undefined && {
      adjustment: 'readiness',
      percent: percentOffFor(score),
      of: (base) => forReadiness(base, score, setup),
    },
    isLight && {
      adjustment: 'light',
      percent: LIGHT_DAY_PERCENT,
      of: (base) => easedForADay(base, LIGHT_DAY_PERCENT, setup),
    },
  ]).filter(({ percent }) => percent > 0);
}

/** Each reduction is taken from the plan and not from the last, so the largest wins. */
export function plannedDayOf(lift: PlannedLift, day: DayReductions = {}): PlannedDay {
  const isPlannedDeload = isDeloadWeek(activeProgramOf(lift.logbook), lift.week);
  // A deload week that has its own sets for the lift is as light as it should be.
  const isWritten = isPlannedDeload && hasOwnWeek(lift.planned, lift.week);
  const usual = fullDayOf(lift);
  const full: PlannedDay = isWritten
    ? {
        ...usual,
        adjustments: [...usual.adjustments, 'deload'],
        reason: usual.reason ?? { kind: 'deloadWeek' },
      }
    : usual;
  const { setup, adjustments } = full;
  const isDeload =
    !isWritten && (isPlannedDeload || deloadOn(lift.logbook, lift.date) !== undefined);
  const reductions = reductionsOf({ ...day, isDeload }, setup);
  if (!reductions.length) return full;

  const isOtherWork = adjustments.includes('variation') || adjustments.includes('moreSets');
  const sets = Math.max(setCountOf(lift.plan), setCountOf(full.prescription));
  const whole = isOtherWork
    ? full.prescription
    : withSetCount(asLoaded(lift.planned, lift.plan, setup), sets);
  const base = isPlannedDeload && isDeload ? withoutAddedSets(lift.planned, whole) : whole;
  const lightest = reductions.reduce(
    (soFar, reduction) => gentlestOf(soFar, reduction.of(base), setup.loading),
    base,
  );
  const hasWon = directionBetween(full.prescription, lightest, setup.loading) !== 'up';
  const percent = Math.max(...reductions.map((reduction) => reduction.percent));
  return {
    setup,
    prescription: gentlestOf(full.prescription, lightest, setup.loading),
    adjustments: [...adjustments, ...reductions.map(({ adjustment }) => adjustment)],
    reason: hasWon ? { kind: 'eased', percent, from: base } : full.reason,
  };
}

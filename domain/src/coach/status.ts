import { diagnose, untriedFinding } from '../analysis/diagnosis';
import { isMiss, openingKgOf } from '../analysis/judged-day';
import { isTypical, wasAdjusted } from '../analysis/lift-day';
import type { LiftLog } from '../analysis/lift-log';
import { missesInARow, stallIn, type Stall } from '../analysis/stall';
import { statusOf, type Plateau, type Status, type Untried } from '../analysis/status';
import type { Trend } from '../analysis/strength';
import type { LocalDate } from '../calendar';
import { lastOf } from '../collections';
import type { Lifted } from '../loads/lift-load';
import { isSameWeight } from '../loads/units';
import { isSameWork } from '../prescription/compare';
import { isAttempts, liftsItsBase } from '../prescription/scheme';
import { variesByWeek } from '../prescription/weeks';
import { inOwnUnit, topWeightOf } from '../prescription/weights';
import type { Prescription } from '../schema/prescription';
import { daysSince, type PlannedLift } from './planned-lift';
import type { Reason } from './reason';
import { isRunning, type Course } from './remedies/course';
import { comebackOf, interventionOf } from './remedies/current';
import { isUntested } from './rules/calibration';
import type { Layoff } from './targets/returning';

export type LiftStatus =
  | { kind: 'calibrating'; plan: Prescription }
  | { kind: 'returning'; to: Prescription; layoff?: Layoff }
  /** A step of the ladder is under way. */
  | { kind: 'rebuilding'; course: Reason }
  | ({ kind: 'stalled' } & Stall)
  | ({ kind: 'plateau' } & Plateau)
  | { kind: 'progressing'; lastGain?: LocalDate; backTo?: Lifted }
  | { kind: 'falling'; trend: Trend }
  /** Where the load changes from week to week, it is `max` that holds. */
  | { kind: 'holding'; loadKg: number; misses: number; untried?: Untried; max?: Prescription };

/** The days that can show a stall. Missing the old load after a break takes it up where it was. */
function triesOf(lift: PlannedLift, course: Course | undefined) {
  const since = course ? daysSince(lift, course.decision) : lift.days;
  if (!since.slice(-1).some(isTypical)) return since;
  const wasCutShort = course && !isRunning(course) && course.exit === 'layoff';
  return wasCutShort
    ? lift.days.filter((day) => !wasAdjusted(day, 'return', 'moreSets'))
    : since.filter((day) => !wasAdjusted(day, 'return'));
}

/** A stall that a course has answered is over, and missing its shorter sets is a stall at once. */
function stallOf(lift: PlannedLift): Stall | undefined {
  const course = interventionOf(lift);
  const days = triesOf(lift, course);
  const tries = days.filter(
    (day) => isTypical(day) || (day.kind === 'trial' && wasAdjusted(day, 'moreSets')),
  );
  const last = lastOf(tries);
  // Having changed the plan, the athlete is no longer stuck on it.
  if (!last || !isSameWork(last.plan, lift.plan)) return undefined;
  if (course && !isRunning(course) && course.exit === 'missed' && course.day) {
    const hasOnlyMissed = tries.slice(tries.indexOf(course.day)).every(isMiss);
    if (hasOnlyMissed) return { misses: tries.filter(isMiss), last };
  }
  return stallIn(days, lift.setup);
}

/** The log's own status of the lift, unless the coach has something under way for this plan entry. */
export function plannedStatusOf(lift: PlannedLift): LiftStatus {
  const comeback = comebackOf(lift);
  if (comeback) return { kind: 'returning', to: comeback.to, layoff: comeback.layoff };
  const course = interventionOf(lift);
  if (isRunning(course)) return { kind: 'rebuilding', course: course.reason };
  if (isUntested(lift) || !lift.count) return { kind: 'calibrating', plan: lift.plan };
  const stall = stallOf(lift);
  if (stall) return { kind: 'stalled', ...stall };

  const last = lastOf(lift.days.filter(isTypical));
  // Once the plan has moved, the old load and its misses are behind the athlete.
  const isAtPlan = last && isSameWeight(last.plan.baseKg, lift.plan.baseKg);
  const loadKg = isAtPlan
    ? openingKgOf(last)
    : topWeightOf(inOwnUnit(lift.plan, lift.setup), lift.setup);
  const misses = isAtPlan ? missesInARow(lift.days).length : 0;
  const { planned, plan } = lift;
  // The days that share a max progress as one.
  const own = statusOf(lift, planned.sharesMax ? undefined : planned.id);
  const status = asTheLogSays(own, loadKg, misses);
  const isOnMax = !liftsItsBase(plan) && (variesByWeek(planned) || isAttempts(plan));
  return status.kind === 'holding' && isOnMax ? { ...status, max: plan } : status;
}

export function asTheLogSays(status: Status, loadKg: number, misses = 0): LiftStatus {
  const { kind, plateau, freshGain, backTo, trend, untried } = status;
  if (plateau) return { kind: 'plateau', ...plateau };
  if (kind === 'rising') return { kind: 'progressing', lastGain: freshGain?.to.date, backTo };
  if (kind === 'falling' && trend) return { kind, trend };
  return { kind: 'holding', loadKg, misses, untried };
}

/** What the log shows beside a lift that has stopped or is falling. */
export function findingFor(log: LiftLog, status: LiftStatus) {
  if (status.kind === 'holding') return status.untried && untriedFinding(status.untried);
  if (status.kind !== 'plateau' && status.kind !== 'falling') return undefined;
  return diagnose(log).find(({ cause }) => cause !== 'untried');
}

import type { Logbook, LoggedSession, WithTables, Performance } from '../../logbook/logbook';
import { isCountedInReps } from '../../logbook/sets';
import { displayOf } from '../../logbook/settings';
import { amountOf } from '../../prescription/amount';
import type { EffortScale } from '../../schema/athlete';
import { MOST_RPE } from '../../schema/prescription';
import type { Change } from '../../schema/records';
import { MOST_REPS_LEFT, type SetLog } from '../../schema/session';
import { isCalibrating } from '../offers/guessed-weight';
import { latestSetOf, pendingRowsOf, performanceOf, targetOfRow } from './rows';

// Effort is stored once, as reps left. RPE is the same figure counted down from ten.

export const effortScaleOf = (logbook: WithTables) => displayOf(logbook).effortScale ?? 'repsLeft';

/** A set that had an RPE to hit is rated and shown in RPE. */
export const effortScaleFor = (
  logbook: Logbook,
  performance: Performance | undefined,
  set: SetLog,
): EffortScale =>
  performance && targetOfRow(performance, set)?.rpe ? 'rpe' : effortScaleOf(logbook);

export const setEffortScale = (logbook: Logbook, effortScale: EffortScale): Change[] => [
  { ...displayOf(logbook), effortScale },
];

/** Reps left to choose from, in the order in which the scale rises. */
export const EFFORT_CHOICES: Record<EffortScale, readonly number[]> = {
  repsLeft: [0, 1, 2, 3, 4],
  rpe: [4, 3.5, 3, 2.5, 2, 1.5, 1, 0.5, 0],
};

/** `2`, `4+`, or as RPE `8.5`. */
export function effortFigure(repsLeft: number, scale: EffortScale) {
  if (scale === 'rpe') return String(MOST_RPE - repsLeft);
  return repsLeft === MOST_REPS_LEFT ? `${MOST_REPS_LEFT}+` : String(repsLeft);
}

/** `2 left` or `RPE 8`. */
export const wordEffort = (repsLeft: number, scale: EffortScale) =>
  scale === 'rpe'
    ? `RPE ${effortFigure(repsLeft, scale)}`
    : `${effortFigure(repsLeft, scale)} left`;

/** The set to ask the effort of: an exercise's last, one with an effort to hit, or any at a guessed weight. */
export function setToRate(logged: LoggedSession) {
  const set = latestSetOf(logged);
  const performance = set && performanceOf(logged, set.entryKey);
  if (!performance || set.kind === 'warmup' || set.kind === 'drop') return undefined;
  if (amountOf(set) === 0 || !isCountedInReps(set)) return undefined;
  const hasEffortToHit = targetOfRow(performance, set)?.rpe !== undefined;
  const isLast = pendingRowsOf(performance).length === 0;
  return hasEffortToHit || isLast || isCalibrating(performance) ? set : undefined;
}

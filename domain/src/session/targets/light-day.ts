import { isAdjusted } from '../../analysis/lift-day';
import { clamp } from '../../arithmetic';
import { LIGHT_DAY_PERCENT } from '../../coach/targets/planned-day';
import { isHarderLoad } from '../../loads/lift-load';
import type { Logbook, LoggedSession, Performance } from '../../logbook/logbook';
import { easedForADay, gentlestOf } from '../../prescription/adjust';
import { amountOf } from '../../prescription/amount';
import { isSamePrescription } from '../../prescription/compare';
import { askedOf } from '../../prescription/judge';
import { floorOf, setCountOf, targetAt, withRest } from '../../prescription/scheme';
import { setupOf, type LiftSetup } from '../../prescription/setup';
import { setWeights } from '../../prescription/weights';
import type { Prescription } from '../../schema/prescription';
import type { Change } from '../../schema/records';
import type { SessionEntry, SetLog } from '../../schema/session';
import { goalOf, hasTarget, isPending } from '../sets/rows';
import { entryTargets, withAdjustment } from './targets';

// The athlete's choice is one flag on the session. Each row that it lightens keeps what it had, so
// that taking the choice back restores the day exactly, whatever was done in between.

/** A light day leaves the plan alone: it is no miss, earns no increase and stays out of trends. */
export const setLightDay = ({ session }: LoggedSession, lightDay: boolean): Change[] => [
  { ...session, lightDay },
];

/** The coach knows what has been taken off already, so that the larger reduction alone applies. */
function lightTargetOf(
  logbook: Logbook,
  { session, entry }: Performance,
  full: Prescription,
  setup: LiftSetup,
) {
  const coached = entryTargets(logbook, session, entry, { lightDay: true })?.prescription;
  const fits = coached && setCountOf(coached) === setCountOf(full);
  const light = fits ? coached : easedForADay(full, LIGHT_DAY_PERCENT, setup);
  return gentlestOf(full, withRest(light, full.restSec), setup.loading);
}

function split(set: SetLog) {
  const { targetReps, targetWeightKg, goalReps, reps, seconds, meters, ...others } = set;
  const { weightKg, ownWeight, beforeLight, ...row } = others;
  const values = { targetReps, targetWeightKg, goalReps, reps, seconds, meters, weightKg };
  return { row, values: { ...values, ownWeight } };
}

/** A weight that was already eased further stays. */
function lightened(set: SetLog, light: Prescription, setup: LiftSetup): SetLog {
  const { row, values } = split(set);
  const target = targetAt(light, set.index);
  const lightKg = setWeights(light, setup)[set.index] ?? set.weightKg;
  const isEasier = set.ownWeight && isHarderLoad(lightKg, set.weightKg, setup.loading);
  const share = (goalOf(set) ?? 1) / (set.targetReps ?? 1);
  const reps = clamp(Math.round(share * target.reps), floorOf(target), target.reps);
  return {
    ...row,
    beforeLight: values,
    targetReps: target.reps,
    targetWeightKg: lightKg,
    ...(reps !== target.reps && { goalReps: reps }),
    reps,
    seconds: target.seconds,
    meters: target.meters,
    ...(isEasier ? { weightKg: set.weightKg, ownWeight: true } : { weightKg: lightKg }),
  };
}

function restored(set: SetLog): SetLog {
  if (!set.beforeLight) return set;
  const { row, values } = split(set);
  const { targetReps, targetWeightKg, goalReps } = set.beforeLight;
  return set.validated
    ? { ...row, ...values, targetReps, targetWeightKg, goalReps }
    : { ...row, ...set.beforeLight };
}

/** A set that was done as on a full day was not light, whatever it was asked. */
function wasLiftedLight(set: SetLog, full: Prescription, { loading }: LiftSetup) {
  if (!set.validated || !set.beforeLight) return false;
  const { targetWeightKg = 0 } = set.beforeLight;
  const isShorter = amountOf(set) < amountOf(targetAt(full, set.index));
  return isShorter || isHarderLoad(targetWeightKg, set.weightKg, loading);
}

function withoutLight({ fullTarget, target: _light, ...entry }: SessionEntry, full: Prescription) {
  const isPlan = entry.plan && isSamePrescription(entry.plan, full);
  return withAdjustment({ ...entry, ...(!isPlan && { target: full }) }, 'light', false);
}

/** An exercise is light while it has light sets to come, and for good once one is lifted light. */
export function settleLight(logbook: Logbook, performance: Performance): Performance {
  const { session, entry, sets } = performance;
  const isOn = session.lightDay && session.status === 'active' && !entry.skipped;
  const full = entry.fullTarget ?? askedOf(entry);
  // The first release kept nothing to go back to, so what it lightened stays as it is.
  if (!full || (!entry.fullTarget && (!isOn || isAdjusted(entry, 'light')))) return performance;

  const setup = setupOf(logbook, entry.exerciseId, session.date);
  const isDue = (set: SetLog) => isOn && isPending(set) && hasTarget(set);
  if (!sets.some((set) => isDue(set) || wasLiftedLight(set, full, setup)))
    return entry.fullTarget
      ? { session, entry: withoutLight(entry, full), sets: sets.map(restored) }
      : performance;

  const light =
    (entry.fullTarget && entry.target) ?? lightTargetOf(logbook, performance, full, setup);
  return {
    session,
    entry: entry.fullTarget
      ? entry
      : withAdjustment({ ...entry, target: light, fullTarget: full }, 'light', true),
    sets: sets.map((set) => {
      if (set.validated) return set;
      if (!isDue(set)) return restored(set);
      return set.beforeLight ? set : lightened(set, light, setup);
    }),
  };
}

import type { LiftDay } from '../../analysis/lift-day';
import { median, roundTo } from '../../arithmetic';
import { maxBy, trailing } from '../../collections';
import { runsByWeight } from '../../loads/lift-load';
import { isHeavier, isSameWeight } from '../../loads/units';
import { liftedSets } from '../../logbook/sets';
import { amountOf, measureOf } from '../../prescription/amount';
import { schemeOf } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { weightOf } from '../../prescription/weights';
import { MAX_SETS } from '../../schema/fields';
import { percentage, type Load, type SetTarget } from '../../schema/prescription';
import type { SetLog } from '../../schema/session';

type Sets = readonly SetLog[];

/** Of the top weight: a ramp counts from half, as Madcow's does, but later where back-offs are the work. */
const RAMP_FROM = { alone: 0.5, beforeBackOffs: 0.7 };
/** The way to a single or a double is warm-up, and fives are work even before a longer top set. */
const RAMP_REPS = { least: 3, ample: 5 };
/** A percentage that loads less than this share of the weight lifted is another set. */
const LEAST_LOADED = 0.95;
/** So many times the reps of the other sets at its weight is a digit typed twice. */
const TYPO_RATIO = 4;
/** A last set that goes this far past the others was as many reps as possible. */
const OPEN_REPS = 2;

const atWeightOf = ({ weightKg }: SetLog, sets: Sets) =>
  sets.filter((set) => isSameWeight(set.weightKg, weightKg));

/** The way up to the top set. Warm-ups lose reps as they near it, and a ramp or a pyramid does not. */
function leadInOf({ performance, work, top }: LiftDay) {
  const isRamp = atWeightOf(top, work).length === 1 && top.reps >= RAMP_REPS.least;
  const setsAfter = work.length - 1 - work.indexOf(top);
  const leastKg = RAMP_FROM[setsAfter > 1 ? 'beforeBackOffs' : 'alone'] * top.weightKg;
  const lifted = liftedSets(performance);
  return trailing(lifted.slice(0, lifted.indexOf(top)), (set) => {
    const next = lifted[lifted.indexOf(set) + 1] ?? top;
    const isOnRamp = isRamp && set.weightKg >= leastKg && set.weightKg < top.weightKg;
    return set.reps >= Math.min(next.reps, RAMP_REPS.ample) && (work.includes(set) || isOnRamp);
  });
}

function plannedSetsOf(day: LiftDay) {
  const { work, top } = day;
  const done = [...leadInOf(day), ...work.slice(work.indexOf(top))]
    .filter((set) => measureOf(set) === measureOf(top) && amountOf(set) > 0)
    .filter((set) => set.kind !== 'drop' || set === top);
  const isTypo = (set: SetLog) =>
    set.reps > TYPO_RATIO * (median(atWeightOf(set, done).map(({ reps }) => reps)) ?? 0);
  const first = Math.max(0, done.indexOf(top) + 1 - MAX_SETS);
  return done.slice(first, first + MAX_SETS).filter((set) => !isTypo(set));
}

/** Reps that differ at one weight are a range, though a set cut to under half is a miss. */
function amountsOf(run: Sets): SetTarget[] {
  const counts = run.map(({ reps }) => reps);
  const [least, most] = [Math.min(...counts), Math.max(...counts)];
  const isOpen =
    counts.length > 2 && most >= least + OPEN_REPS && counts.slice(0, -1).every((n) => n === least);
  const minReps = Math.max(least, Math.ceil(most / 2));
  return run.map((set) => {
    const measure = measureOf(set);
    if (measure !== 'reps') return { reps: 1, [measure]: amountOf(set) };
    if (isOpen) return { reps: least, ...(set.reps === most && { open: true }) };
    return { reps: most, ...(minReps < most && { minReps }) };
  });
}

/** A percentage, which moves with the top set, unless that would not load the weight that was lifted. */
function loadOf(weightKg: number, topKg: number, of: 'base' | 'topSet', setup: LiftSetup): Load {
  const loaded = (percent: number) =>
    weightOf({ reps: 1, load: { of, percent } }, topKg, topKg, setup);
  const fitting = [0, 1]
    .map((decimals) => roundTo((100 * weightKg) / topKg, decimals))
    .filter((own) => own < 100 && percentage.safeParse(own).success)
    .filter((own) => !isHeavier(loaded(own), weightKg) && loaded(own) >= LEAST_LOADED * weightKg);
  const percent = maxBy(fitting, loaded);
  return percent ? { of, percent } : { of: 'fixed', weightKg };
}

/** The sets that would have an athlete repeat a logged exercise, each in its place. */
export function loggedTargets(day: LiftDay, setup: LiftSetup) {
  const baseKg = day.top.weightKg;
  const runs = runsByWeight(plannedSetsOf(day));
  const topPlace = runs.findIndex(([{ weightKg }]) => isSameWeight(weightKg, baseKg));
  const targets = runs.flatMap((run, place) => {
    const [{ weightKg }] = run;
    if (isSameWeight(weightKg, baseKg)) return amountsOf(run);
    const load = loadOf(weightKg, baseKg, place < topPlace ? 'base' : 'topSet', setup);
    return amountsOf(run).map((target) => ({ ...target, load }));
  });
  return topPlace < 0 ? undefined : { baseKg, scheme: schemeOf(targets) };
}

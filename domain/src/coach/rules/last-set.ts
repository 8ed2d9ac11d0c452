import { repsAtLoad, repsLeftIn } from '../../analysis/judged-day';
import { fellShort, isTypical, type JudgedDay } from '../../analysis/lift-day';
import { sum } from '../../arithmetic';
import { lastOf } from '../../collections';
import { EPLEY_REPS, repsAt } from '../../prescription/difficulty';
import { isStraight, leastRepsOf, setCountOf } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { topWeightOf } from '../../prescription/weights';
import type { Prescription } from '../../schema/prescription';
import type { PlannedLift } from '../planned-lift';

// The forecast is about the first set, but an increase is usually lost in the last. Only planned
// sessions show that: a set that fell short of its goal marks a limit, and one that met it did not.

const DAYS_READ = 4;
/** A failed rep was on average half made, and a set that met its goal had nearly one more in it. */
const UNSEEN_REPS = { short: 0.5, met: 0.75 };
/** Of the logistic curve, as a share of strength. It comes to a deviation of about 2.5%. */
const SCATTER = 0.014;

const ranOut = ({ verdict, sets }: JudgedDay) => verdict !== 'success' || sets.some(fellShort);
const showsLimit = (day: JudgedDay) => ranOut(day) || repsLeftIn(day) !== undefined;

/** The reps that the last set could have reached at `weightKg`. An earlier one with fewer was no limit. */
function lastSetAt(day: JudgedDay, weightKg: number, setup: LiftSetup) {
  const unseen = ranOut(day) ? UNSEEN_REPS.short : UNSEEN_REPS.met;
  const left = repsLeftIn(day);
  const reps =
    (lastOf(repsAtLoad(day, setup)) ?? 0) +
    (left === undefined ? unseen : left + UNSEEN_REPS.short);
  return repsAt({ weightKg: day.loadKg, reps }, weightKg, setup);
}

/** Nothing while the athlete has met every goal lately, and said nothing of effort. */
export function lastSetOutlook({ days, setup }: PlannedLift, next: Prescription) {
  const recent = days
    .filter((day) => isTypical(day) && day.sets.length === setCountOf(next))
    .slice(-DAYS_READ);
  if (!isStraight(next) || !recent.some(showsLimit)) return undefined;
  const weights = recent.map((_, place) => 1 / (recent.length - place));
  const weighted = recent.map(
    (day, place) => lastSetAt(day, topWeightOf(next, setup), setup) * (weights[place] ?? 0),
  );
  const reps = sum(weighted) / sum(weights);
  const scale = SCATTER * (EPLEY_REPS + reps);
  return { reps: Math.floor(reps), chance: 1 / (1 + Math.exp((leastRepsOf(next) - reps) / scale)) };
}

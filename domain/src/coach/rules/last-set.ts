import { sum } from '../../arithmetic';
import { lastOf } from '../../collections';
import type { Prescription } from '../../schema/plan';
import { EPLEY_REPS, repsAt } from '../../prescription/difficulty';
import { fellShort } from '../../analysis/forecast/forecast-days';
import type { LiftSetup } from '../../prescription/setup';
import { isTypical, repsAtLoad, repsLeftIn, type Outing } from '../../analysis/outing';
import type { PlannedLift } from '../planned-lift';
import { floorOf } from '../../prescription/prescription';

// The forecast is about the first set, but an increase is usually lost in the last. Only planned
// sessions show that: a set that fell short of its goal marks a limit, and one that met it did not.

const OUTINGS_READ = 4;
/** A failed rep was on average half made, and a set that met its goal had nearly one more in it. */
const UNSEEN_REPS = { short: 0.5, met: 0.75 };
/** Of the logistic curve, as a share of strength. It comes to a deviation of about 2.5%. */
const SCATTER = 0.014;

const ranOut = ({ verdict, sets }: Outing) => verdict !== 'success' || sets.some(fellShort);
const showsLimit = (outing: Outing) => ranOut(outing) || repsLeftIn(outing) !== undefined;

/** The reps that the last set could have reached at `weightKg`. An earlier one with fewer was no limit. */
function lastSetAt(outing: Outing, weightKg: number, setup: LiftSetup) {
  const unseen = ranOut(outing) ? UNSEEN_REPS.short : UNSEEN_REPS.met;
  const left = repsLeftIn(outing);
  const reps =
    (lastOf(repsAtLoad(outing, setup)) ?? 0) +
    (left === undefined ? unseen : left + UNSEEN_REPS.short);
  return repsAt({ weightKg: outing.loadKg, reps }, weightKg, setup);
}

/** Nothing while the athlete has met every goal lately, and said nothing of effort. */
export function lastSetOutlook({ outings, setup }: PlannedLift, next: Prescription) {
  const recent = outings
    .filter((outing) => isTypical(outing) && outing.sets.length === next.sets)
    .slice(-OUTINGS_READ);
  if (next.backoffPercent !== undefined || !recent.some(showsLimit)) return undefined;
  const weights = recent.map((_, place) => 1 / (recent.length - place));
  const weighted = recent.map(
    (outing, place) => lastSetAt(outing, next.weightKg, setup) * (weights[place] ?? 0),
  );
  const reps = sum(weighted) / sum(weights);
  const scale = SCATTER * (EPLEY_REPS + reps);
  return { reps: Math.floor(reps), chance: 1 / (1 + Math.exp((floorOf(next) - reps) / scale)) };
}

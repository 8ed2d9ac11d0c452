import { sum } from '../arithmetic';
import { lastOf } from '../collections';
import { isHarderLoad } from '../history/bests';
import { isSameWeight } from '../loads/units';
import type { Gear } from './gear';
import {
  easiestWeightOf,
  isMiss,
  isReduced,
  REDUCED_DAYS,
  totalReps,
  wasAdjusted,
  wasLightened,
  type Outing,
} from './outing';
import type { PlannedLift } from './planned-lift';
import { floorOf, isSameWork } from './prescription';
import { earnedWeight } from './progression';
import type { Reason } from './reason';
import type { Stall } from './stall';

const TOTALS_SHOWN = 3;

const wentLighter = (outing: Outing, { loading }: Gear) =>
  outing.sets.some((set) => wasLightened(set, outing, loading));

export function stallReason({ misses, last }: Stall, gear: Gear): Reason {
  const shown = misses.slice(-TOTALS_SHOWN);
  // In a range, a total would be out of its bottom here and out of its top everywhere else.
  const areComparable =
    floorOf(last.target) === last.target.reps &&
    shown.every((miss) => !wentLighter(miss, gear) && isSameWork(miss.target, last.target));
  return {
    kind: 'stalled',
    loadKg: last.loadKg,
    misses: misses.length,
    totals: areComparable ? shown.map((miss) => totalReps(miss, gear)) : undefined,
    of: last.target.sets * last.target.reps,
  };
}

function gainSinceLastTime({ outings, gear }: PlannedLift, outing: Outing) {
  const previous = lastOf(outings.filter((each) => each !== outing && !isReduced(each)));
  const isComparable =
    previous &&
    previous.sets.length === outing.sets.length &&
    isSameWeight(previous.loadKg, outing.loadKg) &&
    isSameWork(previous.target, outing.target) &&
    !wentLighter(previous, gear);
  return isComparable ? totalReps(outing, gear) - totalReps(previous, gear) : undefined;
}

/** No set was missed, but some were lighter than planned. */
function droppedUnderPlan(outing: Outing, gear: Gear) {
  const { sets, target, loadKg, verdict } = outing;
  if (verdict === 'miss' || sets.every(({ weightKg }) => isSameWeight(weightKg, loadKg)))
    return false;
  return verdict === 'inRange'
    ? isHarderLoad(target.weightKg, loadKg, gear.loading)
    : earnedWeight(outing, gear) === undefined;
}

/** What happened in the lift's latest outing, as far as it bears on the next. */
export function resultOf(lift: PlannedLift, outing: Outing): Reason {
  const { gear } = lift;
  const { sets, target, verdict } = outing;
  const day = REDUCED_DAYS.find((kind) => wasAdjusted(outing, kind));
  if (day) return { kind: 'reducedDay', day };
  if (verdict === 'unfinished' && earnedWeight(outing, gear) === undefined)
    return { kind: 'unfinished', sets: sets.length, of: target.sets };
  if (isMiss(outing) && wentLighter(outing, gear))
    return { kind: 'wentLighter', missedKg: outing.loadKg };
  if (verdict === 'miss' && floorOf(target) < target.reps) {
    const reps = Math.min(...sets.map((set) => set.reps));
    return {
      kind: 'underRange',
      set: sets.findIndex((set) => set.reps === reps) + 1,
      reps,
      target,
    };
  }
  if (droppedUnderPlan(outing, gear))
    return { kind: 'mixedWeights', lightestKg: easiestWeightOf(sets, gear.loading) };
  if (verdict === 'miss' || verdict === 'inRange') {
    const [total, of] = [totalReps(outing, gear), target.sets * target.reps];
    return { kind: 'someReps', total, of, gain: gainSinceLastTime(lift, outing) };
  }
  const total = sum(sets.map(({ reps }) => reps));
  return { kind: 'allReps', total, repsLeft: lastOf(sets)?.repsLeft };
}

import { sum } from '../arithmetic';
import { lastOf } from '../collections';
import { isSameWeight } from '../loads/units';
import type { Gear } from './gear';
import {
  easiestWeightOf,
  isMiss,
  isReduced,
  REDUCED_DAYS,
  repsTowardFloor,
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
  const areComparable = shown.every(
    (miss) => !wentLighter(miss, gear) && isSameWork(miss.target, last.target),
  );
  return {
    kind: 'stalled',
    loadKg: last.loadKg,
    misses: misses.length,
    totals: areComparable ? shown.map((miss) => repsTowardFloor(miss, gear)) : undefined,
    of: last.target.sets * floorOf(last.target),
  };
}

function gainSinceLastTime({ outings, gear }: PlannedLift, outing: Outing) {
  const previous = lastOf(outings.filter((each) => each !== outing && !isReduced(each)));
  const isComparable =
    previous &&
    isSameWeight(previous.loadKg, outing.loadKg) &&
    isSameWork(previous.target, outing.target) &&
    !wentLighter(previous, gear);
  return isComparable ? totalReps(outing, gear) - totalReps(previous, gear) : undefined;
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
  if (verdict === 'miss' || verdict === 'inRange') {
    const [total, of] = [totalReps(outing, gear), target.sets * target.reps];
    return { kind: 'someReps', total, of, gain: gainSinceLastTime(lift, outing) };
  }
  const isMixed = sets.some(({ weightKg }) => !isSameWeight(weightKg, outing.loadKg));
  if (isMixed && earnedWeight(outing, gear) === undefined)
    return { kind: 'mixedWeights', lightestKg: easiestWeightOf(sets, gear.loading) };
  const total = sum(sets.map(({ reps }) => reps));
  return { kind: 'allReps', total, repsLeft: lastOf(sets)?.repsLeft };
}

import { clamp } from '../arithmetic';
import { lastOf } from '../collections';
import { isSameWeight } from '../loads/units';
import type { Prescription } from '../schema/plan';
import { repsAt } from './difficulty';
import { fellShort } from './forecast-days';
import type { Gear } from './gear';
import { openingKgOf, repsAtLoad, wasLightened, type Outing } from './outing';
import { floorOf } from './prescription';
import type { Reason } from './reason';

// A goal is what the athlete can honestly expect today, so that one tap logs the truth.

export interface Goals {
  reps: number[];
  /** How they beat last time, if they do. */
  gain?: Reason;
}

/** A rep is a small share of a long set, so far from its ceiling it gains two at a time. */
const LONG_SET = { reps: 10, room: 4 };

const each = <Item>(count: number, at: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => at(index));

/** With nothing to go by a range starts at its bottom, unless the point is to find the limit. */
export const plainGoals = (today: Prescription, isTest = false): Goals => ({
  reps: each(today.sets, () => (isTest ? today.reps : floorOf(today))),
});

/** After 5, 4, 3 comes 5, 4, 4. Someone who met every goal and is not missing gets a rep in each. */
function oneMore(done: number[], ceiling: number, isOnARoll: boolean): Goals {
  const weakest = Math.min(...done);
  if (weakest >= ceiling) return { reps: done };
  const room = ceiling - Math.max(...done);
  if (isOnARoll && done.length > 1 && room > 0) {
    const more = weakest >= LONG_SET.reps && room >= LONG_SET.room ? 2 : 1;
    return {
      reps: done.map((reps) => reps + more),
      gain: { kind: more === 1 ? 'oneMoreRep' : 'twoMoreReps' },
    };
  }
  const place = done.indexOf(weakest);
  return {
    reps: done.map((reps, index) => (index === place ? reps + 1 : reps)),
    gain: { kind: 'oneMoreRep', set: place + 1 },
  };
}

/** Each set's reps at the weight that the session opened with, best first as fatigue would have it. */
function repsToBeat(last: Outing, gear: Gear) {
  const reps = repsAtLoad({ ...last, loadKg: openingKgOf(last) }, gear);
  return last.target.backoffPercent === undefined ? reps.sort((a, b) => b - a) : reps;
}

/** On the way back from a break the load climbs, and the reps of last time are enough. */
export function sameGoals(last: Outing, today: Prescription, gear: Gear): Goals {
  const before = repsToBeat(last, gear);
  return {
    reps: each(today.sets, (index) =>
      clamp(before[index] ?? lastOf(before) ?? 0, floorOf(today), today.reps),
    ),
  };
}

/** `aimReps` lifts the ceiling above the target, while the athlete builds reps at one load. */
export function goalsAfter(last: Outing, today: Prescription, gear: Gear, aimReps?: number): Goals {
  const [weightKg, lastReps] = [openingKgOf(last), repsToBeat(last, gear)];
  const before = each(today.sets, (index) => lastReps[index] ?? lastOf(lastReps) ?? 0);
  const floor = floorOf(today);

  if (!isSameWeight(weightKg, today.weightKg)) {
    const expected = before.map((reps) => repsAt({ weightKg, reps }, today.weightKg, gear));
    return { reps: expected.map((reps) => clamp(Math.floor(reps), floor, today.reps)) };
  }

  const ceiling = Math.max(today.reps, aimReps ?? 0);
  const isMiss = last.verdict === 'miss';
  const done = before.map((reps) => clamp(reps, isMiss ? 0 : floor, ceiling));
  // Reaching a higher floor than last time's is gain enough.
  if (!isMiss && Math.min(...before) < floor) return { reps: done };
  const goals = oneMore(done, ceiling, !isMiss && !last.sets.some(fellShort));
  // The reps of a lightened set were converted, and one more than that is no claim to make.
  const isConverted = isMiss && last.sets.some((set) => wasLightened(set, last, gear.loading));
  const gain = isConverted ? ({ kind: 'wentLighter', missedKg: weightKg } as const) : goals.gain;
  return { reps: goals.reps.map((reps) => Math.max(1, reps)), gain };
}

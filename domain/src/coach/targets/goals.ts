import { clamp } from '../../arithmetic';
import { lastOf } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { Prescription } from '../../schema/plan';
import { percentHarder, repsAt } from '../../prescription/difficulty';
import { fellShort } from '../../analysis/forecast/forecast-days';
import type { LiftSetup } from '../../prescription/setup';
import { openingKgOf, repsAtLoad, wasLightened, type Outing } from '../../analysis/outing';
import { floorOf } from '../../prescription/prescription';
import type { Reason } from '../reason';

// A goal is what the athlete can honestly expect today, so that one tap logs the truth.

export interface Goals {
  reps: number[];
  /** How they beat last time, if they do. */
  gain?: Reason;
}

/** A rep is a small share of a long set, so far from its ceiling it gains two at a time. */
const LONG_SET = { reps: 10, room: 4 };

const ROUNDING_PERCENT = 3;

const each = <Item>(count: number, at: (index: number) => Item) =>
  Array.from({ length: count }, (_, index) => at(index));

/** The same in every set, and with nothing to go by, the bottom of the range. */
export const plainGoals = (today: Prescription, reps = floorOf(today)): Goals => ({
  reps: each(today.sets, () => clamp(reps, floorOf(today), today.reps)),
});

/** Of the reps that the athlete said were left, all but one can be asked for. */
const spareRepsOf = ({ sets }: Outing) => Math.max(0, (lastOf(sets)?.repsLeft ?? 0) - 1);

/** Nothing where that is no more than the usual rep. */
function withSpareReps(done: number[], ceiling: number, last: Outing): Goals | undefined {
  const spare = spareRepsOf(last);
  if (Math.min(spare, ceiling - Math.min(...done)) < 2) return undefined;
  return {
    reps: done.map((reps) => Math.min(ceiling, reps + spare)),
    gain: { kind: 'hadRepsLeft', reps: spare + 1 },
  };
}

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
function repsToBeat(last: Outing, setup: LiftSetup) {
  const reps = repsAtLoad({ ...last, loadKg: openingKgOf(last) }, setup);
  return last.target.backoffPercent === undefined ? reps.sort((a, b) => b - a) : reps;
}

/** On an easy day, or while the load climbs after a break, the reps of last time are enough. */
export function sameGoals(last: Outing, today: Prescription, setup: LiftSetup): Goals {
  const before = repsToBeat(last, setup);
  return {
    reps: each(today.sets, (index) =>
      clamp(before[index] ?? lastOf(before) ?? 0, floorOf(today), today.reps),
    ),
  };
}

/** As 22.5 for a planned 23. It will be lifted again, and converting would lose a rep every time. */
const isOwnRounding = (last: Outing, today: Prescription, setup: LiftSetup) =>
  isSameWeight(last.target.weightKg, today.weightKg) &&
  Math.abs(percentHarder(openingKgOf(last), today.weightKg, setup)) < ROUNDING_PERCENT;

/** `aimReps` lifts the ceiling above the target, while the athlete builds reps at one load. */
export function goalsAfter(
  last: Outing,
  today: Prescription,
  setup: LiftSetup,
  aimReps?: number,
): Goals {
  const [weightKg, lastReps] = [openingKgOf(last), repsToBeat(last, setup)];
  const before = each(today.sets, (index) => lastReps[index] ?? lastOf(lastReps) ?? 0);
  const floor = floorOf(today);

  if (!isSameWeight(weightKg, today.weightKg) && !isOwnRounding(last, today, setup)) {
    const spare = spareRepsOf(last);
    const expected = before.map((reps) =>
      repsAt({ weightKg, reps: reps + spare }, today.weightKg, setup),
    );
    return { reps: expected.map((reps) => clamp(Math.floor(reps), floor, today.reps)) };
  }

  const ceiling = Math.max(today.reps, aimReps ?? 0);
  const isMiss = last.verdict === 'miss';
  const done = before.map((reps) => clamp(reps, isMiss ? 0 : floor, ceiling));
  // Reaching a higher floor than last time's is gain enough.
  if (!isMiss && Math.min(...before) < floor) return { reps: done };
  const isOnARoll = !isMiss && !last.sets.some(fellShort);
  const goals =
    (isOnARoll && withSpareReps(done, ceiling, last)) || oneMore(done, ceiling, isOnARoll);
  // The reps of a lightened set were converted, and one more than that is no claim to make.
  const isConverted = isMiss && last.sets.some((set) => wasLightened(set, last, setup.loading));
  const gain = isConverted ? ({ kind: 'wentLighter', missedKg: weightKg } as const) : goals.gain;
  return { reps: goals.reps.map((reps) => Math.max(1, reps)), gain };
}

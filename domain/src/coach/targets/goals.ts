import { openingKgOf, repsAtLoad, likelyRepsLeft, wasLightened } from '../../analysis/judged-day';
import { fellShort, type JudgedDay } from '../../analysis/lift-day';
import { clamp } from '../../arithmetic';
import { lastOf, maxBy } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { isLoadedAlike } from '../../prescription/compare';
import { percentHarder, repsAt } from '../../prescription/difficulty';
import {
  floorOf,
  isStraight,
  repsToLeave,
  setTargetsOf,
  stopsAtEffort,
  targetAt,
  topRepsOf,
  topTargetOf,
} from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { setWeights, topWeightOf } from '../../prescription/weights';
import type { Prescription, SetTarget } from '../../schema/prescription';
import type { SetLog } from '../../schema/session';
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

const withinTarget = (reps: number, target: SetTarget) => clamp(reps, floorOf(target), target.reps);

/** The same in every set, and with nothing to go by, the bottom of the range. */
export const plainGoals = (today: Prescription, reps = 0): Goals => ({
  reps: setTargetsOf(today).map((target) => withinTarget(reps, target)),
});

/** Of the reps that the athlete said were left, all but one can be asked for. */
const spareRepsOf = ({ sets }: JudgedDay) =>
  Math.max(0, Math.floor(lastOf(sets)?.repsLeft ?? 0) - 1);

/** A set's reps last time, and how many more there is room for. */
interface Done {
  reps: number;
  room: number;
}

/** Nothing where that is no more than the usual rep. */
function withSpareReps(done: Done[], last: JudgedDay): Goals | undefined {
  const spare = spareRepsOf(last);
  if (Math.min(spare, Math.max(...done.map(({ room }) => room))) < 2) return undefined;
  return {
    reps: done.map(({ reps, room }) => reps + Math.min(room, spare)),
    gain: { kind: 'hadRepsLeft', reps: spare + 1 },
  };
}

/** One rep more on the weakest set, or on every set for an athlete who met all their goals. */
function oneMore(done: Done[], isOnARoll: boolean): Goals {
  const weakest = maxBy(done, ({ room }) => room);
  if (!weakest?.room) return { reps: done.map(({ reps }) => reps) };
  if (isOnARoll && done.length > 1 && done.every(({ room }) => room > 0)) {
    const isLong = done.every(({ reps, room }) => reps >= LONG_SET.reps && room >= LONG_SET.room);
    return {
      reps: done.map(({ reps }) => reps + (isLong ? 2 : 1)),
      gain: { kind: isLong ? 'twoMoreReps' : 'oneMoreRep' },
    };
  }
  return {
    reps: done.map((set) => set.reps + Number(set === weakest)),
    gain: { kind: 'oneMoreRep', set: done.indexOf(weakest) + 1 },
  };
}

/** Last time's reps for each of today's sets. Straight sets go best first, as fatigue would have it. */
function repsToBeat(last: JudgedDay, today: Prescription, setup: LiftSetup) {
  const reps = repsAtLoad({ ...last, loadKg: openingKgOf(last) }, setup);
  if (isStraight(last.target)) reps.sort((a, b) => b - a);
  return setTargetsOf(today).map((target, index) => ({
    target,
    reps: reps[index] ?? lastOf(reps) ?? 0,
  }));
}

/** On an easy day, or while the load climbs after a break, the reps of last time are enough. */
export const sameGoals = (last: JudgedDay, today: Prescription, setup: LiftSetup): Goals => ({
  reps: repsToBeat(last, today, setup).map(({ reps, target }) => withinTarget(reps, target)),
});

/** As 22.5 for a planned 23. It will be lifted again, and converting would lose a rep every time. */
const isOwnRounding = (last: JudgedDay, today: Prescription, setup: LiftSetup) =>
  isSameWeight(last.target.baseKg, today.baseKg) &&
  Math.abs(percentHarder(openingKgOf(last), topWeightOf(today, setup), setup)) < ROUNDING_PERCENT;

/** `aimReps` lifts the ceiling above the target, while the athlete builds reps at one load. */
const ceilingOf = (target: SetTarget, today: Prescription, aimReps: number) =>
  target.reps + Math.max(0, aimReps - topRepsOf(today));

/** What each set had in it last time, less the reps to leave today. A new last set has one fewer. */
function goalsAtEffort(
  last: JudgedDay,
  today: Prescription,
  setup: LiftSetup,
  aimReps: number,
): Goals {
  const sets = setWeights(today, setup).map((weightKg, index) => {
    const target = targetAt(today, index);
    const set = (last.sets[index] ?? lastOf(last.sets)) as SetLog;
    // Whatever a later set had in it, this one had too.
    const limits = last.sets
      .slice(last.sets.indexOf(set))
      .map((own) =>
        repsAt({ ...own, reps: own.reps + likelyRepsLeft(own, last) }, weightKg, setup),
      );
    const possible = Math.max(...limits) - repsToLeave(target) - Number(index >= last.sets.length);
    const ceiling = ceilingOf(target, today, aimReps);
    const reps = clamp(Math.round(possible), floorOf(target), ceiling);
    const more = isSameWeight(set.weightKg, weightKg) ? reps - set.reps : undefined;
    return { reps, room: ceiling - reps, more };
  });
  const reps = sets.map((set) => set.reps);
  const [{ rpe: from }, { rpe: to }] = [topTargetOf(last.target), topTargetOf(today)];
  if (from && to && from !== to) return { reps, gain: { kind: 'otherEffort', from, to } };
  return sets.every(({ more }) => more === 0) ? oneMore(sets, false) : { reps };
}

export function goalsAfter(
  last: JudgedDay,
  today: Prescription,
  setup: LiftSetup,
  aimReps = 0,
): Goals {
  if (today.scheme.every(stopsAtEffort)) return goalsAtEffort(last, today, setup, aimReps);
  const [weightKg, todayKg] = [openingKgOf(last), topWeightOf(today, setup)];
  const before = repsToBeat(last, today, setup);
  const isRepeat =
    isLoadedAlike(last.target, today) &&
    (isSameWeight(weightKg, todayKg) || isOwnRounding(last, today, setup));
  if (!isRepeat) {
    const expected = (reps: number) =>
      Math.floor(repsAt({ weightKg, reps: reps + spareRepsOf(last) }, todayKg, setup));
    return { reps: before.map(({ reps, target }) => withinTarget(expected(reps), target)) };
  }

  const isMiss = last.verdict === 'miss';
  const done = before.map(({ reps: lastReps, target }): Done => {
    const ceiling = ceilingOf(target, today, aimReps);
    const reps = clamp(lastReps, isMiss ? 0 : floorOf(target), ceiling);
    return { reps, room: ceiling - reps };
  });
  // Reaching a higher floor than last time's is gain enough.
  if (!isMiss && before.some(({ reps, target }) => reps < floorOf(target)))
    return { reps: done.map(({ reps }) => reps) };
  const isOnARoll = !isMiss && !last.sets.some(fellShort);
  const goals = (isOnARoll && withSpareReps(done, last)) || oneMore(done, isOnARoll);
  // The reps of a lightened set were converted, and one more than that is no claim to make.
  const isConverted = isMiss && last.sets.some((set) => wasLightened(set, last, setup.loading));
  const gain = isConverted ? ({ kind: 'wentLighter', missedKg: weightKg } as const) : goals.gain;
  return { reps: goals.reps.map((reps) => Math.max(1, reps)), gain };
}

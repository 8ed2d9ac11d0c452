import { isMiss, openSetOf, totalReps, wasLightened } from '../../analysis/judged-day';
import {
  fellShort,
  isSetAside,
  REDUCED_DAYS,
  wasAdjusted,
  type JudgedDay,
} from '../../analysis/lift-day';
import { hadPain } from '../../analysis/pain';
import type { Stall } from '../../analysis/stall';
import { sum } from '../../arithmetic';
import { lastOf, maxBy } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { amountOf } from '../../prescription/amount';
import { isSameWork } from '../../prescription/compare';
import { easiestWeightOf } from '../../prescription/judge';
import {
  countsReps,
  floorOf,
  isAttempts,
  leastRepsOf,
  setCountOf,
  targetAt,
  topRepsOf,
  totalRepsOf,
} from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import type { SetLog } from '../../schema/session';
import type { PlannedLift } from '../planned-lift';
import type { Reason } from '../reason';
import { earnedBase } from '../rules/progression';

const TOTALS_SHOWN = 3;

const wentLighter = (day: JudgedDay, { loading }: LiftSetup) =>
  day.sets.some((set) => wasLightened(set, day, loading));

export function stallReason({ misses, last }: Stall, setup: LiftSetup): Reason {
  const shown = misses.slice(-TOTALS_SHOWN);
  // In a range, a total would be out of its bottom here and out of its top everywhere else.
  const areComparable =
    countsReps(last.target) &&
    leastRepsOf(last.target) === topRepsOf(last.target) &&
    shown.every((miss) => !wentLighter(miss, setup) && isSameWork(miss.target, last.target));
  return {
    kind: 'stalled',
    loadKg: last.loadKg,
    misses: misses.length,
    totals: areComparable ? shown.map((miss) => totalReps(miss, setup)) : undefined,
    of: totalRepsOf(last.target),
  };
}

function gainSinceLastTime({ days, setup }: PlannedLift, day: JudgedDay) {
  const previous = lastOf(days.filter((each) => each !== day && !isSetAside(each)));
  const isComparable =
    previous &&
    previous.sets.length === day.sets.length &&
    isSameWeight(previous.loadKg, day.loadKg) &&
    isSameWork(previous.target, day.target) &&
    !wentLighter(previous, setup);
  return isComparable ? totalReps(day, setup) - totalReps(previous, setup) : undefined;
}

/** No set was missed, but mixing in lighter ones than planned earned nothing. */
function droppedUnderPlan(day: JudgedDay, setup: LiftSetup) {
  const { sets, loadKg } = day;
  const isUnder = ({ weightKg, targetWeightKg = weightKg }: SetLog) =>
    isHarderLoad(targetWeightKg, weightKg, setup.loading);
  const isMixed = sets.some(({ weightKg }) => !isSameWeight(weightKg, loadKg));
  return !isMiss(day) && isMixed && sets.some(isUnder) && earnedBase(day, setup) === undefined;
}

/** Why a session that lacked reps earned nothing. */
function shortfallOf(lift: PlannedLift, day: JudgedDay): Reason {
  const { sets, target } = day;
  const judged = sets.map(({ reps, index }, place) => ({
    set: place + 1,
    reps,
    own: targetAt(target, index),
  }));
  const { set, reps, own } = maxBy(
    judged,
    (each) => floorOf(each.own) - each.reps,
  ) as (typeof judged)[number];
  if (isMiss(day) && floorOf(own) < own.reps) return { kind: 'underRange', set, reps, target: own };
  if (!isMiss(day) && !sets.some(fellShort)) return { kind: 'goalsMet', target };
  const [total, of] = [totalReps(day, lift.setup), totalRepsOf(target)];
  // A total would hide the reps that went past the target.
  if (judged.some((each) => each.reps > each.own.reps))
    return isMiss(day)
      ? { kind: 'shortSet', set, reps, of: own.reps }
      : { kind: 'inRange', toGo: of - total, target };
  return { kind: 'someReps', total, of, gain: gainSinceLastTime(lift, day) };
}

/** Of a hold or a carry: the set that fell furthest short, if any did. */
function resultOfHolds(day: JudgedDay): Reason {
  const { sets, target } = day;
  const lackOf = (set: SetLog) => amountOf(targetAt(target, set.index)) - amountOf(set);
  const set = isMiss(day) ? maxBy(sets, lackOf) : undefined;
  if (!set) return { kind: 'allHeld', target };
  return {
    kind: 'shortHold',
    place: sets.indexOf(set) + 1,
    set,
    target: targetAt(target, set.index),
  };
}

/** What happened in the lift's latest day, as far as it bears on the next. */
export function resultOf(lift: PlannedLift, day: JudgedDay): Reason {
  const { setup } = lift;
  const { sets, target, verdict } = day;
  const [slip] = day.slips;
  if (slip) return { kind: 'slip', set: slip };
  const reduction = REDUCED_DAYS.find((kind) => wasAdjusted(day, kind));
  if (reduction) return { kind: 'reducedDay', day: reduction };
  if (day.kind === 'hurt') return { kind: 'hurt' };
  if (hadPain(day)) return { kind: 'afterPain' };
  if (verdict === 'unfinished' && earnedBase(day, setup) === undefined)
    return { kind: 'unfinished', sets: sets.length, of: setCountOf(target) };
  if (isAttempts(target) && !isMiss(day)) return { kind: 'topSet', set: day.top };
  const open = openSetOf(day);
  if (open && open.set.reps < open.target.reps)
    return { kind: 'openSetShort', reps: open.set.reps, of: open.target.reps };
  if (isMiss(day) && wentLighter(day, setup)) return { kind: 'wentLighter', missedKg: day.loadKg };
  if (droppedUnderPlan(day, setup))
    return { kind: 'mixedWeights', lightestKg: easiestWeightOf(sets, setup.loading) };
  if (!countsReps(target)) return resultOfHolds(day);
  if (verdict === 'miss' || verdict === 'inRange') return shortfallOf(lift, day);
  if (open) return { kind: 'openSet', set: open.set };
  const total = sum(sets.map(({ reps }) => reps));
  return { kind: 'allReps', total, repsLeft: lastOf(sets)?.repsLeft };
}

import { fellShort } from '../../analysis/forecast/forecast-days';
import {
  isMiss,
  isSetAside,
  totalReps,
  wasAdjusted,
  wasLightened,
  type Outing,
} from '../../analysis/outing';
import type { Stall } from '../../analysis/stall';
import { sum } from '../../arithmetic';
import { lastOf, maxBy } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import { REDUCED_DAYS } from '../../logbook/reduced';
import { isSameWork } from '../../prescription/compare';
import { easiestWeightOf } from '../../prescription/judge';
import {
  floorOf,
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

const wentLighter = (outing: Outing, { loading }: LiftSetup) =>
  outing.sets.some((set) => wasLightened(set, outing, loading));

export function stallReason({ misses, last }: Stall, setup: LiftSetup): Reason {
  const shown = misses.slice(-TOTALS_SHOWN);
  // In a range, a total would be out of its bottom here and out of its top everywhere else.
  const areComparable =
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

function gainSinceLastTime({ outings, setup }: PlannedLift, outing: Outing) {
  const previous = lastOf(outings.filter((each) => each !== outing && !isSetAside(each)));
  const isComparable =
    previous &&
    previous.sets.length === outing.sets.length &&
    isSameWeight(previous.loadKg, outing.loadKg) &&
    isSameWork(previous.target, outing.target) &&
    !wentLighter(previous, setup);
  return isComparable ? totalReps(outing, setup) - totalReps(previous, setup) : undefined;
}

/** No set was missed, but mixing in lighter ones than planned earned nothing. */
function droppedUnderPlan(outing: Outing, setup: LiftSetup) {
  const { sets, loadKg } = outing;
  const isUnder = ({ weightKg, targetWeightKg = weightKg }: SetLog) =>
    isHarderLoad(targetWeightKg, weightKg, setup.loading);
  const isMixed = sets.some(({ weightKg }) => !isSameWeight(weightKg, loadKg));
  return (
    !isMiss(outing) && isMixed && sets.some(isUnder) && earnedBase(outing, setup) === undefined
  );
}

/** Why a session that lacked reps earned nothing. */
function shortfallOf(lift: PlannedLift, outing: Outing): Reason {
  const { sets, target } = outing;
  const judged = sets.map(({ reps, index }, place) => ({
    set: place + 1,
    reps,
    own: targetAt(target, index),
  }));
  const { set, reps, own } = maxBy(
    judged,
    (each) => floorOf(each.own) - each.reps,
  ) as (typeof judged)[number];
  if (isMiss(outing) && floorOf(own) < own.reps)
    return { kind: 'underRange', set, reps, target: own };
  if (!isMiss(outing) && !sets.some(fellShort)) return { kind: 'goalsMet', target };
  const [total, of] = [totalReps(outing, lift.setup), totalRepsOf(target)];
  // A total would hide the reps that went past the target.
  if (judged.some((each) => each.reps > each.own.reps))
    return isMiss(outing)
      ? { kind: 'shortSet', set, reps, of: own.reps }
      : { kind: 'inRange', toGo: of - total, target };
  return { kind: 'someReps', total, of, gain: gainSinceLastTime(lift, outing) };
}

/** What happened in the lift's latest outing, as far as it bears on the next. */
export function resultOf(lift: PlannedLift, outing: Outing): Reason {
  const { setup } = lift;
  const { sets, target, verdict } = outing;
  const [slip] = outing.slips ?? [];
  if (slip) return { kind: 'slip', set: slip };
  const day = REDUCED_DAYS.find((kind) => wasAdjusted(outing, kind));
  if (day) return { kind: 'reducedDay', day };
  if (verdict === 'unfinished' && earnedBase(outing, setup) === undefined)
    return { kind: 'unfinished', sets: sets.length, of: setCountOf(target) };
  if (isMiss(outing) && wentLighter(outing, setup))
    return { kind: 'wentLighter', missedKg: outing.loadKg };
  if (droppedUnderPlan(outing, setup))
    return { kind: 'mixedWeights', lightestKg: easiestWeightOf(sets, setup.loading) };
  if (verdict === 'miss' || verdict === 'inRange') return shortfallOf(lift, outing);
  const total = sum(sets.map(({ reps }) => reps));
  return { kind: 'allReps', total, repsLeft: lastOf(sets)?.repsLeft };
}

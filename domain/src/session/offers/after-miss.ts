import { MORE_REST_SEC } from '../../coach/remedies/more-rest';
import { isHarderLoad, type Lifted } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import type { Performance } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import { easierOf, percentHarder, repsAt, weightForReps } from '../../prescription/difficulty';
import { judgeSet } from '../../prescription/judge';
import type { LiftSetup } from '../../prescription/setup';
import { MAX_REST_SEC } from '../../schema/fields';
import type { SetLog } from '../../schema/session';
import { targetOfRow } from '../sets/rows';
import { lighter, repsShortOf, revisedTo, type Between, type SetOffer } from './set-offer';

const PERCENT_A_REP = 3;
const MOST_PERCENT_OFF = 15;
/** A coarse rack may take off this many times what the missing reps call for. */
const MOST_OVERSHOOT = 1.5;

/** A failed attempt says that the limit is about its weight. */
const LEAST_IN_HAND = 0.01;

/** The offer to rest longer, unless the next set is easier anyway or the athlete has turned it down. */
function moreRest(earlier: readonly SetLog[], set: SetLog, next: SetLog, { loading }: LiftSetup) {
  const seconds = Math.min(MORE_REST_SEC, MAX_REST_SEC - set.restSec);
  const wasDeclined = earlier.some(
    (own) =>
      repsShortOf(own) > 0 &&
      own.restSec <= set.restSec &&
      isSameWeight(own.weightKg, set.weightKg),
  );
  const isUseful = seconds > 0 && !isHarderLoad(set.weightKg, next.weightKg, loading);
  return isUseful && !wasDeclined ? { kind: 'moreRest' as const, set, seconds } : undefined;
}

/** An easier next set with the reps to expect of it, or nothing if the rack has only a far easier one. */
function easedAfter({ set, next, setup, inHand }: Between): Lifted | undefined {
  const needed = PERCENT_A_REP * (repsShortOf(set) + 1);
  const to = lighter(next, Math.min(MOST_PERCENT_OFF, needed), setup);
  if (isSameWeight(to.weightKg, next.weightKg)) return to;
  if (-percentHarder(next.weightKg, to.weightKg, setup) > needed * MOST_OVERSHOOT) return undefined;
  // On the way up, a few percent off the next weight would still be out of reach.
  if (inHand && isHarderLoad(next.weightKg, set.weightKg, setup.loading))
    return {
      ...to,
      weightKg: easierOf(to.weightKg, weightForReps(inHand, next.reps, setup), setup.loading),
    };
  const expected = Math.min(Math.floor(repsAt(set, to.weightKg, setup)), next.targetReps ?? 0);
  return { ...to, reps: Math.max(next.reps, expected) };
}

/** The next set is so much easier that it can be made with a rep to spare. */
function isNextInReach({ set, next, setup, inHand = set }: Between) {
  const limit = { ...inHand, reps: Math.max(LEAST_IN_HAND, inHand.reps) };
  return repsAt(limit, next.weightKg, setup) >= next.reps + 1;
}

/** Its partner comes between its sets, so the rest that is running is not its own. */
const isInSuperset = ({ session: { entries }, entry }: Performance) =>
  entry.linkedToNext || entries[entries.indexOf(entry) - 1]?.linkedToNext;

/** Short of the goal but inside the rep range is no miss, and calls for no more than rest. */
export function afterShortSet(between: Between): SetOffer | undefined {
  const { performance, set, next, setup } = between;
  if (isNextInReach(between)) return undefined;
  const isMiss = (own: SetLog) => {
    const target = targetOfRow(performance, own);
    return !target || judgeSet(own, target) === 'miss';
  };
  const isBadMiss = (own: SetLog) => isMiss(own) && repsShortOf(own) >= 2;
  const earlier = liftedSets(performance).filter((own) => own !== set);
  if (set.reps === 0 || (isMiss(set) && earlier.some(isBadMiss))) return { kind: 'end', set };
  const to = isBadMiss(set) && easedAfter(between);
  if (to) return revisedTo('lighter', between, to);
  return isInSuperset(performance) ? undefined : moreRest(earlier, set, next, setup);
}

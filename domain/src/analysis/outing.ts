import { sum } from '../arithmetic';
import type { LocalDate } from '../calendar';
import { lastOf, memoize } from '../collections';
import { isHarderLoad } from '../loads/lift-load';
import { isSameWeight } from '../loads/units';
import type { Performance } from '../logbook/logbook';
import { REDUCED_DAYS, wasReduced } from '../logbook/reduced';
import { repsAt, strengthOf } from '../prescription/difficulty';
import { judge, judgeSet, type Judgement } from '../prescription/judge';
import { leastRepsOf, targetAt, topRepsOf } from '../prescription/scheme';
import type { LiftSetup } from '../prescription/setup';
import type { Loading } from '../schema/exercise';
import type { Prescription, SetTarget } from '../schema/prescription';
import type { Adjustment, SetLog } from '../schema/session';

/** One performance of a planned exercise, judged against that day's own targets. */
export interface Outing extends Judgement {
  performance: Performance;
  date: LocalDate;
  /** Sets that look mistyped. Only a lift's own outings know theirs, from the sessions around. */
  slips?: readonly SetLog[];
}

const NOT_TYPICAL: readonly Adjustment[] = [...REDUCED_DAYS, 'return', 'calibration', 'variation'];
const OPEN_ENDED = { said: 4, meant: 6 };

function outingIn(performance: Performance, loading: Loading): Outing | undefined {
  const judgement = judge(performance, loading);
  return judgement && { performance, date: performance.session.date, ...judgement };
}

const judgeLoaded = memoize((performance: Performance) => outingIn(performance, 'external'));
const judgeAssisted = memoize((performance: Performance) => outingIn(performance, 'assisted'));

/** Nothing for a performance without targets, as an imported one is, or without a planned set. */
export const outingOf = (performance: Performance, loading: Loading) =>
  loading === 'assisted' ? judgeAssisted(performance) : judgeLoaded(performance);

export const wasAdjusted = ({ performance }: Outing, ...kinds: readonly Adjustment[]) =>
  performance.entry.adjustments?.some((adjustment) => kinds.includes(adjustment)) ?? false;

export const isReduced = ({ performance }: Outing) => wasReduced(performance);

/** The weight that the verdict is about rests on slips alone. */
export const isMistyped = ({ slips, sets, loadKg }: Outing) =>
  slips !== undefined &&
  sets.every((set) => slips.includes(set) || !isSameWeight(set.weightKg, loadKg));

/** It moves nothing forward and counts against nothing. */
export const isSetAside = (outing: Outing) => isReduced(outing) || isMistyped(outing);

/** A full day of the lift itself, which is all that its status is read from. */
export const isTypical = (outing: Outing) =>
  !wasAdjusted(outing, ...NOT_TYPICAL) && !isMistyped(outing);

export const isMiss = ({ verdict }: Outing) => verdict === 'miss';

/** Every set was done and none missed. */
export const wasMade = ({ verdict }: Outing) => verdict === 'success' || verdict === 'inRange';

export const openingKgOf = ({ topSets, loadKg }: Outing) => topSets[0]?.weightKg ?? loadKg;

/** The day's targets at the weight that was really lifted. */
export const asLifted = ({ target, baseKg }: Outing): Prescription => ({ ...target, baseKg });

/** The plan entry at the weight that was really lifted. */
export const planAsLifted = ({ plan, baseKg }: Outing): Prescription => ({ ...plan, baseKg });

/** The load and the reps of `plan` were completed. */
export const completes = (outing: Outing, plan: Prescription, loading: Loading) =>
  wasMade(outing) &&
  !isHarderLoad(plan.baseKg, outing.baseKg, loading) &&
  outing.sets.every((set) => judgeSet(set, targetAt(plan, set.index)) !== 'miss');

/** A set that was planned at the top weight, and lightened on the day. */
export const wasLightened = (set: SetLog, { loadKg, topSets }: Outing, loading: Loading) =>
  topSets.includes(set) && isHarderLoad(loadKg, set.weightKg, loading);

function repsOfSet(set: SetLog, outing: Outing, setup: LiftSetup) {
  const isLightened = wasLightened(set, outing, setup.loading);
  return isLightened ? Math.round(repsAt(set, outing.loadKg, setup)) : set.reps;
}

/** Each set's reps. A lightened set counts for what it would have been at the full load. */
export const repsAtLoad = (outing: Outing, setup: LiftSetup) =>
  outing.sets.map((set) => repsOfSet(set, outing, setup));

/** Reps past the `most` of one set's target do not make up for another's. */
export const totalReps = (
  outing: Outing,
  setup: LiftSetup,
  most = (target: SetTarget) => target.reps,
) =>
  sum(
    outing.sets.map((set) =>
      Math.min(repsOfSet(set, outing, setup), most(targetAt(outing.target, set.index))),
    ),
  );

/** The answer "4 or more" is taken as six, since lifters underestimate what they have left. */
export function repsLeftIn({ sets }: Outing) {
  const said = lastOf(sets)?.repsLeft;
  return said === OPEN_ENDED.said ? OPEN_ENDED.meant : said;
}

/** The set's limit was out of sight, so the reps left are only a floor. */
export const wasEasy = (outing: Outing) => repsLeftIn(outing) === OPEN_ENDED.meant;

/** How far the top set ended under the least that was asked. */
export const openingShortfall = ({ topSets, target }: Outing) =>
  leastRepsOf(target) - (topSets[0]?.reps ?? 0);

/** The top set's reps, had it gone like the set that did worst against its own target. */
export const weakestReps = ({ sets, target }: Outing) =>
  topRepsOf(target) + Math.min(...sets.map((set) => set.reps - targetAt(target, set.index).reps));

/** The reps that every set had in it, done or left. */
export const repsInHand = (outing: Outing) => weakestReps(outing) + (repsLeftIn(outing) ?? 0);

export const bestStrengthOf = ({ sets, slips }: Outing, setup: LiftSetup) =>
  Math.max(...sets.map((set) => (slips?.includes(set) ? 0 : strengthOf(set, setup))));

/** The unbroken run at the end of `outings` that passes `test`. */
export function trailing(outings: readonly Outing[], test: (outing: Outing) => boolean) {
  let start = outings.length;
  while (start > 0 && test(outings[start - 1] as Outing)) start--;
  return outings.slice(start);
}

import { sum } from '../arithmetic';
import type { LocalDate } from '../calendar';
import { lastOf, memoize } from '../collections';
import { isHarderLoad } from '../loads/lift-load';
import { isSameWeight } from '../loads/units';
import type { Performance } from '../logbook/logbook';
import { REDUCED_DAYS, wasReduced } from '../logbook/reduced';
import { easierOf, repsAt, strengthOf } from '../prescription/difficulty';
import { floorOf } from '../prescription/prescription';
import type { LiftSetup } from '../prescription/setup';
import type { Loading } from '../schema/exercise';
import type { Prescription } from '../schema/plan';
import type { Adjustment, SetLog } from '../schema/session';

/** `inRange` is every set done within a rep range, but not all at its top. */
export type Verdict = 'success' | 'inRange' | 'miss' | 'unfinished';

/** One performance of a planned exercise, judged against that day's own targets. */
export interface Outing {
  performance: Performance;
  date: LocalDate;
  /** The plan entry as it stood. */
  plan: Prescription;
  target: Prescription;
  /** The planned sets that were lifted. Warm-ups and added sets never decide. */
  sets: readonly SetLog[];
  /** The weight that the verdict is about. */
  loadKg: number;
  verdict: Verdict;
  /** Sets that look mistyped. Only a lift's own outings know theirs, from the sessions around. */
  slips?: readonly SetLog[];
}

const NOT_TYPICAL: readonly Adjustment[] = [...REDUCED_DAYS, 'return', 'calibration', 'variation'];
const OPEN_ENDED = { said: 4, meant: 6 };

function verdictOn(sets: readonly SetLog[], target: Prescription): Verdict {
  const floor = floorOf(target);
  if (sets.some(({ reps }) => reps < floor)) return 'miss';
  if (sets.length < target.sets) return 'unfinished';
  return sets.every(({ reps }) => reps >= target.reps) ? 'success' : 'inRange';
}

export const easiestWeightOf = (sets: readonly SetLog[], loading: Loading) =>
  sets.map(({ weightKg }) => weightKg).reduce((a, b) => easierOf(a, b, loading));

function judge(performance: Performance, loading: Loading): Outing | undefined {
  const { plan, target = plan } = performance.entry;
  if (!plan || !target) return undefined;
  const sets = performance.sets.filter((set) => set.validated && set.kind === 'work');
  const [first] = sets;
  if (!first) return undefined;
  const verdict = verdictOn(sets, target);
  // Going lighter after a miss does not change which weight was missed.
  const isFirstSetsWeight = verdict === 'miss' || target.backoffPercent !== undefined;
  const loadKg = isFirstSetsWeight ? first.weightKg : easiestWeightOf(sets, loading);
  return { performance, date: performance.session.date, plan, target, sets, loadKg, verdict };
}

const judgeLoaded = memoize((performance: Performance) => judge(performance, 'external'));
const judgeAssisted = memoize((performance: Performance) => judge(performance, 'assisted'));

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

export const openingKgOf = ({ sets, loadKg }: Outing) => sets[0]?.weightKg ?? loadKg;

/** The day's targets at the weight that was really lifted. */
export const asLifted = ({ target, loadKg }: Outing): Prescription => ({
  ...target,
  weightKg: loadKg,
});

/** The plan entry at the weight that was really lifted. */
export const planAsLifted = ({ plan, loadKg }: Outing): Prescription => ({
  ...plan,
  weightKg: loadKg,
});

/** The load and the reps of `plan` were completed. */
export const completes = (outing: Outing, plan: Prescription, loading: Loading) =>
  wasMade(outing) &&
  !isHarderLoad(plan.weightKg, outing.loadKg, loading) &&
  outing.sets.every(({ reps }) => reps >= floorOf(plan));

/** A set that was lightened on the day, where the plan has no back-off sets. */
export const wasLightened = (set: SetLog, { loadKg, target }: Outing, loading: Loading) =>
  target.backoffPercent === undefined && isHarderLoad(loadKg, set.weightKg, loading);

/** Each set's reps. A lightened set counts for what it would have been at the full load. */
export const repsAtLoad = (outing: Outing, setup: LiftSetup) =>
  outing.sets.map((set) =>
    wasLightened(set, outing, setup.loading)
      ? Math.round(repsAt(set, outing.loadKg, setup))
      : set.reps,
  );

/** Reps past `most` in one set do not make up for another's. */
export const totalReps = (outing: Outing, setup: LiftSetup, most = outing.target.reps) =>
  sum(repsAtLoad(outing, setup).map((reps) => Math.min(reps, most)));

/** The reps that counted towards missing no set. */
export const repsTowardFloor = (outing: Outing, setup: LiftSetup) =>
  totalReps(outing, setup, floorOf(outing.target));

/** The answer "4 or more" is taken as six, since lifters underestimate what they have left. */
export function repsLeftIn({ sets }: Outing) {
  const said = lastOf(sets)?.repsLeft;
  return said === OPEN_ENDED.said ? OPEN_ENDED.meant : said;
}

/** The set's limit was out of sight, so the reps left are only a floor. */
export const wasEasy = (outing: Outing) => repsLeftIn(outing) === OPEN_ENDED.meant;

/** How far the first set ended under the least that was asked. */
export const openingShortfall = ({ sets, target }: Outing) =>
  floorOf(target) - (sets[0]?.reps ?? 0);

export const weakestReps = ({ sets }: Outing) => Math.min(...sets.map(({ reps }) => reps));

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

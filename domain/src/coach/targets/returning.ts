import { asLifted, isMiss, wasEasy, wasMade } from '../../analysis/judged-day';
import {
  gaveOut,
  isSetAside,
  wasAdjusted,
  type JudgedDay,
  type LiftDay,
} from '../../analysis/lift-day';
import { daysIn, lastDays } from '../../analysis/lift-log';
import { worksMuscleOf } from '../../analysis/volume';
import { addDays, daysBetween, type LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { lastOf, trailing } from '../../collections';
import { isHarderLoad, loadOf } from '../../loads/lift-load';
import type { Performance } from '../../logbook/logbook';
import { LONGEST_HARMLESS_GAP, sessionsIn } from '../../logbook/sessions';
import { liftedIn } from '../../logbook/sets';
import { eased, gentlestOf, stepToward } from '../../prescription/adjust';
import { isLoadedAlike, isSameWork } from '../../prescription/compare';
import {
  isStraight,
  leastRepsOf,
  setCountOf,
  withRest,
  withSetCount,
} from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { topWeightOf, withTopWeight } from '../../prescription/weights';
import type { Prescription } from '../../schema/prescription';
import { lastAccepted, type PlannedLift } from '../planned-lift';

export interface Comeback {
  next: Prescription;
  to: Prescription;
  /** Only before the first session back. */
  layoff?: Layoff;
  /** So long away that the old load says little. */
  recalibrates: boolean;
  /** Misses in a row on the way back. */
  misses: number;
}

const CATCH_UP_PERCENT = 5;
const EASY_CATCH_UP_PERCENT = 10;
const MOST_SESSIONS = 12;
const OTHERS_READ = 6;
/** A lift that was left this long while its muscle was trained starts a little lighter, once. */
const LONG_LEFT = { afterDays: 56, percentOff: 5, sets: (sets: number) => sets };
/** Any longer break is read alike, so no search goes further back. */
const DAYS_SEARCHED = 120;

const oneFewer = (sets: number) => Math.max(1, sets - 1);
const two = (sets: number) => Math.min(2, sets);

const RECALIBRATION = { percentOff: 40, sets: two };
const RETURNS = [
  { upToDays: 28, percentOff: 5, sets: oneFewer },
  { upToDays: 56, percentOff: 15, sets: oneFewer },
  { upToDays: 112, percentOff: 25, sets: two },
];

/** The weights of the sets that had at least half the plan's reps. */
const weightsHandled = ({ work }: LiftDay, plan: Prescription) =>
  work.filter(({ reps }) => 2 * reps >= leastRepsOf(plan)).map(({ weightKg }) => weightKg);

/** A gap that this planned exercise has yet to come back from. */
export interface Layoff {
  days: number;
  /** Only the lift was left, and its muscle was trained. */
  isLiftAlone: boolean;
}

/** The days without any work for the lift's muscle, up to today or to within the last two weeks. */
function muscleGapOf({ logbook, date, setup }: PlannedLift, since: LocalDate) {
  const works = worksMuscleOf(setup.exercise);
  const trains = ({ entry }: Performance) => works(exerciseOf(logbook, entry.exerciseId));
  const first = addDays(date, -DAYS_SEARCHED);
  const dates = sessionsIn(logbook.history, { first: since > first ? since : first, last: date })
    .filter((logged) => liftedIn(logged).some(trains))
    .map(({ session }) => session.date);

  let later = date;
  for (const earlier of [...dates.reverse(), since]) {
    if (daysBetween(later, date) > LONGEST_HARMLESS_GAP) return undefined;
    if (daysBetween(earlier, later) > LONGEST_HARMLESS_GAP) return daysBetween(earlier, later);
    later = earlier;
  }
  return undefined;
}

/** It goes by the muscle: lifters who kept training come back to a lift as strong as they left it. */
export function layoffOf(lift: PlannedLift): Layoff | undefined {
  const { date, days, plan, setup } = lift;
  const isOver = (day: LiftDay) =>
    daysBetween(day.date, date) > LONGEST_HARMLESS_GAP ||
    weightsHandled(day, plan).some(
      (kg) => !isHarderLoad(topWeightOf(plan, setup), kg, setup.loading),
    );
  // Lighter work that another workout or app has logged lately may itself be part of the way back.
  const own = lastOf(days);
  const others =
    own && daysBetween(own.date, date) <= LONGEST_HARMLESS_GAP ? [] : lastDays(lift, OTHERS_READ);
  const since = lastOf(others.filter((day) => day.date > (own?.date ?? '') && isOver(day))) ?? own;
  if (!since || daysBetween(since.date, date) <= LONGEST_HARMLESS_GAP) return undefined;

  const gap = muscleGapOf(lift, since.date);
  if (gap !== undefined) return { days: gap, isLiftAlone: false };
  const left = Math.min(...[since, ...others].map((day) => daysBetween(day.date, date)));
  return left > LONG_LEFT.afterDays ? { days: left, isLiftAlone: true } : undefined;
}

/** `count` of the plan's sets, at the base and the reps that `from` has reached. */
function withSetsOf(plan: Prescription, from: Prescription, count: number): Prescription {
  const sets = withSetCount(isLoadedAlike(plan, from) && isStraight(plan) ? from : plan, count);
  return { ...sets, baseKg: from.baseKg };
}

/** What follows a completed session of a return. */
export function caughtUp(
  from: Prescription,
  plan: Prescription,
  setup: LiftSetup,
  percent = CATCH_UP_PERCENT,
): Prescription {
  const stepKg = (loadOf(plan.baseKg, setup) * percent) / 100;
  const sets = Math.min(setCountOf(plan), setCountOf(from) + 1);
  return stepToward(withSetsOf(plan, from, sets), plan, setup, stepKg);
}

/** The load of the last full day. A plan that has moved since, or was never reached, is not it. */
function loadBeforeBreak({ days, plan }: PlannedLift) {
  const own = days.filter((each) => !isSetAside(each) && !wasAdjusted(each, 'variation'));
  return lastOf(own)?.baseKg ?? plan.baseKg;
}

function firstSessionBack(lift: PlannedLift, layoff: Layoff): Comeback | undefined {
  const { date, plan, setup, planned } = lift;
  const terms = layoff.isLiftAlone
    ? LONG_LEFT
    : (RETURNS.find(({ upToDays }) => layoff.days <= upToDays) ?? RECALIBRATION);
  // An estimate was made knowing of the break.
  const percentOff = planned.estimated ? 0 : terms.percentOff;
  const start = eased({ ...plan, baseKg: loadBeforeBreak(lift) }, percentOff, setup);
  // What another workout or app has logged since the break need not be climbed to again.
  const weightKg = daysIn(lift, { first: addDays(date, -LONGEST_HARMLESS_GAP), last: date })
    .flatMap((day) => weightsHandled(day, plan))
    .reduce(
      (most, kg) => (isHarderLoad(kg, most, setup.loading) ? kg : most),
      topWeightOf(start, setup),
    );
  const next = gentlestOf(
    plan,
    withSetCount(withTopWeight(start, weightKg, setup), terms.sets(setCountOf(plan))),
    setup.loading,
  );
  if (isSameWork(next, plan)) return undefined;
  return { next, to: plan, layoff, recalibrates: terms === RECALIBRATION, misses: 0 };
}

function sessionsBack({ days }: PlannedLift) {
  let later: LocalDate | undefined;
  return trailing(days, (day) => {
    const isSameReturn = !later || daysBetween(day.date, later) <= LONGEST_HARMLESS_GAP;
    later = day.date;
    return isSameReturn && wasAdjusted(day, 'return');
  });
}

/** A plan that was set from this session's own sets has nothing left to catch up with. */
const wasCorrectedAfter = (lift: PlannedLift, { performance }: JudgedDay) =>
  lastAccepted(lift, ['calibrate'])?.offer.source.id === performance.session.id;

/** A set more after no miss. The load follows once every goal is met, twice as far if that was easy. */
function stepAfter(last: JudgedDay, plan: Prescription, setup: LiftSetup) {
  const done = last.kind === 'slip' ? last.target : asLifted(last);
  const sets = setCountOf(plan) - Math.max(0, setCountOf(last.plan) - setCountOf(done));
  const lifted = gentlestOf(
    plan,
    withRest(withSetsOf(plan, done, sets), plan.restSec),
    setup.loading,
  );
  if (!wasMade(last)) return lifted;
  const next = caughtUp(
    lifted,
    plan,
    setup,
    wasEasy(last) ? EASY_CATCH_UP_PERCENT : CATCH_UP_PERCENT,
  );
  return last.sets.some(gaveOut) ? withSetsOf(plan, lifted, setCountOf(next)) : next;
}

/** The last session ended a return, and the next is the first at the whole plan. */
export const hasJustCaughtUp = ({ days, plan }: PlannedLift) =>
  days
    .slice(-1)
    .some((last) => wasAdjusted(last, 'return') && wasMade(last) && !isSameWork(last.target, plan));

/** The way back from a break, read from the sessions since. It ends once it has reached the plan. */
export function comebackTo(lift: PlannedLift): Comeback | undefined {
  const layoff = layoffOf(lift);
  if (layoff) return firstSessionBack(lift, layoff);

  const { plan, setup } = lift;
  const back = sessionsBack(lift);
  const full = back.filter(({ kind }) => kind !== 'reduced');
  const last = lastOf(full) ?? lastOf(back);
  if (!last || back.length >= MOST_SESSIONS || wasCorrectedAfter(lift, last)) return undefined;
  const next = stepAfter(last, plan, setup);
  if (isSameWork(next, plan)) return undefined;
  return { next, to: plan, recalibrates: false, misses: trailing(full, isMiss).length };
}

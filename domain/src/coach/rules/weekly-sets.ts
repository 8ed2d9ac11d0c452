import { isMiss, likelyRepsLeft, openingKgOf, wasMade } from '../../analysis/judged-day';
import { isSetAside, wasAdjusted, type JudgedDay } from '../../analysis/lift-day';
import { isMainLift } from '../../analysis/main-lifts';
import { sum } from '../../arithmetic';
import { exerciseOf } from '../../catalog/lookup';
import { lastOf, maxBy } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { activeProgramOf, planOf } from '../../logbook/plan';
import { strengthOf } from '../../prescription/difficulty';
import { setCountOf, withSetCount } from '../../prescription/scheme';
import type { LiftSetup } from '../../prescription/setup';
import { isDeloadWeek } from '../../program/cycle';
import { MOST_SETS_OF_A_LIFT, type Proposal, type Terms } from '../offers/offers';
import { endsBlock, followsPain, liftOn, type PlannedLift } from '../planned-lift';

// A block that adds a set each week to a muscle whose lifts held, and starts again after its deload.

const MOST_SETS_OF_A_MUSCLE = 20;
/** One rep fewer is the day's scatter, and two are a loss. */
const HELD_SHARE = 0.965;

const liftsOfMuscle = ({ logbook, setup }: PlannedLift) =>
  planOf(logbook).filter(
    ({ exerciseId }) => exerciseOf(logbook, exerciseId).muscle === setup.exercise.muscle,
  );

function weeksIntoBlock({ logbook, week }: PlannedLift) {
  let first = week;
  while (first > 0 && !isDeloadWeek(activeProgramOf(logbook), first - 1)) first--;
  return week - first + 1;
}

/** Its last day began another block, and the one before had not ended the old one. */
function missedBlockEnd(lift: PlannedLift) {
  const week = lift.days[lift.days.length - 2]?.performance.session.round?.week;
  if (week === undefined) return false;
  const before = { ...lift, week };
  return weeksIntoBlock(lift) < weeksIntoBlock(before) && !endsBlock(before);
}

/**
 * The lift whose turn it is for the muscle's set, with the sets that it comes to. The one with fewest
 * goes first, and main lifts, whose sets cost most, go last. Turns follow from the block's start
 * alone, so no answer to one lift's offer changes another's.
 */
function turnOf(lift: PlannedLift) {
  const counts = liftsOfMuscle(lift).map((planned) => ({
    planned,
    sets: planned.rule?.kind === 'addSets' ? planned.rule.sets : setCountOf(planned),
  }));
  let turn: (typeof counts)[number] | undefined;
  for (let weeks = weeksIntoBlock(lift); weeks > 0; weeks--) {
    turn = maxBy(
      counts.filter(
        ({ planned, sets }) => planned.rule?.kind === 'addSets' && sets < MOST_SETS_OF_A_LIFT,
      ),
      ({ planned, sets }) => -sets - (isMainLift(lift.logbook, planned) ? MOST_SETS_OF_A_LIFT : 0),
    );
    if (!turn || sum(counts.map(({ sets }) => sets)) >= MOST_SETS_OF_A_MUSCLE) return undefined;
    turn.sets++;
  }
  return turn;
}

/** The top set's estimated 1RM, with the reps that it left. */
const limitOf = (day: JudgedDay, setup: LiftSetup) =>
  Math.max(
    ...day.topSets.map((set) =>
      strengthOf({ ...set, reps: set.reps + likelyRepsLeft(set, day) }, setup),
    ),
  );

/** Its last day had no pain, no miss and no lightened set, and was about as strong as the one before. */
function hasHeld(lift: PlannedLift) {
  const { setup, days } = lift;
  const [last, before] = days.filter((day) => !isSetAside(day)).reverse();
  if (followsPain(lift) || (last && isMiss(last))) return false;
  if (!last || !before) return true;
  return (
    !isHarderLoad(openingKgOf(last), last.loadKg, setup.loading) &&
    (last.verdict === 'success' || limitOf(last, setup) >= HELD_SHARE * limitOf(before, setup))
  );
}

function getsTheSet(lift: PlannedLift) {
  const { logbook, planned, plan, date, week } = lift;
  const turn = turnOf(lift);
  return (
    turn?.planned.id === planned.id &&
    setCountOf(plan) < turn.sets &&
    liftsOfMuscle(lift).every((each) => hasHeld(liftOn(logbook, each, date, week)))
  );
}

/** The usual step, where one was `earned`, with the sets of the coming week. */
export function withWeeklySets(lift: PlannedLift, earned: Terms | undefined): Proposal | undefined {
  const [{ rule }, day] = [lift.planned, lastOf(lift.days)];
  if (rule?.kind !== 'addSets' || !day) return undefined;
  const withSets = (count: number): Terms => ({
    kind: 'weeklySets',
    ...earned,
    plan: withSetCount(earned?.plan ?? lift.plan, count),
  });
  if (endsBlock(lift) || missedBlockEnd(lift))
    return setCountOf(lift.plan) > rule.sets
      ? { terms: withSets(rule.sets), reason: { kind: 'blockEnds' } }
      : undefined;
  if (isSetAside(day) || wasAdjusted(day, 'return') || !wasMade(day) || !getsTheSet(lift))
    return undefined;
  const reason = { kind: 'muscleHeld', muscle: lift.setup.exercise.muscle } as const;
  return { terms: withSets(setCountOf(lift.plan) + 1), reason };
}

/** The coach's other weight comes with the week's sets too, so that neither costs the other. */
export function withSameSets(lift: PlannedLift, proposal: Proposal, ruled: Proposal | undefined) {
  const { terms } = proposal;
  if (!ruled || lift.planned.rule?.kind !== 'addSets' || terms.next) return proposal;
  const plan = withSetCount(terms.plan, setCountOf(ruled.terms.plan));
  return { ...proposal, terms: { ...terms, plan } };
}

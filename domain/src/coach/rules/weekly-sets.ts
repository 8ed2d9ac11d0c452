import { isMiss, wasMade } from '../../analysis/judged-day';
import { isSetAside, wasAdjusted } from '../../analysis/lift-day';
import { sum } from '../../arithmetic';
import { daysBetween } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { lastOf, maxBy } from '../../collections';
import { planOf } from '../../logbook/plan';
import { setCountOf, withSetCount } from '../../prescription/scheme';
import type { LiftDecision } from '../../schema/decision';
import type { Proposal, Terms } from '../offers/offers';
import { endsBlock, liftOn, type PlannedLift } from '../planned-lift';

// A block that adds a set each week to a muscle whose lifts held, and starts again after its deload.

const MOST_SETS = { ofMuscle: 20, ofLift: 5 };
/** A week of the program may take longer than seven days, but its offers are no older than this. */
const WEEK_DAYS = 21;

const hasAddedSet = (
  { week, date }: PlannedLift,
  { answer, offer, date: decidedOn }: LiftDecision,
) =>
  answer === 'accepted' &&
  offer.week === week &&
  setCountOf(offer.plan) > setCountOf(offer.before) &&
  daysBetween(decidedOn, date) <= WEEK_DAYS;

/** The muscle's set goes to the lift that has fewest, once a week. */
function getsTheSet(lift: PlannedLift) {
  const { logbook, planned, setup, date } = lift;
  const lifts = planOf(logbook)
    .filter(({ exerciseId }) => exerciseOf(logbook, exerciseId).muscle === setup.exercise.muscle)
    .map((each) => (each.id === planned.id ? lift : liftOn(logbook, each, date, lift.week)));
  const growing = lifts.filter((each) => each.planned.rule?.kind === 'addSets');
  const hasHeld = ({ days }: PlannedLift) => !days.slice(-1).some(isMiss);
  return (
    maxBy(growing, ({ plan }) => -setCountOf(plan)) === lift &&
    setCountOf(lift.plan) < MOST_SETS.ofLift &&
    sum(lifts.map(({ plan }) => setCountOf(plan))) < MOST_SETS.ofMuscle &&
    lifts.every((each) => hasHeld(each) && !each.decisions.some((own) => hasAddedSet(lift, own)))
  );
}

/** The usual step, where one was `earned`, with the sets of the coming week. */
export function withWeeklySets(lift: PlannedLift, earned: Terms | undefined): Proposal | undefined {
  const [{ rule }, day] = [lift.planned, lastOf(lift.days)];
  if (rule?.kind !== 'addSets' || !day) return undefined;
  const withSets = (count: number): Terms => ({
    kind: earned?.kind ?? 'weeklySets',
    plan: withSetCount(earned?.plan ?? lift.plan, count),
  });
  if (endsBlock(lift))
    return setCountOf(lift.plan) > rule.sets
      ? { terms: withSets(rule.sets), reason: { kind: 'blockEnds' } }
      : undefined;
  if (isSetAside(day) || wasAdjusted(day, 'return') || !wasMade(day) || !getsTheSet(lift))
    return undefined;
  const reason = { kind: 'muscleHeld', muscle: lift.setup.exercise.muscle } as const;
  return { terms: withSets(setCountOf(lift.plan) + 1), reason };
}

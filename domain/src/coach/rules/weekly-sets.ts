import { isMiss, wasMade } from '../../analysis/judged-day';
import { isSetAside, wasAdjusted } from '../../analysis/lift-day';
import { isMainLift } from '../../analysis/main-lifts';
import { sum } from '../../arithmetic';
import { exerciseOf } from '../../catalog/lookup';
import { lastOf, maxBy } from '../../collections';
import { activeProgramOf, planOf } from '../../logbook/plan';
import { setCountOf, withSetCount } from '../../prescription/scheme';
import { isDeloadWeek } from '../../program/cycle';
import { MOST_SETS_OF_A_LIFT, type Proposal, type Terms } from '../offers/offers';
import { endsBlock, followsPain, liftOn, type PlannedLift } from '../planned-lift';

// A block that adds a set each week to a muscle whose lifts held, and starts again after its deload.

const MOST_SETS_OF_A_MUSCLE = 20;

const liftsOfMuscle = ({ logbook, setup }: PlannedLift) =>
  planOf(logbook).filter(
    ({ exerciseId }) => exerciseOf(logbook, exerciseId).muscle === setup.exercise.muscle,
  );

function weeksIntoBlock({ logbook, week }: PlannedLift) {
  let first = week;
  while (first > 0 && !isDeloadWeek(activeProgramOf(logbook), first - 1)) first--;
  return week - first + 1;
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

const hasHeld = (lift: PlannedLift) => !lift.days.slice(-1).some(isMiss) && !followsPain(lift);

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
  if (endsBlock(lift))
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

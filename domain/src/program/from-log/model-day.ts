import type { LiftDay } from '../../analysis/lift-day';
import { sum } from '../../arithmetic';
import { maxBy } from '../../collections';

/** Top sets within this ratio of reps are the same kind of work. */
const LIKE_REPS = 2;
/** Whatever its reps, a later day that is this much stronger shows the lift to have moved on. */
const MOVED_ON = 1.25;
/** What was lifted before a longer gap is something to come back to, and nothing to start from. */
const LONGEST_GAP_DAYS = 21;
const CANDIDATES = 3;
const MOST_TEST_REPS = 2;
/** A later day is taken in its place if a little stronger, or weaker by less than a deload would be. */
const AS_STRONG = { least: 0.91, most: 1.04 };
/**
 * A day bears out those within about `reach` of its strength, and most of all one a step above it.
 * Round numbers, chosen on the replay of real logs.
 */
const VOTE = { fade: 0.5, light: 0.7, reach: 0.1, step: 1.01 };

const isLight = ({ kind }: LiftDay) => kind !== 'full';

const hasLikeReps = (a: LiftDay, b: LiftDay) =>
  a.top.reps <= LIKE_REPS * b.top.reps && b.top.reps <= LIKE_REPS * a.top.reps;

const nearnessOf = (day: LiftDay, voter: LiftDay) =>
  Math.exp(-((Math.log(day.strength / (VOTE.step * voter.strength)) / VOTE.reach) ** 2) / 2);

/** Singles and doubles are a test of the max, unless they are the rule for the lift or for its workout. */
function withoutTests(all: readonly LiftDay[], own: readonly LiftDay[]) {
  const isTest = ({ top }: LiftDay) => top.reps <= MOST_TEST_REPS;
  const isRule = (days: readonly LiftDay[]) => days.slice(0, CANDIDATES).filter(isTest).length > 1;
  return isRule(own) || isRule(all) || all.every(isTest) ? all : all.filter((day) => !isTest(day));
}

const firstSinceGap = (newestFirst: readonly LiftDay[]) =>
  newestFirst.find(({ day }, age) => day - (newestFirst[age + 1]?.day ?? day) > LONGEST_GAP_DAYS);

/**
 * The day whose sets a lift starts from: the latest at the strength that its days best bear out, so
 * that one easy day or one fluke sets nothing. `all` is newest first, and `own` those of them that
 * were in this workout. A workout's light day keeps to itself, and speaks for no other.
 */
export function modelDayOf(all: readonly LiftDay[], own: readonly LiftDay[]) {
  if (!own[0]?.strength) return own[0];
  const training = withoutTests(all, own);
  const [latest = training[0] ?? own[0], previous] = own.filter((day) => training.includes(day));
  const isLightDay = previous !== undefined && isLight(previous) && isLight(latest);
  const hasMovedOn = (day: LiftDay) =>
    day.day > latest.day && day.strength > MOVED_ON * latest.strength;
  const standsIn = (day: LiftDay) =>
    !isLightDay && !isLight(day) && (hasLikeReps(day, latest) || hasMovedOn(day));
  const first = firstSinceGap(all)?.day ?? 0;
  const days = training
    .filter((day) => day.strength && (own.includes(day) || standsIn(day)))
    .filter(({ day }, age) => age === 0 || day >= first);

  const weightOf = (day: LiftDay, age: number) =>
    VOTE.fade ** age * (isLight(day) && !isLightDay ? VOTE.light : 1);
  const supportOf = (day: LiftDay) =>
    sum(days.map((voter, age) => weightOf(voter, age) * nearnessOf(day, voter)));
  const { strength } = maxBy(days.slice(0, CANDIDATES), supportOf) ?? latest;
  const isAsStrong = (share: number) => share >= AS_STRONG.least && share <= AS_STRONG.most;
  return days.find((day) => isAsStrong(day.strength / strength)) ?? latest;
}

import { mean } from '../../arithmetic';
import { lastOf } from '../../collections';
import { epleyFactor } from '../../loads/one-rep-max';
import { isSameWeight } from '../../loads/units';
import { repsToLeave, stopsAtEffort, targetAt, topTargetOf } from '../../prescription/scheme';
import { MOST_REPS_LEFT, type SetLog } from '../../schema/session';
import { likelyRepsLeft } from '../judged-day';
import { hasTargets, type LiftDay } from '../lift-day';

/** About a rep more than on the first day. */
const CLIMB = { share: 1.03, latestDays: 3 };

/** The plan said how hard its top set was to be. */
export const askedEffort = (day: LiftDay) =>
  hasTargets(day) && topTargetOf(day.target).rpe !== undefined;

/** As rated, or else as asked. A set that was to stop at an effort is taken to have, even under its range. */
function knownRepsLeft(set: SetLog, day: LiftDay) {
  if (set.repsLeft !== undefined || !hasTargets(day) || !day.sets.includes(set))
    return set.repsLeft;
  const target = targetAt(day.target, set.index);
  if (target.rpe === undefined) return undefined;
  return stopsAtEffort(target) ? repsToLeave(target) : likelyRepsLeft(set, day);
}

/** What the best set had left, by the efforts that were rated or asked at its weight. */
export function repsLeftOn(day: LiftDay) {
  const { work, best } = day;
  const limits = work.flatMap((set) => {
    const left = isSameWeight(set.weightKg, best.weightKg) ? knownRepsLeft(set, day) : undefined;
    return left === undefined ? [] : { reps: set.reps + left, isRated: set.repsLeft !== undefined };
  });
  const rated = limits.filter(({ isRated }) => isRated);
  const known = (rated.length ? rated : limits).map(({ reps }) => reps - best.reps);
  return known.length ? Math.max(0, ...known) : undefined;
}

/** The day's strength, had its best set gone on for `repsLeft` more. */
export const strengthWith = ({ strength, best }: LiftDay, repsLeft: number) =>
  (strength * epleyFactor(best.reps + repsLeft)) / epleyFactor(best.reps);

/** It ran out of range or of weight before the effort that was asked, so its limit is out of sight. */
export function stoppedEarly(day: LiftDay) {
  if (!hasTargets(day) || !askedEffort(day)) return false;
  const { best, work } = day;
  const target = targetAt(day.target, best.index);
  const isRated = work.some(({ repsLeft }) => repsLeft !== undefined);
  return isRated
    ? best.repsLeft === MOST_REPS_LEFT
    : stopsAtEffort(target) && best.reps >= target.reps;
}

/** Effort climbs while weight is added faster than strength, which is no loss of either. */
const isClimbing = ([first, ...later]: readonly LiftDay[]) =>
  first !== undefined &&
  later
    .slice(-CLIMB.latestDays)
    .some((day) => !askedEffort(day) && day.strength > CLIMB.share * first.strength);

/** The days as if each had gone to its limit. One without an effort is taken to have had the usual. */
export function atFullEffort(days: readonly LiftDay[]): readonly LiftDay[] {
  const left = days.map(repsLeftOn);
  const usual = mean(left.filter((reps) => reps !== undefined));
  if (usual === undefined || isClimbing(days)) return days;
  const telling: LiftDay[] = [];
  days.forEach((day, place) => {
    const strength = strengthWith(day, left[place] ?? usual);
    if (!stoppedEarly(day) || strength >= (lastOf(telling)?.strength ?? 0))
      telling.push({ ...day, strength });
  });
  return telling;
}

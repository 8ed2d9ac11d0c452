import { isMiss, totalReps, weakestReps } from '../../analysis/judged-day';
import type { JudgedDay } from '../../analysis/lift-day';
import { lastOf } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { isSameWork } from '../../prescription/compare';
import { leastRepsOf, topRepsOf, totalRepsOf } from '../../prescription/scheme';
import { countOf } from '../../wording/numbers';
import { figure, say } from '../prose/fact';
import { fullOutings, placeOf } from '../study/showing';
import type { LiftStudy } from '../study/study';

const FEWEST_MISSES_OF_A_STRUGGLE = 2;

const hasRange = ({ target }: JudgedDay) => leastRepsOf(target) < topRepsOf(target);

/** `13 of 15 reps`. Within a rep range, only a set under its bottom is a miss. */
export function missedReps(outing: JudgedDay, { setup }: LiftStudy) {
  const { target } = outing;
  const text = hasRange(outing)
    ? `a set ${countOf(leastRepsOf(target) - weakestReps(outing), 'rep')} under its range`
    : `${totalReps(outing, setup)} of ${countOf(totalRepsOf(target), 'rep')}`;
  return figure('reps', text);
}

/** What the same work gave the time before, if it was the same work. */
export function missBefore(outing: JudgedDay, { earlier, showings, setup }: LiftStudy) {
  const previous = lastOf(
    fullOutings([...earlier, ...showings]).filter(
      (each) => each.date < outing.date && placeOf(each) === placeOf(outing),
    ),
  );
  const isComparable =
    previous &&
    !hasRange(outing) &&
    isSameWeight(previous.loadKg, outing.loadKg) &&
    isSameWork(previous.target, outing.target);
  if (!isComparable) return undefined;
  const reps = totalReps(previous, setup);
  return reps === totalReps(outing, setup)
    ? say`as it did the time before`
    : say`against ${figure('before', `${reps} the time before`)}`;
}

/** It fell short in at least two and at least half of the period's full sessions, the last among them. */
export function struggleOf({ showings }: LiftStudy) {
  const outings = fullOutings(showings);
  const misses = outings.filter(isMiss).length;
  const endsShort = outings.slice(-1).some(isMiss);
  return endsShort && misses >= FEWEST_MISSES_OF_A_STRUGGLE && 2 * misses >= outings.length
    ? { misses, sessions: outings.length }
    : undefined;
}

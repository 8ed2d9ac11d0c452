import { isSetAside, setsAtTop, type LiftDay } from '../../analysis/lift-day';
import { daysIn } from '../../analysis/lift-log';
import { isWithin } from '../../calendar';
import { lastOf } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { MOST_RPE } from '../../schema/prescription';
import { MOST_REPS_LEFT } from '../../schema/session';
import { longViewOf, type Period } from '../periods';
import type { LiftStudy } from '../study';
import { formatShortDate } from '../../wording/dates';
import { wordSets } from '../wording';

/** Lifters misjudge their reps left by about one, and a week's difference is the day's. */
const CHANGE = { leastRepsLeft: 1.5, leastDays: 14 };

/** The last set of the day's top weight that has an effort. */
function ratedOn(lifted: LiftDay) {
  const { date, day } = lifted;
  const set = lastOf(setsAtTop(lifted).filter(({ repsLeft }) => repsLeft !== undefined));
  return set?.repsLeft === undefined ? [] : { set, date, day, repsLeft: set.repsLeft };
}

/** The period's last rated set, after those of the same weight and reps in the weeks before. */
function sameLoad({ log }: LiftStudy, period: Period) {
  const rated = daysIn(log, longViewOf(period))
    .filter((day) => !isSetAside(day))
    .flatMap(ratedOn);
  const last = lastOf(rated);
  if (!last || !isWithin(last.date, period)) return [];
  return rated.filter(
    ({ set }) => set.reps === last.set.reps && isSameWeight(set.weightKg, last.set.weightKg),
  );
}

const wordRpe = (repsLeft: number) =>
  `${MOST_RPE - repsLeft}${repsLeft === MOST_REPS_LEFT ? ' or less' : ''}`;

/** `100 kg × 5 was RPE 9 on 1 Dec and 7.5 on 5 Jan`. */
export function effortAtSameLoad(lift: LiftStudy, period: Period) {
  const sets = sameLoad(lift, period);
  const [first, last] = [sets[0], lastOf(sets)];
  if (!first || !last || last.day - first.day < CHANGE.leastDays) return undefined;
  const on = ({ repsLeft, date }: typeof last) =>
    `${wordRpe(repsLeft)} on ${formatShortDate(date, period.last)}`;
  return {
    line: `${wordSets([last.set], lift.context)} was RPE ${on(first)} and ${on(last)}`,
    eased: last.repsLeft - first.repsLeft,
  };
}

export function effortChange(lift: LiftStudy, period: Period, direction: 'easier' | 'harder') {
  const effort = effortAtSameLoad(lift, period);
  return (
    effort &&
    (direction === 'easier' ? effort.eased : -effort.eased) >= CHANGE.leastRepsLeft && [effort.line]
  );
}

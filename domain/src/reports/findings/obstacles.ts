import { sum } from '../../arithmetic';
import { addDays } from '../../calendar';
import { isMiss, type Outing } from '../../coach/outing';
import { plateauOf } from '../../coach/plateau';
import { floorOf, isSameWork } from '../../coach/prescription';
import { statusOf } from '../../coach/status';
import { lastOf, memoize } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { profileOf } from '../../logbook/settings';
import { countOf } from '../../wording/numbers';
import { figure, say } from '../fact';
import { dateOf, loadOf } from '../figures';
import type { LiftStudy, Study } from '../study';
import type { Reader } from './news';
import { recordIn } from './records';

const plannedIdOf = ({ performance }: Outing) => performance.entry.plannedId;

/** Sets that were lightened after a miss were not at the load, and do not count. */
function repsMade({ sets, target, loadKg }: Outing) {
  const atLoad = sets.filter(
    ({ weightKg }) => target.backoffPercent !== undefined || isSameWeight(weightKg, loadKg),
  );
  return sum(atLoad.map(({ reps }) => Math.min(reps, target.reps)));
}

const hasRange = ({ target }: Outing) => floorOf(target) < target.reps;

/** `13 of 15 reps`. Within a rep range, only a set under its bottom is a miss. */
export function missedReps(outing: Outing) {
  const { sets, target } = outing;
  if (!hasRange(outing))
    return figure('reps', `${repsMade(outing)} of ${countOf(target.sets * target.reps, 'rep')}`);
  return figure(
    'reps',
    `${Math.min(...sets.map(({ reps }) => reps))} of at least ${floorOf(target)} reps in a set`,
  );
}

/** What the same work gave the time before, if it was the same work. */
export function missBefore({ earlier, showings }: LiftStudy, outing: Outing) {
  const outings = [...earlier, ...showings].flatMap((each) =>
    each.outing && !each.isEased ? [each.outing] : [],
  );
  const previous = lastOf(
    outings.filter((each) => each.date < outing.date && plannedIdOf(each) === plannedIdOf(outing)),
  );
  const isComparable =
    previous &&
    !hasRange(outing) &&
    isSameWeight(previous.loadKg, outing.loadKg) &&
    isSameWork(previous.target, outing.target);
  return isComparable
    ? say`against ${figure('before', `${repsMade(previous)} the time before`)}`
    : false;
}

const statusesOf = memoize((lift: LiftStudy) => lift.planned().map(statusOf));

/** A stall is news only in a period with a miss, so no other lift's status is worked out. */
export const stallOf = (lift: LiftStudy) =>
  lift.showings.some(({ outing }) => outing && isMiss(outing))
    ? statusesOf(lift).find((status) => status.kind === 'stalled')
    : undefined;

export const stallNews: Reader = (study, lift) => {
  const stall = stallOf(lift);
  if (!stall) return undefined;
  const misses = figure('count', `${stall.misses.length} sessions running`);
  return {
    weight: 90,
    verb: say`has stalled`,
    detail: say`at ${loadOf(stall.last.loadKg, study, lift.exercise)}`,
    context: say`falling short in ${misses}, most recently with ${missedReps(stall.last)}`,
  };
};

/** The coach's word on a planned lift stands, and its rule is asked about any other. A record is the better news. */
export function plateauIn(study: Study, lift: LiftStudy) {
  const { logbook, period } = study;
  const { history, gear } = lift;
  if (recordIn(study, lift)) return undefined;
  const statuses = statusesOf(lift);
  if (statuses.length > 0) return statuses.find((status) => status.kind === 'plateau');
  const level = profileOf(logbook)?.level ?? 'intermediate';
  return plateauOf(history, { ...gear, date: addDays(period.last, 1), level });
}

export const plateauNews: Reader = (study, lift) => {
  const plateau = plateauIn(study, lift);
  return (
    plateau && {
      weight: study.goal === 'fatLoss' ? 35 : 55,
      verb: say`has been on a plateau`,
      detail: say`since ${dateOf(plateau.since, study)}`,
      context: say`with no new best in ${figure('count', countOf(plateau.sessions, 'session'))}`,
    }
  );
};

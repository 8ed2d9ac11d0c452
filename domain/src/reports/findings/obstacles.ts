import { sum } from '../../arithmetic';
import { addDays, isWithin } from '../../calendar';
import { isMiss, type Outing } from '../../coach/outing';
import { isLiftDecision } from '../../coach/planned-lift';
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

const SESSIONS_TO_JUDGE_A_PLAN = 4;
const STALL_CURES: readonly string[] = ['rebuild', 'moreSets'];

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
  if (!isComparable) return false;
  const reps = repsMade(previous);
  return reps === repsMade(outing)
    ? say`as it did the time before`
    : say`against ${figure('before', `${reps} the time before`)}`;
}

const statusesOf = memoize((lift: LiftStudy) => lift.planned().map(statusOf));

/** A stall is news only in a period with a miss, so no other lift's status is worked out. */
export const stallOf = (lift: LiftStudy) =>
  lift.showings.some(({ outing }) => outing && isMiss(outing))
    ? statusesOf(lift).find((status) => status.kind === 'stalled')
    : undefined;

/** A stall that the athlete has already answered within the period. */
function cureIn({ logbook, period }: Study, { showings }: LiftStudy) {
  const plannedIds = new Set(
    showings.flatMap(({ outing }) => (outing && plannedIdOf(outing)) ?? []),
  );
  return [...plannedIds]
    .flatMap((plannedId) => logbook.decisions.get(plannedId) ?? [])
    .filter(isLiftDecision)
    .find(
      ({ answer, offer, date }) =>
        answer === 'accepted' && STALL_CURES.includes(offer.kind) && isWithin(date, period),
    )?.offer;
}

const curedStall: Reader = (study, lift) => {
  const cure = cureIn(study, lift);
  const detail = cure && say`at ${loadOf(cure.before.weightKg, study, lift.exercise)}`;
  const context =
    cure?.kind === 'rebuild' ? say`and has been reset` : say`and has gone to shorter sets`;
  return detail && { weight: 88, verb: say`stalled`, detail, context };
};

export const stallNews: Reader = (study, lift) => {
  const stall = stallOf(lift);
  if (!stall) return curedStall(study, lift);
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
  const outings = [...lift.earlier, ...lift.showings].filter(({ outing }) => outing).length;
  const isNewPlan = outings > 0 && outings < SESSIONS_TO_JUDGE_A_PLAN;
  if (isNewPlan || recordIn(study, lift)) return undefined;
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

/** It stalled in the period, or fell short in at least two and at least half of its full sessions. */
export function hasStruggled(study: Study, lift: LiftStudy) {
  const outings = lift.showings.flatMap(({ outing, isEased }) =>
    outing && !isEased ? [outing] : [],
  );
  const misses = outings.filter(isMiss).length;
  return (
    (misses >= 2 && 2 * misses >= outings.length) ||
    (stallOf(lift) ?? cureIn(study, lift)) !== undefined
  );
}

import { addDays } from '../../calendar';
import { totalReps, type Outing } from '../../coach/outing';
import { plateauOf } from '../../coach/plateau';
import { isSameWork } from '../../coach/prescription';
import { lastOf } from '../../collections';
import { isSameWeight } from '../../loads/units';
import { profileOf } from '../../logbook/settings';
import { countOf } from '../../wording/numbers';
import { figure, say, type Finding } from '../fact';
import { dateOf, liftName, loadOf } from '../figures';
import type { LiftStudy, Study } from '../study';

const plannedReps = ({ target }: Outing) => target.sets * target.reps;

/** `13 of 15 reps`, and what the same work gave the time before. */
export function missedReps({ earlier, showings, gear }: LiftStudy, outing: Outing) {
  const reps = figure(
    'reps',
    `${totalReps(outing, gear)} of ${countOf(plannedReps(outing), 'rep')}`,
  );
  const previous = lastOf(
    [...earlier, ...showings].filter(
      (each) =>
        !each.isEased &&
        each.date < outing.date &&
        each.outing?.performance.entry.plannedId === outing.performance.entry.plannedId,
    ),
  )?.outing;
  const isComparable =
    previous &&
    isSameWeight(previous.loadKg, outing.loadKg) &&
    isSameWork(previous.target, outing.target);
  return say`${reps}${isComparable && say` against ${figure('before', `${totalReps(previous, gear)} the time before`)}`}`;
}

export const stallOf = ({ statuses }: LiftStudy) =>
  statuses.find((status) => status.kind === 'stalled');

export function stallFinding(study: Study, lift: LiftStudy): Finding | undefined {
  const stall = stallOf(lift);
  if (!stall) return undefined;
  const { exercise } = lift;
  const misses = figure('count', `${stall.misses.length} sessions in a row`);
  return {
    weight: 90,
    fact: say`${liftName(exercise)} has stalled at ${loadOf(stall.last.loadKg, study, exercise)}: it fell short in ${misses}, most recently with ${missedReps(lift, stall.last)}`,
  };
}

/** The coach's word on a planned lift stands. The same rule is asked about any other. */
export function plateauIn({ logbook, period }: Study, { statuses, history, gear }: LiftStudy) {
  if (statuses.length > 0) return statuses.find((status) => status.kind === 'plateau');
  const level = profileOf(logbook)?.level ?? 'intermediate';
  return plateauOf(history, { ...gear, date: addDays(period.last, 1), level });
}

export function plateauFinding(study: Study, lift: LiftStudy): Finding | undefined {
  const plateau = plateauIn(study, lift);
  if (!plateau) return undefined;
  const sessions = figure('count', countOf(plateau.sessions, 'session'));
  return {
    weight: study.goal === 'fatLoss' ? 35 : 55,
    fact: say`${liftName(lift.exercise)} is on a plateau, with no new best in the ${sessions} since ${dateOf(plateau.since, study)}`,
  };
}

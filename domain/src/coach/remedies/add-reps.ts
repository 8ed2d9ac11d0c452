import { isMiss, weakestReps } from '../../analysis/judged-day';
import type { JudgedDay } from '../../analysis/lift-day';
import { setCountOf, topRepsOf } from '../../prescription/scheme';
import { endedBy, type CourseRules, type Run, type Running } from './course';

// Staying at a load to add reps raises the goals only. The target that earns an increase stands.

const aimOf = ({ offer }: Run) => offer.aimReps ?? topRepsOf(offer.next);

const aiming = (run: Run): Running => ({
  next: run.offer.next,
  reason: { kind: 'buildingReps', aimReps: aimOf(run) },
});

function reachesAim(day: JudgedDay, run: Run) {
  return day.sets.length >= setCountOf(run.offer.plan) && weakestReps(day) >= aimOf(run);
}

/** One session, after which the odds are looked at again. */
export const stay: CourseRules = {
  days: 28,
  follow(run) {
    const [first] = run.days;
    if (!first) return aiming(run);
    if (isMiss(first)) return endedBy(first, 'missed');
    return endedBy(first, reachesAim(first, run) ? 'completed' : 'shortOfAim');
  },
};

export const buildReps: CourseRules = {
  days: 84,
  follow(run) {
    const reached = run.days.find((day) => reachesAim(day, run));
    return reached ? endedBy(reached, 'completed') : aiming(run);
  },
};

import { isMiss, type Outing } from '../../analysis/outing';
import { endedBy, type CourseRules, type Run, type Running } from './course';

// Staying at a load to add reps raises the goals only. The target that earns an increase stands.

const aimOf = ({ offer }: Run) => offer.aimReps ?? offer.next.reps;

const aiming = (run: Run): Running => ({
  next: run.offer.next,
  reason: { kind: 'buildingReps', aimReps: aimOf(run) },
});

const reachesAim = ({ sets }: Outing, run: Run) =>
  sets.length >= run.offer.plan.sets && sets.every(({ reps }) => reps >= aimOf(run));

/** One session, after which the odds are looked at again. */
export const stay: CourseRules = {
  days: 28,
  follow(run) {
    const [first] = run.outings;
    if (!first) return aiming(run);
    if (isMiss(first)) return endedBy(first, 'missed');
    return endedBy(first, reachesAim(first, run) ? 'completed' : 'shortOfAim');
  },
};

export const buildReps: CourseRules = {
  days: 84,
  follow(run) {
    const reached = run.outings.find((outing) => reachesAim(outing, run));
    return reached ? endedBy(reached, 'completed') : aiming(run);
  },
};

import { endedBy, type CourseRules, type Run, type Running } from './course';

// Staying at a load to add reps raises the goals only. The target that earns an increase stands.

const aiming = ({ offer }: Run): Running => ({
  next: offer.next,
  reason: { kind: 'buildingReps', aimReps: offer.aimReps ?? offer.next.reps },
});

/** One session, after which the odds are looked at again. */
export const stay: CourseRules = {
  days: 28,
  follow(run) {
    const [first] = run.outings;
    return first ? endedBy(first, first.verdict === 'miss' ? 'missed' : 'completed') : aiming(run);
  },
};

export const buildReps: CourseRules = {
  days: 84,
  follow(run) {
    const { aimReps = 0, plan } = run.offer;
    const reached = run.outings.find(
      ({ sets }) => sets.length >= plan.sets && sets.every(({ reps }) => reps >= aimReps),
    );
    return reached ? endedBy(reached, 'completed') : aiming(run);
  },
};

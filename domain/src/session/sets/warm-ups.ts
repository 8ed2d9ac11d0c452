import { exerciseOf } from '../../catalog/lookup';
import { lastOf } from '../../collections';
import { isHeavier } from '../../loads/units';
import type { Logbook, Performance } from '../../logbook/logbook';
import { isCountedInReps } from '../../logbook/sets';
import { barOf, gridOf } from '../../logbook/settings';
import type { Exercise } from '../../schema/exercise';
import type { SetLog } from '../../schema/session';
import { rowAt } from './sets';

interface Step {
  /** Of the work weight. Zero is the empty bar. */
  share: number;
  reps: number;
  /** Only before work sets of at most this many reps. */
  upToReps?: number;
}

const RAMPS: Partial<Record<Exercise['equipment'], readonly Step[]>> = {
  barbell: [
    { share: 0, reps: 8 },
    { share: 0.4, reps: 5 },
    { share: 0.6, reps: 3 },
    { share: 0.8, reps: 2 },
    { share: 0.9, reps: 1, upToReps: 5 },
  ],
  dumbbell: [
    { share: 0.5, reps: 8 },
    { share: 0.75, reps: 3 },
  ],
};

/** Whatever takes plates is warmed up as a barbell is. */
const equipmentOf = (logbook: Logbook, exercise: Exercise) =>
  barOf(logbook, exercise) ? 'barbell' : exercise.equipment;

/** A barbell lift warms up its pattern for whatever follows, and dumbbells only for dumbbells. */
function isAlreadyWarm(logbook: Logbook, { session, entry }: Performance, exercise: Exercise) {
  return session.entries
    .slice(0, Math.max(0, session.entries.indexOf(entry)))
    .filter(({ skipped }) => !skipped)
    .map(({ exerciseId }) => exerciseOf(logbook, exerciseId))
    .some(
      (other) =>
        other.pattern === exercise.pattern &&
        other.pattern !== 'other' &&
        ['barbell', exercise.equipment].includes(equipmentOf(logbook, other)),
    );
}

/**
 * The sets that lead up to `firstSet`. A warm-up is stored only once it is ticked, so until then
 * the ramp follows the work weight and ignoring it leaves nothing behind.
 */
export function warmUpRamp(logbook: Logbook, performance: Performance, firstSet: SetLog) {
  const { session, entry, sets } = performance;
  const exercise = exerciseOf(logbook, entry.exerciseId);
  const steps = RAMPS[equipmentOf(logbook, exercise)] ?? [];
  // A small lift late in a session finds its muscle warm.
  const isSmall = exercise.equipment === 'dumbbell' && !exercise.isCompound;
  const isNeeded =
    exercise.loading === 'external' &&
    isCountedInReps(firstSet) &&
    (!isSmall || session.entries[0] === entry) &&
    !isAlreadyWarm(logbook, performance, exercise);
  const grid = gridOf(logbook, exercise);
  const workReps = firstSet.targetReps ?? firstSet.reps;
  const ramp: SetLog[] = [];
  steps.forEach(({ share, reps, upToReps = Infinity }, place) => {
    const index = place - steps.length;
    const ticked = sets.find((set) => set.index === index);
    const weightKg = grid.nearest(firstSet.weightKg * share);
    const climbs =
      isHeavier(weightKg, lastOf(ramp)?.weightKg ?? 0) && isHeavier(firstSet.weightKg, weightKg);
    if (ticked) ramp.push(ticked);
    else if (isNeeded && climbs && workReps <= upToReps)
      ramp.push({ ...rowAt(session, entry, index), kind: 'warmup', weightKg, reps, restSec: 0 });
  });
  return ramp;
}

/** It follows a typed weight, but neither comes nor goes with it, which would move the rows. */
export function steadyRamp(logbook: Logbook, performance: Performance, first: SetLog) {
  const weightKg = first.targetWeightKg ?? first.weightKg;
  const planned = warmUpRamp(logbook, performance, { ...first, weightKg });
  const typed = warmUpRamp(logbook, performance, first);
  return planned.length && typed.length ? typed : planned;
}

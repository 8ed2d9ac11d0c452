import { LEADING_PLACES } from '../../analysis/main-lifts';
import { exerciseOf } from '../../catalog/lookup';
import { isSameWeight } from '../../loads/units';
import type { Logbook } from '../../logbook/logbook';
import { isLinkedToNext, neighboursIn, plannedExercisesOf, supersetsOf } from '../../logbook/plan';
import { profileOf } from '../../logbook/settings';
import { isSamePrescription } from '../../prescription/compare';
import { prescriptionOf, setCountOf, withSetCount } from '../../prescription/scheme';
import type { Exercise } from '../../schema/exercise';
import { parentIdOf } from '../../schema/fields';
import type { Order, PlannedExercise } from '../../schema/plan';
import type { Prescription } from '../../schema/prescription';
import { removalOf, type Change } from '../../schema/records';
import { schemeFor, type Sets } from '../generate/schemes';
import { estimateBase } from '../generate/start-weight';

export const MAX_EXERCISES = 30;

const idsIn = (logbook: Logbook, workoutId: string) =>
  plannedExercisesOf(logbook, workoutId).map(({ id }) => id);

/** A scheme with a start weight for it. */
export function startingTargets(logbook: Logbook, exercise: Exercise, { scheme, restSec }: Sets) {
  const { baseKg, estimated } = estimateBase(logbook, exercise, { scheme, restSec });
  return { baseKg, scheme, restSec, estimated };
}

/** What an exercise starts with when the athlete adds it, given their goal and level. */
export function defaultPrescription(logbook: Logbook, exercise: Exercise, leads = false) {
  const athlete = profileOf(logbook) ?? { goal: 'hypertrophy', level: 'intermediate' };
  return startingTargets(logbook, exercise, schemeFor(exercise, athlete, leads));
}

/** A superset lasts only while its two exercises stay neighbours. */
function orderOf(
  logbook: Logbook,
  workoutId: string,
  ids: readonly string[],
  supersets = supersetsOf(logbook, workoutId),
): Order {
  const { linkedIds: _nowPairs, ...held } = logbook.tables.order.get(workoutId) ?? {};
  return {
    ...held,
    type: 'order',
    id: workoutId,
    ids: [...ids],
    supersets: neighboursIn(ids).filter((pair) => supersets.includes(pair)),
  };
}

export const orderExercises = (
  logbook: Logbook,
  workoutId: string,
  ids: readonly string[],
): Change[] => [orderOf(logbook, workoutId, ids)];

export function addPlannedExercise(
  logbook: Logbook,
  workoutId: string,
  exercise: Exercise,
  id: string,
): Change[] {
  const ids = idsIn(logbook, workoutId);
  const targets = defaultPrescription(logbook, exercise, ids.length < LEADING_PLACES);
  return [
    { type: 'plannedExercise', id, workoutId, exerciseId: exercise.id, ...targets },
    orderOf(logbook, workoutId, [...ids, id]),
  ];
}

export function removePlannedExercise(logbook: Logbook, planned: PlannedExercise): Change[] {
  const others = idsIn(logbook, planned.workoutId).filter((id) => id !== planned.id);
  return [removalOf(planned), orderOf(logbook, planned.workoutId, others)];
}

/** Links an exercise with the next one as a superset, or parts them. */
export function setSuperset(logbook: Logbook, planned: PlannedExercise, linked: boolean): Change[] {
  const { workoutId } = planned;
  const ids = idsIn(logbook, workoutId);
  const supersets = neighboursIn(ids).filter((pair) =>
    parentIdOf(pair) === planned.id ? linked : isLinkedToNext(logbook, workoutId, parentIdOf(pair)),
  );
  return [orderOf(logbook, workoutId, ids, supersets)];
}

function withTargets(planned: PlannedExercise, targets: Prescription, estimated?: boolean) {
  const { estimated: _before, ...rest } = planned;
  return { ...rest, ...prescriptionOf(targets), ...(estimated && { estimated }) };
}

/**
 * A weight that the athlete typed is no longer a guess. Unchanged targets write nothing, because a
 * write could overrule an increase accepted on another device.
 */
export function editPlannedExercise(planned: PlannedExercise, typed: Prescription): Change[] {
  const keepsWeight = isSameWeight(typed.baseKg, planned.baseKg);
  const targets = keepsWeight ? { ...typed, baseKg: planned.baseKg } : typed;
  if (isSamePrescription(targets, planned)) return [];
  return [withTargets(planned, targets, keepsWeight && planned.estimated)];
}

/** Keeps the sets, reps and rest where the new exercise is of the same kind, and finds its weight. */
export function swapPlannedExercise(
  logbook: Logbook,
  planned: PlannedExercise,
  exerciseId: string,
): Change[] {
  const [before, exercise] = [
    exerciseOf(logbook, planned.exerciseId),
    exerciseOf(logbook, exerciseId),
  ];
  const isAlike =
    before.isCompound === exercise.isCompound &&
    before.loading === exercise.loading &&
    before.measure === exercise.measure;
  const targets = isAlike
    ? startingTargets(logbook, exercise, planned)
    : withSetCount(defaultPrescription(logbook, exercise), setCountOf(planned));
  return [{ ...withTargets(planned, targets, targets.estimated), exerciseId }];
}

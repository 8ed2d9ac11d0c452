import { LEADING_PLACES } from '../../analysis/main-lifts';
import { END_OF_TIME, type LocalDate } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { isSameWeight } from '../../loads/units';
import { applyChanges } from '../../logbook/apply';
import type { Logbook } from '../../logbook/logbook';
import {
  isLinkedToNext,
  neighboursIn,
  newestRemoved,
  plannedExercisesOf,
  sharersOf,
  supersetsOf,
  withSharers,
} from '../../logbook/plan';
import { profileOf } from '../../logbook/settings';
import { isSameTarget, setCountOf, topTargetOf, withSetCount } from '../../prescription/scheme';
import { setupOf } from '../../prescription/setup';
import { shownBaseOf } from '../../prescription/weights';
import type { Exercise } from '../../schema/exercise';
import { parentIdOf } from '../../schema/fields';
import type { Order, PlannedExercise } from '../../schema/plan';
import type { Prescription } from '../../schema/prescription';
import type { Change } from '../../schema/records';
import { asBlock, schemeFor, type Sets } from '../generate/schemes';
import { estimateBase, refreshStartWeights } from '../generate/start-weight';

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

/** It keeps its place in the order, to be brought back to. */
export const removePlannedExercise = (planned: PlannedExercise, date: LocalDate): Change[] => [
  { ...planned, removedOn: date },
];

export function restorePlannedExercise(logbook: Logbook, removed: PlannedExercise): Change[] {
  const { removedOn, ...planned } = removed;
  const [{ baseKg } = planned] = sharersOf(logbook, planned);
  return [{ ...planned, baseKg }];
}

/** Most recently removed first. */
export const removedExercisesOf = ({ tables }: Logbook, workoutId: string) =>
  newestRemoved([...tables.plannedExercise.values()].filter((own) => own.workoutId === workoutId));

/** Links an exercise with the next one as a superset, or parts them. */
export function setSuperset(logbook: Logbook, planned: PlannedExercise, linked: boolean): Change[] {
  const { workoutId } = planned;
  const ids = idsIn(logbook, workoutId);
  const supersets = neighboursIn(ids).filter((pair) =>
    parentIdOf(pair) === planned.id ? linked : isLinkedToNext(logbook, workoutId, parentIdOf(pair)),
  );
  return [orderOf(logbook, workoutId, ids, supersets)];
}

/** What the editor sets of a plan entry. */
export type EntryTargets = Prescription & Pick<PlannedExercise, 'weeks' | 'rule' | 'sharesMax'>;

/** Without the fields that are not set. */
const targetsOf = ({ baseKg, scheme, restSec, weeks, rule, sharesMax }: EntryTargets) => ({
  baseKg,
  scheme,
  restSec,
  ...(weeks && { weeks }),
  ...(rule && { rule }),
  ...(sharesMax && { sharesMax }),
});

const setsOf = ({ scheme, restSec, weeks, rule, sharesMax }: EntryTargets) =>
  JSON.stringify([scheme, restSec, weeks, rule, Boolean(sharesMax)], (_, value: unknown) =>
    value && typeof value === 'object' && !Array.isArray(value)
      ? Object.entries(value)
          .filter(([, own]) => own !== undefined)
          .sort()
      : value,
  );

/**
 * A weight that the athlete typed is no longer a guess, and the plan's guesses follow it. Unchanged
 * targets write nothing, because a write could overrule an increase accepted on another device.
 */
export function editPlannedExercise(
  logbook: Logbook,
  planned: PlannedExercise,
  typed: EntryTargets,
): Change[] {
  const shownKg = shownBaseOf(planned, setupOf(logbook, planned.exerciseId, END_OF_TIME));
  const keepsWeight = [planned.baseKg, shownKg].some((kg) => isSameWeight(typed.baseKg, kg));
  if (keepsWeight && setsOf(typed) === setsOf(planned)) return [];
  const { estimated, weeks, rule, sharesMax, ...rest } = planned;
  const edited: PlannedExercise = { ...rest, ...targetsOf(typed) };
  // An entry that joins a training max takes it as it stands.
  const [max] = keepsWeight && !sharesMax ? sharersOf(logbook, edited) : [];
  const kept = max ?? planned;
  const exercise = exerciseOf(logbook, planned.exerciseId);
  // A guess follows the reps, and is left alone by a change of rest.
  const isOtherSet = !isSameTarget(topTargetOf(edited), topTargetOf(planned));
  const guess = kept.estimated && !max && isOtherSet && estimateBase(logbook, exercise, edited);
  const written = withSharers(
    logbook,
    keepsWeight
      ? { ...edited, baseKg: (guess || kept).baseKg, ...(kept.estimated && { estimated: true }) }
      : edited,
  );
  if (keepsWeight) return written;
  return [...written, ...refreshStartWeights(applyChanges(logbook, written))];
}

/** An exercise of another kind has its own reps, but keeps its place in a block that adds sets. */
function ownTargets(logbook: Logbook, exercise: Exercise, planned: PlannedExercise) {
  const { rule, weeks = [] } = planned;
  const usual = withSetCount(defaultPrescription(logbook, exercise), setCountOf(planned));
  if (rule?.kind !== 'addSets') return usual;
  const block = asBlock(
    usual,
    weeks.map((scheme) => scheme?.[0]?.rpe),
  );
  return { ...block, ...startingTargets(logbook, exercise, block), rule };
}

/** Keeps the sets, weeks and rule where the new exercise is of the same kind, and finds its weight. */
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
  const { estimated: _before, ...kept } = planned;
  const { weeks, rule, sharesMax, ...plain } = kept;
  const { estimated, ...targets } = isAlike
    ? startingTargets(logbook, exercise, planned)
    : ownTargets(logbook, exercise, planned);
  const swapped = { ...(isAlike ? kept : plain), ...targets, exerciseId };
  const [max = { baseKg: targets.baseKg, estimated }] = sharersOf(logbook, swapped);
  return [{ ...swapped, baseKg: max.baseKg, ...(max.estimated && { estimated: true }) }];
}

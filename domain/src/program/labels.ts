import { exerciseOf } from '../catalog/lookup';
import type { Logbook } from '../logbook/logbook';
import type { Facility, Goal, Level, Sex, Unit } from '../schema/athlete';
import type { Loading } from '../schema/exercise';
import type { PlannedExercise } from '../schema/plan';
import { formatClock } from '../wording/dates';
import { firstAndMore } from '../wording/first-and-more';
import { formatLoad } from '../wording/loads';
import { formatSchemeLine } from '../wording/schemes';

export const SEX_LABELS: Record<Sex, string> = { male: 'Male', female: 'Female' };

export const GOAL_LABELS: Record<Goal, string> = {
  strength: 'Strength',
  hypertrophy: 'Hypertrophy',
  fatLoss: 'Fat loss',
};

export const LEVEL_LABELS: Record<Level, string> = {
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const FACILITY_LABELS: Record<Facility, string> = {
  gym: 'Gym',
  dumbbells: 'Dumbbells',
  bodyweight: 'Bodyweight',
};

/** `Bench press and 5 more`. */
export const wordExercises = (logbook: Logbook, exercises: readonly { exerciseId: string }[]) =>
  firstAndMore(exercises.map(({ exerciseId }) => exerciseOf(logbook, exerciseId).name)) ??
  'No exercises';

/** `About 100 kg, 3 × 5, rest 3:00`, or `3 × 12, rest 1:00` without a load. */
export function wordTargets(planned: PlannedExercise, unit: Unit, loading: Loading) {
  const { baseKg, estimated } = planned;
  const work = `${formatSchemeLine(planned, unit)}, rest\u00a0${formatClock(planned.restSec)}`;
  if (baseKg === 0 && loading !== 'external') return work;
  return `${estimated ? 'About ' : ''}${formatLoad(baseKg, unit, loading)}, ${work}`;
}

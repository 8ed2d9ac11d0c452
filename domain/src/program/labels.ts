import { WEIGHT_LABELS } from '../catalog/labels';
import { exerciseOf } from '../catalog/lookup';
import type { Logbook } from '../logbook/logbook';
import { liftsItsBase } from '../prescription/scheme';
import type { LiftSetup } from '../prescription/setup';
import { variesByWeek } from '../prescription/weeks';
import { shownBaseOf } from '../prescription/weights';
import type { Facility, Goal, Level, Sex } from '../schema/athlete';
import type { Loading } from '../schema/exercise';
import type { PlannedExercise } from '../schema/plan';
import { formatClock } from '../wording/dates';
import { formatLoad } from '../wording/loads';
import { formatSchemeLine } from '../wording/schemes';
import { firstAndMore, sentenceCase } from '../wording/text';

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

/** An entry's base is a max where no set is done at it. */
export const baseNameOf = (planned: PlannedExercise, loading: Loading) =>
  liftsItsBase(planned) ? WEIGHT_LABELS[loading] : 'Training max';

/** `About 100 kg, 3 × 5, rest 3:00`, `3 × 12, rest 1:00` without a load, or `Max 140 kg, sets by week`. */
export function wordTargets(planned: PlannedExercise, setup: LiftSetup) {
  const [unit, { loading }] = [setup.rack.id, setup];
  const sets = variesByWeek(planned) ? 'sets by week' : formatSchemeLine(planned, unit);
  const work = `${sets}, rest\u00a0${formatClock(planned.restSec)}`;
  if (planned.baseKg === 0 && loading !== 'external') return sentenceCase(work);
  const lead = planned.estimated ? 'About ' : liftsItsBase(planned) ? '' : 'Max ';
  return `${lead}${formatLoad(shownBaseOf(planned, setup), unit, loading)}, ${work}`;
}

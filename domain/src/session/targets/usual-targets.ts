import { lastCountedOf, type LiftDay } from '../../analysis/lift-day';
import { dayOf, lastDays, readLift } from '../../analysis/lift-log';
import { clamp } from '../../arithmetic';
import { daysBetween } from '../../calendar';
import { exerciseOf } from '../../catalog/lookup';
import { liftOn } from '../../coach/planned-lift';
import { prescribedSets } from '../../coach/targets/lift-targets';
import { plannedDayOf, type DayReductions } from '../../coach/targets/planned-day';
import { lastOf } from '../../collections';
import { isHarderLoad } from '../../loads/lift-load';
import { isSameWeight } from '../../loads/units';
import type { Logbook } from '../../logbook/logbook';
import { amountOf } from '../../prescription/amount';
import { floorOf, schemeOf, setTargetsOf } from '../../prescription/scheme';
import { defaultPrescription } from '../../program/edit/edit-exercises';
import type { Exercise } from '../../schema/exercise';
import { MAX_SETS } from '../../schema/fields';
import type { PlannedExercise } from '../../schema/plan';
import type { Prescription, SetTarget } from '../../schema/prescription';
import type { Session, SessionEntry, SetLog } from '../../schema/session';
import { performanceOf } from '../sets/rows';

// An exercise outside the plan is asked for what the athlete last did of it.

const DAYS_READ = 12;
/** An older session lends a repeat its exercises, but no longer its weights. */
const FRESH_DAYS = 28;

/** The sets of a day that are worth asking for again. */
export const repeatableSets = (day: LiftDay | undefined) =>
  (day?.work ?? []).filter((set) => set.kind !== 'drop' && amountOf(set) > 0).slice(0, MAX_SETS);

/** Sets at one weight share the range of their reps. */
function targetLike(set: SetLog, sets: readonly SetLog[], baseKg: number): SetTarget {
  const { weightKg, seconds, meters } = set;
  const done = sets
    .filter((other) => isSameWeight(other.weightKg, weightKg))
    .map(({ reps }) => Math.max(1, reps));
  const [minReps, reps] = [Math.min(...done), Math.max(...done)];
  return {
    reps,
    ...(minReps < reps && { minReps }),
    ...(seconds !== undefined && { seconds }),
    ...(meters !== undefined && { meters }),
    ...(!isSameWeight(weightKg, baseKg) && { load: { of: 'fixed', weightKg } }),
  };
}

/** What asks for `sets` again. Without any, the usual start for the exercise. */
export function prescriptionLike(
  logbook: Logbook,
  exercise: Exercise,
  sets: readonly SetLog[],
): Prescription & { estimated?: boolean } {
  const [first] = sets;
  if (!first) return defaultPrescription(logbook, exercise);
  const baseKg = sets
    .map(({ weightKg }) => weightKg)
    .reduce((top, kg) => (isHarderLoad(kg, top, exercise.loading) ? kg : top));
  return {
    baseKg,
    scheme: schemeOf(sets.map((set) => targetLike(set, sets, baseKg))),
    // An imported set has no rest.
    restSec: first.restSec || defaultPrescription(logbook, exercise).restSec,
  };
}

function repeatedDay(logbook: Logbook, session: Session, { key, exerciseId }: SessionEntry) {
  const model = logbook.history.byId.get(session.repeatOf ?? '');
  const performance = model && performanceOf(model, key);
  const day = performance?.entry.exerciseId === exerciseId && dayOf(logbook, performance);
  return day && daysBetween(day.date, session.date) <= FRESH_DAYS ? [day] : [];
}

/** The day that is being repeated, or else the last one. An eased day is no model. */
function modelDayOf(logbook: Logbook, session: Session, entry: SessionEntry) {
  const recent = lastDays(readLift(logbook, entry.exerciseId, session.date), DAYS_READ);
  const days = [...recent, ...repeatedDay(logbook, session, entry)];
  return lastCountedOf(days) ?? lastOf(days);
}

/** The coach treats it as a plan entry for the day, so that a break or a deload eases it too. */
export function usualTargets(
  logbook: Logbook,
  session: Session,
  entry: SessionEntry,
  reductions: DayReductions,
) {
  const { exerciseId } = entry;
  const done = repeatableSets(modelDayOf(logbook, session, entry));
  const planned: PlannedExercise = {
    type: 'plannedExercise',
    id: session.id,
    workoutId: session.id,
    exerciseId,
    ...prescriptionLike(logbook, exerciseOf(logbook, exerciseId), done),
  };
  const lift = liftOn(logbook, planned, session.date, session.round?.week);
  const { prescription, adjustments, setup } = plannedDayOf(
    { ...lift, skipReturn: session.skipReturn },
    reductions,
  );
  const reps = setTargetsOf(prescription).map((target, index) =>
    clamp(done[index]?.reps ?? 0, floorOf(target), target.reps),
  );
  const sets = prescribedSets(prescription, setup, { reps });
  return { plan: lift.plan, prescription, adjustments, sets };
}

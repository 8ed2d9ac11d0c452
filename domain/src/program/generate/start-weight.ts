import { bestsOf } from '../../analysis/bests';
import { lastCountedOf } from '../../analysis/lift-day';
import { lastDayOf, lastDays, readLift } from '../../analysis/lift-log';
import { strengthNow } from '../../analysis/strength';
import { clamp, mean, median } from '../../arithmetic';
import { daysBetween, END_OF_TIME } from '../../calendar';
import { CATALOG } from '../../catalog/exercises';
import { exerciseOf } from '../../catalog/lookup';
import { isLowerBody } from '../../catalog/traits';
import { lastOf, maxBy } from '../../collections';
import { TYPICAL_BODY_KG } from '../../loads/lift-load';
import { epleyFactor, estimatedOneRepMax } from '../../loads/one-rep-max';
import { isHeavier, isSameWeight } from '../../loads/units';
import { weighInsOf } from '../../logbook/body-weight';
import type { Logbook } from '../../logbook/logbook';
import { plannedOf, planOf } from '../../logbook/plan';
import { gridOf, profileOf } from '../../logbook/settings';
import { isSameWork } from '../../prescription/compare';
import { strengthOf } from '../../prescription/difficulty';
import { topRepsOf } from '../../prescription/scheme';
import { setupOf } from '../../prescription/setup';
import { baseFor, topSetOf } from '../../prescription/weights';
import type { Exercise } from '../../schema/exercise';
import type { PlannedExercise } from '../../schema/plan';
import type { Sets } from './schemes';

export interface StartWeight {
  weightKg: number;
  source: 'own' | 'plan' | 'related' | 'body';
  /** A guess that the first session should correct. */
  estimated: boolean;
}

const RECENT_WITHIN_DAYS = 120;
/** Enough to reach back past a deload. */
const DAYS_READ = 6;
const RELATED_CAUTION = 0.85;
/** A weight that was good for a single set is about two reps too much for several. */
const LONE_SET_CAUTION = 0.95;
const BODY_CAUTION = 0.8;
const ADVANCED_FACTOR = 1.25;
const FEMALE_FACTORS = { lower: 0.76, upper: 0.62 };
/** What a typical intermediate man can pull or dip once, himself included, in percent of his weight. */
const ASSISTED_RELATIVE_MAX = 125;

const repMaxOf = (oneRepMax: number, reps: number) => oneRepMax / epleyFactor(reps);

const bodyKgOf = (logbook: Logbook) => lastOf(weighInsOf(logbook))?.weightKg ?? TYPICAL_BODY_KG;

/** The 1RM that several sets can rely on, from the day that the lift's strength rests on. */
function ownMax(logbook: Logbook, { id, equipment }: Exercise) {
  const log = readLift(logbook, id, END_OF_TIME);
  // Stacks differ from gym to gym, so an earlier day's best may have been on another one.
  const hasStack = equipment === 'cable' || equipment === 'machine';
  const latest = hasStack ? lastCountedOf(lastDays(log, DAYS_READ)) : undefined;
  // A hold or a carry has no strength, and starts from its last weight.
  const day = latest ?? strengthNow(log)?.from ?? lastDayOf(log);
  const sets = day?.work.filter(({ weightKg }) => isSameWeight(weightKg, day.best.weightKg)) ?? [];
  const caution = sets.length === 1 ? LONE_SET_CAUTION : 1;
  return mean(sets.map((set) => caution * strengthOf(set, log.setup)));
}

/** A custom exercise is taken to be as light as the lightest of its kind. */
function relativeMaxOf(exercise: Exercise) {
  if (exercise.loading === 'assisted') return ASSISTED_RELATIVE_MAX;
  if (!exercise.isCustom || exercise.pattern === 'other') return exercise.relativeMax ?? 0;
  const siblings = CATALOG.filter(
    ({ pattern, equipment }) => pattern === exercise.pattern && equipment === exercise.equipment,
  );
  return maxBy(siblings, ({ relativeMax = Infinity }) => -relativeMax)?.relativeMax ?? 0;
}

/** Machines differ too much between makers to say anything about other equipment. */
const tellsAbout = (source: Exercise, { pattern, equipment }: Exercise) =>
  source.pattern === pattern &&
  pattern !== 'other' &&
  ['barbell', 'dumbbell', equipment].includes(source.equipment);

/** Whether the lift was trained in the months before the athlete's last session. */
function isCurrent({ history }: Logbook, { id }: Exercise) {
  const [last, newest] = [lastOf(history.byExercise.get(id) ?? []), lastOf(history.sessions)];
  if (!last || !newest) return false;
  return daysBetween(last.session.date, newest.session.date) <= RECENT_WITHIN_DAYS;
}

/** The median of what each related lift of the last months implies. */
function relatedMax(logbook: Logbook, exercise: Exercise) {
  if (exercise.loading !== 'external') return undefined;
  const implied = CATALOG.filter((source) => tellsAbout(source, exercise)).flatMap((source) => {
    if (!source.relativeMax || source === exercise) return [];
    const max = isCurrent(logbook, source) ? ownMax(logbook, source) : typedMax(logbook, source);
    return max ? (max / source.relativeMax) * relativeMaxOf(exercise) * RELATED_CAUTION : [];
  });
  return median(implied);
}

function typicalMax(logbook: Logbook, exercise: Exercise) {
  const profile = profileOf(logbook);
  // Strength grows with the two-thirds power of body mass.
  const scaledKg = TYPICAL_BODY_KG * (bodyKgOf(logbook) / TYPICAL_BODY_KG) ** (2 / 3);
  const age = profile ? new Date(profile.createdAt).getUTCFullYear() - profile.birthYear : 0;
  return (
    (relativeMaxOf(exercise) / 100) *
    scaledKg *
    (profile?.sex === 'female'
      ? FEMALE_FACTORS[isLowerBody(exercise.muscle) ? 'lower' : 'upper']
      : 1) *
    (profile?.level === 'advanced' ? ADVANCED_FACTOR : 1) *
    clamp(1 - (age - 40) / 100, 0.6, 1) *
    BODY_CAUTION
  );
}

/** What the weights that the athlete typed for the lift elsewhere in the plan imply. */
function typedMax(logbook: Logbook, { id, loading }: Exercise) {
  const typed = planOf(logbook).filter(
    ({ exerciseId, estimated }) => exerciseId === id && !estimated,
  );
  if (loading !== 'external' || !typed.length) return undefined;
  const setup = setupOf(logbook, id, END_OF_TIME);
  // A training max is no more than the 1RM, however light the sets that hang on it.
  return Math.max(
    ...typed.flatMap((planned) => [planned.baseKg, estimatedOneRepMax(topSetOf(planned, setup))]),
  );
}

/** A one-rep max from the lift's own sets, the plan, a related lift, or else the athlete's body. */
export function bestKnownMax(logbook: Logbook, exercise: Exercise) {
  const own = ownMax(logbook, exercise);
  const typed = own ? undefined : typedMax(logbook, exercise);
  if (typed) return { source: 'plan', max: typed } as const;
  // A lift that was dropped long ago may have been outgrown by its relatives.
  const related = own && isCurrent(logbook, exercise) ? undefined : relatedMax(logbook, exercise);
  if (related && related > (own ?? 0)) return { source: 'related', max: related } as const;
  if (own) return { source: 'own', max: own } as const;
  return { source: 'body', max: typicalMax(logbook, exercise) } as const;
}

/** The set's weight that moves `movedKg` in all, rounded to the easier side. */
function loadFor(logbook: Logbook, exercise: Exercise, movedKg: number) {
  const grid = gridOf(logbook, exercise);
  const atMost = (kg: number) => (grid.holds(kg) ? grid.nearest(kg) : grid.below(kg));
  switch (exercise.loading) {
    case 'external':
      return atMost(movedKg);
    case 'assisted': {
      const assistanceKg = bodyKgOf(logbook) - movedKg;
      return grid.holds(assistanceKg) ? grid.nearest(assistanceKg) : grid.above(assistanceKg);
    }
    case 'bodyweight': {
      // Load is added only for an athlete who adds it already.
      const last = lastOf(logbook.history.byExercise.get(exercise.id) ?? []);
      const addedKg = bestsOf(last?.sets ?? [], exercise)?.top.weightKg ?? 0;
      return atMost(Math.min(addedKg, movedKg - bodyKgOf(logbook)));
    }
  }
}

/** A cautious, loadable weight for sets of `reps`: from the lift's history, a related lift's, or the body. */
export function estimateStartWeight(
  logbook: Logbook,
  exercise: Exercise,
  reps: number,
): StartWeight {
  const { source, max } = bestKnownMax(logbook, exercise);
  return {
    weightKg: loadFor(logbook, exercise, repMaxOf(max, reps)),
    source,
    estimated: source !== 'own' && exercise.loading !== 'bodyweight',
  };
}

/** The plan entry in which the lift was last trained, if that has these very sets. */
function entryWith(logbook: Logbook, { id }: Exercise, { scheme }: Sets) {
  const last = lastOf(logbook.history.byExercise.get(id) ?? []);
  const planned = plannedOf(logbook, last?.entry.plannedId);
  const isAlike =
    planned?.exerciseId === id && !planned.estimated && isSameWork(planned, { ...planned, scheme });
  return isAlike ? planned : undefined;
}

/** The base that the athlete has earned for `sets`, or else that at which the top one has such a weight. */
export function estimateBase(logbook: Logbook, exercise: Exercise, sets: Sets) {
  const earned = entryWith(logbook, exercise, sets);
  if (earned) return { baseKg: earned.baseKg, source: 'own', estimated: false } as const;
  const { weightKg, ...estimate } = estimateStartWeight(logbook, exercise, topRepsOf(sets));
  return { ...estimate, baseKg: baseFor({ ...sets, baseKg: 0 }, weightKg, 0) };
}

/** Whether even the lightest load, such as the empty bar, is more than a cautious start. */
export const isTooHeavyToStart = (logbook: Logbook, exercise: Exercise, reps: number) =>
  exercise.equipment === 'barbell' &&
  isHeavier(
    gridOf(logbook, exercise).lightest,
    repMaxOf(bestKnownMax(logbook, exercise).max, reps),
  );

/** Replaces the plan's guesses with what the history now shows. Confirmed weights stay. */
export const refreshStartWeights = (logbook: Logbook): PlannedExercise[] =>
  planOf(logbook).flatMap((planned) => {
    if (!planned.estimated) return [];
    const exercise = exerciseOf(logbook, planned.exerciseId);
    const { baseKg, source, estimated } = estimateBase(logbook, exercise, planned);
    const isNews = source !== 'body' && !(estimated && isSameWeight(baseKg, planned.baseKg));
    return isNews ? { ...planned, baseKg, estimated } : [];
  });

import { loadOf } from '@tracker/domain/loads/lift-load';
import type { Logbook } from '@tracker/domain/logbook/logbook';
import { estimateStartWeight } from '@tracker/domain/program/generate/start-weight';
import type { Exercise } from '@tracker/domain/schema/exercise';
import type { Lifter } from './lifters';
import { chanceOf, normalOf } from './luck';

// What the lifter can really do, which the coach never sees. It depends on the calendar alone and
// not on the training, so no advice can make this body stronger.

const YEAR = 365;
/** Reps lost for each share of load. The coach assumes 30 for everyone. */
const ENDURANCE = { least: 24, most: 38 };
/** How far the true strength lies above the program's cautious first estimate. */
const TALENT = { least: 1.1, most: 1.4 };
const BODYWEIGHT_REPS = { least: 9, most: 15 };
const HARDER_VARIATION_SHARE = 0.55;
/** Strength holds for two weeks off, then falls, and comes back twice as fast. */
const DETRAINING = { graceDays: 14, perDay: 0.003, regainedPerDay: 0.006 };
/** A set to failure with three minutes' rest costs the next this share of its reps. */
const FATIGUE = { atFailure: 0.13, halvedByRepsLeft: 2, restSec: 180 };

export type Body = ReturnType<typeof bodyOf>;

function lostToTimeOff({ timeOff }: Lifter, day: number) {
  if (!timeOff || day < timeOff.from) return 0;
  const away = Math.min(timeOff.days, day - timeOff.from);
  const lost = Math.max(0, away - DETRAINING.graceDays) * DETRAINING.perDay;
  return Math.max(0, lost - (day - timeOff.from - away) * DETRAINING.regainedPerDay);
}

/** The reps that the next set loses, as a share, after one that ended `repsLeft` from failure. */
export const fatigueAfter = (repsLeft: number, restSec: number) =>
  FATIGUE.atFailure *
  0.5 ** (repsLeft / FATIGUE.halvedByRepsLeft) *
  Math.sqrt(FATIGUE.restSec / Math.max(30, restSec));

/** `newcomer` is the logbook just after onboarding. Days count from then. */
export function bodyOf(lifter: Lifter, seed: number, newcomer: Logbook) {
  const between = ({ least, most }: typeof TALENT, key: string) =>
    least + (most - least) * chanceOf(seed, key);
  const weightOn = (day: number) =>
    lifter.answers.weightKg + lifter.yearlyWeightChangeKg * Math.log2(1 + day / YEAR);
  const growthOn = (day: number) =>
    (1 + lifter.yearlyGain * Math.log2(1 + day / YEAR)) * (1 - lostToTimeOff(lifter, day));
  /** In standard deviations. It is shared by all of a day's lifts. */
  const formOn = (day: number) => normalOf(seed, `form ${day}`);

  const moved = ({ loading }: Exercise, weightKg: number) =>
    loadOf(weightKg, { loading, bodyWeightKg: lifter.answers.weightKg });
  const enduranceOf = ({ pattern }: Exercise) => between(ENDURANCE, `endurance ${pattern}`);
  const maxFrom = (exercise: Exercise, weightKg: number, reps: number) =>
    moved(exercise, weightKg) * (1 + reps / enduranceOf(exercise));

  const startingMaxes = new Map<string, number>();
  function startingMax(exercise: Exercise) {
    const known = startingMaxes.get(exercise.id);
    if (known !== undefined) return known;
    const { weightKg } = estimateStartWeight(newcomer, exercise, 8);
    const max =
      exercise.loading === 'bodyweight' || weightKg === 0
        ? maxFrom(exercise, 0, between(BODYWEIGHT_REPS, `reps ${exercise.id}`))
        : maxFrom(exercise, weightKg, 8) * between(TALENT, `talent ${exercise.pattern}`);
    startingMaxes.set(exercise.id, max);
    return max;
  }
  const repsWith = (max: number, exercise: Exercise, weightKg: number) =>
    enduranceOf(exercise) * (max / moved(exercise, weightKg) - 1);

  return {
    weightOn,
    formOn,
    /** The reps that a fresh set could reach, unrounded. */
    freshReps(exercise: Exercise, weightKg: number, day: number) {
      const luck = (formOn(day) + normalOf(seed, `${exercise.pattern} ${day}`)) / Math.SQRT2;
      const max = startingMax(exercise) * growthOn(day) * (1 + lifter.noise * luck);
      return Math.max(0, repsWith(max, exercise, weightKg));
    },
    /** The strength that a set shows, as a share of the strength at the start. */
    shownBy: (exercise: Exercise, weightKg: number, reps: number) =>
      maxFrom(exercise, weightKg, reps) / startingMax(exercise),
    /** A harder variation is met at about half the reps of the one outgrown. */
    moveOn(from: Exercise, to: Exercise, day: number) {
      const reps = repsWith(startingMax(from) * growthOn(day), from, 0) * HARDER_VARIATION_SHARE;
      if (!startingMaxes.has(to.id)) startingMaxes.set(to.id, maxFrom(to, 0, reps) / growthOn(day));
    },
  };
}

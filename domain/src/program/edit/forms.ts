import { z } from 'zod';
import { clamp } from '../../arithmetic';
import { addDays, datesIn, type LocalDate } from '../../calendar';
import { optional, typedNumber, typedWeight } from '../../loads/typed';
import type { Logbook } from '../../logbook/logbook';
import { workoutOn, workoutsOf } from '../../logbook/plan';
import { GOALS, LEVELS, profile, rack, SEXES, type Profile, type Unit } from '../../schema/athlete';
import { exerciseSetting } from '../../schema/exercise';
import { name, wholeNumber } from '../../schema/fields';
import { bodyWeightKg } from '../../schema/nutrition';
import { typedHeight } from './height';

const MIN_AGE = 13;
const MAX_AGE = 100;
export const CHOOSE_ONE = 'Choose one';

export function bodyForm(unit: Unit, today: LocalDate) {
  const thisYear = Number(today.slice(0, 4));
  return z.object({
    sex: z.enum(SEXES, CHOOSE_ONE),
    birthYear: typedNumber(wholeNumber(thisYear - MAX_AGE, thisYear - MIN_AGE)),
    heightCm: typedHeight(unit),
    weightKg: typedWeight(unit, bodyWeightKg),
  });
}

export const trainingForm = z.object({
  goal: z.enum(GOALS, CHOOSE_ONE),
  level: z.enum(LEVELS, CHOOSE_ONE),
  equipment: profile.shape.equipment,
  daysPerWeek: profile.shape.daysPerWeek,
});

export const rackForm = z.object({
  bar: typedNumber(rack.shape.bar),
  plates: rack.shape.plates,
  pairs: rack.shape.pairs,
  dumbbellStep: optional(typedNumber(rack.shape.dumbbellStep.unwrap())),
});

export const barForm = (unit: Unit) =>
  z.object({ barKg: optional(typedWeight(unit, exerciseSetting.shape.barKg.unwrap())) });

const comparable = (text: string) => text.toLowerCase().replace(/\s+/g, ' ');

/** The week shows a workout by its name alone. `ownName` is that of the one being renamed. */
export function workoutForm(logbook: Logbook, ownName?: string) {
  const taken = workoutsOf(logbook).flatMap((workout) =>
    workout.name === ownName ? [] : comparable(workout.name),
  );
  return z.object({
    name: name
      .refine(
        (text) => !/^rest( day)?$/.test(comparable(text)),
        'That is the name of a day without a workout',
      )
      .refine((text) => !taken.includes(comparable(text)), 'Another workout has this name'),
  });
}

/** The profile's choices, with as many days as the week has now, where a split has that many. */
export function rebuildDefaults(logbook: Logbook, athlete: Profile, today: LocalDate) {
  const { minValue, maxValue } = profile.shape.daysPerWeek;
  const planned = datesIn({ first: today, last: addDays(today, 6) }).filter((date) =>
    workoutOn(logbook, date),
  ).length;
  return {
    ...athlete,
    daysPerWeek: planned ? clamp(planned, minValue ?? 0, maxValue ?? 7) : athlete.daysPerWeek,
  };
}

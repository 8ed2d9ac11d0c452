import { z } from 'zod';
import { roundTo } from '../arithmetic';
import type { LocalDate } from '../calendar';
import { optional, typedNumber } from '../loads/typed';
import type { Logbook } from '../logbook/logbook';
import { decimal } from '../schema/fields';
import { food, foodEntry, nutritionGoal } from '../schema/nutrition';
import { formatNumber } from '../wording/numbers';
import { goalsWith, kcalIn } from './goals';

/** A hundred grams of food, give or take a label's rounding. */
const MOST_MACROS_G = 102;
/** Goals in round numbers add up only roughly. */
const GOAL_SLACK = 0.05;

export const foodForm = z
  .object({
    name: food.shape.name,
    kcal100: typedNumber(food.shape.kcal100),
    protein100: typedNumber(food.shape.protein100),
    carbs100: typedNumber(food.shape.carbs100),
    fat100: typedNumber(food.shape.fat100),
  })
  .refine(({ protein100, carbs100, fat100 }) => protein100 + carbs100 + fat100 <= MOST_MACROS_G, {
    path: ['fat100'],
    message: 'Protein, carbohydrates and fat come to more than 100 g',
  });

/** A count of one of `measures`, or of grams where the measure is empty. It gives grams. */
export function helpingForm(measures: Readonly<Record<string, number>>) {
  const { grams, meal } = foodEntry.shape;
  return z
    .object({ count: z.string(), measure: z.string(), meal })
    .transform(({ count, measure, ...rest }, context) => {
      const each = measures[measure] ?? 1;
      const typed = typedNumber(
        decimal(grams.minValue ?? 0, Math.floor((grams.maxValue ?? 0) / each)),
      ).safeParse(count);
      if (typed.success)
        return { ...rest, grams: roundTo(typed.data * each, 2), measure: measure || undefined };
      context.addIssue({
        code: 'custom',
        path: ['count'],
        message: typed.error.issues[0]?.message,
      });
      return z.NEVER;
    });
}

const typedGoal = (field: z.ZodOptional<z.ZodNumber>) => optional(typedNumber(field.unwrap()));

/** An empty field is left to be computed. */
export const ownGoalFields = z.object({
  kcal: typedGoal(nutritionGoal.shape.kcal),
  proteinG: typedGoal(nutritionGoal.shape.proteinG),
  carbsG: typedGoal(nutritionGoal.shape.carbsG),
  fatG: typedGoal(nutritionGoal.shape.fatG),
});

export const goalsForm = (logbook: Logbook, today: LocalDate) =>
  ownGoalFields.superRefine((own, context) => {
    const goals = goalsWith(logbook, today, own);
    const isAnySet = Object.values(own).some((goal) => goal !== undefined);
    if (!goals || !isAnySet || Math.abs(kcalIn(goals) / goals.kcal - 1) <= GOAL_SLACK) return;
    const message = `Protein, carbohydrates and fat come to ${formatNumber(kcalIn(goals))} kcal`;
    context.addIssue({ code: 'custom', path: ['kcal'], message });
  });

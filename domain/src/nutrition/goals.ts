import { dayNumber, type LocalDate } from '../calendar';
import { maxBy } from '../collections';
import type { WithTables } from '../logbook/logbook';
import type { Goal, Sex } from '../schema/athlete';
import { removalOf, type Change } from '../schema/records';
import { basisOn, type Basis } from './basis';
import type { Macros } from './totals';

/** What the athlete set. The rest is computed. */
export type OwnGoals = Partial<Macros>;

const ACTIVITY_FACTOR = 1.55;
const SEX_OFFSET_KCAL: Record<Sex, number> = { male: 5, female: -161 };
export const GOAL_OFFSET_KCAL: Record<Goal, number> = {
  strength: 0,
  hypertrophy: 250,
  fatLoss: -400,
};
const PROTEIN_G_PER_KG = 2;
const FAT_G_PER_KG = 0.9;

/** By Mifflin-St Jeor. */
function dailyKcal({ sex, birthYear, heightCm, goal, weightKg }: Basis, date: LocalDate) {
  const age = Number(date.slice(0, 4)) - birthYear;
  const restingKcal = 10 * weightKg + 6.25 * heightCm - 5 * age + SEX_OFFSET_KCAL[sex];
  return Math.round(restingKcal * ACTIVITY_FACTOR + GOAL_OFFSET_KCAL[goal]);
}

export const kcalIn = ({ proteinG = 0, carbsG = 0, fatG = 0 }: OwnGoals) =>
  4 * proteinG + 4 * carbsG + 9 * fatG;

/**
 * The day's goals if the athlete's own were `own`. Carbohydrates take the calories that remain.
 * Where they are set, fat does, and where both are, the calories are their sum.
 */
export function goalsWith(logbook: WithTables, date: LocalDate, own: OwnGoals): Macros | undefined {
  const basis = basisOn(logbook, date);
  if (!basis) return undefined;
  const kcal = own.kcal ?? dailyKcal(basis, date);
  const proteinG = own.proteinG ?? Math.round(PROTEIN_G_PER_KG * basis.weightKg);
  const remaining = (others: OwnGoals, kcalPerGram: number) =>
    Math.max(0, Math.round((kcal - kcalIn({ proteinG, ...others })) / kcalPerGram));

  const { carbsG } = own;
  if (carbsG === undefined) {
    const fatG = own.fatG ?? Math.round(FAT_G_PER_KG * basis.weightKg);
    return { kcal, proteinG, carbsG: remaining({ fatG }, 4), fatG };
  }
  if (own.fatG === undefined) return { kcal, proteinG, carbsG, fatG: remaining({ carbsG }, 9) };
  const macros = { proteinG, carbsG, fatG: own.fatG };
  return { kcal: own.kcal ?? kcalIn(macros), ...macros };
}

export function ownGoalsOn({ tables }: WithTables, date: LocalDate): OwnGoals {
  const begun = [...tables.nutritionGoal.values()].filter(({ id }) => id <= date);
  const { kcal, proteinG, carbsG, fatG } = maxBy(begun, ({ id }) => dayNumber(id)) ?? {};
  return { kcal, proteinG, carbsG, fatG };
}

/** Nothing without a profile and a weigh-in. */
export const nutritionGoalOn = (logbook: WithTables, date: LocalDate) =>
  goalsWith(logbook, date, ownGoalsOn(logbook, date));

/** From `from` on, in place of any that were to begin later. With none set, all are computed again. */
export const setOwnGoals = ({ tables }: WithTables, from: LocalDate, own: OwnGoals): Change[] => [
  ...[...tables.nutritionGoal.values()].filter(({ id }) => id > from).map(removalOf),
  { type: 'nutritionGoal', id: from, ...own },
];

/** Protein and fat stay, and carbohydrates take up the change. */
export function setCalorieGoal(logbook: WithTables, from: LocalDate, kcal: number) {
  const { proteinG, carbsG, fatG } = ownGoalsOn(logbook, from);
  const keptFatG = carbsG === undefined ? fatG : nutritionGoalOn(logbook, from)?.fatG;
  return setOwnGoals(logbook, from, { kcal, proteinG, fatG: keptFatG });
}

import type { LocalDate } from '../calendar';
import { weighInsOf } from '../logbook/body-weight';
import { WEIGHT_TOLERANCE_KG } from '../loads/units';
import type { Logbook } from '../logbook/logbook';
import { profileOf } from '../logbook/settings';
import type { Goal, Sex } from '../schema/athlete';
import type { Macros } from './totals';

const ACTIVITY_FACTOR = 1.55;
const SEX_OFFSET_KCAL: Record<Sex, number> = { male: 5, female: -161 };
const GOAL_OFFSET_KCAL: Record<Goal, number> = { strength: 0, hypertrophy: 250, fatLoss: -400 };
const PROTEIN_G_PER_KG = 2;
const FAT_G_PER_KG = 0.9;
const RECOMPUTE_AFTER_KG = 2;

/** The weight that the goals rest on. It moves only to a weigh-in 2 kg or more away from it. */
function basisWeightKg(logbook: Pick<Logbook, 'tables'>, date: LocalDate) {
  const weighIns = weighInsOf(logbook);
  let basis = weighIns[0]?.weightKg;
  for (const { id, weightKg } of weighIns) {
    if (id > date || basis === undefined) break;
    if (Math.abs(weightKg - basis) >= RECOMPUTE_AFTER_KG - WEIGHT_TOLERANCE_KG) basis = weightKg;
  }
  return basis;
}

/** The day's goals by Mifflin-St Jeor, or nothing without a profile and a weigh-in. */
export function nutritionGoalOn(
  logbook: Pick<Logbook, 'tables'>,
  date: LocalDate,
): Macros | undefined {
  const profile = profileOf(logbook);
  const weightKg = basisWeightKg(logbook, date);
  if (!profile || weightKg === undefined) return undefined;

  const age = Number(date.slice(0, 4)) - profile.birthYear;
  const restingKcal =
    10 * weightKg + 6.25 * profile.heightCm - 5 * age + SEX_OFFSET_KCAL[profile.sex];
  const kcal = Math.round(restingKcal * ACTIVITY_FACTOR + GOAL_OFFSET_KCAL[profile.goal]);
  const proteinG = Math.round(PROTEIN_G_PER_KG * weightKg);
  const fatG = Math.round(FAT_G_PER_KG * weightKg);
  const carbsG = Math.max(0, Math.round((kcal - 4 * proteinG - 9 * fatG) / 4));
  return { kcal, proteinG, carbsG, fatG };
}

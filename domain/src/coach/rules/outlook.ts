import { forecastOf } from '../../analysis/forecast';
import { chanceOfEverySet, EVERY_SET_MODEL } from '../../analysis/odds';
import { addDays } from '../../calendar';
import { countsReps, leastRepsOf, topRepsOf, topTargetOf } from '../../prescription/scheme';
import { topWeightOf } from '../../prescription/weights';
import type { Prescription } from '../../schema/prescription';
import type { PlannedLift } from '../planned-lift';

/** What to expect next time. */
export interface Outlook {
  /** In the top set. */
  reps: number;
  /** In any set. */
  low: number;
  high: number;
  /** Of missing no set. */
  chance: number;
}

const TYPICAL_DAYS_TO_NEXT = 5;
const LIKELY = { every: 0.75, some: 0.25 };

export function outlookOf(
  lift: PlannedLift,
  next: Prescription,
  model = EVERY_SET_MODEL,
): Outlook | undefined {
  if (!countsReps(next)) return undefined;
  const forecast = forecastOf(lift, {
    date: addDays(lift.date, TYPICAL_DAYS_TO_NEXT),
    weightKg: topWeightOf(next, lift.setup),
    targetReps: topTargetOf(next).open ? undefined : topRepsOf(next),
  });
  if (!forecast) return undefined;
  const least = leastRepsOf(next);
  const chance = chanceOfEverySet(lift.days, next, lift.setup, model) ?? forecast.chanceOf(least);
  // The range is for any set, so it has to hold what the chance makes likely.
  const low = Math.min(forecast.low, chance < LIKELY.every ? least - 1 : Infinity);
  const high = Math.max(forecast.high, chance > LIKELY.some ? least : 0);
  const reps = Math.max(forecast.reps, chance >= 0.5 ? least : 0);
  return { reps, low, high, chance };
}

import { forecastOf } from '../../analysis/forecast';
import { addDays } from '../../calendar';
import { leastRepsOf, topRepsOf, topTargetOf } from '../../prescription/scheme';
import { topWeightOf } from '../../prescription/weights';
import type { Prescription } from '../../schema/prescription';
import type { PlannedLift } from '../planned-lift';
import { lastSetOutlook } from './last-set';

/** What to expect next time. */
export interface Outlook {
  /** In the first set. */
  reps: number;
  /** In any set. */
  low: number;
  high: number;
  /** Of missing no set. */
  chance: number;
}

const TYPICAL_DAYS_TO_NEXT = 5;

export function outlookOf(lift: PlannedLift, next: Prescription): Outlook | undefined {
  const forecast = forecastOf(lift, {
    date: addDays(lift.date, TYPICAL_DAYS_TO_NEXT),
    weightKg: topWeightOf(next, lift.setup),
    targetReps: topTargetOf(next).open ? undefined : topRepsOf(next),
  });
  if (!forecast) return undefined;
  const { reps, low, high } = forecast;
  const chance = forecast.chanceOf(leastRepsOf(next));
  const last = lastSetOutlook(lift, next) ?? { reps: low, chance };
  return { reps, low: Math.min(low, last.reps), high, chance: Math.min(chance, last.chance) };
}

import { addDays } from '../calendar';
import type { Prescription } from '../schema/plan';
import { forecastOf } from './forecast';
import type { PlannedLift } from './planned-lift';
import { floorOf } from './prescription';

/** What to expect of the first set next time. */
export interface Outlook {
  reps: number;
  low: number;
  high: number;
  /** Of reaching the reps below which a set is a miss. */
  chance: number;
}

const TYPICAL_DAYS_TO_NEXT = 5;

export function outlookOf(lift: PlannedLift, next: Prescription): Outlook | undefined {
  const { loading, bodyWeightKg } = lift.gear;
  const forecast = forecastOf(lift.performances, {
    date: addDays(lift.date, TYPICAL_DAYS_TO_NEXT),
    weightKg: next.weightKg,
    targetReps: next.reps,
    loading,
    bodyWeightKg,
  });
  if (!forecast) return undefined;
  const { reps, low, high } = forecast;
  return { reps, low, high, chance: forecast.chanceOf(floorOf(next)) };
}

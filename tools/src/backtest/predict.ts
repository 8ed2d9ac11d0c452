import { forecastOf } from '@tracker/domain/analysis/forecast';
import type { Model } from '@tracker/domain/analysis/forecast/votes';
import { statusOf } from '@tracker/domain/analysis/status';
import { addDays } from '@tracker/domain/calendar';
import type { Case } from './cases';

export interface Prediction {
  of: Case;
  reps: number;
  low: number;
  high: number;
  /** Of at least the previous top set's reps. */
  chance: number;
  stalled: boolean;
}

export function predict(of: Case, model?: Model): Prediction {
  const log = of.before();
  const forecast = forecastOf(log, { weightKg: of.top.weightKg }, model);
  if (!forecast) throw new Error(`No forecast for ${of.exercise} on ${of.date} in ${of.log}.`);
  const { reps, low, high } = forecast;
  const stalled = statusOf({ ...log, date: addDays(of.date, -1) }).plateau !== undefined;
  return { of, reps, low, high, chance: forecast.chanceOf(of.previous.top.reps), stalled };
}

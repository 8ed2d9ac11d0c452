import { forecastOf, type ForecastQuery } from '@tracker/domain/analysis/forecast/forecast';
import type { Model } from '@tracker/domain/analysis/forecast/forecast-votes';
import { plateauOf } from '@tracker/domain/analysis/plateau';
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

/** A tidy log holds only loaded sets, and says nothing of the athlete. */
export const queryOf = ({ date, top }: Case): ForecastQuery => ({
  date,
  weightKg: top.weightKg,
  loading: 'external',
});

export function predict(of: Case, model?: Model): Prediction {
  const query = queryOf(of);
  const forecast = forecastOf(of.history, query, model);
  if (!forecast) throw new Error(`No forecast for ${of.exercise} on ${of.date} in ${of.log}.`);
  const { reps, low, high } = forecast;
  const stalled = plateauOf(of.history, { ...query, level: 'intermediate' }) !== undefined;
  return { of, reps, low, high, chance: forecast.chanceOf(of.previous.top.reps), stalled };
}

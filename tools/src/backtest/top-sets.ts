import { forecastOf, oddsOf } from '@tracker/domain/analysis/forecast';
import { FITTED_MODEL, type Model } from '@tracker/domain/analysis/forecast/votes';
import { statusOf } from '@tracker/domain/analysis/status';
import { addDays } from '@tracker/domain/calendar';
import { isHeavierCase, keptReps, type Case } from './cases';
import { logOf, type Trial } from './fit';

export interface Prediction {
  of: Case;
  reps: number;
  low: number;
  high: number;
  /** Of at least the previous top set's reps. */
  chance: number;
  stalled: boolean;
}

/** The chance shown beside an increase matters most, so its outcome counts again, this many times. */
const INCREASE_WEIGHT = 3;

function likelihoodOf(one: Case) {
  const log = one.before();
  return (model: Model) => {
    const odds = oddsOf(log, { weightKg: one.top.weightKg }, model);
    if (!odds) return 0;
    const chanceOf = (reps: number) => odds.chanceOf(reps, odds.lastReps);
    const ofReps = logOf(chanceOf(one.top.reps) - chanceOf(one.top.reps + 1));
    if (!isHeavierCase(one)) return ofReps;
    const kept = chanceOf(odds.lastReps);
    return ofReps + INCREASE_WEIGHT * logOf(keptReps(one) ? kept : 1 - kept);
  };
}

export function predict(of: Case, model?: Model): Prediction {
  const log = of.before();
  const forecast = forecastOf(log, { weightKg: of.top.weightKg }, model);
  if (!forecast) throw new Error(`No forecast for ${of.exercise} on ${of.date} in ${of.log}.`);
  const { reps, low, high } = forecast;
  const stalled = statusOf({ ...log, date: addDays(of.date, -1) }).plateau !== undefined;
  return { of, reps, low, high, chance: forecast.chanceOf(of.previous.top.reps), stalled };
}

export const topSets: Trial<Case, Model, Prediction> = {
  name: 'Top sets',
  model: FITTED_MODEL,
  likelihoodOf,
  predict,
};

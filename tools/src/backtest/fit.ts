import { oddsOf } from '@tracker/domain/analysis/forecast';
import { FITTED_MODEL, type Model } from '@tracker/domain/analysis/forecast/votes';
import type { LiftLog } from '@tracker/domain/analysis/lift-log';
import { groupBy } from '@tracker/domain/collections';
import { isHeavierCase, keptReps, type Case } from './cases';
import { maximize } from './maximize';
import { predict } from './predict';

const NAMES = Object.keys(FITTED_MODEL) as (keyof Model)[];
/** Keeps a mistyped set from steering the fit. */
const LEAST_CHANCE = 1e-4;
/** The chance shown beside an increase matters most, so its outcome counts again, this many times. */
const INCREASE_WEIGHT = 3;

const logOf = (chance: number) => Math.log(Math.max(0, chance) + LEAST_CHANCE);

function logLikelihood(one: Case, log: LiftLog, model: Model) {
  const odds = oddsOf(log, { weightKg: one.top.weightKg }, model);
  if (!odds) return 0;
  const chanceOf = (reps: number) => odds.chanceOf(reps, odds.lastReps);
  const ofReps = logOf(chanceOf(one.top.reps) - chanceOf(one.top.reps + 1));
  if (!isHeavierCase(one)) return ofReps;
  const kept = chanceOf(odds.lastReps);
  return ofReps + INCREASE_WEIGHT * logOf(keptReps(one) ? kept : 1 - kept);
}

const modelAt = (point: readonly number[]) =>
  Object.fromEntries(NAMES.map((name, place) => [name, point[place]])) as Model;

/** The model under which the cases were most likely. */
export function fitModel(cases: readonly Case[], start = FITTED_MODEL) {
  const read = cases.map((one) => ({ one, log: one.before() }));
  const logLikelihoods = (point: readonly number[]) => {
    const model = modelAt(point);
    return read.map(({ one, log }) => logLikelihood(one, log, model));
  };
  return modelAt(
    maximize(
      logLikelihoods,
      NAMES.map((name) => start[name]),
    ),
  );
}

/** Each log's predictions, by a model that was fitted to all the other logs. */
export const predictHeldOut = (cases: readonly Case[], start: Model) =>
  [...groupBy(cases, ({ log }) => log)].flatMap(([log, own]) => {
    const others = cases.filter((one) => one.log !== log);
    const model = fitModel(others, start);
    return own.map((one) => predict(one, model));
  });

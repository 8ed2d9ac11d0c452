import { groupBy } from '@tracker/domain/collections';
import { maximize } from './maximize';
type Numbers = Record<string, number>;

/** One of the coach's models, and how it is tried on a kind of case. */
export interface Trial<Case, Model, Prediction> {
  name: string;
  /** As shipped. */
  model: Model;
  /** The log of the chance that a model gives to what happened. */
  likelihoodOf(one: Case): (model: Model) => number;
  predict(one: Case, model: Model): Prediction;
}

/** Keeps a mistyped set from steering the fit. */
const LEAST_CHANCE = 1e-4;

export const logOf = (chance: number) => Math.log(Math.max(0, chance) + LEAST_CHANCE);

/** The model under which the cases were most likely. */
function fitModel<Model extends Numbers>(likelihoods: ((model: Model) => number)[], start: Model) {
  const names = Object.keys(start);
  const modelAt = (point: readonly number[]) =>
    Object.fromEntries(names.map((name, place) => [name, point[place]])) as Model;
  const sharesAt = (point: readonly number[]) => {
    const model = modelAt(point);
    return likelihoods.map((likelihood) => likelihood(model));
  };
  return modelAt(maximize(sharesAt, Object.values(start)));
}

/** The fit to all logs, and each log's predictions by a fit to all the others. */
export function fitHeldOut<Case extends { log: string }, Model extends Numbers, Prediction>(
  trial: Trial<Case, Model, Prediction>,
  cases: readonly Case[],
) {
  const likelihoods = cases.map(trial.likelihoodOf);
  const model = fitModel(likelihoods, trial.model);
  const predictions = [...groupBy(cases, ({ log }) => log)].flatMap(([log, own]) => {
    const others = likelihoods.filter((_, place) => cases[place]?.log !== log);
    const heldOut = fitModel(others, model);
    return own.map((one) => trial.predict(one, heldOut));
  });
  return { model, predictions };
}

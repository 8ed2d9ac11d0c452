import { clamp, mean, sum } from '@tracker/domain/arithmetic';
import { groupBy } from '@tracker/domain/collections';
import { isHeavierCase, keptReps, type Case } from './cases';
import type { Prediction } from './top-sets';

interface Scored {
  score: number;
  happened: boolean;
}

const BINS = 5;

const shareOf = <Item>(items: readonly Item[], holds: (item: Item) => boolean) =>
  mean(items.map((item) => Number(holds(item))));

/** The chance that a random success was scored above a random failure. A tie counts half. */
export function areaUnderCurve(scored: readonly Scored[]) {
  let [successes, failures, pairs] = [0, 0, 0];
  for (const [, tied] of [...groupBy(scored, ({ score }) => score)].sort(([a], [b]) => a - b)) {
    const won = tied.filter(({ happened }) => happened).length;
    pairs += won * (failures + (tied.length - won) / 2);
    successes += won;
    failures += tied.length - won;
  }
  return successes && failures ? pairs / (successes * failures) : undefined;
}

/** The case-weighted gap between mean chance and outcome, in bins of equal width. */
export function calibrationGap(scored: readonly Scored[]) {
  const bins = groupBy(scored, ({ score }) => Math.min(BINS - 1, Math.floor(score * BINS)));
  const gaps = [...bins.values()].map((bin) =>
    Math.abs(sum(bin.map(({ score, happened }) => score - Number(happened)))),
  );
  return scored.length ? sum(gaps) / scored.length : undefined;
}

/** The mean of the logs' mean absolute errors, in whole reps from 1 to 30. */
export function errorByLog(guesses: readonly { log: string; reps: number; done: number }[]) {
  const errors = [...groupBy(guesses, ({ log }) => log).values()].map(
    (own) =>
      sum(own.map(({ reps, done }) => Math.abs(clamp(Math.round(reps), 1, 30) - done))) /
      own.length,
  );
  return mean(errors);
}

const formulaReps = ({ top, previous }: Case) => 30 * (previous.best / top.weightKg - 1);

export function figuresOf(predictions: readonly Prediction[]) {
  const errorOf = (repsOf: (prediction: Prediction) => number) =>
    errorByLog(
      predictions.map((one) => ({ log: one.of.log, reps: repsOf(one), done: one.of.top.reps })),
    );

  const heavier = predictions.filter(({ of }) => isHeavierCase(of));
  const scoredBy = (scoreOf: (prediction: Prediction) => number) =>
    heavier.map((one) => ({ score: scoreOf(one), happened: keptReps(one.of) }));
  const chances = scoredBy(({ chance }) => chance);

  const judged = predictions.filter(({ of }) => of.plateau);
  const callsBy = (calls: (prediction: Prediction) => boolean) => ({
    share: shareOf(judged, calls),
    falseShare: shareOf(judged.filter(calls), ({ of }) => of.plateau?.bestFollows === true),
  });

  return {
    logs: new Set(predictions.map(({ of }) => of.log)).size,
    cases: predictions.length,
    error: errorOf(({ reps }) => reps),
    formulaError: errorOf(({ of }) => formulaReps(of)),
    repeatError: errorOf(({ of }) => of.previous.top.reps),
    inRange: shareOf(predictions, ({ of, low, high }) => low <= of.top.reps && of.top.reps <= high),
    odds: areaUnderCurve(chances),
    formulaOdds: areaUnderCurve(scoredBy(({ of }) => formulaReps(of) - of.previous.top.reps)),
    calibration: calibrationGap(chances),
    plateau: callsBy(({ stalled }) => stalled),
    peerPlateau: callsBy(({ of }) => of.plateau?.peerCalls === true),
  };
}

export type Figures = ReturnType<typeof figuresOf>;

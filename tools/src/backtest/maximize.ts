import { sum } from '@tracker/domain/arithmetic';

type Vector = readonly number[];

const NUDGE = 1e-5;
const MAX_ROUNDS = 30;
const SMALLEST_STEP = 2 ** -6;
/** In log-likelihood, where a gain of 2 would just be worth one more parameter. */
const NEGLIGIBLE_GAIN = 0.5;
/** Keeps the system solvable when the data say nothing of some parameter. */
const RIDGE = 1e-6;

const addScaled = (a: Vector, scale: number, b: Vector) =>
  a.map((value, index) => value + scale * (b[index] ?? 0));

const dot = (a: Vector, b: Vector) =>
  a.reduce((total, value, index) => total + value * (b[index] ?? 0), 0);

/** Gauss-Jordan elimination, on the rows of a positive definite system with its right side. */
function solve(system: readonly Vector[]) {
  const reduced = system.reduce((rows, _, place) => {
    const own = rows[place] ?? [];
    const pivot = own.map((value) => value / (own[place] ?? 1));
    return rows.map((row) => (row === own ? pivot : addScaled(row, -(row[place] ?? 0), pivot)));
  }, system);
  return reduced.map((row) => row[system.length] ?? 0);
}

/** Maximum likelihood by the method of Berndt, Hall, Hall and Hausman, given each case's share. */
export function maximize(logLikelihoods: (point: Vector) => Vector, start: Vector) {
  let point = start;
  for (let round = 0; round < MAX_ROUNDS; round++) {
    const here = logLikelihoods(point);
    const slopes = point.map((_, place) => {
      const nudged = point.map((value, index) => value + (index === place ? NUDGE : 0));
      return addScaled(logLikelihoods(nudged), -1, here).map((gain) => gain / NUDGE);
    });
    const direction = solve(
      slopes.map((own) => [
        ...slopes.map((other) => dot(own, other) + (own === other ? RIDGE : 0)),
        sum(own),
      ]),
    );
    const gainsAt = (step: number) =>
      sum(logLikelihoods(addScaled(point, step, direction))) - sum(here) > NEGLIGIBLE_GAIN;

    let step = 1;
    while (step >= SMALLEST_STEP && !gainsAt(step)) step /= 2;
    if (step < SMALLEST_STEP) break;
    point = addScaled(point, step, direction);
  }
  return point;
}

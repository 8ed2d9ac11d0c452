export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

export function roundTo(value: number, decimals: number) {
  const scale = 10 ** decimals;
  return Math.round(value * scale) / scale;
}

export const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

export const mean = (values: readonly number[]) =>
  values.length ? sum(values) / values.length : undefined;

export function median(values: readonly number[]) {
  const sorted = [...values].sort((a, b) => a - b);
  return mean(sorted.slice(Math.ceil(sorted.length / 2) - 1, Math.floor(sorted.length / 2) + 1));
}

const dot = (a: readonly number[], b: readonly number[]) =>
  sum(a.map((value, index) => value * (b[index] ?? 0)));

function centred(values: readonly number[]) {
  const middle = sum(values) / values.length;
  return values.map((value) => value - middle);
}

/** The least-squares line, with the squared sums of the times' `spread` and the values' `scatter` around it. */
export function fitLine(times: readonly number[], values: readonly number[]) {
  const [x, y] = [centred(times), centred(values)];
  const spread = dot(x, x);
  const slope = dot(x, y) / spread;
  return { slope, spread, scatter: Math.max(0, dot(y, y) - slope * dot(x, y)) };
}

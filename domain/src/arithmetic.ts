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

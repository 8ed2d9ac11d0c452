import { roundTo } from '../arithmetic';

/** `4,473` or `102.5`: grouped thousands and no trailing zeros, the same on every engine. */
export function formatNumber(value: number, decimals = 0) {
  const [whole = '', fraction] = String(roundTo(Math.abs(value), decimals)).split('.');
  const digits = whole.replace(/\B(?=(\d{3})+$)/g, ',') + (fraction ? `.${fraction}` : '');
  return value < 0 && digits !== '0' ? `−${digits}` : digits;
}

/** `1 set`, `3 sets`. */
export const countOf = (count: number, singular: string, plural = `${singular}s`) =>
  `${formatNumber(count, 1)} ${count === 1 ? singular : plural}`;

/** `up 2.9`, `down 4%` or `no change`. */
export function formatChange(change: number, decimals = 0, suffix = '') {
  if (roundTo(Math.abs(change), decimals) === 0) return 'no change';
  return `${change > 0 ? 'up' : 'down'} ${formatNumber(Math.abs(change), decimals)}${suffix}`;
}

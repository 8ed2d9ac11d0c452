export interface Point {
  x: number;
  y: number;
}

interface Frame {
  width: number;
  height: number;
  /** Room at the edges for the stroke and the dots. */
  inset: number;
  /** Room above and below for figures, where that is more. */
  headroom?: number;
}

/** The height spans at least this share of the figures, so that a small change looks small. */
const LEAST_SPAN = 0.05;

function scale(values: readonly number[], from: number, to: number, leastShare = 0) {
  const low = values.reduce((a, b) => Math.min(a, b), Infinity);
  const high = values.reduce((a, b) => Math.max(a, b), -Infinity);
  const middle = (low + high) / 2;
  const span = Math.max(high - low, leastShare * Math.abs(middle)) || 1;
  return (value: number) => from + (to - from) * (0.5 + (value - middle) / span);
}

/** Maps data to pixels. The range fits the data and not zero, because a line is about change. */
export function plotter(data: readonly Point[], { width, height, inset, headroom = inset }: Frame) {
  const [xs, ys] = [data.map(({ x }) => x), data.map(({ y }) => y)];
  const toX = scale(xs, inset, width - inset);
  const toY = scale(ys, height - headroom, headroom, LEAST_SPAN);
  return ({ x, y }: Point): Point => ({ x: toX(x), y: toY(y) });
}

const written = ({ x, y }: Point) => `${x.toFixed(1)},${y.toFixed(1)}`;

export const polylineOf = (points: readonly Point[]) => points.map(written).join(' ');

/** One path for any number of dots. Each is a stroke so short that only its round caps show. */
export const dotsOf = (points: readonly Point[]) =>
  points.map((point) => `M${written(point)}h0.1`).join('');

export const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export interface Point {
  x: number;
  y: number;
}

interface Frame {
  width: number;
  height: number;
  /** Room at the edges for the stroke and the dots. */
  inset: number;
}

function scale(values: readonly number[], from: number, to: number) {
  const low = values.reduce((a, b) => Math.min(a, b), Infinity);
  const high = values.reduce((a, b) => Math.max(a, b), -Infinity);
  return (value: number) => from + (to - from) * (high > low ? (value - low) / (high - low) : 0.5);
}

/** Maps data to pixels. The range fits the data and not zero, because a line is about change. */
export function plotter(data: readonly Point[], { width, height, inset }: Frame) {
  const toX = scale(
    data.map(({ x }) => x),
    inset,
    width - inset,
  );
  const toY = scale(
    data.map(({ y }) => y),
    height - inset,
    inset,
  );
  return ({ x, y }: Point): Point => ({ x: toX(x), y: toY(y) });
}

export const polylineOf = (points: readonly Point[]) =>
  points.map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

export const LINE = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

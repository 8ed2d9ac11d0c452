import { mean } from '@tracker/domain/arithmetic';
import type { Lifted } from '@tracker/domain/loads/lift-load';
import { estimatedOneRepMax } from '@tracker/domain/loads/one-rep-max';
import type { Sheet } from './days';

/** Of the best done. */
const FAIR = { least: 0.9, most: 1.1 };

/** The exercises in both, over those in either. */
export function overlapOf(a: Sheet, b: Sheet) {
  const shared = [...a.keys()].filter((name) => b.has(name)).length;
  return shared / (a.size + b.size - shared);
}

const bestOf = (sets: readonly Lifted[]) => Math.max(...sets.map(estimatedOneRepMax));

/** Of one log. */
export function figuresOf(days: readonly { asked: Sheet; done: Sheet }[]) {
  const shares = days.flatMap(({ asked, done }) =>
    [...asked].flatMap(([name, sets]) => {
      const lifted = done.get(name);
      return lifted ? bestOf(sets) / bestOf(lifted) : [];
    }),
  );
  return {
    workout: mean(days.map(({ asked, done }) => overlapOf(asked, done))),
    tooEasy: mean(shares.map((share) => Number(share < FAIR.least))),
    tooHard: mean(shares.map((share) => Number(share > FAIR.most))),
  };
}

export type Figures = ReturnType<typeof figuresOf>;

export function meanOfLogs(logs: readonly Figures[]): Figures {
  const of = (figure: keyof Figures) => mean(logs.flatMap((log) => log[figure] ?? []));
  return { workout: of('workout'), tooEasy: of('tooEasy'), tooHard: of('tooHard') };
}

import { groupBy } from '../../collections';
import type { LoggedSet } from './log-rows';

const commonDivisor = (a: number, b: number): number => (b ? commonDivisor(b, a % b) : a);

/**
 * The rows that only repeat a workout. Equal rows are usually real sets, so these are taken for
 * copies only if the sets are numbered and every one of them, number included, comes again.
 */
export function repeatsIn(workout: readonly LoggedSet[]): LoggedSet[] {
  const numbered = workout.find(({ number }) => number !== undefined);
  const isRepeatOf = (set: LoggedSet) =>
    set !== numbered && set.number === numbered?.number && set.exercise === numbered?.exercise;
  if (!numbered || !workout.some(isRepeatOf)) return [];

  const alike = [
    ...groupBy(workout, ({ exercise, number, kind, weightKg, reps, seconds, meters }) =>
      [exercise, number, kind, weightKg, reps, seconds, meters].join('\n'),
    ).values(),
  ];
  const copies = alike.reduce((divisor, { length }) => commonDivisor(divisor, length), 0);
  return alike.flatMap((sets) => sets.slice(sets.length / copies));
}

import { bestsOf } from '../../analysis/bests';
import { median } from '../../arithmetic';
import { groupBy, memoize } from '../../collections';
import { estimatedOneRepMax } from '../../loads/one-rep-max';
import { isCountedInReps } from '../../logbook/sets';
import type { Exercise } from '../../schema/exercise';
import type { FileReading } from '../reading';

/** Each exercise's strongest set of each session, oldest first. */
export const topsIn = memoize(({ sessions }: FileReading) => {
  const tops = [...sessions]
    .sort((a, b) => a.session.startedAt - b.session.startedAt)
    .flatMap(({ sets }) => [
      ...groupBy(sets.filter(isCountedInReps), ({ exerciseId }) => exerciseId).values(),
    ])
    .flatMap((sets) => bestsOf(sets, { loading: 'external' })?.strongest ?? []);
  return groupBy(tops, ({ exerciseId }) => exerciseId);
});

/** The usual 1RM of a file's exercise, over the catalogue's figure for what it is taken to be. */
export function relativeStrengthOf(reading: FileReading, id: string, target: Exercise | undefined) {
  const max = median((topsIn(reading).get(id) ?? []).map(estimatedOneRepMax));
  return max && target?.relativeMax ? max / target.relativeMax : undefined;
}

const ONE_DUMBBELL_IN_BOTH_HANDS = new Set([
  'goblet-squat',
  'dumbbell-sumo-squat',
  'overhead-dumbbell-extension',
  'dumbbell-pullover',
  'dumbbell-hip-thrust',
  'single-leg-dumbbell-hip-thrust',
  'dumbbell-leg-curl',
  'dumbbell-crunch',
  'waiter-curl',
]);

/** Lifters who log pairs double even a one-armed row, but never these. */
export const mayBePair = (exercise: Exercise | undefined) =>
  !exercise || !ONE_DUMBBELL_IN_BOTH_HANDS.has(exercise.id);

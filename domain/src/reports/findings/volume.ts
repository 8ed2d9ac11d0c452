import { sum } from '../../arithmetic';
import { exerciseOf } from '../../catalog/lookup';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import { MUSCLES, type Exercise, type Muscle } from '../../schema/exercise';
import type { Finding } from '../prose/fact';

/** The sets of the exercises that pass a test. */
export type Tally = (counts: (exercise: Exercise) => boolean) => number;

/** A muscle whose sets stand out, and what they stand out from. */
export interface VolumeGap extends Finding {
  muscle: Muscle;
  sets: number;
  wanted: number;
  /** The gap in one line, for an action. */
  reason: string;
}

export const NAMED_MUSCLES = MUSCLES.filter((muscle) => muscle !== 'other');

const UNUSUAL = { sets: 4, share: 0.4 };

export function tallyOf(logbook: Logbook, sessions: readonly LoggedSession[]): Tally {
  const work = sessions.flatMap(({ performances }) =>
    performances.map((each) => ({
      exercise: exerciseOf(logbook, each.entry.exerciseId),
      sets: liftedSets(each).length,
    })),
  );
  return (counts) => sum(work.filter(({ exercise }) => counts(exercise)).map(({ sets }) => sets));
}

export const works =
  (...muscles: Muscle[]) =>
  (exercise: Exercise) =>
    muscles.includes(exercise.muscle);

/** For a muscle's sets in a week. */
export const isFarFrom = (usual: number, sets: number) =>
  usual >= UNUSUAL.sets && Math.abs(sets - usual) >= Math.max(UNUSUAL.sets, UNUSUAL.share * usual);

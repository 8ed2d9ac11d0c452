import { exerciseOf } from '../../catalog/lookup';
import { groupBy } from '../../collections';
import type { Logbook, LoggedSession } from '../../logbook/logbook';
import { ranked } from '../prose/fact';
import { isLifted } from '../study/main-lifts';

/** Planned exercises that were passed over in sessions that were otherwise completed, the most often first. */
export function skipsIn(logbook: Logbook, sessions: readonly LoggedSession[]) {
  const due = sessions
    .filter(({ session }) => session.status === 'completed')
    .flatMap(({ performances }) => performances)
    .filter(({ entry }) => entry.plannedId !== undefined && !entry.adjustments?.includes('short'));
  const byExercise = [...groupBy(due, ({ entry }) => entry.exerciseId)];
  return ranked(
    byExercise.map(([exerciseId, own]) => {
      const skips = own.filter((each) => !isLifted(each)).length;
      const exercise = exerciseOf(logbook, exerciseId);
      return skips > 0 && { exercise, skips, due: own.length, weight: skips };
    }),
  );
}

const FEWEST_SKIPS_OF_A_HABIT = 2;

export const isHabit = ({ skips, due }: { skips: number; due: number }) =>
  skips >= FEWEST_SKIPS_OF_A_HABIT && 2 * skips >= due;

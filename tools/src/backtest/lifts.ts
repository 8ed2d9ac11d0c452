import { readLift } from '@tracker/domain/analysis/lift-log';
import { groupBy, maxBy } from '@tracker/domain/collections';
import { estimatedOneRepMax } from '@tracker/domain/loads/one-rep-max';
import { EMPTY_LOGBOOK, type Logbook, type Performance } from '@tracker/domain/logbook/logbook';
import { repsLeftAt } from '@tracker/domain/transfer/cells/amounts';
import type { TidySet } from '../tidy/read';
/** One day of one exercise. */
export interface TidyDay {
  date: string;
  sets: readonly TidySet[];
  /** The first set at the day's heaviest weight. */
  top: TidySet;
  /** The day's highest estimated 1RM. */
  best: number;
  performance: Performance;
}

/** An exercise of a log, under its own name. Names are not matched, since two could become one lift. */
export interface TidyLift {
  log: string;
  exercise: string;
  days: readonly TidyDay[];
}

/** Forecasts begin on an exercise's fourth day, and leave out longer sets than this. */
export const FIRST_CASE = 3;
export const MOST_REPS = 30;

/** A day as an import stores it. */
function performanceOf(date: string, sets: readonly TidySet[]): Performance {
  const entry = { key: 'lift', exerciseId: 'lift' };
  return {
    entry,
    session: {
      type: 'session',
      id: date,
      name: 'Workout',
      date,
      startedAt: Date.parse(date),
      endedAt: null,
      status: 'completed',
      countsTowardLimit: false,
      entries: [entry],
    },
    sets: sets.map(({ weightKg, reps, rpe }, index) => ({
      type: 'set',
      id: `${date}/${index}`,
      entryKey: entry.key,
      exerciseId: entry.exerciseId,
      index,
      kind: 'work',
      reps,
      weightKg,
      restSec: 0,
      validated: true,
      repsLeft: rpe === undefined ? undefined : repsLeftAt(rpe),
    })),
  };
}

/** A tidy log holds only loaded sets and says nothing of the athlete, as an unknown exercise is read. */
export function logbookOf(performances: readonly Performance[]): Logbook {
  const history = { ...EMPTY_LOGBOOK.history, byExercise: new Map([['lift', performances]]) };
  return { ...EMPTY_LOGBOOK, history };
}

/** All that the coach is shown of the days before `place`. It is read anew, so that nothing later leaks in. */
export function logBefore({ days }: TidyLift, place: number) {
  const earlier = days.slice(0, place).map(({ performance }) => performance);
  return readLift(logbookOf(earlier), 'lift', days[place]?.date ?? '');
}

export const liftsOf = (log: string, sets: readonly TidySet[]): TidyLift[] =>
  [...groupBy(sets, ({ exercise }) => exercise)].map(([exercise, all]) => ({
    log,
    exercise,
    days: [...groupBy(all, ({ date }) => date)].map(([date, own]) => ({
      date,
      sets: own,
      top: maxBy(own, ({ weightKg }) => weightKg) as TidySet,
      best: Math.max(...own.map(estimatedOneRepMax)),
      performance: performanceOf(date, own),
    })),
  }));

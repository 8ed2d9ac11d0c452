import { readLift, type LiftLog } from '@tracker/domain/analysis/lift-log';
import { groupBy, maxBy } from '@tracker/domain/collections';
import { estimatedOneRepMax } from '@tracker/domain/loads/one-rep-max';
import { EMPTY_LOGBOOK, type Performance } from '@tracker/domain/logbook/logbook';
import { repsLeftAt } from '@tracker/domain/transfer/effort';
import type { TidySet } from '../tidy/read';

interface Day {
  date: string;
  /** The first set at the day's heaviest weight. */
  top: TidySet;
  /** The day's highest estimated 1RM. */
  best: number;
}

/** One day of one exercise, to be forecast from the days before it. */
export interface Case extends Day {
  log: string;
  exercise: string;
  previous: Day;
  /** All that the coach is shown, besides the top weight. */
  before(): LiftLog;
  /** Known from the seventh day, with two more days to come. */
  plateau?: { peerCalls: boolean; bestFollows: boolean };
}

const FIRST_CASE = 3;
const FIRST_PLATEAU_CASE = 6;
const MOST_REPS = 30;
const GAIN = 1.005;

export const isHeavierCase = ({ top, previous }: Case) =>
  top.weightKg > previous.top.weightKg * 1.001;

export const keptReps = ({ top, previous }: Case) => top.reps >= previous.top.reps;

/** A day as an import stores it. Names are not matched, since two of them could become one lift. */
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
function liftLogOf(performances: readonly Performance[], date: string) {
  const history = { ...EMPTY_LOGBOOK.history, byExercise: new Map([['lift', performances]]) };
  return readLift({ ...EMPTY_LOGBOOK, history }, 'lift', date);
}

function plateauFacts(days: readonly Day[], place: number): Case['plateau'] {
  if (place < FIRST_PLATEAU_CASE || place + 2 >= days.length) return undefined;
  const bestOf = (from: number, to: number) =>
    Math.max(...days.slice(from, to).map(({ best }) => best));
  const gainsFrom = (first: number) => bestOf(first, first + 3) > bestOf(0, first) * GAIN;
  return { peerCalls: !gainsFrom(place - 3), bestFollows: gainsFrom(place) };
}

function casesOfLift(log: string, exercise: string, sets: readonly TidySet[]): Case[] {
  const byDate = [...groupBy(sets, ({ date }) => date)];
  const performances = byDate.map(([date, own]) => performanceOf(date, own));
  const days = byDate.map(([date, own]) => ({
    date,
    top: maxBy(own, ({ weightKg }) => weightKg) as TidySet,
    best: Math.max(...own.map(estimatedOneRepMax)),
  }));
  return days.flatMap((day, place) => {
    const previous = days[place - 1];
    if (!previous || place < FIRST_CASE || day.top.reps > MOST_REPS) return [];
    const ratio = day.top.weightKg / previous.top.weightKg;
    if (!(ratio > 0.5 && ratio < 1.5)) return [];
    const before = () => liftLogOf(performances.slice(0, place), day.date);
    return { ...day, log, exercise, previous, before, plateau: plateauFacts(days, place) };
  });
}

export const casesOf = (log: string, sets: readonly TidySet[]) =>
  [...groupBy(sets, ({ exercise }) => exercise)].flatMap(([exercise, own]) =>
    casesOfLift(log, exercise, own),
  );

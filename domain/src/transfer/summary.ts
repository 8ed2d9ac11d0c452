import { compareText, groupBy, lastOf } from '../collections';
import { isCountedInReps } from '../logbook/sets';
import type { SetLog } from '../schema/session';
import type { FileReading, SkippedRow } from './reading';

export interface SkippedGroup extends Omit<SkippedRow, 'line'> {
  lines: number[];
}

/** The rows that were left out, by reason and file, the commonest first. */
export const skippedByReason = (skipped: readonly SkippedRow[]): SkippedGroup[] =>
  [...groupBy(skipped, ({ reason, file = '' }) => `${reason} ${file}`)]
    .sort(([a, these], [b, those]) => those.length - these.length || compareText(a, b))
    .map(([, rows]) => {
      const { reason, file } = rows[0] as SkippedRow;
      return { reason, file, lines: rows.map(({ line }) => line).sort((a, b) => a - b) };
    });

export type Contents = Record<'sessions' | 'weighIns' | 'foodEntries', readonly unknown[]>;

export const isEmpty = ({ sessions, weighIns, foodEntries }: Contents) =>
  !sessions.length && !weighIns.length && !foodEntries.length;

/** Warm-ups included. The app's own export also holds the rows that were skipped. */
export const wasDone = ({ validated }: SetLog) => validated;

/** What a file holds. Its days, dates, sets and heaviest weight are those of the sets in reps. */
export function summaryOf({ sessions }: Pick<FileReading, 'sessions'>) {
  const done = sessions.flatMap(({ sets }) => sets.filter(wasDone));
  const lifted = done.filter(isCountedInReps);
  const withLifts = sessions.filter(({ sets }) => !sets.length || sets.some(isCountedInReps));
  const dates = [...new Set(withLifts.map(({ session }) => session.date))].sort(compareText);
  const noted = sessions.flatMap(({ session }) => [session, ...session.entries]);
  return {
    sessions: sessions.length,
    days: dates.length,
    first: dates[0],
    last: lastOf(dates),
    sets: lifted.length,
    timedSets: done.length - lifted.length,
    notes: noted.filter(({ note }) => note).length,
    heaviestKg: lifted.reduce((heaviest, { weightKg }) => Math.max(heaviest, weightKg), 0),
  };
}

import { compareText, groupBy, lastOf } from '../collections';
import type { SetLog } from '../schema/session';
import type { Reading, SkippedRow } from './reading';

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

/** What a file holds. */
export function summaryOf({ sessions }: Pick<Reading, 'sessions'>) {
  const dates = [...new Set(sessions.map(({ session }) => session.date))].sort(compareText);
  const done = sessions.flatMap(({ sets }) => sets.filter(wasDone));
  return {
    sessions: sessions.length,
    days: dates.length,
    first: dates[0],
    last: lastOf(dates),
    sets: done.length,
    heaviestKg: done.reduce((heaviest, { weightKg }) => Math.max(heaviest, weightKg), 0),
  };
}

import { compareText, groupBy, lastOf } from '../collections';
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

/** What a file holds. Its sets are those that were done, warm-ups included. */
export function summaryOf({ sessions }: Pick<Reading, 'sessions'>) {
  const dates = [...new Set(sessions.map(({ session }) => session.date))].sort(compareText);
  const done = sessions.flatMap(({ sets }) => sets.filter(({ validated }) => validated));
  return {
    sessions: sessions.length,
    days: dates.length,
    first: dates[0],
    last: lastOf(dates),
    sets: done.length,
    heaviestKg: done.reduce((heaviest, { weightKg }) => Math.max(heaviest, weightKg), 0),
  };
}

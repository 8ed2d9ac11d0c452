import { roundTo } from '@tracker/domain/arithmetic';
import type { LocalDate } from '@tracker/domain/calendar';
import { compareText, groupBy } from '@tracker/domain/collections';
import type { Lifted } from '@tracker/domain/loads/lift-load';
import { isCountedInReps } from '@tracker/domain/logbook/sets';
import type { SetLog } from '@tracker/domain/schema/session';
import { cleanName } from '@tracker/domain/transfer/cells/cells';
import { recognizeLog } from '@tracker/domain/transfer/other-apps/layouts';
import type { FileReading } from '@tracker/domain/transfer/reading';
import { cellAt, readTable } from '@tracker/domain/transfer/files/table';

/** Sets by the log's own name for their exercise. */
export type Sheet = ReadonlyMap<string, readonly Lifted[]>;

export interface LogDay {
  date: LocalDate;
  done: Sheet;
}

/** Only these have a best that can be compared. */
export const isLoadedWork = (set: SetLog) =>
  set.kind !== 'warmup' && set.kind !== 'drop' && isCountedInReps(set) && set.weightKg > 0;

/** To the hundredth of a kilogram, so that the figures are those of the files. */
export const asWritten = (set: SetLog) => ({ ...set, weightKg: roundTo(set.weightKg, 2) });

/** A file's training days, oldest first. */
export function daysOf({ sessions, exercises }: FileReading): LogDay[] {
  const names = new Map(exercises.map(({ id, name }) => [id, name]));
  return [...groupBy(sessions, ({ session }) => session.date)]
    .map(([date, own]) => ({
      date,
      done: groupBy(
        own
          .flatMap(({ sets }) => sets.filter((set) => set.validated && isLoadedWork(set)))
          .map(asWritten),
        ({ exerciseId }) => names.get(exerciseId) ?? exerciseId,
      ),
    }))
    .filter(({ done }) => done.size)
    .sort((a, b) => compareText(a.date, b.date));
}

/** The importer tidies the spaces of a name. This leads back to the file's own. */
export function spellingsIn(text: string) {
  const table = readTable(text, recognizeLog);
  const cells = table
    ? [...table.rows].map((row) => cellAt(row, table.layout.columns.exercise))
    : [];
  return new Map([...new Set(cells)].map((cell) => [cleanName(cell), cell]));
}

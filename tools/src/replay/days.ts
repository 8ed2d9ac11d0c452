import type { LocalDate } from '@tracker/domain/calendar';
import { compareText, groupBy } from '@tracker/domain/collections';
import type { Lifted } from '@tracker/domain/loads/lift-load';
import { isCountedInReps } from '@tracker/domain/logbook/sets';
import type { SetLog } from '@tracker/domain/schema/session';
import type { Reading } from '@tracker/domain/transfer/reading';

/** Sets by the log's own name for their exercise. */
export type Sheet = ReadonlyMap<string, readonly Lifted[]>;

export interface LogDay {
  date: LocalDate;
  done: Sheet;
}

/** Only these have a best that can be compared. */
export const isLoadedWork = (set: SetLog) =>
  set.kind !== 'warmup' && set.kind !== 'drop' && isCountedInReps(set) && set.weightKg > 0;

/** A file's training days, oldest first. */
export function daysOf({ sessions, exercises }: Reading): LogDay[] {
  const names = new Map(exercises.map(({ id, name }) => [id, name]));
  return [...groupBy(sessions, ({ session }) => session.date)]
    .map(([date, own]) => ({
      date,
      done: groupBy(
        own.flatMap(({ sets }) => sets.filter((set) => set.validated && isLoadedWork(set))),
        ({ exerciseId }) => names.get(exerciseId) ?? exerciseId,
      ),
    }))
    .filter(({ done }) => done.size)
    .sort((a, b) => compareText(a.date, b.date));
}

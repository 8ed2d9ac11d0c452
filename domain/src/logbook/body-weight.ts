import type { DateRange, LocalDate } from '../calendar';
import { compareText, ensureSorted, firstIndexWhere, memoize } from '../collections';
import type { Tables, WithTables } from './logbook';
import type { WeighIn } from '../schema/nutrition';
import { removalOf, type Change } from '../schema/records';

const byDate = memoize((table: Tables['weighIn']): readonly WeighIn[] =>
  ensureSorted([...table.values()], (a, b) => compareText(a.id, b.id)),
);

/** Oldest first. */
export const weighInsOf = ({ tables }: WithTables) => byDate(tables.weighIn);

/** The latest weigh-in up to `date`, or failing that the first one after it. */
export function bodyWeightOn(logbook: WithTables, date: LocalDate) {
  const weighIns = weighInsOf(logbook);
  return weighIns[Math.max(0, firstIndexWhere(weighIns, ({ id }) => id > date) - 1)]?.weightKg;
}

/** A weigh-in is named by its date, so moving one to another day removes it from the first. */
export const saveWeighIn = (date: LocalDate, weightKg: number, edited?: WeighIn): Change[] => [
  ...(edited && edited.id !== date ? [removalOf(edited)] : []),
  { ...edited, type: 'weighIn', id: date, weightKg },
];

export function weighInsIn(logbook: WithTables, { first, last }: DateRange) {
  const all = weighInsOf(logbook);
  return all.slice(
    firstIndexWhere(all, ({ id }) => id >= first),
    firstIndexWhere(all, ({ id }) => id > last),
  );
}

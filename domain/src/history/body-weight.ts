import type { LocalDate } from '../calendar';
import { compareText, ensureSorted, firstIndexWhere, memoize } from '../collections';
import type { Logbook, Tables } from '../logbook/logbook';
import type { WeighIn } from '../schema/nutrition';

const byDate = memoize((table: Tables['weighIn']): readonly WeighIn[] =>
  ensureSorted([...table.values()], (a, b) => compareText(a.id, b.id)),
);

/** Oldest first. */
export const weighInsOf = ({ tables }: Pick<Logbook, 'tables'>) => byDate(tables.weighIn);

/** The latest weigh-in up to `date`, or failing that the first one after it. */
export function bodyWeightOn(logbook: Pick<Logbook, 'tables'>, date: LocalDate) {
  const weighIns = weighInsOf(logbook);
  return weighIns[Math.max(0, firstIndexWhere(weighIns, ({ id }) => id > date) - 1)]?.weightKg;
}

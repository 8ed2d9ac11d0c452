import type { LocalDate } from '../calendar';
import { compareText, ensureSorted, firstIndexWhere, memoize } from '../collections';
import { fromKg } from '../loads/units';
import type { Tables, WithTables } from './logbook';
import type { Unit } from '../schema/athlete';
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

/** As it was typed, or to one decimal where it was typed in the other unit. */
export function bodyWeightIn(kg: number, unit: Unit) {
  const isAsTyped = fromKg(kg, unit, 2) === fromKg(kg, unit, 6);
  return fromKg(kg, unit, isAsTyped ? 2 : 1);
}

export const formatBodyWeight = (kg: number, unit: Unit) => `${bodyWeightIn(kg, unit)} ${unit}`;

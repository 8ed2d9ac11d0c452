import type { LocalDate } from '../calendar';
import { isSameWeight } from '../loads/units';
import type { Logbook } from '../logbook/logbook';
import { sharersOf } from '../logbook/plan';
import type { PlannedExercise } from '../schema/plan';

export interface DatedBase {
  date: LocalDate;
  baseKg: number;
}

/** Each value that an entry's base has had, from the day it was accepted or first trained at. */
export function baseHistoryOf(logbook: Logbook, planned: PlannedExercise, today: LocalDate) {
  const ids = [planned, ...sharersOf(logbook, planned)].map(({ id }) => id);
  const trained = (logbook.history.byExercise.get(planned.exerciseId) ?? []).flatMap(
    ({ session, entry: { plan, plannedId = '' } }) =>
      plan && ids.includes(plannedId)
        ? { date: session.date, at: session.startedAt, baseKg: plan.baseKg }
        : [],
  );
  const accepted = ids
    .flatMap((id) => logbook.decisions.get(id) ?? [])
    .flatMap(({ answer, offer, date, decidedAt }) =>
      answer === 'accepted' && offer.kind !== 'deload' && offer.exerciseId === planned.exerciseId
        ? { date, at: decidedAt, baseKg: offer.plan.baseKg }
        : [],
    );
  const values = [
    ...[...trained, ...accepted].sort((a, b) => a.at - b.at),
    { date: today, baseKg: planned.baseKg },
  ];
  return values
    .filter(({ baseKg }, place) => !isSameWeight(baseKg, values[place - 1]?.baseKg ?? -1))
    .map(({ date, baseKg }): DatedBase => ({ date, baseKg }));
}

import type { LocalDate } from '../calendar';
import { groupBy } from '../collections';
import { isSameWeight } from '../loads/units';
import type { Logbook } from '../logbook/logbook';
import { planOf, sharersOf } from '../logbook/plan';
import { liftsItsBase } from '../prescription/scheme';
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

/** One entry for each lift whose sets hang on a shared max: the one whose rule moves it, if any does. */
export const trainingMaxesOf = (logbook: Logbook) =>
  [
    ...groupBy(
      planOf(logbook).filter(({ sharesMax }) => sharesMax),
      ({ exerciseId }) => exerciseId,
    ).values(),
  ]
    .filter((entries) => !entries.every(liftsItsBase))
    .flatMap((entries) => entries.find(({ rule }) => rule?.kind !== 'none') ?? entries.slice(0, 1));

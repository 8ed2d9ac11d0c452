import { hashOf } from '../../hash';
import type { Logbook } from '../../logbook/logbook';
import { liftedSets } from '../../logbook/sets';
import { amountOf } from '../../prescription/amount';
import type { LiftOffer } from '../../schema/decision';

/** A digest of what was lifted in the session that led to an offer, which any correction changes. */
export function groundsOf({ history }: Logbook, { source, plannedId }: LiftOffer) {
  const lifted = history.byId
    .get(source.id)
    ?.performances.filter(({ entry }) => entry.plannedId === plannedId)
    .map((own) => [
      own.entry.hurt,
      liftedSets(own).map((set) => [set.index, set.weightKg, amountOf(set), set.repsLeft]),
    ]);
  return hashOf(JSON.stringify(lifted ?? []));
}

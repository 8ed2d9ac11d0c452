import { inHandAfter } from '../../analysis/forecast';
import { hasOwnRule } from '../../coach/rules/progression';
import { lastOf } from '../../collections';
import { isSameWeight } from '../../loads/units';
import type { Logbook, Performance } from '../../logbook/logbook';
import { isCountedInReps, liftedSets } from '../../logbook/sets';
import { setupOf } from '../../prescription/setup';
import type { Change } from '../../schema/records';
import type { SetLog } from '../../schema/session';
import { mayUse } from '../../tiers';
import { skipExercise } from '../exercises/exercises';
import { isPending, pendingRowsOf, prefilledRows } from '../sets/rows';
import { setRest } from '../sets/sets';
import { plannedFor } from '../targets/targets';
import { isUntimed } from '../times';
import { afterShortSet } from './after-miss';
import { byEffort, onStrongDay } from './by-effort';
import { afterGuess, isCalibrating } from './guessed-weight';
import { repsShortOf, revisedTo, type SetOffer } from './set-offer';

/**
 * The offer that follows an exercise's last lifted set, while it has sets left. Correcting a guessed
 * weight is part of having a program, so only the other offers need a paid tier.
 */
export function offerAfterSet(logbook: Logbook, performance: Performance): SetOffer | undefined {
  const { session, entry } = performance;
  const set = lastOf(liftedSets(performance));
  const next = prefilledRows(logbook, performance).find(isPending);
  if (!set || !next || entry.skipped || !isCountedInReps(set)) return undefined;
  // What is written down afterwards has been lifted already.
  if (isUntimed(session)) return undefined;
  const planned = plannedFor(logbook, entry);
  if (set.kind === 'drop' || next.kind === 'drop') return undefined;

  const setup = setupOf(logbook, entry.exerciseId, session.date);
  const between = { performance, setup, set, next, inHand: inHandAfter(set, set.restSec) };
  // A missed attempt is taken again. The others are the athlete's own to choose.
  if (planned?.rule?.kind === 'attempts')
    return set.reps ? undefined : revisedTo('lighter', between, { ...set, reps: next.reps });
  if (isCalibrating(performance) && !entry.hurt) return afterGuess(between);
  if (!mayUse(logbook, 'progression', session.startedAt)) return undefined;
  const forEffort = byEffort(between);
  if (forEffort) return forEffort;
  if (repsShortOf(set) > 0) return afterShortSet(between);
  return planned && hasOwnRule(planned) ? undefined : onStrongDay(between);
}

/** The target that earns an increase never moves. */
export function acceptSetOffer(performance: Performance, offer: SetOffer): Change[] {
  if (offer.kind === 'end') return skipExercise(performance);
  if (offer.kind === 'moreRest') return setRest([offer.set], offer.set.restSec + offer.seconds);
  const { from, to } = offer;
  const open = pendingRowsOf(performance).filter(({ kind }) => kind !== 'drop');
  // Sets that were planned otherwise keep their own targets.
  const rows = open.filter(({ targetReps }) => targetReps === open[0]?.targetReps);
  const aimingAt = (row: SetLog) => ({ ...row, reps: to.reps, goalReps: to.reps });
  if (isSameWeight(from.weightKg, to.weightKg)) return rows.map(aimingAt);
  // The new weight carries on from the first row. A goal that was set for the old one may be too low.
  return rows.map((row, place) => ({
    ...(row.reps < to.reps ? aimingAt(row) : row),
    ...(place === 0 && { weightKg: to.weightKg, ownWeight: true }),
  }));
}

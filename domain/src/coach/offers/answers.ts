import { lastOf } from '../../collections';
import type { Logbook } from '../../logbook/logbook';
import { plannedOf } from '../../logbook/plan';
import {
  INTERVENTIONS,
  REARRANGEMENTS,
  type Decision,
  type LiftOffer,
  type Offer,
} from '../../schema/decision';
import { daysSince, type PlannedLift } from '../planned-lift';
import { editsPlan, isUnapplied } from './plan-edit';

/** `optional` may be accepted, but is not pressed on the athlete. */
export type OfferState = 'none' | 'waiting' | 'optional' | 'accepted' | 'declined' | 'void';

export const awaitsAnswer = (state: OfferState) => state === 'waiting' || state === 'optional';

/** A deload belongs to no planned exercise, and is filed under this instead. */
export const DELOAD_KEY = 'deload';
export const SLEEP_SESSIONS = 3;

const LADDER: readonly string[] = [...INTERVENTIONS, ...REARRANGEMENTS, 'stepBack'];

const keyOf = (offer: Offer) => (offer.kind === 'deload' ? DELOAD_KEY : offer.plannedId);

/** One decision answers all that a session offered for a lift, on whichever screen or device. */
export const decisionIdOf = (offer: Offer) => `${keyOf(offer)}/${offer.source.id}`;

export function decisionAt({ decisions }: Logbook, key: string, sourceId: string) {
  const own = decisions.get(key) ?? [];
  // From the newest, since that is nearly always the one.
  for (let index = own.length - 1; index >= 0; index--)
    if (own[index]?.offer.source.id === sourceId) return own[index];
  return undefined;
}

export const decisionOn = (logbook: Logbook, offer: Offer) =>
  decisionAt(logbook, keyOf(offer), offer.source.id);

/** The last acceptance is gone from the plan, as when a stale device edits another field of it. */
export function wasOverwritten(logbook: Logbook, decision: Decision) {
  const { answer, offer } = decision;
  if (answer !== 'accepted' || offer.kind === 'deload' || !editsPlan(offer)) return false;
  const planned = plannedOf(logbook, offer.plannedId);
  const isLatest = lastOf(logbook.decisions.get(offer.plannedId) ?? []) === decision;
  return isLatest && planned !== undefined && isUnapplied(planned, offer);
}

/** The offer that was declined last, and the sessions left until it may come back. */
export function sleepingOf(lift: PlannedLift) {
  const decision = lastOf(lift.decisions.filter(({ answer }) => answer === 'declined'));
  const sessions = decision ? SLEEP_SESSIONS - daysSince(lift, decision).length : 0;
  return decision && sessions > 0 ? { offer: decision.offer, sessions } : undefined;
}

/** Declining one step of the ladder rests all of it. */
export function isAsleep(lift: PlannedLift, kind: LiftOffer['kind']) {
  const kinds = LADDER.includes(kind) ? LADDER : [kind];
  return lift.decisions.some(
    (decision) =>
      decision.answer === 'declined' &&
      kinds.includes(decision.offer.kind) &&
      daysSince(lift, decision).length < SLEEP_SESSIONS,
  );
}

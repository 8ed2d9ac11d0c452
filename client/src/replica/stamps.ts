import { CLOCK_TOLERANCE_MS, type SyncRecord } from '@tracker/domain/schema/sync';
import type { Stamps } from './head';

/** A smaller difference between the clocks is not worth a write. */
const OFFSET_NOISE_MS = 1_000;

/** When a request left and its answer came, by this device's clock. */
export interface RoundTrip {
  sentAt: number;
  answeredAt: number;
}

/** The time of a new write: the server's, as far as it is known, and after every earlier write. */
export const nextStamp = ({ offsetMs, issued }: Stamps, now: number) =>
  Math.max(Math.round(now + offsetMs), issued + 1);

/** The server read its clock at some point of the trip, so a slow answer is no sign of skew. */
export function withServerTime(stamps: Stamps, serverTime: number, trip: RoundTrip): Stamps {
  const readAt = serverTime - stamps.offsetMs;
  const fits =
    readAt >= trip.sentAt - OFFSET_NOISE_MS && readAt <= trip.answeredAt + OFFSET_NOISE_MS;
  return fits ? stamps : { ...stamps, offsetMs: serverTime - trip.answeredAt };
}

export function withConfirmed(stamps: Stamps, records: readonly SyncRecord[]): Stamps {
  const confirmed = records.reduce((latest, { updatedAt }) => Math.max(latest, updatedAt), 0);
  return confirmed > stamps.confirmed ? { ...stamps, confirmed } : stamps;
}

/** The earliest timestamp that is neither in the server's past nor behind anything that it holds. */
export const presentOf = ({ confirmed }: Stamps, serverTime: number) =>
  Math.max(serverTime, confirmed + 1);

/** Whether a timestamp can only have come from a clock that jumped ahead. */
export const isAhead = (stamp: number, present: number) => stamp > present + CLOCK_TOLERANCE_MS;

import { CLOCK_TOLERANCE_MS, type SyncRecord } from '@tracker/domain/schema/sync';
import type { Stamps } from './head';

/** Smaller differences are the network's delay, and not worth a write. */
const OFFSET_NOISE_MS = 1_000;

/** The time of a new write: the server's, as far as it is known, and after every earlier write. */
export const nextStamp = ({ offsetMs, issued }: Stamps, now: number) =>
  Math.max(Math.round(now + offsetMs), issued + 1);

export function withServerTime(stamps: Stamps, serverTime: number, now: number): Stamps {
  const offsetMs = serverTime - now;
  return Math.abs(offsetMs - stamps.offsetMs) > OFFSET_NOISE_MS ? { ...stamps, offsetMs } : stamps;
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

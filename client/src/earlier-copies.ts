import { compareText, lastOf } from '@tracker/domain/collections';
import { isTombstone } from '@tracker/domain/schema/records';
import { z } from 'zod';
import { deviceValue } from './device-value';
import type { Environment, Storage } from './environment';
import { Replica } from './replica/replica';
import { eraseUser, type User } from './storage/device';
import { keysOf } from './storage/keys';
import { load } from './storage/load';

/** What this device holds for the signed-in address under an id that the server no longer gives it. */
export interface EarlierCopy {
  userId: string;
  sessions: number;
  lastTrained?: string;
}

/** The ids of those that the athlete has put off carrying over. */
export const postponedCopies = deviceValue('postponedCopies', z.array(z.string()));

export async function readCopy(storage: Storage, userId: string) {
  const { shards, stale } = await load(storage, keysOf(userId));
  return new Replica(shards, stale).records();
}

/** One that holds no record is not worth an offer, and is dropped. */
export async function earlierCopiesOf(
  environment: Environment,
  users: readonly User[],
  user: User,
) {
  const copies: EarlierCopy[] = [];
  for (const { userId, email } of users) {
    if (email !== user.email || userId === user.userId) continue;
    const records = await readCopy(environment.storage, userId);
    const dates = records
      .flatMap((record) => (record.type === 'session' && !isTombstone(record) ? record.date : []))
      .sort(compareText);
    if (records.length) copies.push({ userId, sessions: dates.length, lastTrained: lastOf(dates) });
    else await eraseUser(environment, userId).catch(() => undefined);
  }
  return copies;
}

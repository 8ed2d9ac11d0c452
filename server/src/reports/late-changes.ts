import { isWithin, type LocalDate } from '@tracker/domain/calendar';
import { groupBy } from '@tracker/domain/collections';
import { parentIdOf } from '@tracker/domain/schema/fields';
import { isTombstone } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import type { PushListener } from '../context';
import type { Trx } from '../db/tables';
import { keyOf, readHeld, type Owned } from '../sync/store';
import { restartJob } from './jobs';

/** The sessions of these sets, as they are now stored. */
function sessionsOf(trx: Trx, changed: Owned[]) {
  const parents = changed.flatMap(({ userId, record: { type, id } }) =>
    type === 'set' ? { userId, type: 'session', id: parentIdOf(id) } : [],
  );
  return readHeld(trx, [...new Map(parents.map((parent) => [keyOf(parent), parent])).values()]);
}

/** An open session is in no report yet. */
const isClosedSession = (record: SyncRecord) =>
  record.type === 'session' && (isTombstone(record) || record.status !== 'active');

function dateOf(record: SyncRecord): LocalDate[] {
  if (record.type === 'weighIn') return [record.id];
  if (record.type === 'foodEntry') return [parentIdOf(record.id)];
  return record.type === 'session' && !isTombstone(record) ? [record.date] : [];
}

async function restartStale(trx: Trx, userId: string, touched: SyncRecord[], now: number) {
  const sessions = touched.filter(isClosedSession);
  const others = touched.filter(({ type }) => type !== 'session');
  const dates = [...new Set([...others, ...sessions].flatMap(dateOf))];
  if (dates.length + sessions.length === 0) return;

  const sessionIds = new Set(sessions.map(({ id }) => id));
  const hasDeletion = sessions.some(isTombstone);
  const jobs = await trx
    .selectFrom('report_jobs')
    .select(['user_id', 'kind', 'first_day', 'last_day', 'lease', 'session_ids'])
    .where('user_id', '=', userId)
    .execute();
  const stale = jobs.filter(
    ({ first_day: first, last_day: last, session_ids, lease }) =>
      dates.some((date) => isWithin(date, { first, last })) ||
      session_ids.split(' ').some((id) => sessionIds.has(id)) ||
      // A job in hand may have read the deleted session without having listed it yet.
      (hasDeletion && lease !== null),
  );
  for (const job of stale) await restartJob(trx, job, now);
}

/** Has a report written again when a session, a meal or a weigh-in of its period changes. */
export const watchLateChanges: PushListener = async (trx, changed, now) => {
  const touched = [...changed, ...(await sessionsOf(trx, changed))];
  for (const [userId, own] of groupBy(touched, (owned) => owned.userId))
    await restartStale(
      trx,
      userId,
      own.map(({ record }) => record),
      now,
    );
};

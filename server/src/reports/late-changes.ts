import { isWithin, type LocalDate } from '@tracker/domain/calendar';
import { parentIdOf } from '@tracker/domain/schema/fields';
import { isTombstone } from '@tracker/domain/schema/records';
import type { SyncRecord } from '@tracker/domain/schema/sync';
import type { PushListener } from '../context';
import type { Trx } from '../db/tables';
import { readHeld } from '../sync/store';
import { restartJob } from './jobs';

/** The sessions that changed or whose sets did. An open one is in no report yet. */
async function touchedSessions(trx: Trx, userId: string, changed: SyncRecord[]) {
  const sessions = changed.filter(({ type }) => type === 'session');
  const parentIds = new Set(
    changed.flatMap(({ type, id }) => (type === 'set' ? parentIdOf(id) : [])),
  );
  sessions.forEach(({ id }) => parentIds.delete(id));
  const parents = await readHeld(
    trx,
    userId,
    [...parentIds].map((id) => ({ type: 'session', id })),
  );
  return [...sessions, ...parents.values()].filter(
    (session) => !('status' in session) || session.status !== 'active',
  );
}

function dateOf(record: SyncRecord): LocalDate[] {
  if (record.type === 'weighIn') return [record.id];
  if (record.type === 'foodEntry') return [parentIdOf(record.id)];
  return record.type === 'session' && !isTombstone(record) ? [record.date] : [];
}

/** Has a report written again when a session, a meal or a weigh-in of its period changes. */
export const watchLateChanges: PushListener = async (trx, userId, changed) => {
  const sessions = await touchedSessions(trx, userId, changed);
  const dates = [...new Set([...changed, ...sessions].flatMap(dateOf))];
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
  for (const job of stale) await restartJob(trx, job);
};

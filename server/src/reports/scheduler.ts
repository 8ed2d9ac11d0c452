import { momentAt } from '@tracker/domain/calendar';
import { periodAround } from '@tracker/domain/reports/periods';
import { reportsOwed, type Owed } from '@tracker/domain/reports/schedule';
import { readable } from '@tracker/domain/schema/readable';
import { isTombstone } from '@tracker/domain/schema/records';
import { PERIOD_KINDS, type PeriodKind } from '@tracker/domain/schema/report';
import { CLOCK_TOLERANCE_MS } from '@tracker/domain/schema/sync';
import type { Context, PushListener } from '../context';
import type { Trx } from '../db/tables';
import { readHeld } from '../sync/store';
import { lockStream } from '../sync/streams';
import { addJobs } from './jobs';
import { rewindReports } from './rewind';

const BATCH = 50;
const AT_ONCE = 0;
const NEVER = Number.MAX_SAFE_INTEGER;

/** A new tier or time zone changes what is owed and when. */
export const watchSubscriptions: PushListener = async (trx, changed) => {
  const userIds = new Set(
    changed.flatMap(({ userId, record: { type } }) =>
      type === 'entitlement' || type === 'profile' ? userId : [],
    ),
  );
  if (userIds.size === 0) return;
  await trx
    .insertInto('report_schedules')
    .values([...userIds].map((user_id) => ({ user_id, check_at: AT_ONCE, checked_at: 0 })))
    .onConflict((conflict) => conflict.column('user_id').doUpdateSet({ check_at: AT_ONCE }))
    .execute();
};

async function readSubscriber(trx: Trx, userId: string) {
  const held = await readHeld(trx, [
    { userId, type: 'entitlement', id: 'entitlement' },
    { userId, type: 'profile', id: 'profile' },
  ]);
  const records = held.map(({ record }) => ({ ...readable(record), updatedAt: record.updatedAt }));
  const entitlement = records.find((record) => record.type === 'entitlement');
  const profile = records.find((record) => record.type === 'profile');
  if (entitlement?.type !== 'entitlement' || isTombstone(entitlement)) return undefined;
  if (profile?.type !== 'profile' || isTombstone(profile)) return undefined;
  return { entitlement, since: entitlement.updatedAt, timeZone: profile.timeZone };
}

async function scheduleFor(trx: Trx, userId: string, now: number) {
  await lockStream(trx, userId);
  const schedule = await trx
    .deleteFrom('report_schedules')
    .where('user_id', '=', userId)
    .returningAll()
    .executeTakeFirst();
  const subscriber = schedule && (await readSubscriber(trx, userId));
  if (!subscriber) return;

  const today = momentAt(now, subscriber.timeZone).date;
  const hasClockGoneBack = schedule.checked_at > now + CLOCK_TOLERANCE_MS;
  if (hasClockGoneBack) await rewindReports(trx, userId, now, today);

  const owed = (kind: PeriodKind) => {
    const [noted, current] = [schedule[kind] ?? undefined, periodAround(kind, today).first];
    return reportsOwed(kind, subscriber, now, noted && noted > current ? current : noted);
  };
  const all: Record<PeriodKind, Owed> = { week: owed('week'), month: owed('month') };
  await addJobs(
    trx,
    userId,
    PERIOD_KINDS.flatMap((kind) => all[kind].periods),
    now,
  );

  const dueTimes = PERIOD_KINDS.flatMap((kind) => all[kind].next?.dueAt ?? []);
  const next = { week: all.week.next?.first, month: all.month.next?.first };
  await trx
    .insertInto('report_schedules')
    .values({ user_id: userId, check_at: Math.min(NEVER, ...dueTimes), checked_at: now, ...next })
    .execute();
}

/** A batch of those whose period has ended, whose subscription has changed, or who were seen too early. */
export function dueSubscribers({ db, clock }: Context, busyUserIds: string[]) {
  const now = clock.now();
  return db
    .selectFrom('report_schedules')
    .select('user_id')
    .where((is) => is('check_at', '<=', now).or('checked_at', '>', now + CLOCK_TOLERANCE_MS))
    .$if(busyUserIds.length > 0, (rows) => rows.where('user_id', 'not in', busyUserIds))
    .limit(BATCH)
    .execute();
}

/** Adds a job for each period that the subscriber is owed. Doing so twice adds nothing. */
export const scheduleReports = ({ transact, clock }: Context, userId: string) =>
  transact((trx) => scheduleFor(trx, userId, clock.now()));

import { setImmediate as nextTurn } from 'node:timers/promises';
import { applyChanges } from '@tracker/domain/logbook/apply';
import { EMPTY_LOGBOOK } from '@tracker/domain/logbook/logbook';
import { periodBefore, reportIdOf, type Period } from '@tracker/domain/reports/periods';
import type { Change } from '@tracker/domain/schema/records';
import type { Db } from '../db/tables';

const PAGE = 1000;

/**
 * What a report on `period` reads: everything but older meals and older reports. Between pages it
 * gives way to requests. A record that changes meanwhile comes again later, and that copy stands.
 */
export async function readLogbook(db: Db, userId: string, period: Period) {
  const before = periodBefore(period);
  const wanted = db
    .selectFrom('records')
    .select(['seq', 'body'])
    .where('user_id', '=', userId)
    .where((is) => is('type', '!=', 'foodEntry').or('id', '>=', before.first))
    .where((is) => is('type', '!=', 'report').or('id', 'in', [period, before].map(reportIdOf)))
    .orderBy('seq')
    .limit(PAGE);

  let logbook = EMPTY_LOGBOOK;
  for (let after = 0, isFull = true; isFull; await nextTurn()) {
    const rows = await wanted.where('seq', '>', after).execute();
    logbook = applyChanges(
      logbook,
      rows.map(({ body }) => JSON.parse(body) as Change),
    );
    after = rows.at(-1)?.seq ?? after;
    isFull = rows.length === PAGE;
  }
  return logbook;
}

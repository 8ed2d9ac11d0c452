import { readFileSync } from 'node:fs';
import { buildLogbook } from '@tracker/domain/logbook/apply';
import { exportFiles } from '@tracker/domain/transfer/export/export';
import { expect, it } from 'vitest';
import { loadSql, newSqlite, onEachDatabase } from '../../test/databases';
import { aWorkout, deviceOf, post, serve, serveHosted } from '../../test/harness';
import { settle } from '../../test/reports';
import { growthOf } from '../sync/quota';
import { openDatabase } from './open';

const sampleOf = (format) =>
  readFileSync(new URL(`../../test/samples/format-${format}.sql`, import.meta.url), 'utf8');

it('opens a database of format 001, and its devices carry on where they were', async () => {
  const database = await newSqlite();
  await loadSql(database, `pragma foreign_keys = off; ${sampleOf('001')}`);

  const phone = deviceOf(await serve({ database }), {
    token: 'wh8HHpTMxW3b2g-K666KyhLbADxdwPCfHkWm8mg2-nI',
    userId: '9ebfa498-c89f-4b6f-9160-b8f2b872a553',
  });
  const records = await phone.pullAll();
  expect(records).toHaveLength(10);
  expect(records).toContainEqual(expect.objectContaining({ type: 'set', weightKg: 100, reps: 5 }));
  await phone.push(aWorkout('new'));
  expect(await phone.pullAll('e37e4c4b70eeddce.10')).toEqual([aWorkout('new')]);
});

onEachDatabase((newDatabase) => {
  it('opens a database of format 002 with its tokens, cursors, codes and reports', async () => {
    const database = await newDatabase();
    await loadSql(database, sampleOf('002'));
    const server = await serveHosted({ database, reportTiming: { pollMs: 5 } });
    const phone = deviceOf(server, {
      token: 'setL7T2FfLuATO6zDgOaj467ESU_km84l7abrhan4tA',
      userId: 'c677a0e7-cb67-4166-9cd4-4ab2b9ff9959',
    });
    await settle(server);

    const records = await phone.pullAll();
    expect(records).toHaveLength(17);
    for (const record of records.slice(0, -1))
      expect(sampleOf('002')).toContain(JSON.stringify(record).replaceAll("'", "''"));
    const [sessions] = exportFiles(buildLogbook(records));
    expect(sessions.text, 'a time that had no date').toContain('9999-01-01T00:00:00.000Z');
    const tooEarly = { type: 'report', id: 'week-2027-01-04' };
    expect(await phone.pullAll('ba24bdf178c77a2b.17')).toMatchObject([
      { ...tooEarly, deleted: true },
    ]);
    expect(await server.db.selectFrom('users').select('stored_bytes').execute()).toEqual([
      { stored_bytes: records.reduce((sum, record) => sum + growthOf(undefined, record), 0) },
    ]);
    const waiting = await post(server, '/auth/verify', {
      email: 'bob@example.com',
      code: '889573',
    });
    expect(waiting.statusCode).toBe(200);

    server.clock.set(Date.parse('2027-01-11'));
    await settle(server);
    expect((await phone.pullAll()).at(-1)).toMatchObject({ ...tooEarly, status: 'ready' });
  });

  it('refuses a database that a newer version has changed', async () => {
    const database = await newDatabase();
    const db = await openDatabase(database);
    await db
      .insertInto('kysely_migration')
      .values({ name: '999-later', timestamp: '2999-01-01' })
      .execute();
    await db.destroy();
    await expect(openDatabase(database)).rejects.toThrow(/newer version.*999-later/);
  });
});

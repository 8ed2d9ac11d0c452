import { readFileSync } from 'node:fs';
import SQLite from 'better-sqlite3';
import { expect, it } from 'vitest';
import { newSqlite, onEachDatabase } from '../../test/databases';
import { aWorkout, deviceOf, serve } from '../../test/harness';
import { openDatabase } from './open';

it('opens a database of format 001, and its devices carry on where they were', async () => {
  const database = await newSqlite();
  const sample = readFileSync(
    new URL('../../test/samples/format-001.sql', import.meta.url),
    'utf8',
  );
  new SQLite(database).exec(`pragma foreign_keys = off; ${sample}`).close();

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

import { existsSync } from 'node:fs';
import { mkdir, open, rm } from 'node:fs/promises';
import { dirname } from 'node:path';
import SQLite from 'better-sqlite3';
import { renewEpoch } from './epoch';
import { isPostgres, openDatabase } from './open';
import { runPostgresTool } from './postgres-tool';

async function copySqlite(from: string, to: string) {
  if (!existsSync(from)) throw new Error(`There is no database at ${from}`);
  const source = new SQLite(from);
  try {
    const isOurs = source.prepare("select 1 from sqlite_master where name = 'epoch'").get();
    if (!isOurs) throw new Error(`${from} is not a database of this server`);
    await source.backup(to);
  } finally {
    source.close();
  }
}

/** Copies one instant of a database, which may be in use, into a new file that only its owner reads. */
export async function backUp(database: string, file: string) {
  await (await open(file, 'wx', 0o600)).close();
  try {
    if (!isPostgres(database)) return await copySqlite(database, file);
    await runPostgresTool('pg_dump', database, ['--format=custom', '--file', file]);
  } catch (error) {
    await rm(file);
    throw error;
  }
}

export async function markRestored(database: string) {
  const db = await openDatabase(database);
  await renewEpoch(db).finally(() => db.destroy());
}

/** Fills an empty database from a backup. It never writes over data. */
export async function restore(database: string, file: string) {
  if (isPostgres(database)) {
    await runPostgresTool('pg_restore', database, [
      '--single-transaction',
      '--no-owner',
      '--',
      file,
    ]);
  } else {
    if (existsSync(database)) throw new Error(`${database} exists. Move its folder aside first.`);
    await mkdir(dirname(database), { recursive: true, mode: 0o700 });
    await copySqlite(file, database);
  }
  await markRestored(database);
}

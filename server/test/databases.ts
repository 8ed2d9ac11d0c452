import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import SQLite from 'better-sqlite3';
import pg from 'pg';
import { describe, onTestFinished } from 'vitest';
import { isPostgres } from '../src/db/open';
import { createScratchPostgres } from '../src/db/scratch';

/** A PostgreSQL server on which tests may create databases. `.ci/with-postgres` provides one. */
const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Makes an empty database for the running test and returns its location. */
export type NewDatabase = () => Promise<string>;

export const newSqlite: NewDatabase = async () => join(tempFolder(), 'tracker.sqlite');

const newPostgres: NewDatabase = async () => {
  const { url, drop } = await createScratchPostgres(String(POSTGRES_URL));
  onTestFinished(drop);
  return url;
};

export const onPostgres = (suite: (newDatabase: NewDatabase) => void) =>
  describe.runIf(POSTGRES_URL)('on PostgreSQL', () => suite(newPostgres));

export function onEachDatabase(suite: (newDatabase: NewDatabase) => void) {
  describe('on SQLite', () => suite(newSqlite));
  onPostgres(suite);
}

/** Runs statements on a database as it is, with no migration. */
export async function loadSql(database: string, statements: string) {
  if (!isPostgres(database)) return void new SQLite(database).exec(statements).close();
  const client = new pg.Client(database);
  await client.connect();
  await client.query(statements).finally(() => client.end());
}

import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import pg from 'pg';
import { describe, onTestFinished } from 'vitest';

/** A PostgreSQL server on which tests may create databases. `.ci/with-postgres` provides one. */
const POSTGRES_URL = process.env.TEST_DATABASE_URL;

export function tempFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'tracker-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function administer(statement: string) {
  const client = new pg.Client(POSTGRES_URL);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** Makes an empty database for the running test and returns its location. */
export type NewDatabase = () => Promise<string>;

export const newSqlite: NewDatabase = async () => join(tempFolder(), 'tracker.sqlite');

export const newPostgres: NewDatabase = async () => {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  onTestFinished(() => administer(`drop database ${name} with (force)`));
  return Object.assign(new URL(String(POSTGRES_URL)), { pathname: name }).href;
};

export const onPostgres = (suite: (newDatabase: NewDatabase) => void) =>
  describe.runIf(POSTGRES_URL)('on PostgreSQL', () => suite(newPostgres));

export function onEachDatabase(suite: (newDatabase: NewDatabase) => void) {
  describe('on SQLite', () => suite(newSqlite));
  onPostgres(suite);
}

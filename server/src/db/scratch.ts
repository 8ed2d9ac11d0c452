import { randomUUID } from 'node:crypto';
import pg from 'pg';

/** An empty database on a PostgreSQL server, for a test or a benchmark to use and drop. */
export async function createScratchPostgres(serverUrl: string) {
  async function administer(statement: string) {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }

  const name = `scratch_${randomUUID().replaceAll('-', '')}`;
  await administer(`create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => administer(`drop database ${name} with (force)`),
  };
}

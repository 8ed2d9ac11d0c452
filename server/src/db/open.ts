import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import SQLite from 'better-sqlite3';
import { Kysely, PostgresDialect, SqliteDialect, type SqliteDatabase } from 'kysely';
import pg from 'pg';
import { migrate } from './migrate';
import type { Db, Tables } from './tables';

export const IN_MEMORY = ':memory:';

export const isPostgres = (location: string) => /^postgres(ql)?:\/\//.test(location);

/** Longer statements hold a batch, whose size seldom repeats. */
const MAX_KEPT_SQL = 600;

/** Kysely would compile each statement anew, which takes longer than running most of them. */
function keepingStatements(database: SQLite.Database): SqliteDatabase {
  const kept = new Map<string, SQLite.Statement>();
  return {
    close: () => database.close(),
    prepare(sql) {
      const statement = kept.get(sql) ?? database.prepare(sql);
      if (sql.length <= MAX_KEPT_SQL) kept.set(sql, statement);
      return statement;
    },
  };
}

function sqlite(file: string) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new SQLite(file);
  database.pragma('journal_mode = WAL');
  // A write is on the disk before it is acknowledged.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  // What is deleted is overwritten. `scrub.ts` sees to the rest.
  database.pragma('secure_delete = ON');
  return new SqliteDialect({ database: keepingStatements(database) });
}

function postgres(connectionString: string) {
  // Times and sequence numbers are far below 2^53.
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 10_000 });
  // A lost connection fails its query and is replaced. Unheard, its event would end the process.
  const ignore = () => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  return new PostgresDialect({ pool });
}

/** Opens a PostgreSQL URL, an SQLite file or `IN_MEMORY`, and brings its format up to date. */
export async function openDatabase(location: string): Promise<Db> {
  const dialect = isPostgres(location) ? postgres(location) : sqlite(location);
  const db = new Kysely<Tables>({ dialect });
  try {
    await migrate(db);
    return db;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

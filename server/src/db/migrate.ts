import { Migrator, type Migration } from 'kysely';
import { accountsAndRecords } from './migrations/001-accounts-and-records';
import type { Db } from './tables';

/** The latest name that a database has run is its format version. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts-and-records': accountsAndRecords,
};

export async function migrate(db: Db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}

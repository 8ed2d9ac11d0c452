import { Migrator, type Migration } from 'kysely';
import { accountsAndRecords } from './migrations/001-accounts-and-records';
import { reportJobs } from './migrations/002-report-jobs';
import { deletionsAndLimits } from './migrations/003-deletions-and-limits';
import type { Db } from './tables';

/** The latest name that a database has run is its format version. */
const MIGRATIONS: Record<string, Migration> = {
  '001-accounts-and-records': accountsAndRecords,
  '002-report-jobs': reportJobs,
  '003-deletions-and-limits': deletionsAndLimits,
};

type Ledger = { kysely_migration: { name: string } };

export async function migrate(db: Db) {
  const migrator = new Migrator({ db, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (!error) return;

  const ran = await db
    .withTables<Ledger>()
    .selectFrom('kysely_migration')
    .select('name')
    .execute()
    .catch(() => []);
  const unknown = ran.find(({ name }) => !(name in MIGRATIONS));
  if (!unknown) throw error;
  throw new Error(`A newer version has changed this database (${unknown.name}). Run that version.`);
}

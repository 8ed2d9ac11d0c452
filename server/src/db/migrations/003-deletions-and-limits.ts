import { sql, type ColumnDefinitionBuilder, type Kysely, type Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const startingAt = (value: string | number) => (column: ColumnDefinitionBuilder) =>
  column.notNull().defaultTo(value);

async function trackDeletions(db: Kysely<unknown>) {
  await db.schema.createTable('deletion_marks').addColumn('hash', 'text', primary).execute();
  await db.schema
    .createTable('upkeep')
    .addColumn('health_checks', 'bigint', required)
    .addColumn('needs_scrub', 'integer', required)
    .execute();
  // Accounts may have been deleted before.
  await sql`insert into upkeep values (0, 1)`.execute(db);
}

/** An address may now have several codes, and the limits are counted under other keys. */
async function reworkSignIn(db: Kysely<unknown>) {
  await db.schema.alterTable('sign_in_codes').renameTo('single_codes').execute();
  await db.schema
    .createTable('sign_in_codes')
    .addColumn('email', 'text', required)
    .addColumn('hash', 'text', required)
    .addColumn('digits', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await db.schema
    .createIndex('sign_in_codes_by_email')
    .on('sign_in_codes')
    .column('email')
    .execute();
  await sql`insert into sign_in_codes select email, hash, 6, expires_at from single_codes`.execute(
    db,
  );
  await db.schema.dropTable('single_codes').execute();
  await sql`delete from quotas`.execute(db);
}

async function measureAccounts(db: Kysely<unknown>) {
  await db.schema.alterTable('users').addColumn('stored_bytes', 'bigint', startingAt(0)).execute();
  await sql`update users set stored_bytes =
    (select coalesce(sum(bytes + 200), 0) from records where user_id = users.id)`.execute(db);
}

async function extendReports(db: Kysely<unknown>) {
  const { schema } = db;
  await schema
    .alterTable('report_jobs')
    .addColumn('writer', 'text', startingAt('builtIn'))
    .execute();
  await schema.dropIndex('report_jobs_due').execute();
  await schema
    .createIndex('report_jobs_due')
    .on('report_jobs')
    .columns(['writer', 'run_at'])
    .execute();
  await schema
    .alterTable('report_schedules')
    .addColumn('checked_at', 'bigint', startingAt(0))
    .execute();
  await schema
    .createIndex('report_schedules_checked')
    .on('report_schedules')
    .column('checked_at')
    .execute();
  // The clock may have been ahead at any time, so every schedule is looked at as if it had been.
  await sql`update report_schedules set checked_at = ${Number.MAX_SAFE_INTEGER}`.execute(db);
}

export const deletionsAndLimits: Migration = {
  async up(db) {
    await trackDeletions(db);
    await reworkSignIn(db);
    await measureAccounts(db);
    await extendReports(db);
  },
};

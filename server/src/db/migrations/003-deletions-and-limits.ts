import { sql, type ColumnDefinitionBuilder, type Kysely, type Migration } from 'kysely';

const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const startingAt = (value: string | number) => (column: ColumnDefinitionBuilder) =>
  column.notNull().defaultTo(value);

async function trackDeletions(db: Kysely<unknown>) {
  await db.schema.createTable('deletion_marks').addColumn('hash', 'text', primary).execute();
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
    await extendReports(db);
  },
};

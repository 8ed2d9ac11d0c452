import type { ColumnDefinitionBuilder, Migration } from 'kysely';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const owner = (column: ColumnDefinitionBuilder) =>
  column.notNull().references('users.id').onDelete('cascade');

export const reportJobs: Migration = {
  async up({ schema }) {
    await schema
      .createTable('report_schedules')
      .addColumn('user_id', 'text', (column) => owner(column).primaryKey())
      .addColumn('check_at', 'bigint', required)
      .addColumn('week', 'text')
      .addColumn('month', 'text')
      .execute();
    await schema
      .createIndex('report_schedules_due')
      .on('report_schedules')
      .column('check_at')
      .execute();

    await schema
      .createTable('report_jobs')
      .addColumn('user_id', 'text', owner)
      .addColumn('kind', 'text', required)
      .addColumn('first_day', 'text', required)
      .addColumn('last_day', 'text', required)
      .addColumn('run_at', 'bigint')
      .addColumn('lease', 'text')
      .addColumn('attempts', 'integer', required)
      .addColumn('session_ids', 'text', required)
      .addPrimaryKeyConstraint('report_jobs_key', ['user_id', 'kind', 'first_day'])
      .execute();
    await schema.createIndex('report_jobs_due').on('report_jobs').column('run_at').execute();
  },
};

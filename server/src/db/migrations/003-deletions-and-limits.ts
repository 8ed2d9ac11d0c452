import type { Migration } from 'kysely';

export const deletionsAndLimits: Migration = {
  async up({ schema }) {
    await schema
      .createTable('deletion_marks')
      .addColumn('hash', 'text', (column) => column.notNull().primaryKey())
      .execute();
  },
};

import type { ColumnDefinitionBuilder, Kysely, Migration } from 'kysely';
import { newEpoch } from '../epoch';

const required = (column: ColumnDefinitionBuilder) => column.notNull();
const primary = (column: ColumnDefinitionBuilder) => column.notNull().primaryKey();
const ownedBy = (parent: string) => (column: ColumnDefinitionBuilder) =>
  column.notNull().references(parent).onDelete('cascade');

async function createAccounts({ schema }: Kysely<unknown>) {
  await schema
    .createTable('users')
    .addColumn('id', 'text', primary)
    .addColumn('email', 'text', (column) => column.notNull().unique())
    .addColumn('seq', 'bigint', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema
    .createTable('tokens')
    .addColumn('hash', 'text', primary)
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('mode', 'text', required)
    .addColumn('created_at', 'bigint', required)
    .execute();
  await schema.createIndex('tokens_by_user').on('tokens').column('user_id').execute();
}

async function createSignIn({ schema }: Kysely<unknown>) {
  await schema
    .createTable('sign_in_codes')
    .addColumn('email', 'text', primary)
    .addColumn('hash', 'text', required)
    .addColumn('attempts', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema
    .createTable('quotas')
    .addColumn('key', 'text', primary)
    .addColumn('used', 'integer', required)
    .addColumn('expires_at', 'bigint', required)
    .execute();
  await schema.createIndex('quotas_by_expiry').on('quotas').column('expires_at').execute();
}

async function createRecords({ schema }: Kysely<unknown>) {
  await schema
    .createTable('records')
    .addColumn('user_id', 'text', ownedBy('users.id'))
    .addColumn('type', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('seq', 'bigint', required)
    .addColumn('bytes', 'integer', required)
    .addColumn('body', 'text', required)
    .addPrimaryKeyConstraint('records_key', ['user_id', 'type', 'id'])
    .addUniqueConstraint('records_in_order', ['user_id', 'seq'])
    .execute();
  await schema
    .createTable('future_claims')
    .addColumn('token_hash', 'text', ownedBy('tokens.hash'))
    .addColumn('type', 'text', required)
    .addColumn('id', 'text', required)
    .addColumn('claimed_at', 'bigint', required)
    .addPrimaryKeyConstraint('future_claims_key', ['token_hash', 'type', 'id'])
    .execute();
}

export const accountsAndRecords: Migration = {
  async up(db) {
    await createAccounts(db);
    await createSignIn(db);
    await createRecords(db);
    await db.schema.createTable('epoch').addColumn('id', 'text', primary).execute();
    await db.insertInto('epoch').values({ id: newEpoch() }).execute();
  },
};

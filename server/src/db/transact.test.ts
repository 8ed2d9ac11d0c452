import { expect, it, onTestFinished } from 'vitest';
import { IN_MEMORY, openDatabase } from './open';
import { sharedCommits } from './transact';

async function opened() {
  const db = await openDatabase(IN_MEMORY);
  onTestFinished(() => db.destroy());
  return { db, transact: sharedCommits(db) };
}

it('runs work that arrives together in one transaction, and later work in the next', async () => {
  const { transact } = await opened();
  const transactionUsed = () => transact(async (trx) => ({ trx }));
  const [first, second] = await Promise.all([transactionUsed(), transactionUsed()]);
  expect(first.trx).toBe(second.trx);
  expect((await transactionUsed()).trx).not.toBe(first.trx);
});

it('rolls back the work that fails and commits its neighbours once', async () => {
  const { db, transact } = await opened();
  const add = (key) =>
    transact(async (trx) => {
      await trx.insertInto('quotas').values({ key, used: 1, expires_at: 0 }).execute();
      if (key === 'bad') throw new Error('Refused');
      return key;
    });
  expect(await Promise.allSettled(['a', 'bad', 'c'].map(add))).toMatchObject([
    { value: 'a' },
    { reason: { message: 'Refused' } },
    { value: 'c' },
  ]);
  expect(await db.selectFrom('quotas').select('key').execute()).toEqual([
    { key: 'a' },
    { key: 'c' },
  ]);
});

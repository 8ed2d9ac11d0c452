import { randomBytes } from 'node:crypto';
import type { Db } from './tables';

export const newEpoch = () => randomBytes(8).toString('hex');

/** Makes every device pull and push everything, which brings back what a backup lacked. */
export async function renewEpoch(db: Db) {
  await db.updateTable('epoch').set({ id: newEpoch() }).execute();
}

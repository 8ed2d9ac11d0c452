import { z } from 'zod';
import type { Environment, Storage } from '../environment';
import { faultOf } from '../fault';
import { DEVICE_KEY, keysOf } from './keys';
import { FORMAT } from './page';

const device = z.object({
  format: z.literal(FORMAT),
  deviceId: z.string(),
  /** The accounts that have data here. */
  users: z.array(z.object({ userId: z.string(), email: z.string() })),
  /** Accounts whose data is being erased, so that a kill cannot leave half of it to be opened. */
  erasing: z.array(z.string()),
});

type Device = z.infer<typeof device>;
export type User = Device['users'][number];

export function parseStored<Value>(schema: z.ZodType<Value>, text: string | null | undefined) {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

const write = (storage: Storage, value: Device) =>
  storage.multiSet([[DEVICE_KEY, JSON.stringify(value)]]);

async function finishErasing({ storage, eraseFiles, reportError }: Environment, value: Device) {
  if (!value.erasing.length) return value;
  const prefixes = value.erasing.map((userId) => keysOf(userId).all);
  const keys = await storage.getAllKeys();
  const doomed = keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
  if (doomed.length) await storage.multiRemove(doomed);
  await eraseFiles().catch((error) => reportError(faultOf('Cached files stayed', error)));
  const erased = { ...value, erasing: [] };
  await write(storage, erased);
  return erased;
}

export async function openDevice(environment: Environment) {
  const { storage, newId } = environment;
  const [pair] = await storage.multiGet([DEVICE_KEY]);
  const stored = parseStored(device, pair?.[1]);
  if (stored) return finishErasing(environment, stored);
  const created: Device = { format: FORMAT, deviceId: newId(), users: [], erasing: [] };
  await write(storage, created);
  return created;
}

/** Notes that an account has data here, and resolves to all that do. */
export async function admitUser(environment: Environment, { userId, email }: User) {
  const before = await openDevice(environment);
  if (before.users.some((user) => user.userId === userId)) return before.users;
  const users = [...before.users, { userId, email }];
  await write(environment.storage, { ...before, users });
  return users;
}

export async function eraseUser(environment: Environment, userId: string) {
  const before = await openDevice(environment);
  const users = before.users.filter((user) => user.userId !== userId);
  const after = { ...before, users, erasing: [userId] };
  await write(environment.storage, after);
  await finishErasing(environment, after);
}

import { z } from 'zod';
import type { Environment, Storage } from '../environment';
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

const login = z.object({ token: z.string(), userId: z.string(), email: z.string() });

type Device = z.infer<typeof device>;
export type Login = z.infer<typeof login>;
export type User = Omit<Login, 'token'>;

function parseStored<Value>(schema: z.ZodType<Value>, text: string | null | undefined) {
  try {
    return schema.parse(JSON.parse(text ?? ''));
  } catch {
    return undefined;
  }
}

export const readLogin = async ({ tokenStore }: Environment) =>
  parseStored(login, await tokenStore.read());

const write = (storage: Storage, value: Device) =>
  storage.multiSet([[DEVICE_KEY, JSON.stringify(value)]]);

async function finishErasing(storage: Storage, value: Device) {
  if (!value.erasing.length) return value;
  const prefixes = value.erasing.map((userId) => keysOf(userId).all);
  const keys = await storage.getAllKeys();
  const doomed = keys.filter((key) => prefixes.some((prefix) => key.startsWith(prefix)));
  if (doomed.length) await storage.multiRemove(doomed);
  const erased = { ...value, erasing: [] };
  await write(storage, erased);
  return erased;
}

export async function openDevice({ storage, newId }: Environment) {
  const [pair] = await storage.multiGet([DEVICE_KEY]);
  const stored = parseStored(device, pair?.[1]);
  if (stored) return finishErasing(storage, stored);
  const created: Device = { format: FORMAT, deviceId: newId(), users: [], erasing: [] };
  await write(storage, created);
  return created;
}

async function setUsers(storage: Storage, before: Device, users: User[], erasing: string[]) {
  const after = { ...before, users, erasing };
  await write(storage, after);
  await finishErasing(storage, after);
}

/** A new id for a known address means that the account was deleted, so its old data goes. */
export async function admitUser(environment: Environment, { userId, email }: User) {
  const before = await openDevice(environment);
  if (before.users.some((user) => user.userId === userId)) return;
  const others = before.users.filter((user) => user.email !== email);
  const replaced = before.users.filter((user) => user.email === email).map((user) => user.userId);
  await setUsers(environment.storage, before, [...others, { userId, email }], replaced);
}

export async function eraseUser(environment: Environment, userId: string) {
  const before = await openDevice(environment);
  const others = before.users.filter((user) => user.userId !== userId);
  await setUsers(environment.storage, before, others, [userId]);
}

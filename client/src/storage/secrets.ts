import { z } from 'zod';
import type { Environment } from '../environment';
import type { Runtime } from '../runtime';
import { parseStored } from './device';

const login = z.object({ token: z.string(), userId: z.string(), email: z.string() });
const leftovers = z.object({ revoking: z.array(z.string()) });

export type Login = z.infer<typeof login>;

export async function readSecrets({ tokenStore }: Environment) {
  const text = await tokenStore.read();
  return {
    login: parseStored(login, text),
    revoking: parseStored(leftovers, text)?.revoking ?? [],
  };
}

/** Keeps the sign-in, and the tokens that still have to be revoked. */
export const storeSecrets = ({ environment: { tokenStore }, login, revoking }: Runtime) =>
  login || revoking.length
    ? tokenStore.write(JSON.stringify({ ...login, revoking }))
    : tokenStore.clear();

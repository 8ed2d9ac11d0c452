import { join, resolve } from 'node:path';
import { z } from 'zod';
import { codeMailer } from '../auth/mail';
import type { ServerOptions } from '../server';

type Environment = Record<string, string | undefined>;

const PORT_HINT = 'must be a whole number from 0 to 65535';
const address = (protocol: RegExp, error: string) => z.url({ protocol, error });

const proxy = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6(), z.literal('loopback')]);
const isProxyList = (list: string) =>
  list.split(',').every((entry) => proxy.safeParse(entry.trim()).success);

const common = z.object({
  PORT: z.coerce
    .number(PORT_HINT)
    .int(PORT_HINT)
    .min(0, PORT_HINT)
    .max(65_535, PORT_HINT)
    .default(3000),
  DATA_DIR: z.string().optional(),
});

const model = z.object({
  MODEL_URL: address(/^https?$/, 'must be an http:// or https:// address')
    .refine(
      (url) => !/^[^/]*\/\/[^/]*@|[?#]/.test(url),
      'must hold no user name, password or query: put a key in MODEL_KEY',
    )
    .optional(),
  MODEL_NAME: z.string().optional(),
  MODEL_KEY: z
    .string()
    .trim()
    .regex(/^[!-~]+$/, 'must be one word of plain characters')
    .optional(),
});

const storage = common.pick({ DATA_DIR: true }).extend({
  DATABASE_URL: address(/^postgres(ql)?$/, 'must be a postgresql:// address').optional(),
});

const hosting = z.object({
  SMTP_URL: address(/^smtps?$/, 'must be set, such as smtps://user:password@mail.example.com'),
  MAIL_FROM: z
    .string('must be set to the address that sign-in codes come from')
    .includes('@', 'must hold an address'),
  HOST: z.string().optional(),
  TRUST_PROXY: z
    .string()
    .refine(
      (list) => list === 'none' || isProxyList(list),
      'must list addresses or ranges, or be loopback or none',
    )
    .optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info'], 'must be error, warn or info').default('info'),
});

/** An empty variable counts as unset. An error never repeats a value, which may hold a password. */
function read<Settings>(schema: z.ZodType<Settings>, env: Environment) {
  const parsed = schema.safeParse(Object.fromEntries(Object.entries(env).filter(([, set]) => set)));
  if (parsed.success) return parsed.data;
  const faults = parsed.error.issues.map(({ path, message }) => `${path.join('.')} ${message}`);
  throw new Error(faults.join('\n'));
}

/** `npm run` starts a script in the package's folder, and tells where it was called. */
const sqliteFile = (env: Environment, folder: string) =>
  join(resolve(env.INIT_CWD ?? '', folder), 'tracker.sqlite');

export function modelSettings(env: Environment): ServerOptions['model'] {
  const { MODEL_URL: url, MODEL_NAME: name, MODEL_KEY: key } = read(model, env);
  if (url && !name) throw new Error('MODEL_NAME must be set together with MODEL_URL');
  return url && name ? { url, name, key } : undefined;
}

const commonSettings = (env: Environment) => ({
  port: read(common, env).PORT,
  model: modelSettings(env),
});

/** `DATABASE_URL` is ignored: left in a shell, it must not open real accounts to the local code. */
export const localSettings = (env: Environment, defaultFolder: string): ServerOptions => ({
  ...commonSettings(env),
  access: { mode: 'local' },
  database: sqliteFile(env, read(common, env).DATA_DIR ?? defaultFolder),
  log: { level: 'error' },
});

export function hostedDatabase(env: Environment, defaultFolder: string) {
  const { DATABASE_URL, DATA_DIR = defaultFolder } = read(storage, env);
  return DATABASE_URL ?? sqliteFile(env, DATA_DIR);
}

/** On loopback, only a proxy on this machine can be in front. Elsewhere, no guess would be safe. */
function trustedProxies(host = 'localhost', named?: string) {
  if (named) return named === 'none' ? undefined : named;
  if (/^(localhost|127\.[\d.]+|::1)$/.test(host)) return 'loopback';
  throw new Error(
    "TRUST_PROXY must be set together with HOST: to the proxy's address or range, or to none. " +
      'Behind a proxy that is not named, all athletes would share one sign-in limit.',
  );
}

export function hostedSettings(env: Environment, defaultFolder: string): ServerOptions {
  const { SMTP_URL, MAIL_FROM, HOST, TRUST_PROXY, LOG_LEVEL } = read(hosting, env);
  return {
    ...commonSettings(env),
    access: { mode: 'hosted', sendCode: codeMailer(SMTP_URL, MAIL_FROM) },
    database: hostedDatabase(env, defaultFolder),
    host: HOST,
    trustProxy: trustedProxies(HOST, TRUST_PROXY),
    log: { level: LOG_LEVEL },
  };
}

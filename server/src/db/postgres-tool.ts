import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { rootCertificates, type ConnectionOptions } from 'node:tls';
import { promisify } from 'node:util';
import pg from 'pg';

type Tls = ConnectionOptions | boolean;

/** libpq's name for the checks that `pg` makes with these options. */
function sslModeOf(tls: Tls) {
  if (typeof tls === 'boolean') return tls ? 'verify-full' : 'disable';
  if (tls.rejectUnauthorized === false) return 'require';
  return tls.checkServerIdentity ? 'verify-ca' : 'verify-full';
}

/** Whom `pg` believes. libpq knows no authority unless it is given a file. */
async function authoritiesOf(tls: Tls) {
  if (typeof tls === 'object' && tls.ca) return String(tls.ca);
  const extra = process.env.NODE_EXTRA_CA_CERTS;
  return [...rootCertificates, extra ? await readFile(extra, 'utf8') : ''].join('\n');
}

/**
 * Runs `pg_dump` or `pg_restore` on the connection that the server would make. They read a URL by
 * other rules than `pg`, so they get what `pg` made of it, and in the environment, since arguments
 * show in process lists and in errors.
 */
export async function runPostgresTool(tool: string, database: string, options: string[]) {
  const { host, port, user, password, database: name, ssl } = new pg.Client(database);
  const query = new URL(database).searchParams;
  const mode = sslModeOf(ssl);
  const folder = await mkdtemp(join(tmpdir(), 'tracker-'));
  const authorities = join(folder, 'root.crt');
  const settings = {
    PGHOST: host,
    PGPORT: String(port),
    PGUSER: user,
    PGPASSWORD: password ?? undefined,
    PGDATABASE: name,
    PGOPTIONS: query.get('options') ?? process.env.PGOPTIONS,
    PGSSLMODE: mode,
    PGSSLROOTCERT: authorities,
    PGSSLCERT: query.get('sslcert') ?? undefined,
    PGSSLKEY: query.get('sslkey') ?? undefined,
  };
  const env = { ...process.env, ...settings };
  try {
    // Given a file, libpq checks the certificate in any mode.
    if (mode.startsWith('verify')) await writeFile(authorities, await authoritiesOf(ssl));
    // Without `--dbname`, `pg_restore` would not connect.
    await promisify(execFile)(tool, ['--dbname=', '--no-password', ...options], { env });
  } finally {
    await rm(folder, { recursive: true });
  }
}

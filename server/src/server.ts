import { buildApp, type AppOptions } from './app';
import { createClock } from './clock';
import type { Access, Context, ModelSettings } from './context';
import { IN_MEMORY, isPostgres, openDatabase } from './db/open';
import { separateCommits, sharedCommits } from './db/transact';
import { REPORT_TIMING, type ReportTiming } from './reports/timing';

const LOOPBACK = '127.0.0.1';
const SWEEP_MS = 50;
const GRACE_MS = 5000;

export interface ServerOptions extends AppOptions {
  access: Access;
  /** A PostgreSQL URL or the path of an SQLite file. In memory by default. */
  database?: string;
  /** Any free port by default. */
  port?: number;
  /** Loopback by default, and always in local mode. */
  host?: string;
  /** The source of time, in place of the system's. */
  now?: () => number;
  model?: ModelSettings;
  reportTiming?: Partial<ReportTiming>;
}

/** The whole server, not yet listening: `app.inject` reaches it without a socket. */
export async function createServer(options: ServerOptions) {
  const { access, database = IN_MEMORY, now, model } = options;
  const db = await openDatabase(database);
  const isFile = database !== IN_MEMORY && !isPostgres(database);
  const transact = isFile ? sharedCommits(db) : separateCommits(db);
  const context: Context = {
    transact,
    db,
    isFile,
    clock: createClock(now),
    access,
    model,
    reportTiming: { ...REPORT_TIMING, ...options.reportTiming },
    pushListeners: [],
  };
  const app = await buildApp(context, options);

  /** Lets running requests and jobs finish, then closes the database. */
  async function close() {
    // A connection that was busy when closing began would otherwise stay open for its next request.
    const sweep = setInterval(() => app.server.closeIdleConnections(), SWEEP_MS);
    const deadline = setTimeout(() => app.server.closeAllConnections(), GRACE_MS);
    await app.close();
    clearInterval(sweep);
    clearTimeout(deadline);
    await db.destroy();
  }
  return { ...context, app, close };
}

export async function startServer(options: ServerOptions) {
  const { access, port = 0, host = LOOPBACK } = options;
  const server = await createServer(options);
  try {
    const url = await server.app.listen({ port, host: access.mode === 'local' ? LOOPBACK : host });
    return { ...server, url };
  } catch (error) {
    await server.close();
    throw error;
  }
}

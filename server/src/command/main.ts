import { fileURLToPath } from 'node:url';
import { backUp, markRestored, restore } from '../db/backup';
import { localGreeting, runServer } from './run';
import { hostedDatabase, hostedSettings, localSettings } from './settings';

const USAGE = `Usage: workout-progress-tracker <command>

  local          Try the app on this machine. The sign-in code is 000000.
  serve          Host the app. Needs SMTP_URL and MAIL_FROM.
  backup FILE    Copy the hosted database to a new file. The server may be running.
  restore FILE   Fill an empty database from a backup.
  new-epoch      After a restore by other means: make devices send everything again.

Settings: PORT, HOST, DATA_DIR, DATABASE_URL, TRUST_PROXY, MODEL_URL, MODEL_NAME, MODEL_KEY, LOG_LEVEL`;

/** The package holds the web app beside this file. */
const WEB_ROOT = fileURLToPath(new URL('web', import.meta.url));
const HOSTED_DATA = '.data/hosted';

// The database is for this user alone, even in a folder that others can read.
process.umask(0o077);

const { env } = process;
const database = () => hostedDatabase(env, HOSTED_DATA);

/** Each takes as many arguments as it has parameters, and returns what to print. */
const COMMANDS = new Map<string, (...args: string[]) => Promise<string | undefined>>(
  Object.entries({
    async local() {
      const { url } = await runServer(localSettings(env, '.data/local'), WEB_ROOT);
      return localGreeting(url);
    },
    async serve() {
      await runServer(hostedSettings(env, HOSTED_DATA), WEB_ROOT);
      return undefined;
    },
    async backup(file: string) {
      await backUp(database(), file);
      return `Wrote ${file}`;
    },
    async restore(file: string) {
      await restore(database(), file);
      return `Restored ${file}. Devices will send again what it lacks.`;
    },
    async 'new-epoch'() {
      await markRestored(database());
      return 'Devices will exchange everything at their next sync.';
    },
    '--help': async () => USAGE,
  }),
);

try {
  const [name = '', ...args] = process.argv.slice(2);
  const command = COMMANDS.get(name);
  if (command?.length !== args.length) throw new Error(USAGE);
  const outcome = await command(...args);
  if (outcome) console.log(outcome);
} catch (error) {
  console.error((error instanceof Error && error.message) || error);
  process.exitCode = 1;
}

import type { Clock } from './clock';
import type { Db, Trx } from './db/tables';
import type { Transact } from './db/transact';
import type { ReportTiming } from './reports/timing';
import type { Owned } from './sync/store';

export type SendCode = (email: string, code: string) => Promise<void>;

/** Local mode trusts whoever is on this machine. Hosted mode trusts nobody without a code. */
export type Access = { mode: 'local' } | { mode: 'hosted'; sendCode: SendCode };

/** A self-hosted server that speaks the chat-completions protocol. */
export interface ModelSettings {
  url: string;
  name: string;
  /** Sent as a bearer token. */
  key?: string;
}

/** Runs inside the transaction of some pushes, with the records that they changed. */
export type PushListener = (trx: Trx, changed: Owned[], now: number) => Promise<void>;

/** What every part of the server is given. */
export interface Context {
  db: Db;
  /** Whether the database is an SQLite file. */
  isFile: boolean;
  /** For frequent writes, in place of `db.transaction()`. */
  transact: Transact;
  clock: Clock;
  access: Access;
  model?: ModelSettings;
  reportTiming: ReportTiming;
  pushListeners: PushListener[];
}

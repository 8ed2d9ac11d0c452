import type { Kysely, Transaction } from 'kysely';
import type { JobRow, ScheduleRow } from '../reports/tables';

export interface Tables {
  /** One row. A restore renews it, which tells devices to exchange everything again. */
  epoch: { id: string };
  users: {
    id: string;
    email: string;
    /** The number of the user's latest write. */
    seq: number;
    created_at: number;
  };
  tokens: {
    hash: string;
    user_id: string;
    /** A token opens only the mode that issued it. */
    mode: string;
    created_at: number;
  };
  sign_in_codes: { email: string; hash: string; attempts: number; expires_at: number };
  quotas: { key: string; used: number; expires_at: number };
  records: {
    user_id: string;
    type: string;
    id: string;
    seq: number;
    /** The record's JSON, as it was sent. */
    body: string;
    bytes: number;
  };
  /** The latest future time that a device claimed for a record. */
  future_claims: { token_hash: string; type: string; id: string; claimed_at: number };
  report_schedules: ScheduleRow;
  report_jobs: JobRow;
}

export type Db = Kysely<Tables>;
export type Trx = Transaction<Tables>;

import type { LocalDate } from '@tracker/domain/calendar';
import type { PeriodKind } from '@tracker/domain/schema/report';
import type { Kysely, Transaction } from 'kysely';

/** One row for each athlete, subscriber or not. */
export interface ScheduleRow extends Record<PeriodKind, LocalDate | null> {
  user_id: string;
  /** When to look for periods that have ended. `week` and `month` begin the next ones. */
  check_at: number;
  /** When a server last looked. If that lies ahead, the clock has gone back. */
  checked_at: number;
}

/** One row for each period that a subscriber is owed, whether or not it had a session. */
export interface JobRow {
  user_id: string;
  kind: PeriodKind;
  first_day: LocalDate;
  last_day: LocalDate;
  /** When a server may next take it: after a pause, or when a lease runs out. Null once settled. */
  run_at: number | null;
  /** Only the holder may write the report. */
  lease: string | null;
  /** Who is next. A model, if there is one, follows the built-in writer. */
  writer: 'builtIn' | 'model';
  attempts: number;
  /** The sessions that the report covers, joined by spaces. A deleted session has no date. */
  session_ids: string;
}

export interface Tables {
  /** One row. A restore renews it, which tells devices to exchange everything again. */
  epoch: { id: string };
  /** One row. `needs_scrub` is 1 from a deletion until an SQLite file has been rebuilt. */
  upkeep: { health_checks: number; needs_scrub: number };
  users: {
    id: string;
    email: string;
    /** The number of the user's latest write. */
    seq: number;
    /** What the user's records count for against the quota. */
    stored_bytes: number;
    created_at: number;
  };
  tokens: {
    hash: string;
    user_id: string;
    /** A token opens only the mode that issued it. */
    mode: string;
    created_at: number;
  };
  /** The hashes of deleted accounts' ids and tokens, with no time and nothing that joins them. */
  deletion_marks: { hash: string };
  sign_in_codes: { email: string; hash: string; digits: number; expires_at: number };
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

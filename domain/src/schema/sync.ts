import { z } from 'zod';
import { writeStamp } from './fields';
import type { Change } from './records';

/** A change as it is stored and sent. Fields and types that this version does not know ride along. */
export type SyncRecord = Change & { updatedAt: number };

export const MAX_PUSH_RECORDS = 500;
export const MAX_PUSH_BYTES = 1_000_000;
export const MAX_RECORD_BYTES = 32_000;
export const MAX_RECORD_DEPTH = 8;
export const FIRST_CURSOR = '0';
/** How far ahead of the server's clock a timestamp may be before the server clamps it. */
export const CLOCK_TOLERANCE_MS = 60_000;

export const envelope = z.looseObject({
  type: z.string().regex(/^[a-zA-Z]{1,40}$/),
  id: z.string().min(1).max(241),
  updatedAt: writeStamp,
});

export const email = z
  .string()
  .trim()
  .toLowerCase()
  .max(254)
  .pipe(z.email('Enter an email address'));
/** An address at which too many guesses were made gets long codes. */
export const CODE_DIGITS = { short: 6, long: 12 };
export const signInCode = z
  .string()
  .trim()
  .regex(/^(\d{6}|\d{12})$/, 'Enter the digits from the email');

export interface Credentials {
  token: string;
  userId: string;
}

/** `GET /sync?since=`. A cursor from another epoch is answered from the start. */
export interface PullResponse {
  epoch: string;
  serverTime: number;
  records: SyncRecord[];
  cursor: string;
  /** How many records follow this page. */
  remaining: number;
}

/** `POST /sync`. */
export interface PushRequest {
  userId: string;
  records: SyncRecord[];
}

export type PushResult =
  /** Stored as sent, now or before. */
  | { status: 'stored' }
  /** The server holds `record` instead: a later write, or this one with its time clamped. */
  | { status: 'replaced'; record: SyncRecord }
  | { status: 'refused'; reason: string };

/** One result for each record, in the order sent. */
export interface PushResponse {
  epoch: string;
  serverTime: number;
  results: PushResult[];
}

/** The body of every refusal. */
export interface ErrorResponse {
  message: string;
  /**
   * `accountDeleted` comes with status 401, in answer to a deleted account's token, or to its id at
   * `POST /account/status`. Nothing else is a reason for a device to erase its copy.
   */
  code?: 'accountDeleted';
}

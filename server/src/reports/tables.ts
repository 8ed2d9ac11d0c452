import type { LocalDate } from '@tracker/domain/calendar';
import type { PeriodKind } from '@tracker/domain/schema/report';

/** One row for each subscriber. */
export interface ScheduleRow extends Record<PeriodKind, LocalDate | null> {
  user_id: string;
  /** When to look for periods that have ended. `week` and `month` begin the next ones. */
  check_at: number;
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
  attempts: number;
  /** The sessions that the report covers, joined by spaces. A deleted session has no date. */
  session_ids: string;
}
